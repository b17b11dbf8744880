import {z} from 'zod';
import {defineEndpoints, everyone, noInput} from '../api/endpoint';
import * as field from '../api/fields';
import {asProblem} from '../api/problems';
import {newPassword, password} from './fields';
import {linkToken} from './links';
import {codeMethod, issuedCode, user} from './models';
import {session} from './sessionEndpoints';

export const factorChoice = z
  .object({method: codeMethod, phone: field.phone.optional()})
  .refine(({method, phone}) => method !== 'sms' || phone !== undefined, {
    path: ['phone'],
    ...asProblem('required'),
  });
export type FactorChoice = z.output<typeof factorChoice>;

const enrolment = issuedCode.extend({
  totp: z
    .object({key: z.string(), uri: z.string()})
    .nullable()
    .describe('What an authenticator app is given: in base32, and as a link.'),
});
export type Enrolment = z.infer<typeof enrolment>;

const offer = z.object({methods: z.array(codeMethod)});

const invitation = offer.extend({displayName: z.string(), email: z.string()});
export type Invitation = z.infer<typeof invitation>;

export const invitationEndpoints = defineEndpoints({
  open: {
    method: 'POST',
    path: '/auth/invitation',
    summary: 'Learn whom an invitation is for, and which factors are offered',
    access: 'public',
    input: z.object({token: linkToken}),
    output: invitation,
  },
  enrol: {
    method: 'POST',
    path: '/auth/invitation/enrol',
    summary: 'Choose the second factor of an invited account',
    access: 'public',
    input: factorChoice.safeExtend({token: linkToken}),
    output: enrolment,
  },
  accept: {
    method: 'POST',
    path: '/auth/invitation/accept',
    summary: 'Set the password, prove the second factor and be signed in',
    access: 'public',
    input: z.object({
      token: linkToken,
      password: newPassword,
      code: field.oneTimeCode,
    }),
    output: session,
  },
});

export const secondFactorEndpoints = defineEndpoints({
  offer: {
    method: 'GET',
    path: '/me/second-factor',
    summary: 'List the second factors that this server offers',
    access: everyone,
    input: noInput,
    output: offer,
  },
  enrol: {
    method: 'POST',
    path: '/me/second-factor',
    summary: 'Choose a new second factor; the old one holds until it is proved',
    access: everyone,
    input: factorChoice.safeExtend({currentPassword: password}),
    output: enrolment,
  },
  confirm: {
    method: 'POST',
    path: '/me/second-factor/confirm',
    summary: 'Prove the new second factor, which ends your other sign-ins',
    access: everyone,
    input: z.object({code: field.oneTimeCode}),
    output: user,
  },
});
