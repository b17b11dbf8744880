import {and, eq, ne} from 'drizzle-orm';
import type {Transaction} from '../platform/database/transaction';
import {found} from '../platform/errors';
import {announce} from '../platform/liveEvents';
import {accountLinks} from './links/tables';
import {enrolments, oneTimeCodes} from './secondFactor/tables';
import {signIns} from './sessions/tables';
import {users, type UserRow} from './tables';

export type SecondFactor = Pick<
  UserRow,
  'codeMethod' | 'phone' | 'sealedTotpSecret' | 'lastTotpStep'
>;

export const noSecondFactor: SecondFactor = {
  codeMethod: null,
  phone: null,
  sealedTotpSecret: null,
  lastTotpStep: 0,
};

type Credentials = SecondFactor & Pick<UserRow, 'passwordHash' | 'disabledAt'>;

/**
 * Changes what lets a user in, and voids all that the old credentials had
 * started: sign-ins, codes, enrolments and mailed links.
 */
export async function changeCredentials(
  tx: Transaction,
  userId: string,
  changes: Partial<Credentials>,
  {keepSignInId}: {keepSignInId?: string} = {},
): Promise<UserRow> {
  const user = found(
    await tx.db
      .update(users)
      .set(changes)
      .where(eq(users.id, userId))
      .returning(),
  );
  for (const table of [oneTimeCodes, enrolments, accountLinks]) {
    await tx.db.delete(table).where(eq(table.userId, userId));
  }
  await tx.db
    .delete(signIns)
    .where(
      and(
        eq(signIns.userId, userId),
        keepSignInId ? ne(signIns.id, keepSignInId) : undefined,
      ),
    );
  // Any event has the live hub close the connections of ended sign-ins.
  await announce(tx, 'accounts', {onlyUserId: userId});
  return user;
}
