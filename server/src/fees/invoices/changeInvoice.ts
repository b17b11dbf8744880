import {eq} from 'drizzle-orm';
import {markChanged} from '../../platform/changes';
import type {Transaction} from '../../platform/database/transaction';
import {announce} from '../../platform/liveEvents';
import {foundInScope} from '../../platform/scope';
import {invoices, type InvoiceRow} from '../tables';

/** Comes first in every change to an invoice or to its payments. */
export async function lockInvoice(
  tx: Transaction,
  id: string,
): Promise<InvoiceRow> {
  return foundInScope(
    tx,
    await tx.db
      .select()
      .from(invoices)
      .where(eq(invoices.id, id))
      .for('update'),
  );
}

/** Tells open apps and the operator's systems. */
export async function publishInvoice(
  tx: Transaction,
  invoice: InvoiceRow,
): Promise<void> {
  markChanged(tx, 'invoice', [invoice.id]);
  await announce(tx, 'invoices', invoice);
}
