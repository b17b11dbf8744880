import {MAX_VND} from '@sanh/common/rules/limits';
import {and, eq, sum} from 'drizzle-orm';
import {markChanged} from '../../platform/changes';
import type {Transaction} from '../../platform/database/transaction';
import {fieldError, found} from '../../platform/errors';
import {publishInvoice} from '../invoices/changeInvoice';
import {invoices, payments, type InvoiceRow} from '../tables';

/** Sums a locked invoice's confirmed payments again, after one of them changed. */
export async function settleInvoice(
  tx: Transaction,
  invoice: InvoiceRow,
  paymentId: string,
): Promise<void> {
  const {confirmed} = found(
    await tx.db
      .select({confirmed: sum(payments.amount)})
      .from(payments)
      .where(
        and(
          eq(payments.invoiceId, invoice.id),
          eq(payments.status, 'confirmed'),
        ),
      ),
  );
  const paidAmount = Number(confirmed);
  if (paidAmount > MAX_VND) {
    throw fieldError('amount', 'too_large', MAX_VND - invoice.paidAmount);
  }

  await tx.db
    .update(invoices)
    .set({paidAmount})
    .where(eq(invoices.id, invoice.id));
  markChanged(tx, 'payment', [paymentId]);
  await publishInvoice(tx, invoice);
}
