import type {Voiding} from '@sanh/common/fees/inputs';
import type {Invoice} from '@sanh/common/fees/models';
import {eq} from 'drizzle-orm';
import {audit} from '../../platform/audit';
import type {Context} from '../../platform/context';
import {transact} from '../../platform/database/transaction';
import {ApiError} from '../../platform/errors';
import {invoices} from '../tables';
import {lockInvoice, publishInvoice} from './changeInvoice';
import {getInvoice} from './getInvoice';

export function voidInvoice(
  ctx: Context,
  {id, reason}: Voiding,
): Promise<Invoice> {
  return transact(ctx, async tx => {
    const invoice = await lockInvoice(tx, id);
    if (invoice.paidAmount > 0) throw new ApiError('invoice_has_payments');

    if (invoice.standing !== 'void') {
      await tx.db
        .update(invoices)
        .set({voidReason: reason})
        .where(eq(invoices.id, id));
      await audit(tx, 'invoice.voided', id, {reason});
      await publishInvoice(tx, invoice);
    }
    return getInvoice(tx, invoice);
  });
}
