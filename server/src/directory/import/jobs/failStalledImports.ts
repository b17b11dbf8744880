import {RUNNING_STATUSES} from '@sanh/common/directory/importEndpoints';
import {later, MINUTE} from '@sanh/common/rules/dates';
import {and, inArray, lt, type SQL} from 'drizzle-orm';
import type {Context} from '../../../platform/context';
import {imports} from './tables';

/** A job that has gone silent lost its server, and its transaction with it. */
export async function failStalledImports(
  {db, clock}: Context,
  among: SQL,
): Promise<void> {
  await db
    .update(imports)
    .set({status: 'failed'})
    .where(
      and(
        among,
        inArray(imports.status, RUNNING_STATUSES),
        lt(imports.aliveAt, later(clock.now(), -MINUTE)),
      ),
    );
}
