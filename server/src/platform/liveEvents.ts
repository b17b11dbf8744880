import {setTimeout as sleep} from 'node:timers/promises';
import type {LiveEvent, Topic} from '@sanh/common/api/live';
import {SECOND} from '@sanh/common/rules/dates';
import {sql} from 'drizzle-orm';
import {Client} from 'pg';
import type {Context, Viewer} from './context';
import {canSee, NO_CENTER, type Ownership} from './scope';

const CHANNEL = 'sanh_live';

/** Everyone signed in, one user, or whoever has a record in scope. */
export type Audience = 'everyone' | {onlyUserId: string} | Ownership;

export interface Broadcast {
  audience: Audience;
  event: LiveEvent;
}

export function reaches(audience: Audience, viewer: Viewer): boolean {
  if (audience === 'everyone') return true;
  return 'onlyUserId' in audience
    ? audience.onlyUserId === viewer.id
    : canSee(viewer, audience);
}

/** Reaches the phones on every server; in a transaction, only once it commits. */
export async function broadcast(
  {db}: Context,
  message: Broadcast,
): Promise<void> {
  await db.execute(
    sql`select pg_notify(${CHANNEL}, ${JSON.stringify(message)})`,
  );
}

/** Has open apps refetch a topic: `announce(tx, 'leases', lease)`. */
export function announce(
  ctx: Context,
  topic: Topic,
  to: Audience,
): Promise<void> {
  // A whole row may be given, and a PostgreSQL notification holds only 8 kB.
  const audience =
    to !== 'everyone' && 'centerId' in to
      ? {centerId: to.centerId, tenantId: to.tenantId}
      : to;
  return broadcast(ctx, {audience, event: {type: 'changed', topic}});
}

/** The same for a record in any number of centers, such as a tenant. */
export async function announceAcross(
  ctx: Context,
  topic: Topic,
  centerIds: readonly string[],
  tenantId?: string,
): Promise<void> {
  await announce(ctx, topic, {centerId: NO_CENTER, tenantId});
  for (const centerId of centerIds) await announce(ctx, topic, {centerId});
}

/** Hears every server's broadcasts until aborted, reconnecting by itself. */
export async function listen(
  {pool, log}: Context,
  hear: (message: Broadcast) => void,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    const client = new Client(pool.options);
    const hangUp = (): void => void client.end();
    const ended = new Promise(resolve =>
      client.on('end', () => resolve(null)).on('error', resolve),
    );
    client.on('notification', ({payload = ''}) =>
      hear(JSON.parse(payload) as Broadcast),
    );
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
      hear({audience: 'everyone', event: {type: 'ready'}});
      signal.addEventListener('abort', hangUp);
      if (!signal.aborted) await ended;
    } catch (err) {
      log.warn({err}, 'Cannot listen for live events');
      await sleep(SECOND);
    } finally {
      signal.removeEventListener('abort', hangUp);
      await client.end();
    }
  }
}
