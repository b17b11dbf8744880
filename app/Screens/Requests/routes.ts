import type {ScreenTable} from '../../Navigation/ScreenTable';

export type RequestRoutes = {RequestDetail: {id: string}};

export const requestScreens: Partial<ScreenTable<RequestRoutes>> = {};
