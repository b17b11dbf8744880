import {and, eq, gt, sql, type SQL} from 'drizzle-orm';
import type {Context} from './context';
import type {Transaction} from './database/transaction';
import {found} from './errors';
import {changes, feeds, type ChangeKind, type Feed} from './tables';

export interface Change {
  kind: ChangeKind;
  recordId: string;
}

const feedOf: Record<ChangeKind, Feed> = {
  center: 'directory',
  category: 'directory',
  store: 'directory',
  lease: 'ledger',
  invoice: 'ledger',
  payment: 'ledger',
};

/** Puts created, changed or deleted records on their feed at commit. */
export function markChanged(
  tx: Transaction,
  kind: ChangeKind,
  recordIds: readonly string[],
): void {
  for (const recordId of recordIds) tx.pendingChanges.push({kind, recordId});
}

/**
 * A transaction's last statement. The counter row stays locked until commit,
 * so positions become visible in order and a reader can skip none; a sequence
 * or a timestamp does not give that.
 */
export async function recordChanges(tx: Transaction): Promise<void> {
  for (const feed of new Set(Object.values(feedOf))) {
    const pending = tx.pendingChanges.filter(({kind}) => feedOf[kind] === feed);
    if (pending.length === 0) continue;
    await tx.db.execute(sql`
      with pending as (
        select distinct * from unnest(
          ${sql.param(pending.map(change => change.kind))}::text[],
          ${sql.param(pending.map(change => change.recordId))}::uuid[]
        ) as given (kind, record_id)
      ), counter as (
        update ${feeds} set position = position + (select count(*) from pending)
        where name = ${feed} returning position
      )
      insert into ${changes} (kind, record_id, feed, position)
      select kind, record_id, ${feed}, position + 1 - row_number() over ()
      from pending, counter
      on conflict (kind, record_id) do update set position = excluded.position
    `);
  }
}

export interface FeedPlace {
  feed: Feed;
  epoch: string;
  position: number;
}

export function cursorAt({epoch, position}: FeedPlace): string {
  return `${epoch}.${position}`;
}

/**
 * Where the feed ends, and where the cursor left off. `since` is null for no
 * cursor or one from before a restore: that reader must start over.
 */
export async function locateCursor(
  {db}: Context,
  feed: Feed,
  cursor = '',
): Promise<{head: FeedPlace; since: FeedPlace | null}> {
  const {epoch, position} = found(
    await db.select().from(feeds).where(eq(feeds.name, feed)),
  );
  const [, seenEpoch, seen] = /^(.+)\.(\d+)$/.exec(cursor) ?? [];
  const known = seenEpoch === epoch && Number(seen) <= position;
  return {
    head: {feed, epoch, position},
    since: known ? {feed, epoch, position: Number(seen)} : null,
  };
}

export function isAfter({feed, position}: FeedPlace): SQL | undefined {
  return and(eq(changes.feed, feed), gt(changes.position, position));
}

/** Oldest first. */
export async function changesAfter(
  {db}: Context,
  place: FeedPlace,
  limit: number,
): Promise<(typeof changes.$inferSelect)[]> {
  return db
    .select()
    .from(changes)
    .where(isAfter(place))
    .orderBy(changes.position)
    .limit(limit);
}
