import type {CheckedInputOf} from '@sanh/common/api/endpoint';
import type {Lease} from '@sanh/common/leases/models';
import type {signingEndpoints} from '@sanh/common/leases/signingEndpoints';
import type {UserContext} from '../../platform/context';
import {ApiError} from '../../platform/errors';
import {changeLease} from '../changeLease';
import {completeRound, latestRound} from './rounds';

export function confirmPaperLease(
  ctx: UserContext,
  seen: CheckedInputOf<typeof signingEndpoints.confirmPaper>,
): Promise<Lease> {
  return changeLease(ctx, seen, ['pending_signature'], async (tx, lease) => {
    const round = await latestRound(tx, lease);
    if (!round.signedOnPaper) throw new ApiError('wrong_lease_status');
    await completeRound(tx, lease, round, 'lease.paper_confirmed');
  });
}
