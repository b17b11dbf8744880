import type {Thread} from '@sanh/common/messages/endpoints';
import {
  threadKey,
  type DirectAddress,
  type MessageContent,
  type OutboxItem,
} from '../../Services/Outbox/entry';

export interface ThreadRow extends Pick<
  Thread,
  'lastBody' | 'lastMessageAt' | 'unread'
> {
  id: string;
  address: DirectAddress;
  unsent?: 'queued' | 'failed';
}

export function addressOf({
  id,
  centerId,
  centerName,
  tenantId,
  tenantName,
}: Thread): DirectAddress {
  return {threadId: id, parties: {centerId, centerName, tenantId, tenantName}};
}

/** The server's direct threads with what the outbox adds to them, the latest first. */
export function threadRows(
  threads: readonly Thread[],
  outgoing: readonly OutboxItem<MessageContent>[],
): ThreadRow[] {
  const rows = new Map<string, ThreadRow>();
  for (const thread of threads) {
    const address = addressOf(thread);
    const id = threadKey(address);
    rows.set(id, {...thread, id, address});
  }

  for (const {content, queuedAt, receipt, failure} of [...outgoing].reverse()) {
    const {parties, threadId} = content.to;
    const id = threadKey(content.to);
    const row = rows.get(id);
    const isListed = receipt && row && receipt.at <= row.lastMessageAt;
    if (!parties || isListed) continue;
    const hasFailed = failure || row?.unsent === 'failed';
    const unsent = hasFailed ? 'failed' : 'queued';
    rows.set(id, {
      id,
      address: row?.address ?? {parties, threadId},
      unread: row?.unread ?? false,
      lastBody: content.body,
      lastMessageAt: receipt?.at ?? queuedAt,
      unsent: receipt ? undefined : unsent,
    });
  }

  return Array.from(rows.values()).sort(
    (one, other) =>
      Date.parse(other.lastMessageAt) - Date.parse(one.lastMessageAt),
  );
}
