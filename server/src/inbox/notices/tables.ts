import type {Role} from '@sanh/common/accounts/models';
import type {NoticeType} from '@sanh/common/inbox/endpoints';
import {index, pgTable, primaryKey, text, uuid} from 'drizzle-orm/pg-core';
import {users} from '../../accounts/tables';
import {idList, instant, primaryId} from '../../platform/database/columns';

export const notices = pgTable(
  'notices',
  {
    id: primaryId(),
    type: text().$type<NoticeType>().notNull(),
    titleVi: text().notNull(),
    titleEn: text().notNull(),
    bodyVi: text().notNull(),
    bodyEn: text().notNull(),
    roles: text().array().$type<Role[]>().notNull(),
    centerIds: idList(),
    authorId: uuid()
      .notNull()
      .references(() => users.id),
    publishedAt: instant().notNull(),
  },
  table => [
    index().on(table.publishedAt, table.id),
    index().using('gin', table.centerIds),
    index().on(table.authorId),
    index().on(table.type, table.publishedAt, table.id),
  ],
);

export const noticeReads = pgTable(
  'notice_reads',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    noticeId: uuid()
      .notNull()
      .references(() => notices.id),
  },
  table => [primaryKey({columns: [table.userId, table.noticeId]})],
);
