import type {
  Account,
  accountEndpoints,
} from '@sanh/common/accounts/accountEndpoints';
import type {CheckedInputOf} from '@sanh/common/api/endpoint';
import {audit} from '../../platform/audit';
import type {UserContext} from '../../platform/context';
import {transact} from '../../platform/database/transaction';
import {ApiError} from '../../platform/errors';
import {announceAccount} from '../announcements';
import {countMessage} from '../limits/messageLimit';
import {mailLink} from '../links/links';
import {checkAssignment} from '../management/assignment';
import {changeAccount} from '../management/changeAccount';
import {getAccount} from '../management/readAccounts';
import {users} from '../tables';

export function inviteUser(
  ctx: UserContext,
  {
    email,
    language,
    ...assignment
  }: CheckedInputOf<typeof accountEndpoints.invite>,
): Promise<Account> {
  return transact(ctx, async tx => {
    const assigned = await checkAssignment(tx, assignment);
    const [user] = await tx.db
      .insert(users)
      .values({...assigned, email, language, createdAt: tx.clock.now()})
      .onConflictDoNothing({target: users.email})
      .returning();
    if (!user) throw new ApiError('email_taken');

    await mailLink(tx, user, 'invitation');
    await audit(tx, 'account.invited', user.id, {...assigned, email});
    await announceAccount(tx, user);
    return getAccount(tx, user);
  });
}

export function inviteAgain(
  ctx: UserContext,
  {id}: {id: string},
): Promise<Account> {
  return changeAccount(ctx, id, async (tx, user) => {
    await checkAssignment(tx, user);
    if (user.codeMethod || user.disabledAt) {
      throw new ApiError('account_changed');
    }
    await countMessage(tx, 'invitation', user.email);
    await mailLink(tx, user, 'invitation');
    await audit(tx, 'account.invited_again', id);
  });
}
