import type {CheckedInputOf} from '@sanh/common/api/endpoint';
import type {Page} from '@sanh/common/api/paging';
import type {leaseEndpoints, LeaseView} from '@sanh/common/leases/endpoints';
import type {LeaseSummary} from '@sanh/common/leases/models';
import {historyStatuses, openStatuses} from '@sanh/common/leases/status';
import {
  and,
  eq,
  inArray,
  like,
  or,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import {tenants} from '../../accounts/tables';
import {centers} from '../../directory/tables';
import {today, type UserContext} from '../../platform/context';
import {isAmong} from '../../platform/database/columns';
import {firstInScope} from '../../platform/database/firstInScope';
import {
  mapPage,
  narrow,
  readPage,
  type Window,
} from '../../platform/database/paging';
import {containing, hasWords} from '../../platform/database/textSearch';
import {awaitsSignatureOf, isVisibleTo} from '../conditions';
import {isCurrent, isSigned} from '../leasePeriod';
import {leases} from '../tables';
import {presentSummary, summaryColumns} from './summaries';

const views: Record<LeaseView, (ctx: UserContext) => SQL> = {
  open: () => inArray(leases.status, openStatuses),
  history: () => inArray(leases.status, historyStatuses),
  signed: () => isSigned,
  current: ctx => isCurrent(today(ctx)),
  awaiting_me: ctx => awaitsSignatureOf(ctx.viewer),
};

/** Each way to match is a query of its own, so that each is read by its best index. */
function firstMatches(
  {db}: UserContext,
  query: string,
  {after, order, limit}: Window,
): SQL {
  const serial = /^(\d{1,9})(\/|$)/.exec(query)?.[1];
  const namedTenants = db
    .select({id: tenants.id})
    .from(tenants)
    .where(hasWords(tenants.searchText, query));
  const first = (match?: SQL): SQLWrapper =>
    db
      .select({id: leases.id})
      .from(leases)
      .where(and(after, match))
      .orderBy(...order)
      .limit(limit);
  const byTenant = first(inArray(leases.tenantId, namedTenants));
  const byCode = first(
    or(
      like(leases.unitCode, containing(query.toUpperCase())),
      serial ? eq(leases.serial, Number(serial)) : undefined,
    ),
  );
  return isAmong(leases.id, sql`${byTenant} union all ${byCode}`);
}

export async function listLeases(
  ctx: UserContext,
  {
    status,
    view,
    centerId,
    tenantId,
    query,
    ...request
  }: CheckedInputOf<typeof leaseEndpoints.list>,
): Promise<Page<LeaseSummary>> {
  const wanted = and(
    isVisibleTo(ctx.viewer),
    status && eq(leases.status, status),
    view && views[view](ctx),
    centerId ? eq(leases.centerId, centerId) : undefined,
    tenantId ? eq(leases.tenantId, tenantId) : undefined,
  );
  const page = await readPage(request, {
    by: [leases.createdAt, leases.id],
    select(anyLeases) {
      const window = narrow(anyLeases, wanted);
      return ctx.db
        .select(summaryColumns)
        .from(leases)
        .innerJoin(tenants, eq(tenants.id, leases.tenantId))
        .innerJoin(centers, eq(centers.id, leases.centerId))
        .where(
          query
            ? firstMatches(ctx, query, window)
            : firstInScope(ctx.viewer, leases, window),
        )
        .orderBy(...window.order)
        .limit(window.limit);
    },
    keyOf: row => [row.createdAt, row.id],
  });
  return mapPage(page, row => presentSummary(ctx, row));
}
