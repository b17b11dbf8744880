import type {Message, NewMessage} from '@sanh/common/messages/endpoints';
import {and, eq} from 'drizzle-orm';
import type {UserContext} from '../platform/context';
import {transact} from '../platform/database/transaction';
import {fieldError, found} from '../platform/errors';
import {attachFile} from '../platform/files/fileStore';
import {announce} from '../platform/liveEvents';
import {inScope} from '../platform/scope';
import {notifyOtherSide} from './notifyOtherSide';
import {ownMessages} from './readMessages';
import {messages, threads} from './tables';

export function sendMessage(
  ctx: UserContext,
  {id, ...content}: NewMessage & {id: string},
): Promise<Message> {
  return transact(ctx, async tx => {
    const {db, viewer} = tx;
    if (!content.body && !content.attachmentUrl) {
      throw fieldError('body', 'required');
    }
    const thread = found(
      await db
        .select()
        .from(threads)
        .where(and(eq(threads.id, id), inScope(viewer, threads)))
        .for('update'),
    );

    const [sent] = await db
      .insert(messages)
      .values({
        ...content,
        threadId: id,
        number: thread.messageCount + 1,
        senderId: viewer.id,
        sentAt: tx.clock.now(),
      })
      .onConflictDoNothing({target: [messages.senderId, messages.localId]})
      .returning();
    if (sent) {
      if (sent.attachmentUrl) {
        await attachFile(tx, sent.attachmentUrl, 'photo', {
          ownerType: 'message',
          ownerId: sent.id,
        });
      }
      await db
        .update(threads)
        .set({messageCount: sent.number, lastMessageAt: sent.sentAt})
        .where(eq(threads.id, id));
      await announce(tx, 'messages', thread);
      await notifyOtherSide(tx, thread);
    }

    return found(await ownMessages(tx, content.localId));
  });
}
