import {z} from 'zod';
import {notificationTopic} from '../accounts/models';

/** The record that opens when a notification is tapped. */
const recordLink = z.object({
  type: z.enum(['lease', 'invoice', 'request', 'brand', 'thread']),
  id: z.uuid(),
});
export type RecordLink = z.infer<typeof recordLink>;

/** Addressed to one user, unlike a notice. */
export const personalNotification = z.object({
  id: z.uuid(),
  topic: notificationTopic,
  link: recordLink,
  titleVi: z.string(),
  titleEn: z.string(),
  bodyVi: z.string(),
  bodyEn: z.string(),
  createdAt: z.iso.datetime(),
  read: z.boolean(),
});
export type PersonalNotification = z.infer<typeof personalNotification>;
