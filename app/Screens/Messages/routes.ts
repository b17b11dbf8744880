import type {ScreenTable} from '../../Navigation/ScreenTable';

export type MessageRoutes = {Thread: {id: string}};

export const messageScreens: Partial<ScreenTable<MessageRoutes>> = {};
