import type {Lease, LinkedLease} from '@sanh/common/leases/models';
import {eq, sql} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';
import {tenants} from '../../accounts/tables';
import {centers} from '../../directory/tables';
import type {UserContext} from '../../platform/context';
import {prepared} from '../../platform/database/connection';
import {found} from '../../platform/errors';
import {canSee, requireScope} from '../../platform/scope';
import {readAttachments} from '../drafts/readAttachments';
import {leases, rounds, type LeaseRow} from '../tables';
import {columnsOf, contractNumber} from '../terms';
import {presentRound, readRounds, type FullRound} from './readRounds';
import {presentSummary, summaryColumns} from './summaries';

const [earlier, later] = [alias(leases, 'earlier'), alias(leases, 'later')];

type LinkColumn =
  'id' | 'serial' | 'createdAt' | 'status' | 'centerId' | 'tenantId';

function linkColumns<Table extends Record<LinkColumn, unknown>>({
  id,
  serial,
  createdAt,
  status,
  centerId,
  tenantId,
}: Table): Pick<Table, LinkColumn> {
  return {id, serial, createdAt, status, centerId, tenantId};
}

const leaseById = prepared(db =>
  db
    .select({
      ...summaryColumns,
      clauses: leases.clauses,
      renews: linkColumns(earlier),
      renewal: linkColumns(later),
    })
    .from(leases)
    .innerJoin(tenants, eq(tenants.id, leases.tenantId))
    .innerJoin(centers, eq(centers.id, leases.centerId))
    .leftJoin(earlier, eq(earlier.id, leases.renewsLeaseId))
    .leftJoin(later, eq(later.renewsLeaseId, leases.id))
    .where(eq(leases.id, sql.placeholder('id')))
    .prepare('lease_by_id'),
);

export function isHiddenDraft(
  {viewer}: UserContext,
  {status}: Pick<LeaseRow, 'status'>,
): boolean {
  return status === 'draft' && viewer.role === 'tenant';
}

function presentLink(
  ctx: UserContext,
  row: Pick<LeaseRow, LinkColumn> | null,
): LinkedLease | null {
  return row && canSee(ctx.viewer, row) && !isHiddenDraft(ctx, row)
    ? {...row, number: contractNumber(ctx, row)}
    : null;
}

async function termsAsSent(
  {db}: UserContext,
  {id}: FullRound,
): Promise<Partial<LeaseRow>> {
  const {terms} = found(
    await db
      .select({terms: rounds.terms})
      .from(rounds)
      .where(eq(rounds.id, id)),
  );
  return columnsOf(terms);
}

/** Of a lease that is a draft again, a tenant's signer sees what they were sent. */
export async function getLease(
  ctx: UserContext,
  {id}: {id: string},
): Promise<Lease> {
  const stored = found(await leaseById(ctx.db).execute({id}));
  requireScope(ctx.viewer, stored);
  const seen = await readRounds(ctx, id);
  const hidden = isHiddenDraft(ctx, stored);
  const row = hidden
    ? {...stored, ...(await termsAsSent(ctx, found(seen)))}
    : stored;

  const shown = seen.map(presentRound);
  const {documents = [], signatures = []} = shown[0] ?? {};
  return {
    ...presentSummary(ctx, row),
    clauses: row.clauses,
    terminationReason: row.terminationReason,
    renews: presentLink(ctx, row.renews),
    renewal: presentLink(ctx, row.renewal),
    attachments:
      row.status === 'draft' && !hidden
        ? await readAttachments(ctx, row)
        : null,
    rounds: shown,
    documentIds: documents.map(document => document.id),
    documents,
    signatures,
  };
}
