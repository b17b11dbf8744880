import type {NotificationTopic} from '@sanh/common/accounts/models';
import type {RecordLink} from '@sanh/common/inbox/notification';
import {not} from 'drizzle-orm';
import {
  boolean,
  index,
  jsonb,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import {users} from '../../accounts/tables';
import {instant, primaryId} from '../../platform/database/columns';

export const notifications = pgTable(
  'notifications',
  {
    id: primaryId(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    onceKey: text(),
    topic: text().$type<NotificationTopic>().notNull(),
    link: jsonb().$type<RecordLink>().notNull(),
    titleVi: text().notNull(),
    titleEn: text().notNull(),
    bodyVi: text().notNull(),
    bodyEn: text().notNull(),
    read: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  table => [
    unique('notifications_once').on(table.onceKey, table.userId),
    index().on(table.userId, table.createdAt, table.id),
    index('notifications_unread').on(table.userId).where(not(table.read)),
  ],
);
