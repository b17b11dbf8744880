import {urlOfFile} from '@sanh/common/files/endpoints';
import {isVoided, type Round, type Signature} from '@sanh/common/leases/models';
import {MAX_WRONG_CODES} from '@sanh/common/leases/rules';
import {desc, eq, getTableColumns, sql} from 'drizzle-orm';
import type {UserContext, Viewer} from '../../platform/context';
import {prepared} from '../../platform/database/connection';
import {
  documents,
  rounds,
  signatures,
  type DocumentRow,
  type RoundRow,
  type SignatureRow,
} from '../tables';

export interface FullRound extends Omit<RoundRow, 'terms'> {
  documents: DocumentRow[];
  signatures: SignatureRow[];
}

const {terms: _terms, ...round} = getTableColumns(rounds);

const roundsOfLease = prepared(db =>
  db
    .select({round, document: documents, signature: signatures})
    .from(rounds)
    .innerJoin(documents, eq(documents.roundId, rounds.id))
    .leftJoin(signatures, eq(signatures.documentId, documents.id))
    .where(eq(rounds.leaseId, sql.placeholder('leaseId')))
    .orderBy(
      desc(rounds.leaseVersion),
      documents.createdAt,
      documents.id,
      signatures.order,
    )
    .prepare('rounds_of_lease'),
);

/** Those that the viewer may see, the latest first. Checks no scope. */
export async function readRounds(
  {db, viewer}: UserContext,
  leaseId: string,
): Promise<FullRound[]> {
  const byId = new Map<string, FullRound>();
  for (const row of await roundsOfLease(db).execute({leaseId})) {
    const full: FullRound = byId.get(row.round.id) ?? {
      ...row.round,
      documents: [],
      signatures: [],
    };
    if (full.documents.at(-1)?.id !== row.document.id) {
      full.documents.push(row.document);
    }
    if (row.signature) full.signatures.push(row.signature);
    byId.set(full.id, full);
  }
  return [...byId.values()].filter(full => maySeeRound(viewer, full));
}

/** On the tenant's side, a voided round stays with its signer alone. */
function maySeeRound(viewer: Viewer, full: FullRound): boolean {
  return (
    viewer.role !== 'tenant' ||
    !isVoided(full) ||
    full.signatures.some(({signerUserId}) => signerUserId === viewer.id)
  );
}

export function isBlocked({wrongCodes}: SignatureRow): boolean {
  return wrongCodes >= MAX_WRONG_CODES;
}

export function presentSignature(
  row: SignatureRow,
  full: FullRound,
): Signature {
  return {
    ...row,
    blocked: isBlocked(row),
    voided: isVoided(full),
    otpVerified: row.signedAt !== null,
    viewedAt: row.viewedAt?.toISOString() ?? null,
    signedAt: row.signedAt?.toISOString() ?? null,
  };
}

export function presentRound(full: FullRound): Round {
  return {
    ...full,
    sentAt: full.sentAt.toISOString(),
    closedAt: full.closedAt?.toISOString() ?? null,
    documents: full.documents.map(row => ({
      ...row,
      leaseId: full.leaseId,
      fileUrl: urlOfFile(row.fileId),
      createdAt: row.createdAt.toISOString(),
    })),
    signatures: full.signatures.map(row => presentSignature(row, full)),
  };
}
