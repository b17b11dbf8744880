import type {Page, PageRequest} from '@sanh/common/api/paging';
import type {Payment} from '@sanh/common/fees/models';
import {sql} from 'drizzle-orm';
import type {UserContext} from '../../platform/context';
import {mapPage, readPage} from '../../platform/database/paging';
import {firstInScope} from '../firstInScope';
import {payments} from '../tables';
import {presentPayment, selectPayments} from './presentPayment';

export async function listPayments(
  {db, viewer}: UserContext,
  {invoiceId, ...request}: PageRequest & {invoiceId?: string},
): Promise<Page<Payment>> {
  const page = await readPage(request, {
    by: [payments.paidAt, payments.id],
    select({after, order, limit}) {
      const where = invoiceId
        ? sql`${after} and ${payments.invoiceId} = ${invoiceId}`
        : after;
      return selectPayments(db)
        .where(firstInScope(viewer, payments, {where, order, limit}))
        .orderBy(...order)
        .limit(limit);
    },
    keyOf: row => [row.paidAt, row.id],
  });
  return mapPage(page, presentPayment);
}
