import type {CheckedInputOf} from '@sanh/common/api/endpoint';
import type {leaseEndpoints} from '@sanh/common/leases/endpoints';
import type {Lease} from '@sanh/common/leases/models';
import {followingPeriod} from '@sanh/common/leases/rules';
import {renewableStatuses} from '@sanh/common/leases/status';
import {eq} from 'drizzle-orm';
import type {UserContext} from '../../platform/context';
import {transact} from '../../platform/database/transaction';
import {lockLease, requireState} from '../changeLease';
import {createLease} from '../drafts/createLease';
import {getLease} from '../reading/getLease';
import {leases} from '../tables';
import {termsOf} from '../terms';

/** Answers the renewal. The lease itself is untouched, so its tenant notices no draft. */
export function renewLease(
  ctx: UserContext,
  {id, version}: CheckedInputOf<typeof leaseEndpoints.renew>,
): Promise<Lease> {
  return transact(ctx, async tx => {
    const lease = await lockLease(tx, id);
    requireState(lease, version, renewableStatuses);
    const [renewal] = await tx.db
      .select({id: leases.id})
      .from(leases)
      .where(eq(leases.renewsLeaseId, id));
    return renewal
      ? getLease(tx, renewal)
      : createLease(tx, {
          ...termsOf(lease),
          ...followingPeriod(lease),
          renewsLeaseId: id,
        });
  });
}
