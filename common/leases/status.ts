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

/** Signed, and neither run out nor ended early. */
export const runningStatuses: readonly LeaseStatus[] = ['active', 'expiring'];

export const renewableStatuses: readonly LeaseStatus[] = [
  ...runningStatuses,
  'expired',
];

export const historyStatuses: readonly LeaseStatus[] = [
  'expired',
  'terminated',
];

export const openStatuses = leaseStatus.options.filter(
  status => !historyStatuses.includes(status),
);
