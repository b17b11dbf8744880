import type {ErrorCode} from '@sanh/common/api/errors';
import {later, MINUTE} from '@sanh/common/rules/dates';
import {and, eq, gt, lt, lte, or, sql} from 'drizzle-orm';
import type {Context} from '../../platform/context';
import {ApiError} from '../../platform/errors';
import {lockouts} from './tables';

const MAX_ATTEMPTS = 5;
const LOCK_TIME = 15 * MINUTE;

/** One guess at a password or code. It counts as failed unless it is refunded. */
interface Attempt {
  /** What to throw for a wrong guess: that error, or the lock that it caused. */
  failure(code: ErrorCode): ApiError;
  refund(): Promise<void>;
}

function locked(until: Date): ApiError {
  return new ApiError('account_locked', {lockedUntil: until.toISOString()});
}

/**
 * Counts a guess before it is checked, so that parallel guesses cannot outrun
 * the limit. Call it outside a transaction, whose rollback would undo the count.
 */
export async function reserveAttempt(
  {db, clock}: Context,
  email: string,
): Promise<Attempt> {
  const ofAddress = eq(lockouts.email, email);
  const lockEnd = later(clock.now(), LOCK_TIME);
  await db
    .delete(lockouts)
    .where(and(ofAddress, lte(lockouts.lockedUntil, clock.now())));

  const [reserved] = await db
    .insert(lockouts)
    .values({email, attempts: 1})
    .onConflictDoUpdate({
      target: lockouts.email,
      set: {
        attempts: sql`${lockouts.attempts} + 1`,
        lockedUntil: sql`case when ${lockouts.attempts} + 1 = ${MAX_ATTEMPTS} then ${lockEnd}::timestamptz end`,
      },
      setWhere: lt(lockouts.attempts, MAX_ATTEMPTS),
    })
    .returning();
  if (!reserved) {
    const [lock] = await db.select().from(lockouts).where(ofAddress);
    throw locked(lock?.lockedUntil ?? clock.now());
  }

  return {
    failure: code =>
      reserved.lockedUntil ? locked(reserved.lockedUntil) : new ApiError(code),
    async refund() {
      await db
        .update(lockouts)
        .set({attempts: sql`${lockouts.attempts} - 1`, lockedUntil: null})
        .where(and(ofAddress, gt(lockouts.attempts, 0)));
    },
  };
}

export async function clearLockout(
  {db}: Context,
  email: string,
): Promise<void> {
  await db.delete(lockouts).where(eq(lockouts.email, email));
}

export async function forgetEndedLockouts({db, clock}: Context): Promise<void> {
  await db
    .delete(lockouts)
    .where(
      or(lte(lockouts.lockedUntil, clock.now()), eq(lockouts.attempts, 0)),
    );
}
