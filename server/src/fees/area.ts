import type {Area} from '../platform/area';

export const feesArea: Area = {routes: []};
