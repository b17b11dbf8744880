import type {LedgerChange} from '@sanh/common/integration/models';
import {eq, getTableColumns} from 'drizzle-orm';
import {tenants} from '../accounts/tables';
import {centers} from '../directory/tables';
import {presentInvoice, selectInvoices} from '../fees/invoices/presentInvoice';
import {presentPayment, selectPayments} from '../fees/payments/presentPayment';
import {invoices, payments} from '../fees/tables';
import {leases} from '../leases/tables';
import {today, type Context} from '../platform/context';
import {isAnyOf} from '../platform/database/columns';

async function leasesAmong(
  {db}: Context,
  ids: string[],
): Promise<LedgerChange[]> {
  const {clauses, ...terms} = getTableColumns(leases);
  const rows = await db
    .select({
      ...terms,
      tenantName: tenants.legalName,
      tenantTaxCode: tenants.taxCode,
      centerCode: centers.code,
    })
    .from(leases)
    .innerJoin(tenants, eq(tenants.id, leases.tenantId))
    .innerJoin(centers, eq(centers.id, leases.centerId))
    .where(isAnyOf(leases.id, ids));
  return rows.map(row => ({
    kind: 'lease',
    record: {...row, areaM2: row.areaHundredths / 100},
  }));
}

async function invoicesAmong(
  ctx: Context,
  ids: string[],
): Promise<LedgerChange[]> {
  const day = today(ctx);
  const rows = await selectInvoices(ctx.db).where(isAnyOf(invoices.id, ids));
  return rows.map(row => ({kind: 'invoice', record: presentInvoice(row, day)}));
}

async function paymentsAmong(
  {db}: Context,
  ids: string[],
): Promise<LedgerChange[]> {
  const rows = await selectPayments(db).where(isAnyOf(payments.id, ids));
  return rows.map(row => ({kind: 'payment', record: presentPayment(row)}));
}

/** The leases, invoices and payments with these ids, in the order of the ids. */
export async function ledgerRecords(
  ctx: Context,
  ids: string[],
): Promise<LedgerChange[]> {
  return [
    ...(await leasesAmong(ctx, ids)),
    ...(await invoicesAmong(ctx, ids)),
    ...(await paymentsAmong(ctx, ids)),
  ].sort((a, b) => ids.indexOf(a.record.id) - ids.indexOf(b.record.id));
}
