import type {Notice} from '@sanh/common/inbox/endpoints';
import type {ScreenTable} from '../../Navigation/ScreenTable';
import {NoticeEditorScreen} from './NoticeEditorScreen';
import {NoticeScreen} from './NoticeScreen';

export type InboxRoutes = {
  /** A notice never changes, and handing it over lets it open offline. */
  Notice: Notice;
  NoticeEditor: undefined;
};

export const inboxScreens: ScreenTable<InboxRoutes> = {
  Notice: {component: NoticeScreen, title: 'inbox.notice'},
  NoticeEditor: {component: NoticeEditorScreen, title: 'inbox.editor.title'},
};
