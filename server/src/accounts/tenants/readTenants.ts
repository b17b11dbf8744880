import type {
  Tenant,
  tenantEndpoints,
} from '@sanh/common/accounts/tenantEndpoints';
import type {CheckedInputOf} from '@sanh/common/api/endpoint';
import type {Page} from '@sanh/common/api/paging';
import {and, eq, getTableColumns, isNull, sql} from 'drizzle-orm';
import type {UserContext} from '../../platform/context';
import {isAmong} from '../../platform/database/columns';
import {
  narrow,
  only,
  readPage,
  type Window,
} from '../../platform/database/paging';
import {hasWords} from '../../platform/database/textSearch';
import {found} from '../../platform/errors';
import {tenants, users} from '../tables';
import {managesTenant, tenantIdsIn, tenantInScope} from './tenantScope';

function selectTenants(
  ctx: UserContext,
  {after, order, limit}: Window,
): Promise<(Tenant & {createdAt: Date})[]> {
  const contacts = ctx.db
    .select({id: users.id})
    .from(users)
    .where(and(eq(users.tenantId, tenants.id), isNull(users.disabledAt)));
  return ctx.db
    .select({
      ...getTableColumns(tenants),
      contactUserIds: sql<string[]>`array${contacts}`,
      canManage: managesTenant(ctx),
    })
    .from(tenants)
    .where(and(tenantInScope(ctx), after))
    .orderBy(...order)
    .limit(limit);
}

export async function findTenant(
  ctx: UserContext,
  id: string,
): Promise<Tenant | undefined> {
  const [tenant] = await selectTenants(ctx, only(eq(tenants.id, id)));
  return tenant;
}

export async function getTenant(
  ctx: UserContext,
  {id}: {id: string},
): Promise<Tenant> {
  return found(await selectTenants(ctx, only(eq(tenants.id, id))));
}

export function listTenants(
  ctx: UserContext,
  {query, centerId, ...page}: CheckedInputOf<typeof tenantEndpoints.list>,
): Promise<Page<Tenant>> {
  const wanted = and(
    hasWords(tenants.searchText, query),
    centerId ? isAmong(tenants.id, tenantIdsIn(ctx, [centerId])) : undefined,
  );
  return readPage(page, {
    by: [tenants.createdAt, tenants.id],
    select: window => selectTenants(ctx, narrow(window, wanted)),
    keyOf: tenant => [tenant.createdAt, tenant.id],
  });
}
