import {and, eq, lt} from 'drizzle-orm';
import type {UserContext} from '../platform/context';
import {found} from '../platform/errors';
import {inScope} from '../platform/scope';
import {threadReads, threads} from './tables';

export async function markThreadRead(
  {db, viewer}: UserContext,
  {id, number}: {id: string; number: number},
): Promise<void> {
  const {messageCount} = found(
    await db
      .select()
      .from(threads)
      .where(and(eq(threads.id, id), inScope(viewer, threads))),
  );
  const upTo = Math.min(number, messageCount);
  await db
    .insert(threadReads)
    .values({threadId: id, userId: viewer.id, upTo})
    .onConflictDoUpdate({
      target: [threadReads.threadId, threadReads.userId],
      set: {upTo},
      setWhere: lt(threadReads.upTo, upTo),
    });
}
