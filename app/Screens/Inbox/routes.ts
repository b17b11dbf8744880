import type {ScreenTable} from '../../Navigation/ScreenTable';

export type InboxRoutes = {NoticeEditor: undefined};

export const inboxScreens: Partial<ScreenTable<InboxRoutes>> = {};
