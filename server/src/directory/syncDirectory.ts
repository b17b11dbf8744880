import {
  directoryDelta,
  type DirectoryDelta,
} from '@sanh/common/directory/models';
import {
  and,
  asc,
  eq,
  inArray,
  notExists,
  sql,
  type Column,
  type SQL,
} from 'drizzle-orm';
import type {Pool} from 'pg';
import {
  cursorAt,
  isAfter,
  locateCursor,
  type FeedPlace,
} from '../platform/changes';
import type {Context} from '../platform/context';
import {isAmong} from '../platform/database/columns';
import {inSnapshot} from '../platform/database/transaction';
import {found} from '../platform/errors';
import {PackedJson} from '../platform/packedJson';
import {changes} from '../platform/tables';
import {presentCenters} from './centers/readCenters';
import {listingOf, selectStores} from './stores/readStores';
import {categories, centers, stores} from './tables';

const STORES_AT_A_TIME = 500;

const allButStores = directoryDelta.omit({stores: true});

function changedSince(
  {db}: Context,
  id: Column,
  since: FeedPlace | null,
): SQL | undefined {
  if (!since) return undefined;
  return inArray(
    id,
    db.select({id: changes.recordId}).from(changes).where(isAfter(since)),
  );
}

async function removedSince(
  {db}: Context,
  since: FeedPlace,
): Promise<string[]> {
  const gone = [stores, centers, categories].map(table =>
    notExists(
      db
        .select({id: table.id})
        .from(table)
        .where(eq(table.id, changes.recordId)),
    ),
  );
  const rows = await db
    .select({id: changes.recordId})
    .from(changes)
    .where(and(isAfter(since), ...gone));
  return rows.map(row => row.id);
}

async function* storesAsJson(
  ctx: Context,
  since: FeedPlace | null,
): AsyncGenerator<string> {
  // Listed first, or each batch would go through all the changes again.
  const {ids} = found(
    await ctx.db
      .select({
        ids: sql<
          string[]
        >`coalesce(json_agg(${stores.id} order by ${stores.id}), '[]')`,
      })
      .from(stores)
      .where(changedSince(ctx, stores.id, since)),
  );
  for (let at = 0; at < ids.length; at += STORES_AT_A_TIME) {
    const batch = sql.param(ids.slice(at, at + STORES_AT_A_TIME));
    const rows = await selectStores(ctx, {
      after: isAmong(stores.id, sql`select unnest(${batch}::uuid[])`),
      order: [asc(stores.id)],
      limit: STORES_AT_A_TIME,
    });
    const listed = directoryDelta.shape.stores.parse(rows.map(listingOf));
    yield (at > 0 ? ',' : '') + JSON.stringify(listed).slice(1, -1);
  }
}

async function* deltaAsJson(
  ctx: Context,
  cursor?: string,
): AsyncGenerator<string> {
  const {head, since} = await locateCursor(ctx, 'directory', cursor);
  const centerRows = await ctx.db
    .select()
    .from(centers)
    .where(changedSince(ctx, centers.id, since))
    .orderBy(centers.code);
  const opening = allButStores.parse({
    cursor: cursorAt(head),
    whole: !since,
    centers: await presentCenters(ctx, centerRows),
    categories: await ctx.db
      .select()
      .from(categories)
      .where(changedSince(ctx, categories.id, since))
      .orderBy(categories.id),
    removedIds: since ? await removedSince(ctx, since) : [],
  });
  yield `${JSON.stringify(opening).slice(0, -1)},"stores":[`;
  yield* storesAsJson(ctx, since);
  yield ']}';
}

const underWay = new WeakMap<Pool, Map<string, Promise<PackedJson>>>();

/** After a change every phone asks the same at once, so they share one answer. */
function packDelta(
  ctx: Context,
  question: string,
  cursor?: string,
): Promise<PackedJson> {
  const answers =
    underWay.get(ctx.pool) ?? new Map<string, Promise<PackedJson>>();
  const answer =
    answers.get(question) ??
    inSnapshot(ctx, snapshot =>
      PackedJson.from(deltaAsJson(snapshot, cursor)),
    ).finally(() => answers.delete(question));
  underWay.set(ctx.pool, answers.set(question, answer));
  return answer;
}

export async function syncDirectory(
  ctx: Context,
  {cursor}: {cursor?: string},
): Promise<DirectoryDelta | PackedJson> {
  const {head, since} = await locateCursor(ctx, 'directory', cursor);
  if (since?.position !== head.position) {
    return packDelta(ctx, JSON.stringify([since, head]), cursor);
  }
  return {
    cursor: cursorAt(head),
    whole: false,
    centers: [],
    categories: [],
    stores: [],
    removedIds: [],
  };
}
