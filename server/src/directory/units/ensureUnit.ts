import type {Transaction} from '../../platform/database/transaction';
import {units} from '../tables';

/** A unit exists from the moment that a store or a lease names it. */
export async function ensureUnit(
  tx: Transaction,
  centerId: string,
  code: string,
): Promise<void> {
  await tx.db.insert(units).values({centerId, code}).onConflictDoNothing();
}
