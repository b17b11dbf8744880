import type {Topic} from '@sanh/common/api/live';
import {NIL} from 'uuid';
import type {Context} from '../platform/context';
import {announce} from '../platform/liveEvents';
import type {UserRow} from './tables';
import {centersOfTenant} from './tenantCenters';

/** Reaches the staff of these centers, and executives. */
export async function announceToManagement(
  ctx: Context,
  topic: Topic,
  centerIds: readonly string[],
): Promise<void> {
  // Only executives have a center that does not exist in their scope.
  for (const centerId of new Set([NIL, ...centerIds])) {
    await announce(ctx, topic, {centerId});
  }
}

export async function announceAccount(
  ctx: Context,
  {id, tenantId, centerIds}: Pick<UserRow, 'id' | 'tenantId' | 'centerIds'>,
): Promise<void> {
  await announce(ctx, 'accounts', {onlyUserId: id});
  await announceToManagement(
    ctx,
    'accounts',
    tenantId ? await centersOfTenant(ctx, tenantId) : centerIds,
  );
}
