import type {CheckedInputOf} from '@sanh/common/api/endpoint';
import type {leaseEndpoints} from '@sanh/common/leases/endpoints';
import type {Lease} from '@sanh/common/leases/models';
import {runningStatuses} from '@sanh/common/leases/status';
import type {UserContext} from '../../platform/context';
import {fieldError} from '../../platform/errors';
import {changeLease, saveLease} from '../changeLease';
import {bothSides, news, tell} from '../notifications';

export function terminateLease(
  ctx: UserContext,
  {date, reason, ...seen}: CheckedInputOf<typeof leaseEndpoints.terminate>,
): Promise<Lease> {
  return changeLease(ctx, seen, runningStatuses, async (tx, lease) => {
    if (date > lease.endDate) throw fieldError('date', 'after_end');
    await saveLease(
      tx,
      lease,
      {
        status: 'terminated',
        terminatedOn: date,
        terminationReason: reason,
        // A renewal that never begins leaves the earlier lease free to be renewed.
        ...(date < lease.startDate && {renewsLeaseId: null}),
      },
      'lease.terminated',
      {date, reason},
    );
    await tell(tx, lease, bothSides(lease), news.terminated(date, reason));
  });
}
