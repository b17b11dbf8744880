import type {Invoice} from '@sanh/common/fees/models';
import {eq, sql} from 'drizzle-orm';
import {today, type Context} from '../../platform/context';
import {prepared} from '../../platform/database/connection';
import {foundInScope} from '../../platform/scope';
import {invoices} from '../tables';
import {presentInvoice, selectInvoices} from './presentInvoice';

const byId = prepared(db =>
  selectInvoices(db)
    .where(eq(invoices.id, sql.placeholder('id')))
    .prepare('invoice_by_id'),
);

export async function getInvoice(
  ctx: Context,
  {id}: {id: string},
): Promise<Invoice> {
  const row = foundInScope(ctx, await byId(ctx.db).execute({id}));
  return presentInvoice(row, today(ctx));
}
