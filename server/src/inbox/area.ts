import {inboxEndpoints, noticeEndpoints} from '@sanh/common/inbox/endpoints';
import {routes, type Area} from '../platform/area';
import {countUnread} from './countUnread';
import {publishNotice} from './notices/publishNotice';
import {getNotice, listNotices, markNoticeRead} from './notices/readNotices';
import {
  listNotifications,
  markNotificationsRead,
} from './notifications/readNotifications';

export const inboxArea: Area = {
  routes: [
    ...routes(noticeEndpoints, {
      list: listNotices,
      get: getNotice,
      publish: publishNotice,
      markRead: markNoticeRead,
    }),
    ...routes(inboxEndpoints, {
      notifications: listNotifications,
      markRead: markNotificationsRead,
      unread: countUnread,
    }),
  ],
};
