import {z} from 'zod';
import {DAY} from '../rules/dates';

export const requestStatus = z.enum([
  'submitted',
  'assigned',
  'in_progress',
  'resolved',
  'closed',
  'rejected',
]);
export type RequestStatus = z.infer<typeof requestStatus>;

/** Those that still need work from management. */
export const openStatuses: readonly RequestStatus[] = [
  'submitted',
  'assigned',
  'in_progress',
];

export const progressStatus = requestStatus.extract([
  'in_progress',
  'resolved',
  'closed',
]);

/** Where management can take a request once it is assigned. */
export const nextStatus: Partial<
  Record<RequestStatus, z.infer<typeof progressStatus>>
> = {
  assigned: 'in_progress',
  in_progress: 'resolved',
  resolved: 'closed',
};

export const REOPEN_WINDOW = 7 * DAY;
