import {eq} from 'drizzle-orm';
import type {Transaction} from '../../platform/database/transaction';
import {announce} from '../../platform/liveEvents';
import {notifications} from './tables';

export async function forgetNotifications(
  tx: Transaction,
  userId: string,
): Promise<void> {
  await tx.db.delete(notifications).where(eq(notifications.userId, userId));
  await announce(tx, 'notifications', {onlyUserId: userId});
}
