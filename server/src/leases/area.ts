import type {Area} from '../platform/area';

export const leasesArea: Area = {routes: []};
