import type {CheckedInputOf} from '@sanh/common/api/endpoint';
import type {Lease} from '@sanh/common/leases/models';
import type {signingEndpoints} from '@sanh/common/leases/signingEndpoints';
import type {UserContext} from '../../platform/context';
import {ApiError} from '../../platform/errors';
import {changeLease, saveLease} from '../changeLease';
import {news, tell} from '../notifications';
import {isBlocked} from '../reading/readRounds';
import {latestRound} from './rounds';
import {saveSignature} from './signatures';

export function unblockSigner(
  ctx: UserContext,
  {reason, ...seen}: CheckedInputOf<typeof signingEndpoints.unblock>,
): Promise<Lease> {
  return changeLease(ctx, seen, ['pending_signature'], async (tx, lease) => {
    const signature = (await latestRound(tx, lease)).signatures.find(isBlocked);
    if (!signature) throw new ApiError('wrong_lease_status');
    const {roundId, signerName, signerUserId} = signature;
    // Otherwise whoever holds an executive's open phone could guess without end.
    if (signerUserId === tx.viewer.id) {
      throw new ApiError('cannot_unblock_self');
    }

    await saveSignature(tx, signature, {wrongCodes: 0});
    await saveLease(tx, lease, {}, 'lease.unblocked', {
      roundId,
      signerName,
      reason,
    });
    await tell(
      tx,
      lease,
      [{userIds: [signerUserId], seeing: lease}],
      news.unblocked,
    );
  });
}
