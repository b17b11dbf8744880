import type {ScreenTable} from '../../Navigation/ScreenTable';

export type SigningRoutes = {Countersign: undefined};

export const signingScreens: Partial<ScreenTable<SigningRoutes>> = {};
