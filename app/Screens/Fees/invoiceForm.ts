import * as field from '@sanh/common/api/fields';
import {asProblem} from '@sanh/common/api/problems';
import {invoiceEndpoints} from '@sanh/common/fees/endpoints';
import {
  lineType,
  type InvoiceLine,
  type LineType,
} from '@sanh/common/fees/models';
import {periodOf} from '@sanh/common/fees/periods';
import type {LeaseSummary} from '@sanh/common/leases/models';
import type {IsoDate} from '@sanh/common/rules/dates';
import {z} from 'zod';

type Charges = Partial<Record<LineType, number | null>>;

export const VAT_RATES = [0, 0.05, 0.08, 0.1];

const MONTHS_AHEAD = 3;
const MONTHS_BACK = 36;

/** A charge that is blank or zero gets no line. */
export function linesOf(charges: Charges): InvoiceLine[] {
  return lineType.options.flatMap(type => {
    const amount = charges[type];
    return amount ? {type, amount} : [];
  });
}

export function chargesOf(lease?: LeaseSummary): Charges {
  return {
    rent: lease?.monthlyRent ?? null,
    service: lease?.monthlyServiceCharge ?? null,
    maintenance: null,
    utility: null,
    other: null,
  };
}

/** The periods that the form offers, the latest first. */
export function periodsAround(day: IsoDate): string[] {
  return Array.from({length: MONTHS_AHEAD + 1 + MONTHS_BACK}, (_, back) =>
    periodOf(day, MONTHS_AHEAD - back),
  );
}

/** The endpoint's input, with one amount for each kind of line. */
export const invoiceForm = invoiceEndpoints.issue.input
  .omit({lines: true})
  .extend({
    charges: z
      .record(lineType, field.vnd.nullish())
      .refine(charges => linesOf(charges).length > 0, {
        ...asProblem('required'),
        path: ['rent'],
      }),
  })
  .transform(({charges, ...terms}) => ({...terms, lines: linesOf(charges)}));
