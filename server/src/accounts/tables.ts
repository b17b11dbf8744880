import type {
  CodeMethod,
  Language,
  NotificationTopic,
  Role,
} from '@sanh/common/accounts/models';
import {sql} from 'drizzle-orm';
import {
  check,
  index,
  integer,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import {bytes, idList, instant, primaryId} from '../platform/database/columns';
import {folded} from '../platform/database/textSearch';

/** How a contract names one of its parties. */
const legalEntity = {
  legalName: text().notNull(),
  taxCode: text().notNull(),
  address: text().notNull(),
  representative: text().notNull(),
  representativeTitle: text().notNull(),
  phone: text(),
  email: text(),
};

export const tenants = pgTable(
  'tenants',
  {
    id: primaryId(),
    ...legalEntity,
    /** Where it is assigned. Its current leases add to these. */
    centerIds: idList(),
    searchText: text().generatedAlwaysAs(
      folded(sql`legal_name || ' ' || tax_code`),
    ),
    createdAt: instant().notNull(),
  },
  table => [
    unique('tenants_tax_code').on(table.taxCode),
    index().on(table.createdAt, table.id),
    index().using('gin', table.centerIds),
  ],
);

/** The operator's own details. There is at most one row. */
export const operator = pgTable('operator', {
  id: primaryId(),
  ...legalEntity,
});

export const users = pgTable(
  'users',
  {
    id: primaryId(),
    authId: uuid().notNull().defaultRandom(),
    role: text().$type<Role>().notNull(),
    displayName: text().notNull(),
    email: text().notNull().unique(),
    tenantId: uuid().references(() => tenants.id),
    centerIds: idList(),
    language: text().$type<Language>().notNull().default('vi'),
    mutedTopics: text()
      .array()
      .$type<NotificationTopic[]>()
      .notNull()
      .default([]),
    passwordHash: text(),
    /** Null until a second factor is enrolled. */
    codeMethod: text().$type<CodeMethod>(),
    phone: text(),
    sealedTotpSecret: bytes(),
    lastTotpStep: integer().notNull().default(0),
    searchText: text().generatedAlwaysAs(
      folded(sql`display_name || ' ' || email`),
    ),
    disabledAt: instant(),
    createdAt: instant().notNull(),
  },
  table => [
    index().on(table.tenantId),
    index().on(table.createdAt, table.id),
    index().on(table.role, table.createdAt, table.id),
    index().using('gin', table.centerIds),
    check(
      'only_tenant_users_have_a_tenant',
      sql`(${table.role} = 'tenant') = (${table.tenantId} is not null)`,
    ),
  ],
);

export type UserRow = typeof users.$inferSelect;
