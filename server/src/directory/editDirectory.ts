import {sql} from 'drizzle-orm';
import type {Context} from '../platform/context';
import {transact, type Transaction} from '../platform/database/transaction';

/**
 * Edits are rare, so they take turns: what one has checked, such as a free code
 * or a tree without cycles, still holds when it commits.
 */
export function editDirectory<Ctx extends Context, Result>(
  ctx: Ctx,
  edit: (tx: Transaction<Ctx>) => Promise<Result>,
): Promise<Result> {
  return transact(ctx, async tx => {
    await tx.db.execute(
      sql`select pg_advisory_xact_lock(hashtext('directory'))`,
    );
    return edit(tx);
  });
}
