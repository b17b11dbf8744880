import type {Account, Assignment} from '@sanh/common/accounts/accountEndpoints';
import {eq} from 'drizzle-orm';
import {forgetNotifications} from '../../inbox/notifications/forgetNotifications';
import {reportLostSigner} from '../../leases/signing/reportLostSigner';
import {audit} from '../../platform/audit';
import type {UserContext} from '../../platform/context';
import {users} from '../tables';
import {checkAssignment} from './assignment';
import {changeAccount} from './changeAccount';

export function updateAccount(
  ctx: UserContext,
  {id, ...assignment}: Assignment & {id: string},
): Promise<Account> {
  return changeAccount(ctx, id, async (tx, {role, tenantId}) => {
    const assigned = await checkAssignment(tx, assignment);
    await tx.db.update(users).set(assigned).where(eq(users.id, id));
    if (assigned.role !== role || assigned.tenantId !== tenantId) {
      // They quote records that only an executive would still have in scope.
      if (assigned.role !== 'executive') await forgetNotifications(tx, id);
      await reportLostSigner(tx, id);
    }
    await audit(tx, 'account.updated', id, assigned);
  });
}
