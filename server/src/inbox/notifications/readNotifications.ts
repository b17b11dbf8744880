import type {Page, PageRequest} from '@sanh/common/api/paging';
import type {PersonalNotification} from '@sanh/common/inbox/notification';
import {and, eq, not, sql, type SQL} from 'drizzle-orm';
import type {UserContext} from '../../platform/context';
import {mapPage, readPage} from '../../platform/database/paging';
import {notifications} from './tables';

export function isUnreadNotification({viewer}: UserContext): SQL {
  return sql`${eq(notifications.userId, viewer.id)} and ${not(notifications.read)}`;
}

export async function listNotifications(
  {db, viewer}: UserContext,
  request: PageRequest,
): Promise<Page<PersonalNotification>> {
  const page = await readPage(request, {
    by: [notifications.createdAt, notifications.id],
    select: ({after, order, limit}) =>
      db
        .select()
        .from(notifications)
        .where(and(eq(notifications.userId, viewer.id), after))
        .orderBy(...order)
        .limit(limit),
    keyOf: row => [row.createdAt, row.id],
  });
  return mapPage(page, row => ({
    ...row,
    createdAt: row.createdAt.toISOString(),
  }));
}

export async function markNotificationsRead(
  ctx: UserContext,
  {id}: {id?: string},
): Promise<void> {
  await ctx.db
    .update(notifications)
    .set({read: true})
    .where(
      and(isUnreadNotification(ctx), id ? eq(notifications.id, id) : undefined),
    );
}
