import type {Page, PageRequest} from '@sanh/common/api/paging';
import type {Invoice, InvoiceStatus} from '@sanh/common/fees/models';
import {today, type UserContext} from '../../platform/context';
import {firstInScope} from '../../platform/database/firstInScope';
import {mapPage, narrow, readPage} from '../../platform/database/paging';
import {invoices} from '../tables';
import {presentInvoice, selectInvoices} from './presentInvoice';
import {hasStatusOn} from './status';

export async function listInvoices(
  ctx: UserContext,
  {status, ...request}: PageRequest & {status?: InvoiceStatus},
): Promise<Page<Invoice>> {
  const day = today(ctx);
  const page = await readPage(request, {
    by: [invoices.period, invoices.id],
    select: window =>
      selectInvoices(ctx.db)
        .where(
          firstInScope(
            ctx.viewer,
            invoices,
            narrow(window, status && hasStatusOn(day, status)),
          ),
        )
        .orderBy(...window.order)
        .limit(window.limit),
    keyOf: row => [row.period, row.id],
  });
  return mapPage(page, row => presentInvoice(row, day));
}
