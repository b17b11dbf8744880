import {z} from 'zod';
import * as field from '../api/fields';
import {asProblem} from '../api/problems';
import {MAX_VND, textLimits} from '../rules/limits';

export const termFields = z.object({
  tenantId: field.id,
  centerId: field.id,
  unitCode: field.unitCode,
  startDate: field.date,
  endDate: field.date,
  areaM2: field.area,
  baseRentPerM2: field.vnd,
  serviceChargePerM2: field.vnd,
  depositVnd: field.vnd,
  clauses: field.text(textLimits.clauses, 0),
});
export type LeaseTerms = z.infer<typeof termFields>;

export const termName = termFields.keyof();

/** The terms as a whole, with the rules that span several of them. */
export const leaseTerms = termFields
  .extend({clauses: termFields.shape.clauses.default('')})
  .superRefine((terms, context) => {
    if (terms.endDate < terms.startDate) {
      context.addIssue({
        code: 'custom',
        path: ['endDate'],
        ...asProblem('before_start'),
      });
    }
    // A month's charge must fit on an invoice.
    const highestPrice = Math.floor(MAX_VND / terms.areaM2);
    for (const price of ['baseRentPerM2', 'serviceChargePerM2'] as const) {
      if (terms.areaM2 > 0 && terms[price] > highestPrice) {
        context.addIssue({
          code: 'custom',
          path: [price],
          ...asProblem('too_large', highestPrice),
        });
      }
    }
  });
