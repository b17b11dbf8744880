import {randomUUID} from 'node:crypto';
import type {Session} from '@sanh/common/accounts/sessionEndpoints';
import type {Challenge} from '@sanh/common/accounts/signInEndpoints';
import {eq} from 'drizzle-orm';
import type {Context} from '../platform/context';
import {transact} from '../platform/database/transaction';
import {ApiError} from '../platform/errors';
import {sha256} from '../platform/vault';
import {clearLockout, reserveAttempt} from './limits/lockout';
import {withPassword} from './passwords/withPassword';
import {checkCode, codeErrors, issueCode} from './secondFactor/codes';
import {oneTimeCodes} from './secondFactor/tables';
import {startSignIn} from './sessions/signIns';
import {users} from './tables';

/** A challenge's id stands for the password, so only its hash is kept. */
const bindingOf = (challengeId: string): string =>
  `sign-in ${sha256(challengeId)}`;

export function givePassword(
  ctx: Context,
  credentials: {email: string; password: string},
): Promise<Challenge> {
  const claim = {...credentials, refusal: 'wrong_credentials'} as const;
  return withPassword(ctx, claim, async (tx, user) => {
    const challengeId = randomUUID();
    const issued = await issueCode(tx, {
      userId: user.id,
      purpose: 'signIn',
      boundTo: bindingOf(challengeId),
    });
    return {challengeId, ...issued};
  });
}

export async function giveCode(
  ctx: Context,
  {challengeId, code}: {challengeId: string; code: string},
): Promise<Session> {
  const boundTo = bindingOf(challengeId);
  const [challenge] = await ctx.db
    .select({user: users})
    .from(oneTimeCodes)
    .innerJoin(users, eq(users.id, oneTimeCodes.userId))
    .where(eq(oneTimeCodes.boundTo, boundTo));
  if (!challenge) throw new ApiError('code_expired');
  const {user} = challenge;

  const attempt = await reserveAttempt(ctx, user.email);
  const result = await transact(ctx, async tx => {
    const outcome = await checkCode(tx, {userId: user.id, boundTo, code});
    if (outcome !== 'accepted') return outcome;
    await clearLockout(tx, user.email);
    return startSignIn(tx, user);
  });
  if (typeof result !== 'string') return result;

  if (result === 'wrong') throw attempt.failure('wrong_code');
  await attempt.refund();
  throw new ApiError(codeErrors[result]);
}
