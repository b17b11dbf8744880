import type {Page, PageRequest} from '@sanh/common/api/paging';
import type {Invoice, InvoiceStatus} from '@sanh/common/fees/models';
import {sql} from 'drizzle-orm';
import {today, type UserContext} from '../../platform/context';
import {mapPage, readPage} from '../../platform/database/paging';
import {firstInScope} from '../firstInScope';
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
    select({after, order, limit}) {
      const where = status
        ? sql`${after} and ${hasStatusOn(day, status)}`
        : after;
      return selectInvoices(ctx.db)
        .where(firstInScope(ctx.viewer, invoices, {where, order, limit}))
        .orderBy(...order)
        .limit(limit);
    },
    keyOf: row => [row.period, row.id],
  });
  return mapPage(page, row => presentInvoice(row, day));
}
