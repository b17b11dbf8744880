import {dashboardEndpoints} from '@sanh/common/dashboard/endpoints';
import {routes, type Area} from '../platform/area';
import {getDashboard} from './getDashboard';
import {getHome} from './getHome';

export const dashboardArea: Area = {
  routes: routes(dashboardEndpoints, {home: getHome, dashboard: getDashboard}),
};
