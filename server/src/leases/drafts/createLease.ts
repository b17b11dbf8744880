import type {Lease} from '@sanh/common/leases/models';
import type {LeaseTerms} from '@sanh/common/leases/terms';
import type {UserContext} from '../../platform/context';
import {transact} from '../../platform/database/transaction';
import {found} from '../../platform/errors';
import {recordAction} from '../changeLease';
import {getLease} from '../reading/getLease';
import {leases} from '../tables';
import {columnsOf} from '../terms';
import {admitTerms} from './admitTerms';

export function createLease(
  ctx: UserContext,
  {renewsLeaseId, ...terms}: LeaseTerms & {renewsLeaseId?: string},
): Promise<Lease> {
  return transact(ctx, async tx => {
    await admitTerms(tx, terms);
    const lease = found(
      await tx.db
        .insert(leases)
        .values({...columnsOf(terms), renewsLeaseId, createdAt: tx.clock.now()})
        .returning(),
    );
    await recordAction(tx, lease, 'lease.created');
    return getLease(tx, lease);
  });
}
