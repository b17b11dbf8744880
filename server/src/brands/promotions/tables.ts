import {
  date,
  index,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {centers} from '../../directory/tables';
import {primaryId} from '../../platform/database/columns';
import {brands} from '../tables';

export const promotions = pgTable(
  'promotions',
  {
    id: primaryId(),
    centerId: uuid()
      .notNull()
      .references(() => centers.id),
    title: text().notNull(),
    startDate: date().notNull(),
    endDate: date().notNull(),
  },
  table => [
    index().on(table.endDate),
    index().on(table.centerId, table.endDate),
  ],
);

export const promotionBrands = pgTable(
  'promotion_brands',
  {
    promotionId: uuid()
      .notNull()
      .references(() => promotions.id),
    brandId: uuid()
      .notNull()
      .references(() => brands.id),
  },
  table => [primaryKey({columns: [table.promotionId, table.brandId]})],
);
