import type {ScreenTable} from '../../Navigation/ScreenTable';

export type DashboardRoutes = {Dashboard: undefined};

export const dashboardScreens: Partial<ScreenTable<DashboardRoutes>> = {};
