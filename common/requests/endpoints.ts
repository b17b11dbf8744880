import {z} from 'zod';
import {user} from '../accounts/models';
import {
  byId,
  defineEndpoints,
  leaseParties,
  management,
  tenantsOnly,
} from '../api/endpoint';
import * as field from '../api/fields';
import {pageInput, pageOf} from '../api/paging';
import {fileUrl} from '../files/endpoints';
import {textLimits} from '../rules/limits';
import {
  MAX_REQUEST_PHOTOS,
  requestCategory,
  requestPriority,
  requestSummary,
  tenantRequest,
} from './models';
import {progressStatus, requestStatus} from './status';

export const requestEndpoints = defineEndpoints({
  list: {
    method: 'GET',
    path: '/requests',
    summary: 'List requests, the newest first',
    access: leaseParties,
    input: z.object({
      ...pageInput,
      status: z.enum([...requestStatus.options, 'open']).optional(),
      centerId: field.id.optional(),
    }),
    output: pageOf(requestSummary),
  },
  get: {
    method: 'GET',
    path: '/requests/:id',
    summary: 'Read a request with its timeline',
    access: leaseParties,
    input: byId,
    output: tenantRequest,
  },
  submit: {
    method: 'POST',
    path: '/requests',
    summary: 'Submit a request; a repeated localId answers the first',
    access: tenantsOnly,
    input: z.object({
      localId: field.localId,
      centerId: field.id,
      unitCode: field.unitCode,
      category: requestCategory,
      priority: requestPriority,
      description: field.text(textLimits.note, 10),
      photoUrls: z.array(fileUrl).max(MAX_REQUEST_PHOTOS).default([]),
    }),
    output: tenantRequest,
  },
  assignees: {
    method: 'GET',
    path: '/requests/:id/assignees',
    summary: 'List those to whom a request can be assigned',
    access: management,
    input: byId,
    output: pageOf(user.pick({id: true, displayName: true, email: true})),
  },
  assign: {
    method: 'POST',
    path: '/requests/:id/assign',
    summary: 'Assign an open request, or hand it to someone else',
    access: management,
    input: byId.extend({assigneeId: field.id}),
    output: tenantRequest,
  },
  advance: {
    method: 'POST',
    path: '/requests/:id/status',
    summary: 'Start, resolve or close a request, in that order',
    access: management,
    input: byId.extend({status: progressStatus}),
    output: tenantRequest,
  },
  reject: {
    method: 'POST',
    path: '/requests/:id/reject',
    summary: 'Reject a request that is not yet assigned',
    access: management,
    input: byId.extend({reason: field.reason}),
    output: tenantRequest,
  },
  reopen: {
    method: 'POST',
    path: '/requests/:id/reopen',
    summary: 'Reopen a request within 7 days of its resolution',
    access: tenantsOnly,
    input: byId.extend({reason: field.reason}),
    output: tenantRequest,
  },
});
