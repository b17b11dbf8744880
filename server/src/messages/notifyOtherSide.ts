import {MINUTE} from '@sanh/common/rules/dates';
import {eq} from 'drizzle-orm';
import {notify} from '../inbox/notifications/notify';
import type {UserContext} from '../platform/context';
import type {Transaction} from '../platform/database/transaction';
import {requests} from '../requests/tables';
import {getThread} from './readThreads';
import type {ThreadRow} from './tables';

/** A conversation gives each reader one notification in this time, not one a line. */
const QUIET_PERIOD = 15 * MINUTE;

export async function notifyOtherSide(
  tx: Transaction<UserContext>,
  {id, direct, tenantId, centerId}: ThreadRow,
): Promise<void> {
  const {tenantName, centerName, lastBody} = await getThread(tx, {id});
  const [request] = await tx.db
    .select({assigneeId: requests.assigneeId})
    .from(requests)
    .where(eq(requests.id, id));
  const fromTenant = tx.viewer.role === 'tenant';
  const sender = fromTenant ? tenantName : centerName;
  const otherSide = fromTenant
    ? {staffOfCenter: centerId, inCharge: request?.assigneeId}
    : {usersOfTenant: tenantId};

  await notify(tx, otherSide, {
    topic: 'messages',
    link: {type: direct ? 'thread' : 'request', id},
    onceKey: `thread ${id} ${Math.floor(tx.clock.now().getTime() / QUIET_PERIOD)}`,
    text: {
      vi: {
        title: `Tin nhắn mới từ ${sender}`,
        body: lastBody || 'Đã gửi một ảnh.',
      },
      en: {
        title: `New message from ${sender}`,
        body: lastBody || 'Sent a photo.',
      },
    },
  });
}
