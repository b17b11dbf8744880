import {isPayable} from '@sanh/common/fees/balance';
import type {InvoiceStatus} from '@sanh/common/fees/models';
import type {IsoDate} from '@sanh/common/rules/dates';
import {eq, sql, type SQL} from 'drizzle-orm';
import {invoices, isUnpaid, type InvoiceRow} from '../tables';

export function statusOn(
  day: IsoDate,
  {standing, dueDate}: InvoiceRow,
): InvoiceStatus {
  return isPayable(standing) && dueDate < day ? 'overdue' : standing;
}

/** `statusOn` as the condition of a query. */
export function hasStatusOn(day: IsoDate, status: InvoiceStatus): SQL {
  if (status === 'overdue') {
    return sql`${isUnpaid} and ${invoices.dueDate} < ${day}`;
  }
  const stands = eq(invoices.standing, status);
  return isPayable(status)
    ? sql`${stands} and ${invoices.dueDate} >= ${day}`
    : stands;
}
