import type {CheckedInputOf} from '@sanh/common/api/endpoint';
import type {Lease} from '@sanh/common/leases/models';
import type {signingEndpoints} from '@sanh/common/leases/signingEndpoints';
import type {UserContext} from '../../platform/context';
import {ApiError} from '../../platform/errors';
import {changeLease} from '../changeLease';
import {latestRound, voidRound} from './rounds';
import {ownSignature, saveSignature} from './signatures';

export function declineLease(
  ctx: UserContext,
  {reason, ...seen}: CheckedInputOf<typeof signingEndpoints.decline>,
): Promise<Lease> {
  return changeLease(ctx, seen, ['pending_signature'], async (tx, lease) => {
    const round = await latestRound(tx, lease);
    const signature = ownSignature(tx, round);
    if (signature.signedAt) throw new ApiError('not_your_turn');
    await saveSignature(tx, signature, {state: 'declined'});
    await voidRound(tx, lease, round, 'declined', reason);
  });
}
