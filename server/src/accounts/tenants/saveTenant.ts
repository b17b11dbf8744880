import type {
  Tenant,
  TenantDetails,
} from '@sanh/common/accounts/tenantEndpoints';
import {eq} from 'drizzle-orm';
import {audit} from '../../platform/audit';
import type {UserContext} from '../../platform/context';
import {newId} from '../../platform/database/columns';
import {onViolation} from '../../platform/database/sqlErrors';
import {transact, type Transaction} from '../../platform/database/transaction';
import {ApiError} from '../../platform/errors';
import {announceAcross} from '../../platform/liveEvents';
import {requirePrintable} from '../../platform/printable';
import {requireAssignable} from '../assignableCenters';
import {tenants} from '../tables';
import {centersOfTenant} from '../tenantCenters';
import {getTenant} from './readTenants';

async function writeTenant(
  tx: Transaction<UserContext>,
  id: string,
  details: TenantDetails,
): Promise<Tenant> {
  const {centerIds, ...printed} = details;
  requirePrintable(printed);
  await requireAssignable(tx, centerIds);
  const formerCenterIds = await centersOfTenant(tx, id);
  await tx.db
    .insert(tenants)
    .values({id, ...details, createdAt: tx.clock.now()})
    .onConflictDoUpdate({target: tenants.id, set: details})
    .catch(onViolation('tenants_tax_code', new ApiError('tax_code_taken')));
  await announceAcross(tx, 'tenants', [...formerCenterIds, ...centerIds], id);
  return getTenant(tx, {id});
}

export function createTenant(
  ctx: UserContext,
  details: TenantDetails,
): Promise<Tenant> {
  return transact(ctx, async tx => {
    const id = newId();
    await audit(tx, 'tenant.created', id, details);
    return writeTenant(tx, id, details);
  });
}

export function updateTenant(
  ctx: UserContext,
  {id, ...details}: TenantDetails & {id: string},
): Promise<Tenant> {
  return transact(ctx, async tx => {
    await tx.db
      .select()
      .from(tenants)
      .where(eq(tenants.id, id))
      .for('no key update');
    const {canManage} = await getTenant(tx, {id});
    if (!canManage) throw new ApiError('tenant_shared');
    await audit(tx, 'tenant.updated', id, details);
    return writeTenant(tx, id, details);
  });
}
