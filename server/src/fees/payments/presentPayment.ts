import type {Payment} from '@sanh/common/fees/models';
import {eq, getTableColumns} from 'drizzle-orm';
import {tenants} from '../../accounts/tables';
import type {Context} from '../../platform/context';
import type {Database} from '../../platform/database/connection';
import {foundInScope} from '../../platform/scope';
import {invoiceNumber} from '../invoices/presentInvoice';
import {invoices, payments, type PaymentRow} from '../tables';

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle derives row types from its builders' exact types.
export function selectPayments(db: Database) {
  return db
    .select({
      ...getTableColumns(payments),
      serial: invoices.serial,
      tenantName: tenants.legalName,
    })
    .from(payments)
    .innerJoin(invoices, eq(invoices.id, payments.invoiceId))
    .innerJoin(tenants, eq(tenants.id, payments.tenantId));
}

export function presentPayment(
  row: PaymentRow & {serial: number; tenantName: string},
): Payment {
  return {
    ...row,
    invoiceNumber: invoiceNumber(row.serial),
    paidAt: row.paidAt.toISOString(),
  };
}

export async function getPayment(ctx: Context, id: string): Promise<Payment> {
  return presentPayment(
    foundInScope(ctx, await selectPayments(ctx.db).where(eq(payments.id, id))),
  );
}
