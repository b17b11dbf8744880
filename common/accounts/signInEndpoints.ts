import {z} from 'zod';
import {defineEndpoints} from '../api/endpoint';
import * as field from '../api/fields';
import {password} from './fields';
import {issuedCode} from './models';
import {session} from './sessionEndpoints';

const challenge = issuedCode.extend({challengeId: z.uuid()});
export type Challenge = z.infer<typeof challenge>;

export const signInEndpoints = defineEndpoints({
  givePassword: {
    method: 'POST',
    path: '/auth/sign-in',
    summary: 'Give your password, and be asked for a one-time code',
    access: 'public',
    input: z.object({email: field.email, password}),
    output: challenge,
  },
  giveCode: {
    method: 'POST',
    path: '/auth/code',
    summary: 'Give the one-time code, and be signed in',
    access: 'public',
    input: z.object({challengeId: field.id, code: field.oneTimeCode}),
    output: session,
  },
});
