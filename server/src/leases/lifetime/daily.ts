import {EXPIRING_DAYS, renewalMilestones} from '@sanh/common/leases/rules';
import {runningStatuses} from '@sanh/common/leases/status';
import {addDays} from '@sanh/common/rules/dates';
import {
  and,
  between,
  eq,
  gt,
  inArray,
  isNull,
  lt,
  notExists,
  or,
  type SQL,
} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';
import {today, type Context} from '../../platform/context';
import {isAnyOf} from '../../platform/database/columns';
import {inBatches, type Transaction} from '../../platform/database/transaction';
import {saveLeases} from '../changeLease';
import {bothSides, news, tell} from '../notifications';
import {leases, type LeaseRow} from '../tables';

/** Keeps each transaction, and so each lock, short. */
const BATCH_SIZE = 100;

const isRunning = inArray(leases.status, runningStatuses);

/**
 * Hands over the matching leases, locked, until `work` has left none matching.
 * Parallel runs share them out; one that a user holds waits for the next run.
 */
function withLeases(
  ctx: Context,
  due: SQL | undefined,
  work: (tx: Transaction, batch: LeaseRow[], isInBatch: SQL) => Promise<void>,
): Promise<void> {
  return inBatches(ctx, BATCH_SIZE, async tx => {
    const batch = await tx.db
      .select()
      .from(leases)
      .where(due)
      .limit(BATCH_SIZE)
      .for('no key update', {skipLocked: true});
    const ids = batch.map(({id}) => id);
    if (ids.length > 0) await work(tx, batch, isAnyOf(leases.id, ids));
    return ids.length;
  });
}

export async function ageLeases(ctx: Context): Promise<void> {
  const day = today(ctx);
  const due = {
    expired: and(isRunning, lt(leases.endDate, day)),
    expiring: and(
      eq(leases.status, 'active'),
      between(leases.endDate, day, addDays(day, EXPIRING_DAYS)),
    ),
  };
  for (const status of ['expired', 'expiring'] as const) {
    await withLeases(ctx, due[status], (tx, _, isInBatch) =>
      saveLeases(tx, isInBatch, {status}, `lease.${status}`),
    );
  }
}

/** The most urgent milestone goes first, which rules out those that were missed. */
export async function remindOfRenewals(ctx: Context): Promise<void> {
  const day = today(ctx);
  const renewal = alias(leases, 'renewal');
  const signedRenewal = ctx.db
    .select({id: renewal.id})
    .from(renewal)
    .where(
      and(
        eq(renewal.renewsLeaseId, leases.id),
        inArray(renewal.status, runningStatuses),
      ),
    );

  for (const days of renewalMilestones) {
    const due = and(
      isRunning,
      between(leases.endDate, day, addDays(day, days)),
      or(isNull(leases.remindedAtDays), gt(leases.remindedAtDays, days)),
      notExists(signedRenewal),
    );
    await withLeases(ctx, due, async (tx, batch, isInBatch) => {
      await tx.db.update(leases).set({remindedAtDays: days}).where(isInBatch);
      for (const lease of batch) {
        await tell(
          tx,
          lease,
          bothSides(lease),
          news.renewalDue(lease.endDate, days),
          `renewal ${lease.id} ${days}`,
        );
      }
    });
  }
}
