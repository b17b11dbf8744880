import {invoiceEndpoints} from '@sanh/common/fees/endpoints';
import {inboxEndpoints, noticeEndpoints} from '@sanh/common/inbox/endpoints';
import {MINUTE} from '@sanh/common/rules/dates';
import {createSignal} from '../../Services/createSignal';

export const POLL_INTERVAL = MINUTE;

const lists = {
  notices: noticeEndpoints.list,
  invoices: invoiceEndpoints.list,
  notifications: inboxEndpoints.notifications,
};

/** A NotificationChannel that learns of news by asking for lists again and again. */
export function createPollingChannel(client) {
  const notified = createSignal();
  const stale = createSignal();
  const seen = new Set();

  async function poll([topic, endpoint]) {
    const {items} = await client.call(endpoint, {});
    for (const item of items.filter(({id}) => !seen.has(id))) {
      seen.add(item.id);
      stale.emit([topic]);
      if (topic === 'notifications' && !item.read) notified.emit(item);
    }
  }

  return {
    onNotification: notified.subscribe,
    onStale: stale.subscribe,
    register() {
      const timer = setInterval(
        () => Promise.allSettled(Object.entries(lists).map(poll)),
        POLL_INTERVAL,
      );
      return () => clearInterval(timer);
    },
  };
}
