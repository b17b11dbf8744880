import {z} from 'zod';
import {defineEndpoints, everyone, noInput, noOutput} from '../api/endpoint';
import * as field from '../api/fields';
import {MINUTE} from '../rules/dates';
import {language, notificationTopic, user} from './models';

/** Without a touch for this long, phone and server both end the sign-in. */
export const IDLE_LIMIT = 30 * MINUTE;

export const tokens = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
});
export type Tokens = z.infer<typeof tokens>;

export const session = tokens.extend({
  user,
  timeZone: z.string().describe('The zone in which the operator keeps time.'),
});
export type Session = z.infer<typeof session>;

export const sessionEndpoints = defineEndpoints({
  refresh: {
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Trade a refresh token for new tokens',
    access: 'public',
    input: z.object({refreshToken: field.line(200)}),
    output: tokens,
  },
  reportActivity: {
    method: 'POST',
    path: '/auth/activity',
    summary:
      'Say when the user last touched the screen; nothing else keeps a sign-in alive',
    access: everyone,
    input: z.object({idleMs: z.int().min(0).max(IDLE_LIMIT).default(0)}),
    output: noOutput,
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'End this sign-in',
    access: everyone,
    input: noInput,
    output: noOutput,
  },
  me: {
    method: 'GET',
    path: '/me',
    summary: 'Read the signed-in user',
    access: everyone,
    input: noInput,
    output: user,
  },
  setPreferences: {
    method: 'PATCH',
    path: '/me',
    summary: 'Set your language or muted notification topics',
    access: everyone,
    input: z
      .object({
        language,
        mutedTopics: z
          .array(notificationTopic)
          .max(notificationTopic.options.length),
      })
      .partial(),
    output: user,
  },
});
