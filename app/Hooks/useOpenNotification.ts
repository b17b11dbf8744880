import type {
  PersonalNotification,
  RecordLink,
} from '@sanh/common/inbox/notification';
import type {Routes} from '../Navigation/routes';
import {useAppNavigation} from '../Navigation/useAppNavigation';
import {useMarkNotificationsReadMutation} from '../Services/inboxService';

const screenOf = {
  lease: 'LeaseDetail',
  invoice: 'InvoiceDetail',
  request: 'RequestDetail',
  brand: 'BrandDetail',
  thread: 'Thread',
} as const satisfies Record<RecordLink['type'], keyof Routes>;

/** Marks a notification as read, and opens the record that it is about. */
export function useOpenNotification(): (
  notification: PersonalNotification,
) => void {
  const navigation = useAppNavigation();
  const [markRead] = useMarkNotificationsReadMutation();
  return ({id, read, link}) => {
    // Offline, it simply stays unread.
    if (!read) void markRead({id});
    navigation.navigate(screenOf[link.type], {id: link.id});
  };
}
