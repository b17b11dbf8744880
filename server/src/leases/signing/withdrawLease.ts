import type {CheckedInputOf} from '@sanh/common/api/endpoint';
import type {Lease} from '@sanh/common/leases/models';
import type {signingEndpoints} from '@sanh/common/leases/signingEndpoints';
import type {UserContext} from '../../platform/context';
import {changeLease} from '../changeLease';
import {latestRound, voidRound} from './rounds';

export function withdrawLease(
  ctx: UserContext,
  {reason, ...seen}: CheckedInputOf<typeof signingEndpoints.withdraw>,
): Promise<Lease> {
  return changeLease(ctx, seen, ['pending_signature'], async (tx, lease) =>
    voidRound(tx, lease, await latestRound(tx, lease), 'withdrawn', reason),
  );
}
