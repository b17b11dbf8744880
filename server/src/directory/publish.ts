import {eq} from 'drizzle-orm';
import {markChanged} from '../platform/changes';
import type {Transaction} from '../platform/database/transaction';
import {announce} from '../platform/liveEvents';
import {stores} from './tables';

/** Has every phone pick up these created, changed or removed records. */
export async function publish(
  tx: Transaction,
  kind: 'center' | 'category' | 'store',
  records: readonly {id: string}[],
): Promise<void> {
  if (records.length === 0) return;
  markChanged(
    tx,
    kind,
    records.map(record => record.id),
  );
  await announce(tx, 'directory', 'everyone');
}

/** For when a brand's approved copy changes, which its stores are listed under. */
export async function publishBrandStores(
  tx: Transaction,
  brandId: string,
): Promise<void> {
  const linked = await tx.db
    .select({id: stores.id})
    .from(stores)
    .where(eq(stores.brandId, brandId));
  await publish(tx, 'store', linked);
}
