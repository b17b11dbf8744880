import {recordChanges, type Change} from '../changes';
import type {Context} from '../context';
import {ApiError} from '../errors';
import {databaseOn} from './connection';

/** A context whose `db` is an open transaction. */
export type Transaction<Ctx extends Context = Context> = Ctx & {
  pendingChanges: Change[];
};

function isTransaction<Ctx extends Context>(ctx: Ctx): ctx is Transaction<Ctx> {
  return 'pendingChanges' in ctx;
}

/** Commits when `work` resolves. Inside a transaction, it joins that one. */
export async function transact<Ctx extends Context, Result>(
  ctx: Ctx,
  work: (tx: Transaction<Ctx>) => Promise<Result>,
  isolationLevel?: 'repeatable read',
): Promise<Result> {
  if (isTransaction(ctx)) return work(ctx);

  // Given the pool, Drizzle would never release a connection whose BEGIN failed.
  const client = await ctx.pool.connect();
  try {
    return await databaseOn(client).transaction(async db => {
      const tx: Transaction<Ctx> = {...ctx, db, pendingChanges: []};
      const result = await work(tx);
      await recordChanges(tx);
      return result;
    }, isolationLevel && {isolationLevel});
  } finally {
    client.release();
  }
}

/** A refusal that `work` returns is thrown after commit, so that a failure stays counted. */
export async function transactThenRefuse<Ctx extends Context, Result>(
  ctx: Ctx,
  work: (tx: Transaction<Ctx>) => Promise<Result | ApiError>,
): Promise<Result> {
  const result = await transact(ctx, work);
  if (result instanceof ApiError) throw result;
  return result;
}

/** Repeats `work`, each time in a transaction of its own, until it finds less than a batch. */
export async function inBatches(
  ctx: Context,
  size: number,
  work: (tx: Transaction) => Promise<number>,
): Promise<void> {
  let handled: number;
  do {
    handled = await transact(ctx, work);
  } while (handled === size);
}

/** Runs several reads against one consistent view of the database. */
export function inSnapshot<Ctx extends Context, Result>(
  ctx: Ctx,
  read: (snapshot: Ctx) => Promise<Result>,
): Promise<Result> {
  return transact(ctx, read, 'repeatable read');
}
