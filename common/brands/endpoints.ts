import {z} from 'zod';
import {
  byId,
  defineEndpoints,
  leaseParties,
  management,
  tenantsOnly,
} from '../api/endpoint';
import * as field from '../api/fields';
import {pageInput, pageOf} from '../api/paging';
import {weeklyHoursInput} from '../directory/hours';
import {MAX_STORE_CATEGORIES} from '../directory/inputs';
import {store, weeklyHours} from '../directory/models';
import {fileUrl} from '../files/endpoints';
import {textLimits} from '../rules/limits';

const MAX_BRAND_STORES = 1_000;

export const reviewStatus = z.enum(['pending', 'approved', 'rejected']);
export type ReviewStatus = z.infer<typeof reviewStatus>;

export const brandCopy = z.object({
  name: z.string(),
  logoUrl: z.string().nullable(),
  categoryIds: z.array(z.uuid()),
  description: z.string(),
  hours: z
    .array(weeklyHours)
    .describe("Empty when its stores keep their center's."),
});
export type BrandCopy = z.infer<typeof brandCopy>;

/** Its own fields are the copy that the tenant last proposed. */
export const brand = brandCopy.extend({
  id: z.uuid(),
  tenantId: z.uuid(),
  tenantName: z.string(),
  approved: brandCopy.nullable().describe('What the directory shows.'),
  revision: z.int(),
  reviewStatus,
  reviewNote: z.string().nullable(),
  updatedAt: z.iso.datetime(),
});
export type Brand = z.infer<typeof brand>;

const brandStore = store
  .pick({id: true, centerId: true, unitCode: true, name: true})
  .extend({centerName: z.string(), linked: z.boolean()});
export type BrandStore = z.infer<typeof brandStore>;

const proposal = z.object({
  name: field.name,
  logoUrl: fileUrl.nullable().default(null),
  categoryIds: field.ids(MAX_STORE_CATEGORIES).min(1),
  description: field.text(textLimits.note, 0).default(''),
  hours: weeklyHoursInput.default([]),
});

const atRevision = byId.extend({revision: field.version});

export const brandEndpoints = defineEndpoints({
  list: {
    method: 'GET',
    path: '/brands',
    summary: 'List brands, the last edited first',
    access: leaseParties,
    input: z.object({...pageInput, reviewStatus: reviewStatus.optional()}),
    output: pageOf(brand),
  },
  get: {
    method: 'GET',
    path: '/brands/:id',
    summary: "Read a brand's proposed and approved copies",
    access: leaseParties,
    input: byId,
    output: brand,
  },
  create: {
    method: 'POST',
    path: '/brands',
    summary: 'Propose a new brand',
    access: tenantsOnly,
    input: proposal,
    output: brand,
  },
  update: {
    method: 'PUT',
    path: '/brands/:id',
    summary: 'Propose changes to a brand',
    access: tenantsOnly,
    input: atRevision.extend(proposal.shape),
    output: brand,
  },
  approve: {
    method: 'POST',
    path: '/brands/:id/approve',
    summary: 'Approve the revision that you read',
    access: management,
    input: atRevision,
    output: brand,
  },
  reject: {
    method: 'POST',
    path: '/brands/:id/reject',
    summary: 'Reject the revision that you read',
    access: management,
    input: atRevision.extend({note: field.reason}),
    output: brand,
  },
  stores: {
    method: 'GET',
    path: '/brands/:id/stores',
    summary: "List the stores of a brand's tenant that are in your scope",
    access: leaseParties,
    input: byId,
    output: pageOf(brandStore),
  },
  linkStores: {
    method: 'PUT',
    path: '/brands/:id/stores',
    summary: 'Say which of those stores are listed under the brand',
    access: management,
    input: byId.extend({storeIds: field.ids(MAX_BRAND_STORES)}),
    output: pageOf(brandStore),
  },
});
