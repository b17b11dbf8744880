import {integer, pgTable, text} from 'drizzle-orm/pg-core';
import {instant} from '../../platform/database/columns';

/** By address, whether or not an account has it. */
export const lockouts = pgTable('lockouts', {
  email: text().primaryKey(),
  /** Those that failed, and those that are being checked. */
  attempts: integer().notNull(),
  lockedUntil: instant(),
});

export const messageCounts = pgTable('message_counts', {
  key: text().primaryKey(),
  count: integer().notNull(),
  resetsAt: instant().notNull(),
});
