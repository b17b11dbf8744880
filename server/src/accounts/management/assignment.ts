import type {Assignment} from '@sanh/common/accounts/accountEndpoints';
import {hasCenters, invitableRoles} from '@sanh/common/accounts/roles';
import type {UserContext} from '../../platform/context';
import {ApiError, fieldError} from '../../platform/errors';
import {requirePrintable} from '../../platform/printable';
import {requireAssignable} from '../assignableCenters';
import type {UserRow} from '../tables';
import {findTenant} from '../tenants/readTenants';

type Assigned = Pick<
  UserRow,
  'displayName' | 'role' | 'tenantId' | 'centerIds'
>;

/** Refuses access that the viewer may not grant, and drops what the role has no use for. */
export async function checkAssignment(
  ctx: UserContext,
  {displayName, role, tenantId, centerIds}: Assignment,
): Promise<Assigned> {
  if (!invitableRoles(ctx.viewer.role).includes(role)) {
    throw new ApiError('forbidden');
  }
  // Contracts print the names of those who sign them.
  if (role === 'tenant' || role === 'executive') {
    requirePrintable({displayName});
  }
  const unassigned = {displayName, role, tenantId: null, centerIds: []};

  if (hasCenters(role)) {
    await requireAssignable(ctx, centerIds);
    return {...unassigned, centerIds};
  }
  if (role === 'tenant') {
    const tenant = tenantId && (await findTenant(ctx, tenantId));
    if (!tenant) throw fieldError('tenantId', 'unknown_record');
    if (!tenant.canManage) throw new ApiError('tenant_shared');
    return {...unassigned, tenantId: tenant.id};
  }
  return unassigned;
}
