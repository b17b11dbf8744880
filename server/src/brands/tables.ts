import type {BrandCopy, ReviewStatus} from '@sanh/common/brands/endpoints';
import {index, integer, jsonb, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {tenants} from '../accounts/tables';
import {instant, primaryId} from '../platform/database/columns';

export const brands = pgTable(
  'brands',
  {
    id: primaryId(),
    tenantId: uuid()
      .notNull()
      .references(() => tenants.id),
    /** What the public sees. Null until the first approval. */
    approved: jsonb().$type<BrandCopy>(),
    proposed: jsonb().$type<BrandCopy>().notNull(),
    revision: integer().notNull().default(1),
    reviewStatus: text().$type<ReviewStatus>().notNull().default('pending'),
    reviewNote: text(),
    updatedAt: instant().notNull(),
  },
  table => [
    index().on(table.tenantId),
    index().on(table.updatedAt, table.id),
    index().on(table.reviewStatus, table.updatedAt, table.id),
  ],
);
