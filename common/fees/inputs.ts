import {z} from 'zod';
import {byId} from '../api/endpoint';
import * as field from '../api/fields';
import {asProblem} from '../api/problems';
import {textLimits} from '../rules/limits';
import {vatToBasisPoints} from '../rules/money';
import {lineType, paymentStatus} from './models';

const MAX_LINES = 50;

export const externalRef = field.line(textLimits.name);

export const invoiceTerms = z.object({
  leaseId: field.id,
  period: z.string().regex(/^(19|20|21)\d\d-(0[1-9]|1[0-2])$/),
  lines: z
    .array(z.object({type: lineType, amount: field.vnd}))
    .min(1)
    .max(MAX_LINES),
  vatRate: z
    .number()
    .min(0)
    .max(1)
    .refine(
      rate => vatToBasisPoints(rate) / 10_000 === rate,
      asProblem('invalid'),
    )
    .describe('0.1 is 10%.'),
  dueDate: field.date,
});
export type InvoiceTerms = z.infer<typeof invoiceTerms>;

/** Its `id` is the invoice's. */
export const paymentReport = byId.extend({
  amount: field.vnd.min(1),
  method: field.line(textLimits.code),
  externalRef,
  paidAt: z.union([field.instant, field.date], 'invalid_date'),
  status: paymentStatus,
});
export type PaymentReport = z.infer<typeof paymentReport>;

export const voiding = byId.extend({reason: field.reason});
export type Voiding = z.infer<typeof voiding>;
