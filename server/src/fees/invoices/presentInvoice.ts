import type {Invoice} from '@sanh/common/fees/models';
import type {IsoDate} from '@sanh/common/rules/dates';
import {eq, getTableColumns} from 'drizzle-orm';
import {tenants} from '../../accounts/tables';
import {centers} from '../../directory/tables';
import type {Database} from '../../platform/database/connection';
import {invoices, type InvoiceRow} from '../tables';
import {statusOn} from './status';

export type NamedInvoiceRow = InvoiceRow &
  Pick<Invoice, 'tenantName' | 'centerName'>;

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle derives row types from its builders' exact types.
export function selectInvoices(db: Database) {
  return db
    .select({
      ...getTableColumns(invoices),
      tenantName: tenants.legalName,
      centerName: centers.name,
    })
    .from(invoices)
    .innerJoin(tenants, eq(tenants.id, invoices.tenantId))
    .innerJoin(centers, eq(centers.id, invoices.centerId));
}

/** TB is for "thông báo phí". */
export function invoiceNumber(serial: number): string {
  return `TB-${String(serial).padStart(6, '0')}`;
}

export function presentInvoice(row: NamedInvoiceRow, day: IsoDate): Invoice {
  return {
    ...row,
    number: invoiceNumber(row.serial),
    vatRate: row.vatBasisPoints / 10_000,
    status: statusOn(day, row),
    createdAt: row.createdAt.toISOString(),
  };
}
