import type {ScreenTable} from '../../Navigation/ScreenTable';
import {DashboardScreen} from './DashboardScreen';

export type DashboardRoutes = {Dashboard: undefined};

export const dashboardScreens: ScreenTable<DashboardRoutes> = {
  Dashboard: {component: DashboardScreen, title: 'home.shortcuts.Dashboard'},
};
