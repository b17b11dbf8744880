import type {CodeMethod} from '@sanh/common/accounts/models';
import type {
  LeaseDocument,
  Round,
  Signature,
  SigningParty,
} from '@sanh/common/leases/models';
import type {LeaseStatus} from '@sanh/common/leases/status';
import type {LeaseTerms} from '@sanh/common/leases/terms';
import {sql} from 'drizzle-orm';
import {
  date,
  foreignKey,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  unique,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import {tenants, users} from '../accounts/tables';
import {units} from '../directory/tables';
import {idList, instant, primaryId, vnd} from '../platform/database/columns';
import {files} from '../platform/files/tables';

export const leases = pgTable(
  'leases',
  {
    id: primaryId(),
    /** The first part of the contract's number. */
    serial: integer().generatedByDefaultAsIdentity().unique(),
    tenantId: uuid()
      .notNull()
      .references(() => tenants.id),
    centerId: uuid().notNull(),
    unitCode: text().notNull(),
    startDate: date().notNull(),
    endDate: date().notNull(),
    /** The last day of a lease that was ended early. */
    terminatedOn: date(),
    terminationReason: text(),
    areaHundredths: integer().notNull(),
    baseRentPerM2: vnd('base_rent_per_m2').notNull(),
    serviceChargePerM2: vnd('service_charge_per_m2').notNull(),
    depositVnd: vnd().notNull(),
    clauses: text().notNull(),
    /** The operator's own PDF, to be sent in place of a generated one. */
    contractFileId: uuid().references(() => files.id),
    annexFileIds: idList(),
    status: text().$type<LeaseStatus>().notNull().default('draft'),
    /** Null while pending means a paper lease, which any executive confirms. */
    nextSignerId: uuid().references(() => users.id),
    renewsLeaseId: uuid()
      .unique('leases_renewed_once')
      .references((): AnyPgColumn => leases.id),
    /** The last renewal milestone that was announced, in days. */
    remindedAtDays: integer(),
    version: integer().notNull().default(1),
    createdAt: instant().notNull(),
  },
  table => [
    foreignKey({
      columns: [table.centerId, table.unitCode],
      foreignColumns: [units.centerId, units.code],
    }),
    index().on(table.createdAt, table.id),
    index().on(table.tenantId, table.createdAt, table.id),
    index().on(table.centerId, table.createdAt, table.id),
    index().on(table.status, table.createdAt, table.id),
    index().on(table.centerId, table.status, table.createdAt, table.id),
    index().on(table.status, table.endDate),
  ],
);

export const rounds = pgTable(
  'signing_rounds',
  {
    id: primaryId(),
    leaseId: uuid()
      .notNull()
      .references(() => leases.id),
    /** The version that was sent. It orders a lease's rounds. */
    leaseVersion: integer().notNull(),
    /** As sent: what its signers still see once the lease is a draft again. */
    terms: jsonb().$type<LeaseTerms & {centerName: string}>().notNull(),
    sentBy: uuid()
      .notNull()
      .references(() => users.id),
    sentAt: instant().notNull(),
    signedOnPaper: date(),
    outcome: text().$type<Round['outcome']>().notNull().default('open'),
    reason: text(),
    closedAt: instant(),
  },
  table => [
    unique('one_round_a_version').on(table.leaseId, table.leaseVersion),
  ],
);

export const documents = pgTable(
  'lease_documents',
  {
    id: primaryId(),
    roundId: uuid()
      .notNull()
      .references(() => rounds.id),
    kind: text().$type<LeaseDocument['kind']>().notNull(),
    fileId: uuid()
      .notNull()
      .references(() => files.id),
    name: text().notNull(),
    size: integer().notNull(),
    sha256: text().notNull(),
    createdAt: instant().notNull(),
  },
  table => [
    index().on(table.roundId),
    uniqueIndex('one_contract_and_copy_a_round')
      .on(table.roundId, table.kind)
      .where(sql`${table.kind} <> 'annex'`),
  ],
);

export const signatures = pgTable(
  'signatures',
  {
    id: primaryId(),
    roundId: uuid()
      .notNull()
      .references(() => rounds.id),
    documentId: uuid()
      .notNull()
      .references(() => documents.id),
    sha256: text().notNull(),
    party: text().$type<SigningParty>().notNull(),
    order: integer().notNull(),
    signerUserId: uuid()
      .notNull()
      .references(() => users.id),
    signerName: text().notNull(),
    signerEmail: text().notNull(),
    state: text().$type<Signature['state']>().notNull().default('pending'),
    wrongCodes: integer().notNull().default(0),
    viewedAt: instant(),
    signedAt: instant(),
    typedName: text(),
    consentText: text(),
    codeMethod: text().$type<CodeMethod>(),
    deviceId: text(),
    ip: text(),
  },
  table => [
    unique('one_signature_a_party').on(table.roundId, table.party),
    index().on(table.documentId),
  ],
);

export type LeaseRow = typeof leases.$inferSelect;
export type RoundRow = typeof rounds.$inferSelect;
export type DocumentRow = typeof documents.$inferSelect;
export type SignatureRow = typeof signatures.$inferSelect;
