import type {Account} from '@sanh/common/accounts/accountEndpoints';
import {and, eq, isNotNull, isNull} from 'drizzle-orm';
import type {UserContext} from '../../platform/context';
import {transact, type Transaction} from '../../platform/database/transaction';
import {ApiError} from '../../platform/errors';
import {announceAccount} from '../announcements';
import {lockUser} from '../profile';
import {users, type UserRow} from '../tables';
import {getAccount} from './readAccounts';

/** Locks and counts those who can sign in, so that two who remove each other take turns. */
async function lockExecutives({db}: Transaction): Promise<number> {
  const executives = await db
    .select({id: users.id})
    .from(users)
    .where(
      and(
        eq(users.role, 'executive'),
        isNull(users.disabledAt),
        isNotNull(users.codeMethod),
      ),
    )
    .orderBy(users.id)
    .for('no key update');
  return executives.length;
}

/**
 * Runs `change` on a locked account in the viewer's scope, and tells open apps.
 * A change that takes away the last executive is undone.
 */
export function changeAccount(
  ctx: UserContext,
  id: string,
  change: (tx: Transaction<UserContext>, user: UserRow) => Promise<void>,
): Promise<Account> {
  return transact(ctx, async tx => {
    const before = await getAccount(tx, {id});
    const hadExecutive = (await lockExecutives(tx)) > 0;
    await change(tx, await lockUser(tx, id));
    if (hadExecutive && (await lockExecutives(tx)) === 0) {
      throw new ApiError('last_executive');
    }

    const after = await getAccount(tx, {id});
    for (const account of [before, after]) await announceAccount(tx, account);
    return after;
  });
}
