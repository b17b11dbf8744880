import {and, eq, isNull} from 'drizzle-orm';
import type {Transaction} from '../../platform/database/transaction';
import {news, tell} from '../notifications';
import {leases, rounds, signatures} from '../tables';

/** A lease would otherwise wait, unnoticed, for someone who can no longer sign. */
export async function reportLostSigner(
  tx: Transaction,
  userId: string,
): Promise<void> {
  const waiting = await tx.db
    .select({
      lease: leases,
      sentBy: rounds.sentBy,
      signerName: signatures.signerName,
    })
    .from(signatures)
    .innerJoin(rounds, eq(rounds.id, signatures.roundId))
    .innerJoin(leases, eq(leases.id, rounds.leaseId))
    .where(
      and(
        eq(signatures.signerUserId, userId),
        isNull(signatures.signedAt),
        eq(rounds.outcome, 'open'),
      ),
    );
  for (const {lease, sentBy, signerName} of waiting) {
    await tell(
      tx,
      lease,
      [{staffOfCenter: lease.centerId}, {userIds: [sentBy], seeing: lease}],
      news.signerGone(signerName),
    );
  }
}
