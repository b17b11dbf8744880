import type {RequestEvent, TenantRequest} from '@sanh/common/requests/models';
import {audit} from '../platform/audit';
import type {UserContext} from '../platform/context';
import type {Transaction} from '../platform/database/transaction';
import {announce} from '../platform/liveEvents';
import {notifyOfRequest} from './notifyOfRequest';
import {getRequest} from './readRequests';

export type NewEvent = Omit<RequestEvent, 'at' | 'byName'>;

/** Adds to the request's timeline, which is its audit trail, and tells both sides. */
export async function recordEvent(
  tx: Transaction<UserContext>,
  id: string,
  {event, ...details}: NewEvent,
): Promise<TenantRequest> {
  await audit(tx, `request.${event}`, id, details);
  const request = await getRequest(tx, {id});
  await announce(tx, 'requests', request);
  await notifyOfRequest(tx, request, event, details.reason);
  return request;
}
