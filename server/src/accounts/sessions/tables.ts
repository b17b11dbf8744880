import {index, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {instant} from '../../platform/database/columns';
import {users} from '../tables';

export const signIns = pgTable(
  'sign_ins',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    accessHash: text().notNull().unique('sign_ins_access_hash'),
    accessExpiresAt: instant().notNull(),
    refreshHash: text().notNull(),
    /** Still good until the newer tokens are used, in case they never arrived. */
    previousRefreshHash: text(),
    lastActiveAt: instant().notNull(),
  },
  table => [index().on(table.userId)],
);
