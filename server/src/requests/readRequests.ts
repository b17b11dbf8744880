import type {CheckedInputOf} from '@sanh/common/api/endpoint';
import type {Page} from '@sanh/common/api/paging';
import type {requestEndpoints} from '@sanh/common/requests/endpoints';
import {
  requestEvent,
  type RequestEvent,
  type RequestSummary,
  type TenantRequest,
} from '@sanh/common/requests/models';
import {REOPEN_WINDOW} from '@sanh/common/requests/status';
import {later} from '@sanh/common/rules/dates';
import {eq, sql} from 'drizzle-orm';
import {tenants, users} from '../accounts/tables';
import {centers} from '../directory/tables';
import type {Context, UserContext} from '../platform/context';
import {prepared, type Database} from '../platform/database/connection';
import {firstInScope} from '../platform/database/firstInScope';
import {narrow, readPage} from '../platform/database/paging';
import type {FileGuard} from '../platform/files/downloadFile';
import {canSee, foundInScope} from '../platform/scope';
import {auditLog} from '../platform/tables';
import {isOpen, requests} from './tables';

interface NamedRequest extends Pick<
  RequestSummary,
  'tenantName' | 'centerName' | 'assigneeName'
> {
  request: typeof requests.$inferSelect;
}

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle's builder types cannot be named.
function selectRequests(db: Database) {
  return db
    .select({
      request: requests,
      tenantName: tenants.legalName,
      centerName: centers.name,
      assigneeName: users.displayName,
    })
    .from(requests)
    .innerJoin(tenants, eq(tenants.id, requests.tenantId))
    .innerJoin(centers, eq(centers.id, requests.centerId))
    .leftJoin(users, eq(users.id, requests.assigneeId));
}

const requestById = prepared(db =>
  selectRequests(db)
    .where(eq(requests.id, sql.placeholder('id')))
    .prepare('request_by_id'),
);

const timelineById = prepared(db =>
  db
    .select({entry: auditLog, byName: users.displayName})
    .from(auditLog)
    .innerJoin(users, eq(users.id, auditLog.userId))
    .where(eq(auditLog.entityId, sql.placeholder('id')))
    .orderBy(auditLog.at, auditLog.id)
    .prepare('request_timeline'),
);

function presentRequest({request, ...names}: NamedRequest): RequestSummary {
  return {
    ...request,
    ...names,
    threadId: request.id,
    createdAt: request.createdAt.toISOString(),
    updatedAt: request.updatedAt.toISOString(),
  };
}

export function listRequests(
  ctx: UserContext,
  {status, centerId, ...page}: CheckedInputOf<typeof requestEndpoints.list>,
): Promise<Page<RequestSummary>> {
  const filters = [
    status === 'open'
      ? isOpen(requests.status)
      : status && eq(requests.status, status),
    centerId ? eq(requests.centerId, centerId) : undefined,
  ];
  return readPage(page, {
    by: [requests.createdAt, requests.id],
    async select(window) {
      const rows = await selectRequests(ctx.db)
        .where(firstInScope(ctx.viewer, requests, narrow(window, ...filters)))
        .orderBy(...window.order)
        .limit(window.limit);
      return rows.map(presentRequest);
    },
    keyOf: request => [request.createdAt, request.id],
  });
}

async function readTimeline(
  {db}: Context,
  id: string,
): Promise<RequestEvent[]> {
  const rows = await timelineById(db).execute({id});
  return rows.map(({entry: {action, at, details}, byName}) =>
    requestEvent.parse({
      ...details,
      event: action.replace('request.', ''),
      at: at.toISOString(),
      byName,
    }),
  );
}

export async function getRequest(
  ctx: UserContext,
  {id}: {id: string},
): Promise<TenantRequest> {
  const rows = await requestById(ctx.db).execute({id});
  const request = foundInScope(ctx, rows.map(presentRequest));
  const deadline = later(new Date(request.updatedAt), REOPEN_WINDOW);
  const mayReopen =
    request.status === 'resolved' && ctx.clock.now() <= deadline;
  return {
    ...request,
    timeline: await readTimeline(ctx, id),
    reopenUntil: mayReopen ? deadline.toISOString() : null,
  };
}

export const maySeePhoto: FileGuard = async ({db, viewer}, {ownerId}) => {
  const rows = await requestById(db).execute({id: ownerId});
  return rows.some(({request}) => canSee(viewer, request));
};
