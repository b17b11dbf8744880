import {later, MINUTE} from '@sanh/common/rules/dates';
import {and, eq, lt, lte, sql} from 'drizzle-orm';
import type {Context} from '../../platform/context';
import {ApiError} from '../../platform/errors';
import {messageCounts} from './tables';

const WINDOW = 15 * MINUTE;

const mostInWindow = {
  signIn: 10,
  // An executive may countersign a pile of leases in one sitting.
  signing: 30,
  enrolment: 5,
  invitation: 3,
  passwordReset: 3,
};

/** Keeps anyone from flooding an inbox or a phone, or running up the SMS bill. */
export async function countMessage(
  {db, clock}: Context,
  purpose: keyof typeof mostInWindow,
  recipient: string,
): Promise<void> {
  const key = `${purpose} ${recipient}`;
  await db
    .delete(messageCounts)
    .where(
      and(eq(messageCounts.key, key), lte(messageCounts.resetsAt, clock.now())),
    );

  const [counted] = await db
    .insert(messageCounts)
    .values({key, count: 1, resetsAt: later(clock.now(), WINDOW)})
    .onConflictDoUpdate({
      target: messageCounts.key,
      set: {count: sql`${messageCounts.count} + 1`},
      setWhere: lt(messageCounts.count, mostInWindow[purpose]),
    })
    .returning();
  if (!counted) throw new ApiError('too_many_messages');
}

export async function forgetMessageCounts({db, clock}: Context): Promise<void> {
  await db
    .delete(messageCounts)
    .where(lte(messageCounts.resetsAt, clock.now()));
}
