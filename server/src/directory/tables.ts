import type {SpecialHours, WeeklyHours} from '@sanh/common/directory/models';
import {
  boolean,
  doublePrecision,
  foreignKey,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import {tenants} from '../accounts/tables';
import {brands} from '../brands/tables';
import {idList, instant, primaryId} from '../platform/database/columns';
import {files} from '../platform/files/tables';

export const centers = pgTable('centers', {
  id: primaryId(),
  code: text().notNull().unique(),
  name: text().notNull(),
  address: text().notNull(),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  hours: jsonb().$type<WeeklyHours[]>().notNull().default([]),
  specialHours: jsonb().$type<SpecialHours[]>().notNull().default([]),
  updatedAt: instant().notNull(),
});

export const BLANK_PLAN = {planFileId: null, width: 1600, height: 1200};

export const floors = pgTable(
  'floors',
  {
    id: primaryId(),
    centerId: uuid()
      .notNull()
      .references(() => centers.id),
    label: text().notNull(),
    planFileId: uuid().references(() => files.id),
    width: integer().notNull().default(BLANK_PLAN.width),
    height: integer().notNull().default(BLANK_PLAN.height),
  },
  table => [unique('floors_label').on(table.centerId, table.label)],
);

export const units = pgTable(
  'units',
  {
    centerId: uuid()
      .notNull()
      .references(() => centers.id),
    code: text().notNull(),
  },
  table => [primaryKey({columns: [table.centerId, table.code]})],
);

export const categories = pgTable('categories', {
  id: primaryId(),
  code: text().notNull().unique(),
  parentId: uuid().references((): AnyPgColumn => categories.id),
  nameVi: text().notNull(),
  nameEn: text().notNull(),
  keywordsVi: text().array().notNull().default([]),
  keywordsEn: text().array().notNull().default([]),
});

export const stores = pgTable(
  'stores',
  {
    id: primaryId(),
    centerId: uuid().notNull(),
    floorId: uuid()
      .notNull()
      .references(() => floors.id),
    unitCode: text().notNull(),
    name: text().notNull(),
    categoryIds: idList(),
    pinX: doublePrecision(),
    pinY: doublePrecision(),
    isService: boolean().notNull().default(false),
    tenantId: uuid().references(() => tenants.id),
    brandId: uuid().references(() => brands.id),
  },
  table => [
    foreignKey({
      columns: [table.centerId, table.unitCode],
      foreignColumns: [units.centerId, units.code],
    }),
    unique('stores_unit').on(table.centerId, table.unitCode),
    index().on(table.centerId, table.id),
    index().on(table.floorId),
    index().on(table.brandId),
  ],
);
