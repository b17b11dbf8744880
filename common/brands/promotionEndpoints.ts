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
import {asProblem} from '../api/problems';

export const promotion = z.object({
  id: z.uuid(),
  centerId: z.uuid(),
  centerName: z.string(),
  title: z.string(),
  startDate: z.iso.date(),
  endDate: z.iso.date(),
  enrolledBrandIds: z.array(z.uuid()).describe('A tenant sees only its own.'),
  enrolledBrandNames: z.array(z.string()),
});
export type Promotion = z.infer<typeof promotion>;

export const promotionEndpoints = defineEndpoints({
  list: {
    method: 'GET',
    path: '/promotions',
    summary: 'List active and upcoming promotions, the first to start first',
    access: leaseParties,
    input: z.object(pageInput),
    output: pageOf(promotion),
  },
  create: {
    method: 'POST',
    path: '/promotions',
    summary: 'Create a promotion',
    access: management,
    input: z
      .object({
        centerId: field.id,
        title: field.name,
        startDate: field.date,
        endDate: field.date,
      })
      .refine(({startDate, endDate}) => startDate <= endDate, {
        path: ['endDate'],
        ...asProblem('before_start'),
      }),
    output: promotion,
  },
  enrol: {
    method: 'PUT',
    path: '/promotions/:id/brands',
    summary: 'Say which of your approved brands take part',
    access: tenantsOnly,
    input: byId.extend({brandIds: field.ids(100)}),
    output: promotion,
  },
});
