import type {Area} from '../platform/area';

export const requestsArea: Area = {routes: []};
