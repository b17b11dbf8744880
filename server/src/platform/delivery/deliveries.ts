import {randomUUID} from 'node:crypto';
import type {DeliveryStatus} from '@sanh/common/api/deliveryEndpoints';
import {DAY, later, MINUTE} from '@sanh/common/rules/dates';
import {and, eq, isNotNull, lt} from 'drizzle-orm';
import type {Context} from '../context';
import type {Transaction} from '../database/transaction';
import {found} from '../errors';
import {enqueue, type Job} from '../jobs';
import type {Mail} from './mailer';
import type {Sms} from './smsSender';
import {deliveries} from './tables';

export type Outgoing = ({channel: 'email'} & Mail) | ({channel: 'sms'} & Sms);

const labelOf = (id: string): string => `delivery ${id}`;

async function send({mailer, sms}: Context, message: Outgoing): Promise<void> {
  if (message.channel === 'email') return mailer.send(message);
  if (!sms) throw new Error('SMS_GATEWAY_URL is not set');
  return sms.send(message);
}

async function setStatus(
  {db}: Context,
  id: string,
  status: DeliveryStatus,
): Promise<void> {
  await db
    .update(deliveries)
    .set(status === 'retrying' ? {status} : {status, content: null})
    .where(and(eq(deliveries.id, id), isNotNull(deliveries.content)));
}

export const deliveryJob: Job = {
  name: 'deliver',
  async run(ctx, id) {
    const [delivery] = await ctx.db
      .select()
      .from(deliveries)
      .where(eq(deliveries.id, id));
    if (!delivery?.content) return;
    if (delivery.expiresAt <= ctx.clock.now()) {
      return setStatus(ctx, id, 'failed');
    }

    const content = ctx.vault.open(delivery.content, labelOf(id)).toString();
    try {
      await send(ctx, JSON.parse(content) as Outgoing);
    } catch (error) {
      await setStatus(ctx, id, 'retrying');
      throw error;
    }
    await setStatus(ctx, id, 'sent');
  },
};

/**
 * Sends after commit, with retries. A message with a deadline, such as a code,
 * goes ahead of the rest. The id that it returns lets the app show whether the
 * message really went out.
 */
export async function queueDelivery(
  tx: Transaction,
  message: Outgoing,
  deadline?: Date,
): Promise<string> {
  const id = randomUUID();
  const expiresAt = deadline ?? later(tx.clock.now(), 7 * DAY);
  const content = tx.vault.seal(JSON.stringify(message), labelOf(id));
  await tx.db
    .insert(deliveries)
    .values({id, content, queuedAt: tx.clock.now(), expiresAt});
  await enqueue(tx, deliveryJob, id, {bulk: !deadline});
  return id;
}

export async function getDelivery(
  {db, clock}: Context,
  {id}: {id: string},
): Promise<{status: DeliveryStatus}> {
  const {status, expiresAt} = found(
    await db.select().from(deliveries).where(eq(deliveries.id, id)),
  );
  return {
    status: status !== 'sent' && expiresAt <= clock.now() ? 'failed' : status,
  };
}

/** The queue would hold a killed server's jobs for four hours, and backs off as long. */
export async function resumeStalledDeliveries(ctx: Context): Promise<void> {
  const stalled = await ctx.db
    .select({id: deliveries.id})
    .from(deliveries)
    .where(
      and(
        isNotNull(deliveries.content),
        lt(deliveries.queuedAt, later(ctx.clock.now(), -10 * MINUTE)),
      ),
    );
  for (const {id} of stalled) await enqueue(ctx, deliveryJob, id, {bulk: true});
}

export async function forgetOldDeliveries({db, clock}: Context): Promise<void> {
  await db
    .delete(deliveries)
    .where(lt(deliveries.expiresAt, later(clock.now(), -30 * DAY)));
}
