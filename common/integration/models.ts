import {z} from 'zod';
import {invoice, payment} from '../fees/models';
import {leaseStatus} from '../leases/status';

/** What another system needs in order to bill a lease and match it to its own records. */
const ledgerLease = z.object({
  id: z.uuid(),
  tenantId: z.uuid(),
  tenantName: z.string(),
  tenantTaxCode: z.string(),
  centerId: z.uuid(),
  centerCode: z.string(),
  unitCode: z.string(),
  startDate: z.iso.date(),
  endDate: z.iso.date(),
  terminatedOn: z.iso.date().nullable(),
  areaM2: z.number(),
  baseRentPerM2: z.int(),
  serviceChargePerM2: z.int(),
  depositVnd: z.int(),
  status: leaseStatus,
  version: z.int(),
});

const ledgerChange = z.discriminatedUnion('kind', [
  z.object({kind: z.literal('lease'), record: ledgerLease}),
  z.object({kind: z.literal('invoice'), record: invoice}),
  z.object({kind: z.literal('payment'), record: payment}),
]);
export type LedgerChange = z.infer<typeof ledgerChange>;

export const ledgerPage = z.object({
  items: z.array(ledgerChange),
  nextCursor: z
    .string()
    .describe('Keep it for the next call, even at the end.'),
  hasMore: z.boolean(),
});
export type LedgerPage = z.infer<typeof ledgerPage>;
