import type {UnreadCounts} from '@sanh/common/inbox/endpoints';
import {sql} from 'drizzle-orm';
import {hasUnread} from '../messages/readThreads';
import {threads} from '../messages/tables';
import type {UserContext} from '../platform/context';
import {limitedCount, readFigures} from '../platform/database/counts';
import {inScope} from '../platform/scope';
import {isUnreadNotice} from './notices/readNotices';
import {notices} from './notices/tables';
import {isUnreadNotification} from './notifications/readNotifications';
import {notifications} from './notifications/tables';

export function countUnread(ctx: UserContext): Promise<UnreadCounts> {
  return readFigures(ctx.db, {
    notices: limitedCount(notices, isUnreadNotice(ctx)),
    notifications: limitedCount(notifications, isUnreadNotification(ctx)),
    threads: limitedCount(
      threads,
      inScope(ctx.viewer, threads),
      sql`${threads.direct}`,
      hasUnread(ctx),
    ),
  });
}
