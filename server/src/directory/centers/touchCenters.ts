import {isAnyOf} from '../../platform/database/columns';
import type {Transaction} from '../../platform/database/transaction';
import {publish} from '../publish';
import {centers} from '../tables';

/** Floors reach the phones as part of their center. */
export async function touchCenters(
  tx: Transaction,
  ids: string[],
): Promise<void> {
  const touched = await tx.db
    .update(centers)
    .set({updatedAt: tx.clock.now()})
    .where(isAnyOf(centers.id, ids))
    .returning({id: centers.id});
  await publish(tx, 'center', touched);
}
