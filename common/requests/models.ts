import {z} from 'zod';
import {requestStatus} from './status';

export const MAX_REQUEST_PHOTOS = 5;

export const requestCategory = z.enum([
  'technical',
  'repair',
  'cleaning',
  'other',
]);
export type RequestCategory = z.infer<typeof requestCategory>;

export const requestPriority = z.enum(['low', 'normal', 'urgent']);
export type RequestPriority = z.infer<typeof requestPriority>;

export const requestSummary = z.object({
  id: z.uuid(),
  localId: z.string(),
  threadId: z.uuid(),
  tenantId: z.uuid(),
  tenantName: z.string(),
  centerId: z.uuid(),
  centerName: z.string(),
  unitCode: z.string(),
  category: requestCategory,
  priority: requestPriority,
  description: z.string(),
  photoUrls: z.array(z.string()),
  status: requestStatus,
  assigneeId: z.uuid().nullable(),
  assigneeName: z.string().nullable(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});
export type RequestSummary = z.infer<typeof requestSummary>;

export const requestEvent = z.object({
  event: z.enum([...requestStatus.options, 'reopened']),
  at: z.iso.datetime(),
  byName: z.string(),
  assigneeName: z.string().optional(),
  reason: z.string().optional(),
});
export type RequestEvent = z.infer<typeof requestEvent>;

export const tenantRequest = requestSummary.extend({
  timeline: z.array(requestEvent).describe('The oldest first.'),
  reopenUntil: z.iso
    .datetime()
    .nullable()
    .describe('Set while the tenant can still reopen it.'),
});
export type TenantRequest = z.infer<typeof tenantRequest>;
