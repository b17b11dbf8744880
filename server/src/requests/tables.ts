import type {
  RequestCategory,
  RequestPriority,
} from '@sanh/common/requests/models';
import {openStatuses, type RequestStatus} from '@sanh/common/requests/status';
import {inArray, type Column, type SQL} from 'drizzle-orm';
import {index, pgTable, text, unique, uuid} from 'drizzle-orm/pg-core';
import {tenants, users} from '../accounts/tables';
import {centers} from '../directory/tables';
import {instant, primaryId} from '../platform/database/columns';

/** Written out, since a parameter could not match a partial index. */
export function isOpen(status: Column): SQL {
  return inArray(status, [...openStatuses]).inlineParams();
}

export const requests = pgTable(
  'requests',
  {
    id: primaryId(),
    authorId: uuid()
      .notNull()
      .references(() => users.id),
    localId: text().notNull(),
    tenantId: uuid()
      .notNull()
      .references(() => tenants.id),
    centerId: uuid()
      .notNull()
      .references(() => centers.id),
    unitCode: text().notNull(),
    category: text().$type<RequestCategory>().notNull(),
    priority: text().$type<RequestPriority>().notNull(),
    description: text().notNull(),
    photoUrls: text().array().notNull(),
    status: text().$type<RequestStatus>().notNull().default('submitted'),
    assigneeId: uuid().references(() => users.id),
    createdAt: instant().notNull(),
    /** When its status or assignee last changed. */
    updatedAt: instant().notNull(),
  },
  table => {
    const newest = [table.createdAt, table.id] as const;
    return [
      unique('requests_once').on(table.authorId, table.localId),
      index().on(...newest),
      index().on(table.status, ...newest),
      index().on(table.tenantId, ...newest),
      index().on(table.centerId, ...newest),
      index().on(table.centerId, table.status, ...newest),
      index('requests_open')
        .on(...newest)
        .where(isOpen(table.status)),
    ];
  },
);
