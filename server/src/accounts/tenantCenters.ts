import {and, eq, sql, type SQL} from 'drizzle-orm';
import {isCurrent} from '../leases/leasePeriod';
import {leases} from '../leases/tables';
import {today, type Context, type UserContext} from '../platform/context';
import {ApiError} from '../platform/errors';
import {tenants} from './tables';

/** In a query on `tenants`: where each is assigned or has a current lease. */
export function tenantCenterIds(ctx: Context): SQL<string[]> {
  const leased = ctx.db
    .select({centerId: leases.centerId})
    .from(leases)
    .where(and(eq(leases.tenantId, tenants.id), isCurrent(today(ctx))));
  return sql<
    string[]
  >`array(select unnest(${tenants.centerIds}) union ${leased})`;
}

export async function centersOfTenant(
  ctx: Context,
  tenantId: string,
): Promise<string[]> {
  const [tenant] = await ctx.db
    .select({centerIds: tenantCenterIds(ctx)})
    .from(tenants)
    .where(eq(tenants.id, tenantId));
  return tenant?.centerIds ?? [];
}

export async function requireTenantIn(
  ctx: Context,
  tenantId: string,
  centerId: string,
): Promise<void> {
  const centerIds = await centersOfTenant(ctx, tenantId);
  if (!centerIds.includes(centerId)) throw new ApiError('not_found');
}

/** The centers whose notices and promotions are meant for the viewer. */
export function viewerCenterIds(ctx: UserContext): SQL<string[]> {
  const {tenantId, centerIds} = ctx.viewer;
  if (!tenantId) return sql`${sql.param(centerIds)}::uuid[]`;
  return sql`${ctx.db
    .select({centerIds: tenantCenterIds(ctx)})
    .from(tenants)
    .where(eq(tenants.id, tenantId))}::uuid[]`;
}
