import type {Invoice, InvoiceLine} from '@sanh/common/fees/models';
import {periodOf} from '@sanh/common/fees/periods';
import {addDays, daysBetween} from '@sanh/common/rules/dates';
import {chargeFor} from '@sanh/common/rules/money';
import {issueInvoice} from '@sanh/server/fees/invoices/issueInvoice';
import {sendFeeReminders} from '@sanh/server/fees/invoices/sendFeeReminders';
import {voidInvoice} from '@sanh/server/fees/invoices/voidInvoice';
import {recordPayment} from '@sanh/server/fees/payments/recordPayment';
import {occupiesOn} from '@sanh/server/leases/leasePeriod';
import {leases, type LeaseRow} from '@sanh/server/leases/tables';
import {today} from '@sanh/server/platform/context';
import type {Stage} from './stage';

interface Month {
  /** How much of its invoice each lease has paid, taken in turn. */
  paidShares: number[];
  /** Its first invoice was voided and issued again. */
  corrected?: boolean;
}

/** The last one is the present month. */
const months: Month[] = [
  {paidShares: [1]},
  {paidShares: [1], corrected: true},
  {paidShares: [1, 0.6, 1, 1, 1, 0, 1, 1, 1]},
  {paidShares: [0, 0, 0.5, 1, 0, 0, 1]},
];

const VND_PER_KWH = 3_450;

function linesOf(lease: LeaseRow, serial: number): InvoiceLine[] {
  const areaM2 = lease.areaHundredths / 100;
  const kilowattHours = Math.round(areaM2 * (11 + (serial % 7)));
  const lines: InvoiceLine[] = [
    {type: 'rent', amount: chargeFor(areaM2, lease.baseRentPerM2)},
    {type: 'service', amount: chargeFor(areaM2, lease.serviceChargePerM2)},
    {type: 'maintenance', amount: (serial % 3) * 450_000},
    {type: 'utility', amount: kilowattHours * VND_PER_KWH},
  ];
  return lines.filter(line => line.amount > 0);
}

async function pay(
  {ctx}: Stage,
  invoice: Invoice,
  share: number,
): Promise<void> {
  const paidAt = today(ctx);
  await recordPayment(ctx, {
    id: invoice.id,
    amount:
      share === 1
        ? invoice.total
        : Math.round((invoice.total * share) / 1e6) * 1e6,
    method: 'bank_transfer',
    externalRef: `FT${(paidAt.slice(2) + invoice.number.slice(-3)).replace(/\D/g, '')}`,
    paidAt,
    status: 'confirmed',
  });
}

/** Bills every running lease on the first of a month, `age` days ago. */
async function billMonth(
  stage: Stage,
  {paidShares, corrected}: Month,
  age: number,
): Promise<void> {
  const {ctx} = stage;
  stage.daysAgo(age);
  const first = today(ctx);
  const running = await ctx.db
    .select()
    .from(leases)
    .where(occupiesOn(first))
    .orderBy(leases.serial);

  for (const [place, lease] of running.entries()) {
    const terms = {
      leaseId: lease.id,
      period: periodOf(first),
      lines: linesOf(lease, place + age),
      vatRate: 0.1,
      dueDate: addDays(first, 24),
    };
    stage.daysAgo(age);
    if (corrected && place === 0) {
      const {id} = await issueInvoice(ctx, {...terms, vatRate: 0.08});
      await voidInvoice(ctx, {id, reason: 'Sai thuế suất, đã phát hành lại.'});
    }
    const invoice = await issueInvoice(ctx, terms);
    const share = paidShares[place % paidShares.length];
    stage.daysAgo(Math.max(age - 2 - ((place * 5) % 20), 0));
    if (share) await pay(stage, invoice, share);
  }
}

export async function seedFees(stage: Stage): Promise<void> {
  stage.daysAgo(0);
  const present = today(stage.ctx);
  for (const [place, month] of months.entries()) {
    const first = `${periodOf(present, place + 1 - months.length)}-01`;
    await billMonth(stage, month, daysBetween(first, present));
  }
  stage.daysAgo(0);
  await sendFeeReminders(stage.ctx);
}
