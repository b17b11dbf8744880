import {isDeepStrictEqual} from 'node:util';
import {invoiceTerms, type InvoiceTerms} from '@sanh/common/fees/inputs';
import type {Invoice} from '@sanh/common/fees/models';
import {signedStatuses} from '@sanh/common/leases/status';
import {MAX_VND} from '@sanh/common/rules/limits';
import {invoiceSums, vatToBasisPoints} from '@sanh/common/rules/money';
import {eq, sql} from 'drizzle-orm';
import {leases} from '../../leases/tables';
import {audit} from '../../platform/audit';
import type {Context} from '../../platform/context';
import {transact, type Transaction} from '../../platform/database/transaction';
import {ApiError, fieldError, found} from '../../platform/errors';
import {foundInScope} from '../../platform/scope';
import {invoices, type InvoiceRow} from '../tables';
import {publishInvoice} from './changeInvoice';
import {getInvoice} from './getInvoice';

/** Either reference makes the call safe to repeat. */
type NewInvoice = InvoiceTerms & {externalRef?: string; localId?: string};

async function billedPremises(
  tx: Transaction,
  leaseId: string,
): Promise<Pick<InvoiceRow, 'tenantId' | 'centerId' | 'unitCode'>> {
  const {tenantId, centerId, unitCode} = leases;
  const {status, ...premises} = foundInScope(
    tx,
    await tx.db
      .select({tenantId, centerId, unitCode, status: leases.status})
      .from(leases)
      .where(eq(leases.id, leaseId)),
  );
  if (!signedStatuses.includes(status)) {
    throw new ApiError('lease_not_billable');
  }
  return premises;
}

async function answerRepeat(
  tx: Transaction,
  {externalRef, localId, ...terms}: NewInvoice,
): Promise<Invoice> {
  const matches = await tx.db
    .select({id: invoices.id})
    .from(invoices)
    .where(
      externalRef
        ? eq(invoices.externalRef, externalRef)
        : sql`${invoices.localId} = ${localId}`,
    );
  const first = await getInvoice(tx, found(matches));
  const detail = invoiceTerms
    .keyof()
    .options.find(name => !isDeepStrictEqual(first[name], terms[name]));
  if (detail) throw new ApiError('invoice_differs', {detail});
  return first;
}

export async function issueInvoice(
  ctx: Context,
  input: NewInvoice,
): Promise<Invoice> {
  const {vatRate, ...given} = input;
  const {total} = invoiceSums(input.lines, vatRate);
  if (total > MAX_VND) throw fieldError('lines', 'too_large', MAX_VND);

  return transact(ctx, async tx => {
    const premises = await billedPremises(tx, input.leaseId);
    const [issued] = await tx.db
      .insert(invoices)
      .values({
        ...given,
        ...premises,
        vatBasisPoints: vatToBasisPoints(vatRate),
        total,
        createdAt: tx.clock.now(),
      })
      .onConflictDoNothing()
      .returning();
    if (!issued) return answerRepeat(tx, input);

    await audit(tx, 'invoice.issued', issued.id, {
      leaseId: input.leaseId,
      total,
    });
    await publishInvoice(tx, issued);
    return getInvoice(tx, issued);
  });
}
