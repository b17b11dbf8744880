import type {DeliveryStatus} from '@sanh/common/api/deliveryEndpoints';
import {index, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {bytes, instant} from '../database/columns';

export const deliveries = pgTable(
  'deliveries',
  {
    id: uuid().primaryKey(),
    status: text().$type<DeliveryStatus>().notNull().default('queued'),
    /** Sealed, as it may hold a code; erased once it is sent or given up. */
    content: bytes(),
    queuedAt: instant().notNull(),
    expiresAt: instant().notNull(),
  },
  table => [index().on(table.expiresAt)],
);
