import {COUNT_LIMIT, type HomeSummary} from '@sanh/common/dashboard/models';
import type {Invoice} from '@sanh/common/fees/models';
import {and, sql, type SQL, type Table} from 'drizzle-orm';
import {presentInvoice, selectInvoices} from '../fees/invoices/presentInvoice';
import {hasStatusOn} from '../fees/invoices/status';
import {invoices, isUnpaid} from '../fees/tables';
import {awaitsSignatureOf, isPendingSignature} from '../leases/conditions';
import {leases} from '../leases/tables';
import {today, type UserContext} from '../platform/context';
import {found} from '../platform/errors';
import {inScope} from '../platform/scope';

function limitedCount(
  table: Table,
  ...conditions: [SQL, ...SQL[]]
): SQL<number> {
  return sql`(select count(*) from (select from ${table} where ${and(...conditions)} limit ${COUNT_LIMIT}) as counted)`.mapWith(
    Number,
  );
}

async function nextFee(ctx: UserContext): Promise<Invoice | null> {
  if (ctx.viewer.role !== 'tenant') return null;
  const [row] = await selectInvoices(ctx.db)
    .where(and(inScope(ctx.viewer, invoices), isUnpaid))
    .orderBy(invoices.dueDate, invoices.id)
    .limit(1);
  return row ? presentInvoice(row, today(ctx)) : null;
}

export async function getHome(ctx: UserContext): Promise<HomeSummary> {
  const {db, viewer} = ctx;
  const ownLeases = inScope(viewer, leases);
  const counts = await db
    .select({
      overdueInvoices: limitedCount(
        invoices,
        inScope(viewer, invoices),
        hasStatusOn(today(ctx), 'overdue'),
      ),
      unsignedContracts: limitedCount(leases, ownLeases, isPendingSignature),
      awaitingMySignature: limitedCount(
        leases,
        ownLeases,
        awaitsSignatureOf(viewer),
      ),
    })
    .from(sql`(select) as one_row`);
  return {...found(counts), nextFee: await nextFee(ctx)};
}
