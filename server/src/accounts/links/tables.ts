import type {LinkKind} from '@sanh/common/accounts/links';
import {pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {instant} from '../../platform/database/columns';
import {users} from '../tables';

/** A user's latest invitation or password reset. */
export const accountLinks = pgTable('account_links', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  kind: text().$type<LinkKind>().notNull(),
  tokenHash: text().notNull().unique('account_links_token_hash'),
  deliveryId: uuid().notNull(),
  expiresAt: instant().notNull(),
});
