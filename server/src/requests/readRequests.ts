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
import {eq} from 'drizzle-orm';
import {tenants, users} from '../accounts/tables';
import {centers} from '../directory/tables';
import type {Context, UserContext} from '../platform/context';
import {firstInScope} from '../platform/database/firstInScope';
import {narrow, only, readPage, type Window} from '../platform/database/paging';
import {found} from '../platform/errors';
import type {FileGuard} from '../platform/files/downloadFile';
import {auditLog} from '../platform/tables';
import {isOpen, requests} from './tables';

async function selectRequests(
  {db, viewer}: UserContext,
  window: Window,
): Promise<RequestSummary[]> {
  const rows = await db
    .select({
      request: requests,
      tenantName: tenants.legalName,
      centerName: centers.name,
      assigneeName: users.displayName,
    })
    .from(requests)
    .innerJoin(tenants, eq(tenants.id, requests.tenantId))
    .innerJoin(centers, eq(centers.id, requests.centerId))
    .leftJoin(users, eq(users.id, requests.assigneeId))
    .where(firstInScope(viewer, requests, window))
    .orderBy(...window.order)
    .limit(window.limit);
  return rows.map(({request, ...names}) => ({
    ...request,
    ...names,
    threadId: request.id,
    createdAt: request.createdAt.toISOString(),
    updatedAt: request.updatedAt.toISOString(),
  }));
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
    select: window => selectRequests(ctx, narrow(window, ...filters)),
    keyOf: request => [request.createdAt, request.id],
  });
}

async function readTimeline(
  {db}: Context,
  id: string,
): Promise<RequestEvent[]> {
  const rows = await db
    .select({entry: auditLog, byName: users.displayName})
    .from(auditLog)
    .innerJoin(users, eq(users.id, auditLog.userId))
    .where(eq(auditLog.entityId, id))
    .orderBy(auditLog.at, auditLog.id);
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
  const request = found(await selectRequests(ctx, only(eq(requests.id, id))));
  const deadline = later(new Date(request.updatedAt), REOPEN_WINDOW);
  const mayReopen =
    request.status === 'resolved' && ctx.clock.now() <= deadline;
  return {
    ...request,
    timeline: await readTimeline(ctx, id),
    reopenUntil: mayReopen ? deadline.toISOString() : null,
  };
}

export const maySeePhoto: FileGuard = async (ctx, {ownerId}) =>
  (await selectRequests(ctx, only(eq(requests.id, ownerId)))).length > 0;
