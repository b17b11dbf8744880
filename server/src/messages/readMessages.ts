import type {Page, PageRequest} from '@sanh/common/api/paging';
import type {Message} from '@sanh/common/messages/endpoints';
import {and, eq} from 'drizzle-orm';
import {users} from '../accounts/tables';
import type {UserContext} from '../platform/context';
import {narrow, only, readPage, type Window} from '../platform/database/paging';
import type {FileGuard} from '../platform/files/downloadFile';
import {inScope} from '../platform/scope';
import {getThread, readUpTo} from './readThreads';
import {messages, threads} from './tables';

export async function selectMessages(
  ctx: UserContext,
  {after, order, limit}: Window,
): Promise<Message[]> {
  const {db, viewer} = ctx;
  const rows = await db
    .select({
      message: messages,
      senderName: users.displayName,
      upTo: readUpTo(ctx),
    })
    .from(messages)
    .innerJoin(threads, eq(threads.id, messages.threadId))
    .innerJoin(users, eq(users.id, messages.senderId))
    .where(and(inScope(viewer, threads), after))
    .orderBy(...order)
    .limit(limit);
  return rows.map(({message, senderName, upTo}) => ({
    ...message,
    senderName,
    sentAt: message.sentAt.toISOString(),
    readBy:
      message.senderId === viewer.id || message.number <= upTo
        ? [viewer.id]
        : [],
  }));
}

export function ownMessages(
  ctx: UserContext,
  localId: string,
): Promise<Message[]> {
  const own = only(eq(messages.senderId, ctx.viewer.id));
  return selectMessages(ctx, narrow(own, eq(messages.localId, localId)));
}

export async function listMessages(
  ctx: UserContext,
  {id, ...page}: PageRequest & {id: string},
): Promise<Page<Message>> {
  await getThread(ctx, {id});
  return readPage(page, {
    by: [messages.number],
    select: window =>
      selectMessages(ctx, narrow(window, eq(messages.threadId, id))),
    keyOf: message => [message.number],
  });
}

export const maySeeAttachment: FileGuard = async (ctx, {ownerId}) =>
  (await selectMessages(ctx, only(eq(messages.id, ownerId)))).length > 0;
