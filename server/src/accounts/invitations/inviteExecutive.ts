import {audit} from '../../platform/audit';
import type {Context} from '../../platform/context';
import {transact} from '../../platform/database/transaction';
import {found, OperatorError} from '../../platform/errors';
import {unprintableIn} from '../../platform/printable';
import {announceAccount} from '../announcements';
import {changeCredentials, noSecondFactor} from '../credentials';
import {clearLockout} from '../limits/lockout';
import {mailLink} from '../links/links';
import {users} from '../tables';

/**
 * Creates an executive, or resets one who cannot get in, on the word of whoever
 * runs the server. Gives the token of the invitation that it mails.
 */
export function inviteExecutive(
  ctx: Context,
  {email, displayName}: {email: string; displayName: string},
): Promise<string> {
  return transact(ctx, async tx => {
    const character = unprintableIn(displayName);
    if (character) {
      throw new OperatorError(
        `Contracts cannot print "${character}": write the name in Latin letters.`,
      );
    }

    const {id, role} = found(
      await tx.db
        .insert(users)
        .values({
          role: 'executive',
          email,
          displayName,
          createdAt: tx.clock.now(),
        })
        .onConflictDoUpdate({target: users.email, set: {displayName}})
        .returning(),
    );
    if (role !== 'executive') {
      throw new OperatorError(
        `${email} is a ${role} account. Use another address, or have an executive change its role in the app.`,
      );
    }

    const user = await changeCredentials(tx, id, {
      ...noSecondFactor,
      passwordHash: null,
      disabledAt: null,
    });
    await clearLockout(tx, email);
    await audit(tx, 'account.invited_by_command', id, {email, displayName});
    await announceAccount(tx, user);
    return mailLink(tx, user, 'invitation');
  });
}
