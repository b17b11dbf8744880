import type {CheckedInputOf} from '@sanh/common/api/endpoint';
import type {Page} from '@sanh/common/api/paging';
import type {Thread, threadEndpoints} from '@sanh/common/messages/endpoints';
import {excerpt} from '@sanh/common/rules/text';
import {and, eq, exists, gt, ne, sql, type SQL} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';
import {tenants} from '../accounts/tables';
import {centers} from '../directory/tables';
import type {UserContext} from '../platform/context';
import {narrow, only, readPage, type Window} from '../platform/database/paging';
import {found} from '../platform/errors';
import {inScope} from '../platform/scope';
import {messages, threadReads, threads} from './tables';

const last = alias(messages, 'last');

/** In a query on `threads`: the number of the last message that the viewer read. */
export function readUpTo({db, viewer}: UserContext): SQL<number> {
  const mark = db
    .select({upTo: threadReads.upTo})
    .from(threadReads)
    .where(
      and(
        eq(threadReads.threadId, threads.id),
        eq(threadReads.userId, viewer.id),
      ),
    );
  return sql`coalesce(${mark}, 0)`;
}

export function hasUnread(ctx: UserContext): SQL {
  return exists(
    ctx.db
      .select({id: messages.id})
      .from(messages)
      .where(
        and(
          eq(messages.threadId, threads.id),
          gt(messages.number, readUpTo(ctx)),
          ne(messages.senderId, ctx.viewer.id),
        ),
      ),
  );
}

async function selectThreads(
  ctx: UserContext,
  {after, order, limit}: Window,
): Promise<Thread[]> {
  const rows = await ctx.db
    .select({
      thread: threads,
      tenantName: tenants.legalName,
      centerName: centers.name,
      body: last.body,
      unread: hasUnread(ctx).mapWith(Boolean),
    })
    .from(threads)
    .innerJoin(tenants, eq(tenants.id, threads.tenantId))
    .innerJoin(centers, eq(centers.id, threads.centerId))
    .leftJoin(
      last,
      and(eq(last.threadId, threads.id), eq(last.number, threads.messageCount)),
    )
    .where(and(inScope(ctx.viewer, threads), after))
    .orderBy(...order)
    .limit(limit);
  return rows.map(({thread, body, ...rest}) => ({
    ...thread,
    ...rest,
    lastBody: excerpt(body ?? '', 200),
    lastMessageAt: thread.lastMessageAt.toISOString(),
  }));
}

export function listThreads(
  ctx: UserContext,
  {centerId, tenantId, ...page}: CheckedInputOf<typeof threadEndpoints.list>,
): Promise<Page<Thread>> {
  const filters = [
    sql`${threads.direct}`,
    centerId ? eq(threads.centerId, centerId) : undefined,
    tenantId ? eq(threads.tenantId, tenantId) : undefined,
  ];
  return readPage(page, {
    by: [threads.lastMessageAt, threads.id],
    select: window => selectThreads(ctx, narrow(window, ...filters)),
    keyOf: thread => [thread.lastMessageAt, thread.id],
  });
}

export async function getThread(
  ctx: UserContext,
  {id}: {id: string},
): Promise<Thread> {
  return found(await selectThreads(ctx, only(eq(threads.id, id))));
}
