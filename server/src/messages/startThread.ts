import type {CheckedInputOf} from '@sanh/common/api/endpoint';
import type {Message, threadEndpoints} from '@sanh/common/messages/endpoints';
import {and, eq} from 'drizzle-orm';
import {requireTenantIn} from '../accounts/tenantCenters';
import type {UserContext} from '../platform/context';
import {transact} from '../platform/database/transaction';
import {found} from '../platform/errors';
import {requireScope} from '../platform/scope';
import {ownMessages} from './readMessages';
import {sendMessage} from './sendMessage';
import {threads} from './tables';

export function startThread(
  ctx: UserContext,
  {
    centerId,
    tenantId,
    ...message
  }: CheckedInputOf<typeof threadEndpoints.start>,
): Promise<Message> {
  return transact(ctx, async tx => {
    // A repeat is answered even if the tenant has since left the center.
    const [earlier] = await ownMessages(tx, message.localId);
    if (earlier) return earlier;

    requireScope(tx.viewer, {centerId, tenantId});
    await requireTenantIn(tx, tenantId, centerId);

    await tx.db
      .insert(threads)
      .values({direct: true, centerId, tenantId, lastMessageAt: tx.clock.now()})
      .onConflictDoNothing();
    const {id} = found(
      await tx.db
        .select()
        .from(threads)
        .where(
          and(
            eq(threads.direct, true),
            eq(threads.centerId, centerId),
            eq(threads.tenantId, tenantId),
          ),
        ),
    );
    return sendMessage(tx, {id, ...message});
  });
}
