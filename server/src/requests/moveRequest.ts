import type {CheckedInputOf} from '@sanh/common/api/endpoint';
import type {requestEndpoints} from '@sanh/common/requests/endpoints';
import type {TenantRequest} from '@sanh/common/requests/models';
import {nextStatus, openStatuses} from '@sanh/common/requests/status';
import {and, eq} from 'drizzle-orm';
import type {UserContext} from '../platform/context';
import {transact} from '../platform/database/transaction';
import {ApiError, fieldError} from '../platform/errors';
import {inScope} from '../platform/scope';
import {possibleHandlers} from './handlers';
import {getRequest} from './readRequests';
import {recordEvent, type NewEvent} from './recordEvent';
import {requests} from './tables';

type Input<Name extends keyof typeof requestEndpoints> = CheckedInputOf<
  (typeof requestEndpoints)[Name]
>;

type Move = NewEvent & Pick<TenantRequest, 'status'> & {assigneeId?: string};

/** Locks a request and makes the move that `decide` gives, if its status has one. */
function moveRequest(
  ctx: UserContext,
  id: string,
  decide: (
    request: TenantRequest,
    tx: UserContext,
  ) => Promise<Move | false> | Move | false,
): Promise<TenantRequest> {
  return transact(ctx, async tx => {
    const isThis = and(eq(requests.id, id), inScope(tx.viewer, requests));
    await tx.db
      .select({id: requests.id})
      .from(requests)
      .where(isThis)
      .for('update');
    const request = await getRequest(tx, {id});
    const move = await decide(request, tx);
    if (!move) throw new ApiError('wrong_request_status');

    const {status, assigneeId, ...event} = move;
    if (assigneeId === request.assigneeId) return request;
    await tx.db
      .update(requests)
      .set({status, assigneeId, updatedAt: tx.clock.now()})
      .where(isThis);
    return recordEvent(tx, id, event);
  });
}

export function assignRequest(
  ctx: UserContext,
  {id, assigneeId}: Input<'assign'>,
): Promise<TenantRequest> {
  return moveRequest(ctx, id, async ({status, centerId}, tx) => {
    if (!openStatuses.includes(status)) return false;
    const assignee = (await possibleHandlers(tx, centerId)).find(
      user => user.id === assigneeId,
    );
    if (!assignee) throw fieldError('assigneeId', 'unknown_record');
    return {
      event: 'assigned',
      status: status === 'submitted' ? 'assigned' : status,
      assigneeId,
      assigneeName: assignee.displayName,
    };
  });
}

export function advanceRequest(
  ctx: UserContext,
  {id, status}: Input<'advance'>,
): Promise<TenantRequest> {
  return moveRequest(
    ctx,
    id,
    request => nextStatus[request.status] === status && {event: status, status},
  );
}

export function rejectRequest(
  ctx: UserContext,
  {id, reason}: Input<'reject'>,
): Promise<TenantRequest> {
  return moveRequest(
    ctx,
    id,
    ({status}) =>
      status === 'submitted' && {event: 'rejected', status: 'rejected', reason},
  );
}

export function reopenRequest(
  ctx: UserContext,
  {id, reason}: Input<'reopen'>,
): Promise<TenantRequest> {
  return moveRequest(ctx, id, ({status, reopenUntil}) => {
    if (status !== 'resolved') return false;
    if (!reopenUntil) throw new ApiError('reopen_period_over');
    return {event: 'reopened', status: 'in_progress', reason};
  });
}
