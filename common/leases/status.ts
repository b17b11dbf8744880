import {z} from 'zod';

export const leaseStatus = z.enum([
  'draft',
  'pending_signature',
  'active',
  'expiring',
  'expired',
  'terminated',
]);
export type LeaseStatus = z.infer<typeof leaseStatus>;

/** The statuses of a lease that both sides have signed. */
export const signedStatuses: readonly LeaseStatus[] = [
  'active',
  'expiring',
  'expired',
  'terminated',
];
