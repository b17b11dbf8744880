import {isVoided} from '@sanh/common/leases/models';
import {eq} from 'drizzle-orm';
import {ApiError, found} from '../../platform/errors';
import type {LeaseTransaction} from '../changeLease';
import {isBlocked, type FullRound} from '../reading/readRounds';
import {signatures, type LeaseRow, type SignatureRow} from '../tables';

/** The viewer's place in a round that still stands. */
export function ownSignature(
  {viewer}: LeaseTransaction,
  round: FullRound,
): SignatureRow {
  if (isVoided(round)) throw new ApiError('lease_changed');
  const own = round.signatures.find(row => row.signerUserId === viewer.id);
  // A signer whose role has changed no longer speaks for their side.
  if (own?.party !== viewer.role) throw new ApiError('not_the_signer');
  return own;
}

export function requireTurn(lease: LeaseRow, signature: SignatureRow): void {
  if (lease.nextSignerId !== signature.signerUserId) {
    throw new ApiError('not_your_turn');
  }
  if (isBlocked(signature)) throw new ApiError('signing_blocked');
}

/** A code confirms one signature on one document, and nothing else. */
export function codeBinding({id, sha256, signerUserId}: SignatureRow): {
  userId: string;
  boundTo: string;
} {
  return {userId: signerUserId, boundTo: `signature ${id} ${sha256}`};
}

export async function saveSignature(
  {db}: LeaseTransaction,
  {id}: SignatureRow,
  columns: Partial<SignatureRow>,
): Promise<SignatureRow> {
  return found(
    await db
      .update(signatures)
      .set(columns)
      .where(eq(signatures.id, id))
      .returning(),
  );
}
