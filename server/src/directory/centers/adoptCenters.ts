import {eq, sql} from 'drizzle-orm';
import {users} from '../../accounts/tables';
import type {Transaction} from '../../platform/database/transaction';
import {announce} from '../../platform/liveEvents';

/** A center that a staff member creates becomes theirs to manage. */
export async function adoptCenters(
  tx: Transaction,
  ids: string[],
): Promise<void> {
  if (tx.viewer?.role !== 'staff' || ids.length === 0) return;
  await tx.db
    .update(users)
    .set({centerIds: sql`${users.centerIds} || ${sql.param(ids)}::uuid[]`})
    .where(eq(users.id, tx.viewer.id));
  await announce(tx, 'accounts', {onlyUserId: tx.viewer.id});
}
