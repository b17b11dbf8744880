import type {CheckedInputOf} from '@sanh/common/api/endpoint';
import type {Page} from '@sanh/common/api/paging';
import type {leaseEndpoints, LeaseView} from '@sanh/common/leases/endpoints';
import type {LeaseSummary} from '@sanh/common/leases/models';
import {historyStatuses, openStatuses} from '@sanh/common/leases/status';
import {and, eq, inArray, or, sql, type SQL} from 'drizzle-orm';
import {tenants} from '../../accounts/tables';
import {hasWords} from '../../accounts/textSearch';
import {centers} from '../../directory/tables';
import {today, type UserContext} from '../../platform/context';
import {mapPage, readPage} from '../../platform/database/paging';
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

function matches({db}: UserContext, query: string): SQL | undefined {
  const serial = /^(\d{1,9})(\/|$)/.exec(query)?.[1];
  const namedTenants = db
    .select({id: tenants.id})
    .from(tenants)
    .where(hasWords(tenants.searchText, query));
  return or(
    inArray(leases.tenantId, namedTenants),
    sql`strpos(${leases.unitCode}, ${query.toUpperCase()}) > 0`,
    serial ? eq(leases.serial, Number(serial)) : undefined,
  );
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
    query ? matches(ctx, query) : undefined,
  );
  const page = await readPage(request, {
    by: [leases.createdAt, leases.id],
    select: ({after, order, limit}) =>
      ctx.db
        .select(summaryColumns)
        .from(leases)
        .innerJoin(tenants, eq(tenants.id, leases.tenantId))
        .innerJoin(centers, eq(centers.id, leases.centerId))
        .where(and(wanted, after))
        .orderBy(...order)
        .limit(limit),
    keyOf: row => [row.createdAt, row.id],
  });
  return mapPage(page, row => presentSummary(ctx, row));
}
