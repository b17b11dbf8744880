import type {IssuedCode} from '@sanh/common/accounts/models';
import {issueCode} from '../../accounts/secondFactor/codes';
import type {UserContext} from '../../platform/context';
import {transact} from '../../platform/database/transaction';
import {lockLease} from '../changeLease';
import {latestRound} from './rounds';
import {codeBinding, ownSignature, requireTurn} from './signatures';

export function requestSigningCode(
  ctx: UserContext,
  {id}: {id: string},
): Promise<IssuedCode> {
  return transact(ctx, async tx => {
    const lease = await lockLease(tx, id);
    const signature = ownSignature(tx, await latestRound(tx, lease));
    requireTurn(lease, signature);
    return issueCode(tx, {...codeBinding(signature), purpose: 'signing'});
  });
}
