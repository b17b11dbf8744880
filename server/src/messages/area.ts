import type {Area} from '../platform/area';

export const messagesArea: Area = {routes: []};
