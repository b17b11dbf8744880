import {z} from 'zod';
import {invoice} from '../fees/models';
import {COUNT_LIMIT} from '../rules/limits';

const count = z
  .int()
  .max(COUNT_LIMIT)
  .describe(`${COUNT_LIMIT} means that many or more.`);

export const homeSummary = z.object({
  nextFee: invoice
    .nullable()
    .describe("A tenant's unpaid invoice with the earliest due date."),
  overdueInvoices: count,
  unsignedContracts: count,
  awaitingMySignature: count,
  openRequests: count,
  unreadNotices: count,
});
export type HomeSummary = z.infer<typeof homeSummary>;

export const figures = z.object({
  occupiedUnits: z.int().describe('Lettable units under a signed lease today.'),
  lettableUnits: z.int().describe('Units that no service uses.'),
  overdueAmount: z.int(),
  openRequests: z.int(),
  pendingSignatures: z.int(),
});
export type Figures = z.infer<typeof figures>;

export const dashboard = z.object({
  total: figures,
  centers: z.array(figures.extend({id: z.uuid(), name: z.string()})),
});
export type Dashboard = z.infer<typeof dashboard>;

/** From 0 to 1, or null where there is nothing to let. */
export function occupancyOf({
  occupiedUnits,
  lettableUnits,
}: Figures): number | null {
  return lettableUnits === 0 ? null : occupiedUnits / lettableUnits;
}
