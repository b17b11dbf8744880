import type {ScreenTable} from '../../Navigation/ScreenTable';

export type AccountRoutes = {Accounts: undefined};

export const accountScreens: Partial<ScreenTable<AccountRoutes>> = {};
