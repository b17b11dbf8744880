import type {PaymentReport} from '@sanh/common/fees/inputs';
import {paymentStatus, type Payment} from '@sanh/common/fees/models';
import {wallClock, type IsoDate} from '@sanh/common/rules/dates';
import {and, eq} from 'drizzle-orm';
import {audit} from '../../platform/audit';
import type {Context} from '../../platform/context';
import {transact} from '../../platform/database/transaction';
import {ApiError, found} from '../../platform/errors';
import {lockInvoice} from '../invoices/changeInvoice';
import {payments, type PaymentRow} from '../tables';
import {paymentTime} from './paymentTime';
import {getPayment} from './presentPayment';
import {settleInvoice} from './settleInvoice';

type Facts = Pick<PaymentRow, 'amount' | 'method' | 'paidAt' | 'status'>;

/** The field in which two reports cannot be about the same payment. */
function contradiction(
  {settings}: Context,
  known: Facts,
  told: Facts,
): keyof Facts | undefined {
  if (known.amount !== told.amount) return 'amount';
  if (known.status !== 'confirmed' || told.status !== 'confirmed') {
    return undefined;
  }
  if (known.method !== told.method) return 'method';
  const dayOf = ({paidAt}: Facts): IsoDate =>
    wallClock(paidAt, settings.TIME_ZONE).date;
  return dayOf(known) === dayOf(told) ? undefined : 'paidAt';
}

/** False for a report that is repeated or late. Refuses one that contradicts. */
function movesForward(ctx: Context, known: PaymentRow, told: Facts): boolean {
  // A system may only be retrying, but a person means to enter money.
  if (known.voidReason && ctx.viewer) throw new ApiError('payment_voided');
  const detail = contradiction(ctx, known, told);
  if (detail) throw new ApiError('payment_differs', {detail});

  const steps = paymentStatus.options;
  return (
    !known.voidReason &&
    steps.indexOf(told.status) > steps.indexOf(known.status)
  );
}

export function recordPayment(
  ctx: Context,
  {id: invoiceId, ...report}: PaymentReport,
): Promise<Payment> {
  return transact(ctx, async tx => {
    const invoice = await lockInvoice(tx, invoiceId);
    const told = {...report, paidAt: paymentTime(tx, report.paidAt)};
    const [known] = await tx.db
      .select()
      .from(payments)
      .where(
        and(
          eq(payments.invoiceId, invoiceId),
          eq(payments.externalRef, told.externalRef),
        ),
      );
    if (known && !movesForward(tx, known, told)) {
      return getPayment(tx, known.id);
    }
    if (invoice.standing === 'void' && told.status !== 'failed') {
      throw new ApiError('invoice_void');
    }

    const {centerId, tenantId} = invoice;
    const {id} = found(
      await tx.db
        .insert(payments)
        .values({...told, invoiceId, centerId, tenantId})
        .onConflictDoUpdate({
          target: [payments.invoiceId, payments.externalRef],
          set: told,
        })
        .returning({id: payments.id}),
    );
    await audit(tx, `payment.${told.status}`, id, {
      invoiceId,
      amount: told.amount,
    });
    await settleInvoice(tx, invoice, id);
    return getPayment(tx, id);
  });
}
