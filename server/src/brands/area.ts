import type {Area} from '../platform/area';

export const brandsArea: Area = {routes: []};
