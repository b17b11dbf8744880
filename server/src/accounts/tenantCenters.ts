import {and, eq, sql, type SQL} from 'drizzle-orm';
import {isCurrent} from '../leases/leasePeriod';
import {leases} from '../leases/tables';
import {today, type Context, type UserContext} from '../platform/context';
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

/** The viewer's own centers and their tenant's. Executives are bound to none. */
export async function centersOfViewer(ctx: UserContext): Promise<string[]> {
  const {tenantId, centerIds} = ctx.viewer;
  return [
    ...new Set([
      ...centerIds,
      ...(tenantId ? await centersOfTenant(ctx, tenantId) : []),
    ]),
  ];
}
