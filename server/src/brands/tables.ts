import type {WeeklyHours} from '@sanh/common/directory/models';
import {integer, jsonb, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {tenants} from '../accounts/tables';
import {instant, primaryId} from '../platform/database/columns';

export interface BrandCopy {
  name: string;
  logoUrl: string | null;
  categoryIds: string[];
  description: string;
  /** Empty when the store keeps its center's hours. */
  hours: WeeklyHours[];
}

export const brands = pgTable('brands', {
  id: primaryId(),
  tenantId: uuid()
    .notNull()
    .references(() => tenants.id),
  /** What the public sees. Null until the first approval. */
  approved: jsonb().$type<BrandCopy>(),
  proposed: jsonb().$type<BrandCopy>().notNull(),
  revision: integer().notNull().default(1),
  reviewStatus: text()
    .$type<'pending' | 'approved' | 'rejected'>()
    .notNull()
    .default('pending'),
  reviewNote: text(),
  updatedAt: instant().notNull(),
});
