import type {HomeSummary} from '@sanh/common/dashboard/models';
import type {Invoice} from '@sanh/common/fees/models';
import {and} from 'drizzle-orm';
import {presentInvoice, selectInvoices} from '../fees/invoices/presentInvoice';
import {hasStatusOn} from '../fees/invoices/status';
import {invoices, isUnpaid} from '../fees/tables';
import {isUnreadNotice} from '../inbox/notices/readNotices';
import {notices} from '../inbox/notices/tables';
import {awaitsSignatureOf, isPendingSignature} from '../leases/conditions';
import {leases} from '../leases/tables';
import {today, type UserContext} from '../platform/context';
import {limitedCount, readFigures} from '../platform/database/counts';
import {inScope} from '../platform/scope';
import {isOpen, requests} from '../requests/tables';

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
  const counts = await readFigures(db, {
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
    openRequests: limitedCount(
      requests,
      inScope(viewer, requests),
      isOpen(requests.status),
    ),
    unreadNotices: limitedCount(notices, isUnreadNotice(ctx)),
  });
  return {...counts, nextFee: await nextFee(ctx)};
}
