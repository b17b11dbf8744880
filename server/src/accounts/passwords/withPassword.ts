import type {ErrorCode} from '@sanh/common/api/errors';
import type {Context, UserContext} from '../../platform/context';
import {transact, type Transaction} from '../../platform/database/transaction';
import {ApiError} from '../../platform/errors';
import {reserveAttempt} from '../limits/lockout';
import {findUserByEmail, lockUser, readUser} from '../profile';
import type {UserRow} from '../tables';
import {passwordMatches} from './hashing';

type Work<Ctx extends Context, Result> = (
  tx: Transaction<Ctx>,
  user: UserRow,
) => Promise<Result>;

/** Runs `work` on the locked user whose password this is. Every guess counts. */
export async function withPassword<Ctx extends Context, Result>(
  ctx: Ctx,
  {
    email,
    password,
    refusal,
  }: {email: string; password: string; refusal: ErrorCode},
  work: Work<Ctx, Result>,
): Promise<Result> {
  const attempt = await reserveAttempt(ctx, email);
  const claimed = await findUserByEmail(ctx, email);
  const matches = await passwordMatches(password, claimed?.passwordHash);
  if (!claimed || !matches || claimed.disabledAt) {
    throw attempt.failure(refusal);
  }
  await attempt.refund();

  return transact(ctx, async tx => {
    const user = await lockUser(tx, claimed.id);
    // The account may have changed while the slow hash was computed.
    if (user.passwordHash !== claimed.passwordHash || user.disabledAt) {
      throw new ApiError(refusal);
    }
    return work(tx, user);
  });
}

/** The same for the viewer, whose phone someone else may have picked up. */
export async function withCurrentPassword<Result>(
  ctx: UserContext,
  password: string,
  work: Work<UserContext, Result>,
): Promise<Result> {
  const {email} = await readUser(ctx, ctx.viewer.id);
  return withPassword(ctx, {email, password, refusal: 'wrong_password'}, work);
}
