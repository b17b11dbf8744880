import type {CheckedInputOf} from '@sanh/common/api/endpoint';
import {checkInput} from '@sanh/common/api/problems';
import type {leaseEndpoints} from '@sanh/common/leases/endpoints';
import type {Lease} from '@sanh/common/leases/models';
import {leaseTerms, termName, type LeaseTerms} from '@sanh/common/leases/terms';
import {eq} from 'drizzle-orm';
import type {UserContext} from '../../platform/context';
import {ApiError} from '../../platform/errors';
import {announce} from '../../platform/liveEvents';
import {changeLease, saveLease} from '../changeLease';
import {rounds, type LeaseRow} from '../tables';
import {columnsOf, termsOf} from '../terms';
import {admitTerms} from './admitTerms';

/** Another tenant would inherit this one's documents and history. */
async function requireNoPast(
  {db}: UserContext,
  lease: LeaseRow,
): Promise<void> {
  if (await db.$count(rounds, eq(rounds.leaseId, lease.id))) {
    throw new ApiError('lease_tenant_fixed');
  }
}

/** What no longer belongs to a draft once these terms have changed. */
function outdatedBy(changed: (keyof LeaseTerms)[]): Partial<LeaseRow> {
  const newTenant = changed.includes('tenantId');
  return {
    ...(changed.length > 0 && {contractFileId: null}),
    ...(newTenant && {annexFileIds: []}),
    ...((newTenant || changed.includes('centerId')) && {renewsLeaseId: null}),
  };
}

export function updateLease(
  ctx: UserContext,
  input: CheckedInputOf<typeof leaseEndpoints.update>,
): Promise<Lease> {
  return changeLease(ctx, input, ['draft'], async (tx, lease) => {
    const before = termsOf(lease);
    const checked = checkInput(leaseTerms, {...before, ...input});
    if (!checked.ok) {
      throw new ApiError('invalid_input', {fields: checked.problems});
    }

    const terms = checked.value;
    const changed = termName.options.filter(
      name => terms[name] !== before[name],
    );
    if (changed.includes('tenantId')) await requireNoPast(tx, lease);
    if (changed.includes('centerId')) {
      await announce(tx, 'leases', {centerId: before.centerId});
    }
    await admitTerms(tx, terms);

    await saveLease(
      tx,
      lease,
      {...columnsOf(terms), ...outdatedBy(changed)},
      'lease.edited',
      {changed},
    );
  });
}
