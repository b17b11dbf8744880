import type {
  Enrolment,
  FactorChoice,
  Invitation,
} from '@sanh/common/accounts/enrolmentEndpoints';
import type {Session} from '@sanh/common/accounts/sessionEndpoints';
import {audit} from '../../platform/audit';
import type {Context} from '../../platform/context';
import {transact} from '../../platform/database/transaction';
import {announceAccount} from '../announcements';
import {changeCredentials} from '../credentials';
import {clearLockout} from '../limits/lockout';
import {holderOfLink, lockHolderOfLink} from '../links/links';
import {hashPassword} from '../passwords/hashing';
import {offeredMethods} from '../secondFactor/codes';
import {beginEnrolment, finishEnrolment} from '../secondFactor/enrolment';
import {startSignIn} from '../sessions/signIns';

export async function openInvitation(
  ctx: Context,
  {token}: {token: string},
): Promise<Invitation> {
  const {displayName, email} = await holderOfLink(ctx, 'invitation', token);
  return {displayName, email, methods: offeredMethods(ctx)};
}

export function enrolInvited(
  ctx: Context,
  {token, ...choice}: FactorChoice & {token: string},
): Promise<Enrolment> {
  return transact(ctx, async tx =>
    beginEnrolment(tx, await lockHolderOfLink(tx, 'invitation', token), choice),
  );
}

export async function acceptInvitation(
  ctx: Context,
  {token, password, code}: {token: string; password: string; code: string},
): Promise<Session> {
  const {id: userId} = await holderOfLink(ctx, 'invitation', token);
  const passwordHash = await hashPassword(password);

  return finishEnrolment(ctx, {userId, code}, async (tx, factor) => {
    await lockHolderOfLink(tx, 'invitation', token);
    const user = await changeCredentials(tx, userId, {...factor, passwordHash});
    await audit(tx, 'account.invitation_accepted', userId, {
      method: factor.codeMethod,
    });
    await announceAccount(tx, user);
    await clearLockout(tx, user.email);
    return startSignIn(tx, user);
  });
}
