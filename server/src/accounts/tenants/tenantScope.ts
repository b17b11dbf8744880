import {
  and,
  count,
  eq,
  ne,
  not,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import {leases} from '../../leases/tables';
import type {Context, UserContext} from '../../platform/context';
import {holdsAnyOf, isAmong, isAnyOf} from '../../platform/database/columns';
import {inScope} from '../../platform/scope';
import {tenants} from '../tables';

/** Those that are assigned to one of these centers, or have a lease in one. */
export function tenantIdsIn(
  {db}: Context,
  centerIds: readonly string[],
  leaseCounts?: SQL,
): SQLWrapper {
  return db
    .select({id: tenants.id})
    .from(tenants)
    .where(holdsAnyOf(tenants.centerIds, centerIds))
    .unionAll(
      db
        .select({id: leases.tenantId})
        .from(leases)
        .where(and(isAnyOf(leases.centerId, centerIds), leaseCounts)),
    );
}

/** For a query on `tenants`, which unlike other records span several centers. */
export function tenantInScope(ctx: UserContext, leaseCounts?: SQL): SQL {
  const {role, tenantId, centerIds} = ctx.viewer;
  if (role === 'executive') return sql`true`;
  if (role === 'staff') {
    return isAmong(tenants.id, tenantIdsIn(ctx, centerIds, leaseCounts));
  }
  return tenantId ? eq(tenants.id, tenantId) : sql`false`;
}

/**
 * Whether the viewer manages every center of a tenant. Past and pending leases
 * count too, because a user whom they invite would read those as well.
 */
export function managesTenant({db, viewer}: UserContext): SQL<boolean> {
  if (viewer.role === 'executive') return sql`true`;
  if (viewer.role !== 'staff') return sql`false`;

  const leasesElsewhere = db
    .select({total: count()})
    .from(leases)
    .where(
      and(
        eq(leases.tenantId, tenants.id),
        ne(leases.status, 'draft'),
        not(inScope(viewer, leases)),
      ),
    );
  return sql`(${tenants.centerIds} <@ ${sql.param(viewer.centerIds)} and ${leasesElsewhere} = 0)`;
}
