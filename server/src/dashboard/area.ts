import type {Area} from '../platform/area';

export const dashboardArea: Area = {routes: []};
