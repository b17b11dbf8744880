import type {Context} from '../platform/context';
import {announce, announceAcross} from '../platform/liveEvents';
import type {UserRow} from './tables';
import {centersOfTenant} from './tenantCenters';

export async function announceAccount(
  ctx: Context,
  {id, tenantId, centerIds}: Pick<UserRow, 'id' | 'tenantId' | 'centerIds'>,
): Promise<void> {
  await announce(ctx, 'accounts', {onlyUserId: id});
  await announceAcross(
    ctx,
    'accounts',
    tenantId ? await centersOfTenant(ctx, tenantId) : centerIds,
  );
}
