import type {ActionDetails, LeaseAction} from '@sanh/common/leases/models';
import {and, eq} from 'drizzle-orm';
import {centers, units} from '../../directory/tables';
import {onViolation} from '../../platform/database/sqlErrors';
import {ApiError, found} from '../../platform/errors';
import type {SavedFile} from '../../platform/files/fileStore';
import {saveLease, type LeaseTransaction} from '../changeLease';
import {bothSides, news, tell} from '../notifications';
import {readRounds, type FullRound} from '../reading/readRounds';
import {documents, rounds, type DocumentRow, type LeaseRow} from '../tables';
import {termsOf} from '../terms';

interface Opening {
  action: LeaseAction;
  details: ActionDetails;
  nextSignerId?: string;
  signedOnPaper?: string;
}

/** Sends a draft, which from now on holds its unit. Answers the round's id. */
export async function startRound(
  tx: LeaseTransaction,
  lease: LeaseRow,
  {action, details, nextSignerId, signedOnPaper}: Opening,
): Promise<string> {
  // Two leases that reach the exclusion constraint at once would deadlock.
  const {centerName} = found(
    await tx.db
      .select({centerName: centers.name})
      .from(units)
      .innerJoin(centers, eq(centers.id, units.centerId))
      .where(
        and(eq(units.centerId, lease.centerId), eq(units.code, lease.unitCode)),
      )
      .for('no key update', {of: units}),
  );
  const {roundId} = found(
    await tx.db
      .insert(rounds)
      .values({
        leaseId: lease.id,
        leaseVersion: lease.version,
        terms: {...termsOf(lease), centerName},
        sentBy: tx.viewer.id,
        sentAt: tx.clock.now(),
        signedOnPaper,
      })
      .returning({roundId: rounds.id}),
  );
  await saveLease(
    tx,
    lease,
    {status: 'pending_signature', nextSignerId},
    action,
    {...details, roundId},
  ).catch(
    onViolation('leases_do_not_overlap', new ApiError('unit_already_leased')),
  );
  return roundId;
}

export async function freezeDocument(
  {db, clock}: LeaseTransaction,
  roundId: string,
  kind: DocumentRow['kind'],
  {id: fileId, name, size, sha256}: SavedFile,
): Promise<DocumentRow> {
  return found(
    await db
      .insert(documents)
      .values({
        roundId,
        kind,
        fileId,
        name,
        size,
        sha256,
        createdAt: clock.now(),
      })
      .returning(),
  );
}

export async function latestRound(
  tx: LeaseTransaction,
  lease: LeaseRow,
): Promise<FullRound> {
  const [round] = await readRounds(tx, lease.id);
  if (!round) throw new ApiError('wrong_lease_status');
  return round;
}

async function closeRound(
  {db, clock}: LeaseTransaction,
  {id}: FullRound,
  outcome: FullRound['outcome'],
  reason?: string,
): Promise<void> {
  await db
    .update(rounds)
    .set({outcome, reason, closedAt: clock.now()})
    .where(eq(rounds.id, id));
}

/** Always `active`, however near its end: the daily job moves it on. */
export async function completeRound(
  tx: LeaseTransaction,
  lease: LeaseRow,
  round: FullRound,
  action: LeaseAction,
): Promise<void> {
  await closeRound(tx, round, 'completed');
  await saveLease(tx, lease, {status: 'active', nextSignerId: null}, action, {
    roundId: round.id,
  });
  await tell(tx, lease, bothSides(lease), news.completed);
}

/** Returns the lease to draft. The round's documents and signatures stay, voided. */
export async function voidRound(
  tx: LeaseTransaction,
  lease: LeaseRow,
  round: FullRound,
  outcome: 'declined' | 'withdrawn',
  reason: string,
): Promise<void> {
  await closeRound(tx, round, outcome, reason);
  await saveLease(
    tx,
    lease,
    {status: 'draft', nextSignerId: null},
    `lease.${outcome}`,
    {roundId: round.id, reason},
  );

  const askedSoFar = round.signatures
    .filter(
      ({signedAt, signerUserId}) =>
        signedAt || signerUserId === lease.nextSignerId,
    )
    .map(({signerUserId}) => signerUserId);
  await tell(
    tx,
    lease,
    [
      {staffOfCenter: lease.centerId, inCharge: round.sentBy},
      {userIds: askedSoFar, seeing: lease},
    ],
    news[outcome](reason),
  );
}
