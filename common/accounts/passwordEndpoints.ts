import {z} from 'zod';
import {defineEndpoints, everyone, noOutput} from '../api/endpoint';
import * as field from '../api/fields';
import {newPassword, password} from './fields';
import {linkToken} from './links';

export const passwordEndpoints = defineEndpoints({
  askForReset: {
    method: 'POST',
    path: '/auth/forgot-password',
    summary: 'Ask for a reset mail; the answer is the same for any address',
    access: 'public',
    input: z.object({email: field.email}),
    output: noOutput,
  },
  reset: {
    method: 'POST',
    path: '/auth/reset-password',
    summary: 'Set a password with a mailed token; the second factor stays',
    access: 'public',
    input: z.object({token: linkToken, password: newPassword}),
    output: noOutput,
  },
  change: {
    method: 'POST',
    path: '/me/password',
    summary: 'Change your password, which ends your other sign-ins',
    access: everyone,
    input: z.object({currentPassword: password, password: newPassword}),
    output: noOutput,
  },
});
