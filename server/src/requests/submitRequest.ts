import type {CheckedInputOf} from '@sanh/common/api/endpoint';
import type {requestEndpoints} from '@sanh/common/requests/endpoints';
import type {TenantRequest} from '@sanh/common/requests/models';
import {and, eq} from 'drizzle-orm';
import {requireTenantIn} from '../accounts/tenantCenters';
import {threads} from '../messages/tables';
import type {UserContext} from '../platform/context';
import {transact} from '../platform/database/transaction';
import {found} from '../platform/errors';
import {attachFile} from '../platform/files/fileStore';
import {ownTenantId} from '../platform/scope';
import {getRequest} from './readRequests';
import {recordEvent} from './recordEvent';
import {requests} from './tables';

async function sentBefore(
  {db, viewer}: UserContext,
  localId: string,
): Promise<{id: string}[]> {
  return db
    .select({id: requests.id})
    .from(requests)
    .where(
      and(eq(requests.authorId, viewer.id), eq(requests.localId, localId)),
    );
}

export function submitRequest(
  ctx: UserContext,
  input: CheckedInputOf<typeof requestEndpoints.submit>,
): Promise<TenantRequest> {
  return transact(ctx, async tx => {
    // A repeat is answered even if the tenant has since left the center.
    const [earlier] = await sentBefore(tx, input.localId);
    if (earlier) return getRequest(tx, earlier);

    const {centerId} = input;
    const tenantId = ownTenantId(tx.viewer);
    await requireTenantIn(tx, tenantId, centerId);
    const now = tx.clock.now();
    const [request] = await tx.db
      .insert(requests)
      .values({
        ...input,
        tenantId,
        authorId: tx.viewer.id,
        createdAt: now,
        updatedAt: now,
      })
      .onConflictDoNothing()
      .returning({id: requests.id});
    // Only a new statement can see the row of the parallel call that won.
    if (!request) {
      return getRequest(tx, found(await sentBefore(tx, input.localId)));
    }

    const {id} = request;
    for (const url of input.photoUrls) {
      await attachFile(tx, url, 'photo', {ownerType: 'request', ownerId: id});
    }
    await tx.db
      .insert(threads)
      .values({id, direct: false, tenantId, centerId, lastMessageAt: now});
    return recordEvent(tx, id, {event: 'submitted'});
  });
}
