import {audit} from '../../platform/audit';
import type {UserContext} from '../../platform/context';
import {changeCredentials} from '../credentials';
import {hashPassword} from './hashing';
import {withCurrentPassword} from './withPassword';

export async function changePassword(
  ctx: UserContext,
  {currentPassword, password}: {currentPassword: string; password: string},
): Promise<void> {
  const passwordHash = await hashPassword(password);
  const keepSignInId = ctx.viewer.signInId;
  await withCurrentPassword(ctx, currentPassword, async (tx, {id}) => {
    await changeCredentials(tx, id, {passwordHash}, {keepSignInId});
    await audit(tx, 'account.password_changed', id);
  });
}
