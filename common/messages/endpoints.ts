import {z} from 'zod';
import {byId, defineEndpoints, leaseParties, noOutput} from '../api/endpoint';
import * as field from '../api/fields';
import {pageInput, pageOf} from '../api/paging';
import {fileUrl} from '../files/endpoints';
import {textLimits} from '../rules/limits';

export const message = z.object({
  id: z.uuid(),
  localId: z.string(),
  threadId: z.uuid(),
  number: z.int().describe('Its place in the thread, from 1.'),
  senderId: z.uuid(),
  senderName: z.string(),
  body: z.string(),
  attachmentUrl: z.string().nullable(),
  sentAt: z.iso.datetime(),
  readBy: z.array(z.uuid()).describe('Names only the caller.'),
});
export type Message = z.infer<typeof message>;

export const thread = z.object({
  id: z.uuid(),
  tenantId: z.uuid(),
  tenantName: z.string(),
  centerId: z.uuid(),
  centerName: z.string(),
  lastBody: z.string(),
  lastMessageAt: z.iso.datetime(),
  unread: z.boolean(),
});
export type Thread = z.infer<typeof thread>;

/** The body may be empty only beside a photo. */
export const newMessage = z.object({
  localId: field.localId,
  body: field.text(textLimits.message, 0),
  attachmentUrl: fileUrl.nullish(),
});
export type NewMessage = z.infer<typeof newMessage>;

export const threadEndpoints = defineEndpoints({
  list: {
    method: 'GET',
    path: '/threads',
    summary: 'List direct threads, the latest first',
    access: leaseParties,
    input: z.object({
      ...pageInput,
      centerId: field.id.optional(),
      tenantId: field.id.optional(),
    }),
    output: pageOf(thread),
  },
  get: {
    method: 'GET',
    path: '/threads/:id',
    summary: "Read a direct thread, or a request's",
    access: leaseParties,
    input: byId,
    output: thread,
  },
  start: {
    method: 'POST',
    path: '/threads',
    summary:
      'Write in the one thread between a tenant and a center, starting it if need be',
    access: leaseParties,
    input: newMessage.extend({centerId: field.id, tenantId: field.id}),
    output: message,
  },
  messages: {
    method: 'GET',
    path: '/threads/:id/messages',
    summary: "List a thread's messages, the newest first",
    access: leaseParties,
    input: byId.extend(pageInput),
    output: pageOf(message),
  },
  send: {
    method: 'POST',
    path: '/threads/:id/messages',
    summary: 'Send a message; a repeated localId answers the first',
    access: leaseParties,
    input: byId.extend(newMessage.shape),
    output: message,
  },
  markRead: {
    method: 'POST',
    path: '/threads/:id/read',
    summary: 'Mark a thread as read up to a message',
    access: leaseParties,
    input: byId.extend({number: z.int32().min(1)}),
    output: noOutput,
  },
});
