import type {Area} from '../platform/area';

export const directoryArea: Area = {routes: []};
