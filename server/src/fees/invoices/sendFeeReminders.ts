import {addDays, type IsoDate} from '@sanh/common/rules/dates';
import {and, between, lt, type SQL} from 'drizzle-orm';
import {notify} from '../../inbox/notifications/notify';
import {today, type Context} from '../../platform/context';
import {isAnyOf} from '../../platform/database/columns';
import {inBatches, type Transaction} from '../../platform/database/transaction';
import {invoices, isUnpaid} from '../tables';
import {selectInvoices} from './presentInvoice';
import {reminderText} from './reminderText';

interface Milestone {
  urgency: number;
  isReached: SQL;
}

/** An invoice is at one of these at most, so a late run skips the ones it missed. */
function milestonesOn(day: IsoDate): Milestone[] {
  const {dueDate} = invoices;
  return [
    {urgency: 3, isReached: lt(dueDate, day)},
    {urgency: 2, isReached: between(dueDate, day, addDays(day, 1))},
    {urgency: 1, isReached: between(dueDate, addDays(day, 2), addDays(day, 7))},
  ];
}

/** Small, because a payment waits while its invoice is in a batch. */
const BATCH_SIZE = 50;

/** Answers how many invoices it reminded of. */
async function remindBatch(
  tx: Transaction,
  day: IsoDate,
  {urgency, isReached}: Milestone,
): Promise<number> {
  const batch = await selectInvoices(tx.db)
    .where(and(isUnpaid, lt(invoices.remindedUrgency, urgency), isReached))
    .orderBy(invoices.remindedUrgency, invoices.dueDate)
    .limit(BATCH_SIZE)
    .for('update', {of: invoices, skipLocked: true});

  for (const invoice of batch) {
    await notify(
      tx,
      {usersOfTenant: invoice.tenantId},
      {
        topic: 'fees',
        link: {type: 'invoice', id: invoice.id},
        text: reminderText(invoice, day),
        onceKey: `fee-reminder:${invoice.id}:${urgency}`,
      },
    );
  }
  const ids = batch.map(invoice => invoice.id);
  await tx.db
    .update(invoices)
    .set({remindedUrgency: urgency})
    .where(isAnyOf(invoices.id, ids));
  return ids.length;
}

export async function sendFeeReminders(ctx: Context): Promise<void> {
  const day = today(ctx);
  for (const milestone of milestonesOn(day)) {
    await inBatches(ctx, BATCH_SIZE, tx => remindBatch(tx, day, milestone));
  }
}
