import type {CodeMethod} from '@sanh/common/accounts/models';
import {integer, pgTable, primaryKey, text, uuid} from 'drizzle-orm/pg-core';
import {bytes, instant} from '../../platform/database/columns';
import {users} from '../tables';

export const oneTimeCodes = pgTable(
  'one_time_codes',
  {
    /** The one act that the code confirms. */
    boundTo: text().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    /** Sealed, since a hash of six digits hides nothing. Null for TOTP. */
    sealedCode: bytes(),
    expiresAt: instant().notNull(),
  },
  table => [primaryKey({columns: [table.boundTo, table.userId]})],
);

/** A factor that its user has chosen and has yet to prove. */
export const enrolments = pgTable('enrolments', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  codeMethod: text().$type<CodeMethod>().notNull(),
  phone: text(),
  sealedTotpSecret: bytes(),
  failures: integer().notNull(),
  expiresAt: instant().notNull(),
});
