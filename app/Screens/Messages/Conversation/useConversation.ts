import {skipToken} from '@reduxjs/toolkit/query';
import {useEffect} from 'react';
import {itemsOf, type PagedQuery} from '../../../Components/lists/PagedList';
import {useOutgoing} from '../../../Hooks/useOutbox';
import {useSession, useUser} from '../../../Hooks/useSession';
import type {LocalFile} from '../../../Models/Device';
import {
  useMessagesInfiniteQuery,
  useThreadsInfiniteQuery,
} from '../../../Services/messageService';
import {
  threadKey,
  type Address,
  type MessageContent,
  type OutboxItem,
} from '../../../Services/Outbox/entry';
import {unlisted} from '../../../Services/Outbox/unlisted';

/** A message as it is drawn, whether the server or the outbox holds it. */
export interface Line {
  localId: string;
  senderId: string;
  senderName: string;
  sentAt: string;
  body: string;
  photo?: string | LocalFile | null;
  unsent?: OutboxItem<MessageContent>;
}

interface Conversation {
  /** The newest first. */
  lines: Line[];
  query: PagedQuery<unknown>;
  /** The newest first. */
  unread: {threadId: string; number: number}[];
}

export function useConversation(address: Address): Conversation {
  const user = useUser();
  const {outbox} = useSession();
  const search = useThreadsInfiniteQuery(
    address.threadId === null
      ? {centerId: address.parties.centerId, tenantId: address.parties.tenantId}
      : skipToken,
  );
  const id = address.threadId ?? itemsOf(search)[0]?.id;
  const query = useMessagesInfiniteQuery(id ? {id} : skipToken);
  const messages = itemsOf(query);
  const outgoing = useOutgoing('message').filter(
    ({content}) => threadKey(content.to) === threadKey(address),
  );

  // Its answer was lost and its repeat refused. Left unseen, it would hold up the thread.
  const arrivedAnyway = outgoing.find(
    ({failure, localId}) =>
      failure && messages.some(message => message.localId === localId),
  );
  useEffect(() => {
    if (arrivedAnyway) void outbox.discard(arrivedAnyway);
  }, [arrivedAnyway, outbox]);

  function ownLine(item: OutboxItem<MessageContent>): Line {
    const {localId, content, photos, queuedAt, receipt} = item;
    return {
      localId,
      senderId: user.id,
      senderName: user.displayName,
      body: content.body,
      ...(receipt
        ? {sentAt: receipt.at, photo: photos[0]?.url}
        : {sentAt: queuedAt, photo: photos[0]?.file, unsent: item}),
    };
  }

  return {
    lines: [
      ...unlisted(outgoing, messages, messages[0]?.sentAt).map(ownLine),
      ...messages.map(message => ({...message, photo: message.attachmentUrl})),
    ],
    query: id ? query : search,
    unread: messages.filter(({readBy}) => !readBy.includes(user.id)),
  };
}
