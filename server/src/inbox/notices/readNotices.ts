import type {CheckedInputOf} from '@sanh/common/api/endpoint';
import type {Page} from '@sanh/common/api/paging';
import type {Notice, noticeEndpoints} from '@sanh/common/inbox/endpoints';
import {and, desc, eq, notExists, sql, type SQL} from 'drizzle-orm';
import type {UserContext} from '../../platform/context';
import {isAmong} from '../../platform/database/columns';
import {
  narrow,
  only,
  readPage,
  type Window,
} from '../../platform/database/paging';
import {found} from '../../platform/errors';
import {mayReadNotice} from './audience';
import {noticeReads, notices} from './tables';

function isOwnRead({viewer}: UserContext): SQL | undefined {
  return and(
    eq(noticeReads.noticeId, notices.id),
    eq(noticeReads.userId, viewer.id),
  );
}

/** A notice buried under this many newer ones is no longer counted as unread. */
const COUNTED_NOTICES = 300;

export function isUnreadNotice(ctx: UserContext): SQL {
  const ownRead = ctx.db.select().from(noticeReads).where(isOwnRead(ctx));
  const newest = ctx.db
    .select({id: notices.id})
    .from(notices)
    .where(mayReadNotice(ctx))
    .orderBy(desc(notices.publishedAt))
    .limit(COUNTED_NOTICES);
  return sql`${isAmong(notices.id, newest)} and ${notExists(ownRead)}`;
}

async function selectNotices(
  ctx: UserContext,
  {after, order, limit}: Window,
): Promise<Notice[]> {
  const rows = await ctx.db
    .select({notice: notices, readerId: noticeReads.userId})
    .from(notices)
    .leftJoin(noticeReads, isOwnRead(ctx))
    .where(and(mayReadNotice(ctx), after))
    .orderBy(...order)
    .limit(limit);
  return rows.map(
    ({notice: {roles, centerIds, publishedAt, ...notice}, readerId}) => ({
      ...notice,
      audience: {roles, centerIds},
      publishedAt: publishedAt.toISOString(),
      readBy: readerId ? [readerId] : [],
    }),
  );
}

export function listNotices(
  ctx: UserContext,
  {type, ...page}: CheckedInputOf<typeof noticeEndpoints.list>,
): Promise<Page<Notice>> {
  return readPage(page, {
    by: [notices.publishedAt, notices.id],
    select: window =>
      selectNotices(ctx, narrow(window, type && eq(notices.type, type))),
    keyOf: notice => [notice.publishedAt, notice.id],
  });
}

export async function getNotice(
  ctx: UserContext,
  {id}: {id: string},
): Promise<Notice> {
  return found(await selectNotices(ctx, only(eq(notices.id, id))));
}

export async function markNoticeRead(
  ctx: UserContext,
  input: {id: string},
): Promise<void> {
  const {id} = await getNotice(ctx, input);
  await ctx.db
    .insert(noticeReads)
    .values({noticeId: id, userId: ctx.viewer.id})
    .onConflictDoNothing();
}
