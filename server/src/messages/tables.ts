import {sql} from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {tenants, users} from '../accounts/tables';
import {centers} from '../directory/tables';
import {instant, primaryId} from '../platform/database/columns';

export const threads = pgTable(
  'threads',
  {
    id: primaryId(),
    /** Otherwise it belongs to the request that has the same id. */
    direct: boolean().notNull(),
    tenantId: uuid()
      .notNull()
      .references(() => tenants.id),
    centerId: uuid()
      .notNull()
      .references(() => centers.id),
    messageCount: integer().notNull().default(0),
    lastMessageAt: instant().notNull(),
  },
  table => {
    const latest = [table.lastMessageAt, table.id] as const;
    const direct = sql`${table.direct}`;
    return [
      uniqueIndex('threads_one_direct')
        .on(table.tenantId, table.centerId)
        .where(direct),
      index()
        .on(...latest)
        .where(direct),
      index()
        .on(table.centerId, ...latest)
        .where(direct),
    ];
  },
);

export type ThreadRow = typeof threads.$inferSelect;

export const messages = pgTable(
  'messages',
  {
    id: primaryId(),
    threadId: uuid()
      .notNull()
      .references(() => threads.id),
    number: integer().notNull(),
    senderId: uuid()
      .notNull()
      .references(() => users.id),
    localId: text().notNull(),
    body: text().notNull(),
    attachmentUrl: text(),
    sentAt: instant().notNull(),
  },
  table => [
    unique('messages_number').on(table.threadId, table.number),
    unique('messages_once').on(table.senderId, table.localId),
  ],
);

export const threadReads = pgTable(
  'thread_reads',
  {
    threadId: uuid()
      .notNull()
      .references(() => threads.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    upTo: integer().notNull(),
  },
  table => [primaryKey({columns: [table.threadId, table.userId]})],
);
