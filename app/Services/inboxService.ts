import {inboxEndpoints, noticeEndpoints} from '@sanh/common/inbox/endpoints';
import {listOf, mutationOf, queryOf, serverApi} from '../Redux/serverApi';

export const {
  useNoticesInfiniteQuery,
  usePublishNoticeMutation,
  useMarkNoticeReadMutation,
  useNotificationsInfiniteQuery,
  useMarkNotificationsReadMutation,
  useUnreadCountsQuery,
} = serverApi.injectEndpoints({
  endpoints: build => ({
    notices: listOf(build, noticeEndpoints.list, ['notices']),
    publishNotice: mutationOf(build, noticeEndpoints.publish, ['notices']),
    markNoticeRead: mutationOf(build, noticeEndpoints.markRead, ['notices']),
    notifications: listOf(build, inboxEndpoints.notifications, [
      'notifications',
    ]),
    markNotificationsRead: mutationOf(build, inboxEndpoints.markRead, [
      'notifications',
    ]),
    unreadCounts: queryOf(build, inboxEndpoints.unread, [
      'notices',
      'notifications',
      'messages',
    ]),
  }),
});
