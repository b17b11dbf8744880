import {
  bigint,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {instant, primaryId} from './database/columns';

export type AuditDetails = Record<
  string,
  string | number | boolean | null | string[]
>;

export const auditLog = pgTable(
  'audit_log',
  {
    id: primaryId(),
    /** Null for the daily job, server commands and the operator's systems. */
    userId: uuid(),
    action: text().notNull(),
    entityId: uuid().notNull(),
    details: jsonb().$type<AuditDetails>().notNull(),
    at: instant().notNull(),
  },
  table => [index().on(table.entityId, table.at, table.id)],
);

export type Feed = 'directory' | 'ledger';
export type ChangeKind =
  'center' | 'category' | 'store' | 'lease' | 'invoice' | 'payment';

export const feeds = pgTable('feeds', {
  name: text().$type<Feed>().primaryKey(),
  /** A restore renews it, which voids every cursor that was handed out. */
  epoch: uuid().notNull().defaultRandom(),
  position: bigint({mode: 'number'}).notNull().default(0),
});

/** Each record's latest change. A row whose record is gone is its tombstone. */
export const changes = pgTable(
  'changes',
  {
    kind: text().$type<ChangeKind>().notNull(),
    recordId: uuid().notNull(),
    feed: text().$type<Feed>().notNull(),
    position: bigint({mode: 'number'}).notNull(),
  },
  table => [
    primaryKey({columns: [table.kind, table.recordId]}),
    index().on(table.feed, table.position),
  ],
);

/** The ids of the keys that have sealed anything in this database. */
export const encryptionKeys = pgTable('encryption_keys', {
  id: text().primaryKey(),
});
