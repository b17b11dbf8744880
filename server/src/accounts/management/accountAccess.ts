import type {Account} from '@sanh/common/accounts/accountEndpoints';
import {reportLostSigner} from '../../leases/signing/reportLostSigner';
import {audit} from '../../platform/audit';
import type {UserContext} from '../../platform/context';
import {ApiError} from '../../platform/errors';
import {changeCredentials, noSecondFactor} from '../credentials';
import {clearLockout} from '../limits/lockout';
import {mailLink} from '../links/links';
import {changeAccount} from './changeAccount';

export function unlockAccount(
  ctx: UserContext,
  {id}: {id: string},
): Promise<Account> {
  return changeAccount(ctx, id, async (tx, {email}) => {
    await clearLockout(tx, email);
    await audit(tx, 'account.unlocked', id);
  });
}

export function disableAccount(
  ctx: UserContext,
  {id}: {id: string},
): Promise<Account> {
  return changeAccount(ctx, id, async (tx, {disabledAt}) => {
    if (disabledAt) return;
    await changeCredentials(tx, id, {disabledAt: tx.clock.now()});
    await reportLostSigner(tx, id);
    await audit(tx, 'account.disabled', id);
  });
}

export function enableAccount(
  ctx: UserContext,
  {id}: {id: string},
): Promise<Account> {
  return changeAccount(ctx, id, async (tx, {disabledAt}) => {
    if (!disabledAt) return;
    await changeCredentials(tx, id, {disabledAt: null});
    await audit(tx, 'account.enabled', id);
  });
}

export function resetSecondFactor(
  ctx: UserContext,
  {id, reason}: {id: string; reason: string},
): Promise<Account> {
  return changeAccount(ctx, id, async (tx, user) => {
    if (user.disabledAt) throw new ApiError('account_changed');
    await changeCredentials(tx, id, noSecondFactor);
    await mailLink(tx, user, 'invitation');
    await audit(tx, 'account.second_factor_reset', id, {reason});
  });
}
