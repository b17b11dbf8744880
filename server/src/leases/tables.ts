import type {LeaseStatus} from '@sanh/common/leases/status';
import {
  date,
  foreignKey,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {tenants} from '../accounts/tables';
import {units} from '../directory/tables';
import {instant, primaryId, vnd} from '../platform/database/columns';

export const leases = pgTable(
  'leases',
  {
    id: primaryId(),
    tenantId: uuid()
      .notNull()
      .references(() => tenants.id),
    centerId: uuid().notNull(),
    unitCode: text().notNull(),
    startDate: date().notNull(),
    endDate: date().notNull(),
    /** The last day of a lease that was ended early. */
    terminatedOn: date(),
    areaHundredths: integer().notNull(),
    baseRentPerM2: vnd().notNull(),
    serviceChargePerM2: vnd().notNull(),
    depositVnd: vnd().notNull(),
    clauses: text().notNull(),
    status: text().$type<LeaseStatus>().notNull().default('draft'),
    version: integer().notNull().default(1),
    createdAt: instant().notNull(),
  },
  table => [
    foreignKey({
      columns: [table.centerId, table.unitCode],
      foreignColumns: [units.centerId, units.code],
    }),
    index().on(table.createdAt, table.id),
    index().on(table.tenantId, table.createdAt, table.id),
    index().on(table.centerId, table.createdAt, table.id),
  ],
);
