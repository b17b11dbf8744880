import type {Voiding} from '@sanh/common/fees/inputs';
import type {Payment} from '@sanh/common/fees/models';
import {and, eq, isNull} from 'drizzle-orm';
import {audit} from '../../platform/audit';
import type {UserContext} from '../../platform/context';
import {transact} from '../../platform/database/transaction';
import {lockInvoice} from '../invoices/changeInvoice';
import {payments} from '../tables';
import {getPayment} from './presentPayment';
import {settleInvoice} from './settleInvoice';

export function voidPayment(
  ctx: UserContext,
  {id, reason}: Voiding,
): Promise<Payment> {
  return transact(ctx, async tx => {
    const {invoiceId, amount} = await getPayment(tx, id);
    const invoice = await lockInvoice(tx, invoiceId);
    const [voided] = await tx.db
      .update(payments)
      .set({status: 'failed', voidReason: reason})
      .where(and(eq(payments.id, id), isNull(payments.voidReason)))
      .returning({id: payments.id});
    if (voided) {
      await audit(tx, 'payment.voided', id, {invoiceId, amount, reason});
      await settleInvoice(tx, invoice, id);
    }
    return getPayment(tx, id);
  });
}
