import {and, eq} from 'drizzle-orm';
import type {UserContext} from '../../platform/context';
import {transact} from '../../platform/database/transaction';
import type {FileGuard} from '../../platform/files/downloadFile';
import {inScope} from '../../platform/scope';
import {lockLease, recordAction} from '../changeLease';
import {isBlocked, readRounds, type FullRound} from '../reading/readRounds';
import {leases, type SignatureRow} from '../tables';
import {saveSignature} from './signatures';

/** The viewer's signature, if it waits for them to open this very file. */
function awaitingView(
  {viewer}: UserContext,
  [round]: FullRound[],
  fileId: string,
): SignatureRow | undefined {
  if (round?.outcome !== 'open') return undefined;
  const document = round.documents.find(row => row.fileId === fileId);
  return round.signatures.find(
    row =>
      row.documentId === document?.id &&
      row.signerUserId === viewer.id &&
      row.state === 'pending' &&
      !isBlocked(row),
  );
}

function markViewed(
  ctx: UserContext,
  leaseId: string,
  fileId: string,
): Promise<void> {
  return transact(ctx, async tx => {
    const lease = await lockLease(tx, leaseId);
    const signature = awaitingView(tx, await readRounds(tx, leaseId), fileId);
    if (!signature) return;
    await saveSignature(tx, signature, {
      state: 'viewed',
      viewedAt: signature.viewedAt ?? tx.clock.now(),
    });
    await recordAction(tx, lease, 'lease.viewed', {roundId: signature.roundId});
  });
}

/** Says who may fetch a lease's file, and notes when a signer opens the contract. */
export const openLeaseFile: FileGuard = async (ctx, {fileId, ownerId}) => {
  const {db, viewer} = ctx;
  if (
    !(await db.$count(
      leases,
      and(eq(leases.id, ownerId), inScope(viewer, leases)),
    ))
  ) {
    return false;
  }

  const rounds = await readRounds(ctx, ownerId);
  if (awaitingView(ctx, rounds, fileId)) await markViewed(ctx, ownerId, fileId);
  return (
    viewer.role !== 'tenant' ||
    rounds.some(round => round.documents.some(row => row.fileId === fileId))
  );
};
