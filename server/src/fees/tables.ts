import type {
  InvoiceLine,
  InvoiceStatus,
  PaymentStatus,
} from '@sanh/common/fees/models';
import {isNotNull, sql} from 'drizzle-orm';
import {
  date,
  index,
  integer,
  jsonb,
  pgTable,
  smallint,
  text,
  unique,
  uniqueIndex,
  uuid,
  type ExtraConfigColumn,
  type IndexBuilder,
} from 'drizzle-orm/pg-core';
import {leases} from '../leases/tables';
import {instant, primaryId, vnd} from '../platform/database/columns';

/** Copied from the lease, so that each role reads its lists from one index. */
const owners = {centerId: uuid().notNull(), tenantId: uuid().notNull()};

/** The same index for executives, for staff and for tenants. */
function indexForEachScope(
  name: string,
  table: Record<keyof typeof owners, ExtraConfigColumn>,
  key: [ExtraConfigColumn, ...ExtraConfigColumn[]],
): IndexBuilder[] {
  return [
    index(name).on(...key),
    index(`${name}_in_center`).on(table.centerId, ...key),
    index(`${name}_of_tenant`).on(table.tenantId, ...key),
  ];
}

/** The partial indexes serve only queries that say this in the same words. */
export const isUnpaid = sql`standing in ('issued', 'partially_paid')`;

export const invoices = pgTable(
  'invoices',
  {
    id: primaryId(),
    serial: integer().generatedAlwaysAsIdentity(),
    externalRef: text(),
    localId: text(),
    leaseId: uuid()
      .notNull()
      .references(() => leases.id),
    ...owners,
    unitCode: text().notNull(),
    period: text().notNull(),
    lines: jsonb().$type<InvoiceLine[]>().notNull(),
    vatBasisPoints: integer().notNull(),
    total: vnd().notNull(),
    dueDate: date().notNull(),
    paidAmount: vnd().notNull().default(0),
    voidReason: text(),
    /** The status but for `overdue`, which depends on the day of reading. */
    standing: text()
      .$type<Exclude<InvoiceStatus, 'overdue'>>()
      .notNull()
      .generatedAlwaysAs(
        sql`case when void_reason is not null then 'void' when paid_amount >= total then 'paid' when paid_amount > 0 then 'partially_paid' else 'issued' end`,
      ),
    /** The most urgent reminder sent so far; 0 before the first. */
    remindedUrgency: smallint().notNull().default(0),
    createdAt: instant().notNull(),
  },
  table => {
    const {id, period, standing, dueDate} = table;
    return [
      uniqueIndex().on(table.externalRef).where(isNotNull(table.externalRef)),
      uniqueIndex().on(table.localId).where(isNotNull(table.localId)),
      // A column after the id lets a filter skip rows without fetching them.
      ...indexForEachScope('invoices_by_month', table, [period, id, standing]),
      ...indexForEachScope('invoices_by_standing', table, [
        standing,
        period,
        id,
        dueDate,
      ]),
      ...[
        ...indexForEachScope('unpaid_by_month', table, [period, id, dueDate]),
        ...indexForEachScope('unpaid_by_due_date', table, [dueDate, id]),
        index('unpaid_by_reminder').on(table.remindedUrgency, dueDate),
      ].map(partial => partial.where(isUnpaid)),
    ];
  },
);

export type InvoiceRow = typeof invoices.$inferSelect;

export const payments = pgTable(
  'payments',
  {
    id: primaryId(),
    invoiceId: uuid()
      .notNull()
      .references(() => invoices.id),
    ...owners,
    amount: vnd().notNull(),
    method: text().notNull(),
    externalRef: text().notNull(),
    paidAt: instant().notNull(),
    status: text().$type<PaymentStatus>().notNull(),
    voidReason: text(),
  },
  table => [
    unique('payments_once').on(table.invoiceId, table.externalRef),
    ...indexForEachScope('payments_by_time', table, [table.paidAt, table.id]),
  ],
);

export type PaymentRow = typeof payments.$inferSelect;
