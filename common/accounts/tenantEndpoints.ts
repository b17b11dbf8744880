import {z} from 'zod';
import {
  byId,
  defineEndpoints,
  executives,
  leaseParties,
  management,
  noInput,
} from '../api/endpoint';
import * as field from '../api/fields';
import {pageInput, pageOf} from '../api/paging';
import {textLimits} from '../rules/limits';
import {centerIds, searchQuery} from './fields';

/** How a contract names one of its parties. */
const legalEntity = z.object({
  legalName: z.string(),
  taxCode: z.string(),
  address: z.string(),
  representative: z.string(),
  representativeTitle: z.string(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
});
export type LegalEntity = z.infer<typeof legalEntity>;

const legalEntityInput = z.object({
  legalName: field.name,
  taxCode: field.taxCode,
  address: field.line(textLimits.address),
  representative: field.name,
  representativeTitle: field.name,
  phone: field.phone.nullable().default(null),
  email: field.email.nullable().default(null),
});

const tenant = legalEntity.extend({
  id: z.uuid(),
  centerIds: z.array(z.uuid()).describe('Where it is assigned.'),
  contactUserIds: z.array(z.uuid()).describe('Its users who are not disabled.'),
  canManage: z
    .boolean()
    .describe('Whether the caller may edit it and invite its users.'),
});
export type Tenant = z.infer<typeof tenant>;

const tenantInput = legalEntityInput.extend({centerIds});
export type TenantDetails = z.output<typeof tenantInput>;

export const tenantEndpoints = defineEndpoints({
  list: {
    method: 'GET',
    path: '/tenants',
    summary: 'List tenants, found by legal name or tax code',
    access: management,
    input: z.object({
      ...pageInput,
      query: searchQuery,
      centerId: field.id
        .optional()
        .describe('Only those that are assigned to it or have a lease in it.'),
    }),
    output: pageOf(tenant),
  },
  get: {
    method: 'GET',
    path: '/tenants/:id',
    summary: 'Read a tenant',
    access: leaseParties,
    input: byId,
    output: tenant,
  },
  create: {
    method: 'POST',
    path: '/tenants',
    summary: 'Add a tenant',
    access: management,
    input: tenantInput,
    output: tenant,
  },
  update: {
    method: 'PUT',
    path: '/tenants/:id',
    summary: 'Set a tenant’s details and centers',
    access: management,
    input: tenantInput.extend(byId.shape),
    output: tenant,
  },
});

const operatorDetails = z.object({operator: legalEntity.nullable()});
export type OperatorDetails = z.infer<typeof operatorDetails>;

export const operatorEndpoints = defineEndpoints({
  get: {
    method: 'GET',
    path: '/operator',
    summary: 'Read how contracts name the operator; null until it is set',
    access: management,
    input: noInput,
    output: operatorDetails,
  },
  save: {
    method: 'PUT',
    path: '/operator',
    summary: 'Set how contracts name the operator',
    access: executives,
    input: legalEntityInput,
    output: operatorDetails,
  },
});
