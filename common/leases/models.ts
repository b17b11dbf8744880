import {z} from 'zod';
import {codeMethod} from '../accounts/models';
import {fileUrl, storedFile} from '../files/endpoints';
import {leaseStatus} from './status';
import {termName} from './terms';

const leaseDocument = z.object({
  id: z.uuid(),
  leaseId: z.uuid(),
  kind: z.enum(['contract', 'annex', 'signed_copy']),
  fileUrl,
  name: z.string(),
  size: z.int(),
  sha256: z.string(),
  createdAt: z.iso.datetime(),
});
export type LeaseDocument = z.infer<typeof leaseDocument>;

/** In the order in which they sign. */
export const signingParty = z.enum(['tenant', 'executive']);
export type SigningParty = z.infer<typeof signingParty>;

/** Once signed, it is also the signer's receipt. */
export const signature = z.object({
  id: z.uuid(),
  documentId: z.uuid(),
  sha256: z.string(),
  party: signingParty,
  order: z.int(),
  signerUserId: z.uuid(),
  signerName: z.string(),
  signerEmail: z.string(),
  state: z.enum(['pending', 'viewed', 'signed', 'declined']),
  blocked: z.boolean().describe('After three wrong codes, until unblocked.'),
  voided: z.boolean().describe('Its round was declined or withdrawn.'),
  viewedAt: z.iso.datetime().nullable(),
  signedAt: z.iso.datetime().nullable(),
  typedName: z.string().nullable(),
  consentText: z.string().nullable(),
  otpVerified: z.boolean(),
  codeMethod: codeMethod.nullable(),
  deviceId: z.string().nullable(),
  ip: z.string().nullable(),
});
export type Signature = z.infer<typeof signature>;

/** One sending of a lease, with the documents that it froze. */
const round = z.object({
  id: z.uuid(),
  sentAt: z.iso.datetime(),
  signedOnPaper: z.iso.date().nullable(),
  outcome: z.enum(['open', 'completed', 'declined', 'withdrawn']),
  reason: z.string().nullable(),
  closedAt: z.iso.datetime().nullable(),
  documents: z.array(leaseDocument),
  signatures: z.array(signature),
});
export type Round = z.infer<typeof round>;

export function isVoided({outcome}: Pick<Round, 'outcome'>): boolean {
  return outcome === 'declined' || outcome === 'withdrawn';
}

export const leaseSummary = z.object({
  id: z.uuid(),
  number: z.string().describe('As printed on the contract.'),
  tenantId: z.uuid(),
  tenantName: z.string(),
  centerId: z.uuid(),
  centerName: z.string(),
  unitCode: z.string(),
  startDate: z.iso.date(),
  endDate: z.iso.date(),
  terminatedOn: z.iso.date().nullable(),
  areaM2: z.number(),
  baseRentPerM2: z.int(),
  serviceChargePerM2: z.int(),
  depositVnd: z.int(),
  monthlyRent: z.int(),
  monthlyServiceCharge: z.int(),
  status: leaseStatus,
  version: z.int(),
  awaitsMe: z.boolean().describe('It is your turn to sign or confirm it.'),
  createdAt: z.iso.datetime(),
});
export type LeaseSummary = z.infer<typeof leaseSummary>;

const linkedLease = leaseSummary.pick({id: true, number: true, status: true});
export type LinkedLease = z.infer<typeof linkedLease>;

export const lease = leaseSummary.extend({
  clauses: z.string(),
  terminationReason: z.string().nullable(),
  renews: linkedLease.nullable(),
  renewal: linkedLease.nullable(),
  attachments: z
    .object({contract: storedFile.nullable(), annexes: z.array(storedFile)})
    .nullable()
    .describe("The operator's own PDFs, which a draft will be sent with."),
  rounds: z.array(round).describe('The latest first.'),
  documentIds: z.array(z.uuid()),
  documents: z.array(leaseDocument).describe("The latest round's."),
  signatures: z.array(signature).describe("The latest round's."),
});
export type Lease = z.infer<typeof lease>;

export const signer = z.object({
  id: z.uuid(),
  displayName: z.string(),
  email: z.string(),
});
export type Signer = z.infer<typeof signer>;

/** What is done to a draft, of which its tenant learns nothing. */
export const draftActions = [
  'lease.created',
  'lease.edited',
  'lease.attached',
] as const;

const leaseAction = z.enum([
  ...draftActions,
  'lease.sent',
  'lease.viewed',
  'lease.wrong_code',
  'lease.blocked',
  'lease.unblocked',
  'lease.signed',
  'lease.countersigned',
  'lease.declined',
  'lease.withdrawn',
  'lease.paper_recorded',
  'lease.paper_confirmed',
  'lease.expiring',
  'lease.expired',
  'lease.terminated',
]);
export type LeaseAction = z.infer<typeof leaseAction>;

const actionDetails = z
  .object({
    reason: z.string(),
    changed: z.array(termName),
    signerName: z.string(),
    date: z.iso.date(),
    roundId: z.uuid(),
    sha256: z.string(),
  })
  .partial();
export type ActionDetails = z.infer<typeof actionDetails>;

export const historyEntry = actionDetails.extend({
  id: z.uuid(),
  action: leaseAction,
  actorName: z.string().nullable().describe('Null for the daily job.'),
  at: z.iso.datetime(),
});
export type HistoryEntry = z.infer<typeof historyEntry>;
