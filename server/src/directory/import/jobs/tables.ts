import type {
  ImportReport,
  ImportStatus,
} from '@sanh/common/directory/importEndpoints';
import {
  doublePrecision,
  index,
  jsonb,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {users} from '../../../accounts/tables';
import {idList, instant, primaryId} from '../../../platform/database/columns';

export const imports = pgTable(
  'imports',
  {
    id: primaryId(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    /** Never attached, so they are deleted with the other unused uploads. */
    fileIds: idList(),
    fileNames: text().array().notNull(),
    status: text().$type<ImportStatus>().notNull(),
    progress: doublePrecision().notNull().default(0),
    report: jsonb().$type<ImportReport>(),
    createdAt: instant().notNull(),
    /** When it was queued, or its job last showed a sign of life. */
    aliveAt: instant().notNull(),
  },
  table => [index().on(table.userId, table.id)],
);

export type ImportRow = typeof imports.$inferSelect;
