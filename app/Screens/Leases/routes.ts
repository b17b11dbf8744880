import type {ScreenTable} from '../../Navigation/ScreenTable';

export type LeaseRoutes = {LeaseDetail: {id: string}};

export const leaseScreens: Partial<ScreenTable<LeaseRoutes>> = {};
