import type {ScreenTable} from '../../Navigation/ScreenTable';

export type MessageRoutes = {Thread: {id: string}; NewMessage: undefined};

export const messageScreens: Partial<ScreenTable<MessageRoutes>> = {};
