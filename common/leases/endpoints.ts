import {z} from 'zod';
import {byId, defineEndpoints, leaseParties, management} from '../api/endpoint';
import * as field from '../api/fields';
import {pageInput, pageOf} from '../api/paging';
import {fileEndpoints, fileUrl} from '../files/endpoints';
import {textLimits} from '../rules/limits';
import {historyEntry, lease, leaseSummary} from './models';
import {MAX_ANNEXES} from './rules';
import {leaseStatus} from './status';
import {leaseTerms, termFields} from './terms';

const leaseView = z
  .enum(['open', 'history', 'signed', 'current', 'awaiting_me'])
  .describe(
    'history is expired or terminated, and open is the rest; current is signed and not over today.',
  );
export type LeaseView = z.infer<typeof leaseView>;

export const byVersion = byId.extend({version: field.version});

export const leaseEndpoints = defineEndpoints({
  list: {
    method: 'GET',
    path: '/leases',
    summary: 'List leases, the newest first',
    access: leaseParties,
    input: z.object({
      ...pageInput,
      status: leaseStatus.optional(),
      view: leaseView.optional(),
      centerId: field.id.optional(),
      tenantId: field.id.optional(),
      query: field
        .line(textLimits.query, 0)
        .optional()
        .describe("Part of the tenant's name or the unit, or the number."),
    }),
    output: pageOf(leaseSummary),
  },
  get: {
    method: 'GET',
    path: '/leases/:id',
    summary: 'Read a lease with its documents and signatures',
    access: leaseParties,
    input: byId,
    output: lease,
  },
  history: {
    method: 'GET',
    path: '/leases/:id/history',
    summary: "Read a lease's audit log, the newest entry first",
    access: leaseParties,
    input: byId.extend(pageInput),
    output: pageOf(historyEntry),
  },
  create: {
    method: 'POST',
    path: '/leases',
    summary: 'Draft a lease',
    access: management,
    input: leaseTerms,
    output: lease,
  },
  update: {
    method: 'PATCH',
    path: '/leases/:id',
    summary: "Change a draft's terms, which detaches an uploaded contract",
    access: management,
    input: byVersion.extend(termFields.partial().shape),
    output: lease,
  },
  attach: {
    method: 'PUT',
    path: '/leases/:id/attachments',
    summary: "Set a draft's own contract PDF and its annexes",
    access: management,
    input: byVersion.extend({
      contractUrl: fileUrl.nullable(),
      annexUrls: z.array(fileUrl).max(MAX_ANNEXES),
    }),
    output: lease,
  },
  preview: {
    method: 'GET',
    path: '/leases/:id/preview',
    summary: "Render the contract that a draft's terms would give",
    access: management,
    carries: 'download',
    input: byId,
    output: fileEndpoints.download.output,
  },
  renew: {
    method: 'POST',
    path: '/leases/:id/renew',
    summary: 'Draft the lease that follows this one, unless there is one',
    access: management,
    input: byVersion,
    output: lease,
  },
  terminate: {
    method: 'POST',
    path: '/leases/:id/terminate',
    summary: 'End a lease early; the date is its last day',
    access: management,
    input: byVersion.extend({date: field.date, reason: field.reason}),
    output: lease,
  },
});
