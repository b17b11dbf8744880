import {
  draftActions,
  type ActionDetails,
  type Lease,
  type LeaseAction,
} from '@sanh/common/leases/models';
import type {LeaseStatus} from '@sanh/common/leases/status';
import {and, eq, sql, type SQL} from 'drizzle-orm';
import {audit} from '../platform/audit';
import {markChanged} from '../platform/changes';
import type {UserContext} from '../platform/context';
import {transact, type Transaction} from '../platform/database/transaction';
import {ApiError, found} from '../platform/errors';
import {announce} from '../platform/liveEvents';
import {inScope} from '../platform/scope';
import {getLease, isHiddenDraft} from './reading/getLease';
import {readRounds} from './reading/readRounds';
import {leases, type LeaseRow} from './tables';

export type LeaseTransaction = Transaction<UserContext>;

/** Changes to one lease, its rounds and its signatures queue up behind this. */
export async function lockLease(
  tx: LeaseTransaction,
  id: string,
): Promise<LeaseRow> {
  const lease = found(
    await tx.db
      .select()
      .from(leases)
      .where(and(eq(leases.id, id), inScope(tx.viewer, leases)))
      .for('no key update'),
  );
  // A draft exists only for the tenant's user who was once asked to sign it.
  if (isHiddenDraft(tx, lease)) found(await readRounds(tx, id));
  return lease;
}

export function requireState(
  lease: LeaseRow,
  version: number,
  allowed: readonly LeaseStatus[],
): void {
  if (lease.version !== version) throw new ApiError('lease_changed');
  if (!allowed.includes(lease.status)) throw new ApiError('wrong_lease_status');
}

/** Runs `change` on the locked lease if it is as the caller saw it. */
export function changeLease(
  ctx: UserContext,
  {id, version}: {id: string; version: number},
  allowed: readonly LeaseStatus[],
  change: (tx: LeaseTransaction, lease: LeaseRow) => Promise<void>,
): Promise<Lease> {
  return transact(ctx, async tx => {
    const lease = await lockLease(tx, id);
    requireState(lease, version, allowed);
    await change(tx, lease);
    return getLease(tx, {id});
  });
}

/** Tells the change feed, the audit log and the open apps. */
export async function recordAction(
  tx: Transaction,
  lease: Pick<LeaseRow, 'id' | 'centerId' | 'tenantId'>,
  action: LeaseAction,
  details: ActionDetails = {},
): Promise<void> {
  const onDraft = draftActions.some(known => known === action);
  markChanged(tx, 'lease', [lease.id]);
  await audit(tx, action, lease.id, details);
  await announce(tx, 'leases', onDraft ? {centerId: lease.centerId} : lease);
}

/** Writes the next version of each matching lease. */
export async function saveLeases(
  tx: Transaction,
  which: SQL,
  columns: Partial<LeaseRow>,
  action: LeaseAction,
  details?: ActionDetails,
): Promise<void> {
  const {id, centerId, tenantId} = leases;
  const saved = await tx.db
    .update(leases)
    .set({...columns, version: sql`${leases.version} + 1`})
    .where(which)
    .returning({id, centerId, tenantId});
  for (const lease of saved) await recordAction(tx, lease, action, details);
}

export async function saveLease(
  tx: Transaction,
  {id}: LeaseRow,
  columns: Partial<LeaseRow>,
  action: LeaseAction,
  details?: ActionDetails,
): Promise<void> {
  await saveLeases(tx, eq(leases.id, id), columns, action, details);
}
