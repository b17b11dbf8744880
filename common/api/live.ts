import {z} from 'zod';
import {personalNotification} from '../inbox/notification';
import {SECOND} from '../rules/dates';
import {API_ROOT} from './endpoint';

/** A WebSocket. The client's first and only message is its access token. */
export const LIVE_PATH = `${API_ROOT}/live`;

/** The close code for a token that is not, or no longer, valid. */
export const LIVE_UNAUTHENTICATED = 4401;

export const LIVE_HEARTBEAT = 25 * SECOND;

/** A kind of data that can go stale. The app's cache is tagged by these. */
export const topic = z.enum([
  'accounts',
  'tenants',
  'directory',
  'imports',
  'leases',
  'invoices',
  'requests',
  'brands',
  'promotions',
  'notices',
  'notifications',
  'messages',
]);
export type Topic = z.infer<typeof topic>;

export const liveEvent = z.discriminatedUnion('type', [
  // Events may have been missed before this one, so everything is stale.
  z.object({type: z.literal('ready')}),
  z.object({type: z.literal('heartbeat')}),
  z.object({type: z.literal('changed'), topic}),
  z.object({type: z.literal('notified'), notification: personalNotification}),
]);
export type LiveEvent = z.infer<typeof liveEvent>;
