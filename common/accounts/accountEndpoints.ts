import {z} from 'zod';
import {byId, defineEndpoints, executives, management} from '../api/endpoint';
import * as field from '../api/fields';
import {pageInput, pageOf} from '../api/paging';
import {asProblem} from '../api/problems';
import {centerIds, searchQuery} from './fields';
import {accountStatus, language, role, user} from './models';

const account = user.omit({authId: true, mutedTopics: true}).extend({
  tenantName: z.string().nullable(),
  status: accountStatus,
  lockedUntil: z.iso.datetime().nullable(),
  invitation: z
    .object({expiresAt: z.iso.datetime(), deliveryId: z.uuid()})
    .nullable()
    .describe('Null once it is accepted or has expired.'),
});
export type Account = z.infer<typeof account>;

const assignment = z
  .object({
    displayName: field.name,
    role,
    tenantId: field.id.nullish().describe('For tenant users alone.'),
    centerIds: centerIds.default([]).describe('For staff and stakeholders.'),
  })
  .refine(({role, tenantId}) => role !== 'tenant' || tenantId, {
    path: ['tenantId'],
    ...asProblem('required'),
  });
export type Assignment = z.output<typeof assignment>;

export const accountEndpoints = defineEndpoints({
  list: {
    method: 'GET',
    path: '/accounts',
    summary: 'List accounts; staff see their tenants’ users and stakeholders',
    access: management,
    input: z.object({
      ...pageInput,
      query: searchQuery,
      role: role.optional(),
      tenantId: field.id.optional(),
    }),
    output: pageOf(account),
  },
  get: {
    method: 'GET',
    path: '/accounts/:id',
    summary: 'Read an account',
    access: management,
    input: byId,
    output: account,
  },
  invite: {
    method: 'POST',
    path: '/accounts',
    summary: 'Create an account and mail its invitation',
    access: management,
    input: assignment.safeExtend({
      email: field.email,
      language: language.default('vi'),
    }),
    output: account,
  },
  inviteAgain: {
    method: 'POST',
    path: '/accounts/:id/invitation',
    summary: 'Mail a new invitation in place of one that was not accepted',
    access: management,
    input: byId,
    output: account,
  },
  update: {
    method: 'PUT',
    path: '/accounts/:id',
    summary: 'Set an account’s name, role and centers or tenant',
    access: executives,
    input: assignment.safeExtend(byId.shape),
    output: account,
  },
  unlock: {
    method: 'POST',
    path: '/accounts/:id/unlock',
    summary: 'End a lockout early',
    access: executives,
    input: byId,
    output: account,
  },
  disable: {
    method: 'POST',
    path: '/accounts/:id/disable',
    summary: 'Disable an account and end its sign-ins',
    access: executives,
    input: byId,
    output: account,
  },
  enable: {
    method: 'POST',
    path: '/accounts/:id/enable',
    summary: 'Let a disabled account sign in again',
    access: executives,
    input: byId,
    output: account,
  },
  resetSecondFactor: {
    method: 'POST',
    path: '/accounts/:id/reset-second-factor',
    summary: 'Drop a lost second factor and mail its user an invitation',
    access: executives,
    input: byId.extend({reason: field.reason}),
    output: account,
  },
});
