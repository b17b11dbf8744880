import {randomUUID} from 'node:crypto';
import {and, eq, isNull} from 'drizzle-orm';
import {audit} from '../../platform/audit';
import type {Context} from '../../platform/context';
import {transact} from '../../platform/database/transaction';
import {queueDelivery} from '../../platform/delivery/deliveries';
import {enqueue, type Job} from '../../platform/jobs';
import {changeCredentials} from '../credentials';
import {countMessage} from '../limits/messageLimit';
import {noResetMail} from '../links/linkMails';
import {lockHolderOfLink, mailLink} from '../links/links';
import {findUserByEmail} from '../profile';
import {users} from '../tables';
import {hashPassword} from './hashing';

export const resetMailJob: Job = {
  name: 'mail_password_reset',
  run: (ctx, userId) =>
    transact(ctx, async tx => {
      const [user] = await tx.db
        .select()
        .from(users)
        .where(and(eq(users.id, userId), isNull(users.disabledAt)))
        .for('no key update');
      // Whoever has yet to enrol sets a password through their invitation.
      if (!user?.codeMethod) return;

      // One stolen mailbox must not yield both factors.
      if (user.codeMethod === 'email') {
        await queueDelivery(tx, {channel: 'email', ...noResetMail(user)});
      } else await mailLink(tx, user, 'reset');
    }),
};

/** Does the same work for any address, so that not even its speed tells. */
export function askForReset(
  ctx: Context,
  {email}: {email: string},
): Promise<void> {
  return transact(ctx, async tx => {
    await countMessage(tx, 'passwordReset', email);
    const user = await findUserByEmail(tx, email);
    await enqueue(tx, resetMailJob, user?.id ?? randomUUID());
  });
}

export function resetPassword(
  ctx: Context,
  {token, password}: {token: string; password: string},
): Promise<void> {
  return transact(ctx, async tx => {
    const {id} = await lockHolderOfLink(tx, 'reset', token);
    await changeCredentials(tx, id, {
      passwordHash: await hashPassword(password),
    });
    await audit(tx, 'account.password_reset', id);
  });
}
