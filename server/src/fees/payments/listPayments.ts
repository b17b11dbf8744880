import type {Page, PageRequest} from '@sanh/common/api/paging';
import type {Payment} from '@sanh/common/fees/models';
import {eq} from 'drizzle-orm';
import type {UserContext} from '../../platform/context';
import {firstInScope} from '../../platform/database/firstInScope';
import {mapPage, narrow, readPage} from '../../platform/database/paging';
import {payments} from '../tables';
import {presentPayment, selectPayments} from './presentPayment';

export async function listPayments(
  {db, viewer}: UserContext,
  {invoiceId, ...request}: PageRequest & {invoiceId?: string},
): Promise<Page<Payment>> {
  const ofInvoice = invoiceId ? eq(payments.invoiceId, invoiceId) : undefined;
  const page = await readPage(request, {
    by: [payments.paidAt, payments.id],
    select: window =>
      selectPayments(db)
        .where(firstInScope(viewer, payments, narrow(window, ofInvoice)))
        .orderBy(...window.order)
        .limit(window.limit),
    keyOf: row => [row.paidAt, row.id],
  });
  return mapPage(page, presentPayment);
}
