import {z} from 'zod';
import {role} from '../accounts/models';
import {
  byId,
  defineEndpoints,
  everyone,
  management,
  noInput,
  noOutput,
} from '../api/endpoint';
import * as field from '../api/fields';
import {pageInput, pageOf} from '../api/paging';
import {textLimits} from '../rules/limits';
import {personalNotification} from './notification';

export const noticeType = z.enum(['announcement', 'policy', 'event', 'news']);
export type NoticeType = z.infer<typeof noticeType>;

const audience = z
  .object({
    roles: z.array(role).max(role.options.length),
    centerIds: field.ids(1_000),
  })
  .describe('A reader must match both lists. An empty list matches everyone.');

export const notice = z.object({
  id: z.uuid(),
  type: noticeType,
  titleVi: z.string(),
  titleEn: z.string(),
  bodyVi: z.string(),
  bodyEn: z.string(),
  audience,
  publishedAt: z.iso.datetime(),
  readBy: z.array(z.uuid()).describe('Names only the caller.'),
});
export type Notice = z.infer<typeof notice>;

export const unreadCounts = z.object({
  notices: z.int(),
  notifications: z.int(),
  threads: z.int(),
});
export type UnreadCounts = z.infer<typeof unreadCounts>;

export const noticeEndpoints = defineEndpoints({
  list: {
    method: 'GET',
    path: '/notices',
    summary: 'List the notices addressed to you, the newest first',
    access: everyone,
    input: z.object({...pageInput, type: noticeType.optional()}),
    output: pageOf(notice),
  },
  get: {
    method: 'GET',
    path: '/notices/:id',
    summary: 'Read a notice',
    access: everyone,
    input: byId,
    output: notice,
  },
  publish: {
    method: 'POST',
    path: '/notices',
    summary: 'Publish a notice; staff must name centers of their own',
    access: management,
    input: z.object({
      type: noticeType,
      titleVi: field.name,
      titleEn: field.name,
      bodyVi: field.text(textLimits.notice),
      bodyEn: field.text(textLimits.notice),
      audience,
    }),
    output: notice,
  },
  markRead: {
    method: 'POST',
    path: '/notices/:id/read',
    summary: 'Mark a notice as read',
    access: everyone,
    input: byId,
    output: noOutput,
  },
});

export const inboxEndpoints = defineEndpoints({
  notifications: {
    method: 'GET',
    path: '/notifications',
    summary: 'List your own notifications, the newest first',
    access: everyone,
    input: z.object(pageInput),
    output: pageOf(personalNotification),
  },
  markRead: {
    method: 'POST',
    path: '/notifications/read',
    summary: 'Mark one of your notifications as read, or all of them',
    access: everyone,
    input: byId.partial(),
    output: noOutput,
  },
  unread: {
    method: 'GET',
    path: '/inbox/unread',
    summary: 'Count what you have not read',
    access: everyone,
    input: noInput,
    output: unreadCounts,
  },
});
