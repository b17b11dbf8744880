import type {CheckedInputOf} from '@sanh/common/api/endpoint';
import {
  signingParty,
  type Lease,
  type Signer,
  type SigningParty,
} from '@sanh/common/leases/models';
import type {signingEndpoints} from '@sanh/common/leases/signingEndpoints';
import type {UserContext} from '../../platform/context';
import {fieldError} from '../../platform/errors';
import {changeLease} from '../changeLease';
import {gatherFacts} from '../contract/facts';
import {renderContract} from '../contract/renderContract';
import {readAttachments} from '../drafts/readAttachments';
import {namedPdf, savePdf} from '../leaseFiles';
import {news, tell} from '../notifications';
import {signatures} from '../tables';
import {listSigners} from './listSigners';
import {freezeDocument, startRound} from './rounds';

type Sending = CheckedInputOf<typeof signingEndpoints.send>;

async function namedSigners(
  ctx: UserContext,
  input: Sending,
): Promise<Record<SigningParty, Signer>> {
  const candidates = await listSigners(ctx, input);
  const named = (party: SigningParty): Signer => {
    const field = `${party}SignerId` as const;
    const signer = candidates[party].find(({id}) => id === input[field]);
    if (!signer) throw fieldError(field, 'unknown_record');
    return signer;
  };
  return {tenant: named('tenant'), executive: named('executive')};
}

export function sendLease(ctx: UserContext, input: Sending): Promise<Lease> {
  return changeLease(ctx, input, ['draft'], async (tx, lease) => {
    const signers = await namedSigners(tx, input);
    const {contract: uploaded, annexes} = await readAttachments(tx, lease);
    const facts = await gatherFacts(tx, lease, {
      annexes,
      signerNames: {
        tenant: signers.tenant.displayName,
        executive: signers.executive.displayName,
      },
    });
    const file =
      uploaded ??
      (await savePdf(
        tx,
        lease,
        namedPdf(tx, lease, 'contract', await renderContract(facts)),
      ));

    const roundId = await startRound(tx, lease, {
      action: 'lease.sent',
      details: {sha256: file.sha256},
      nextSignerId: signers.tenant.id,
    });
    const contract = await freezeDocument(tx, roundId, 'contract', file);
    for (const annex of annexes) {
      await freezeDocument(tx, roundId, 'annex', annex);
    }
    await tx.db.insert(signatures).values(
      signingParty.options.map((party, index) => ({
        roundId,
        documentId: contract.id,
        sha256: contract.sha256,
        party,
        order: index + 1,
        signerUserId: signers[party].id,
        signerName: signers[party].displayName,
        signerEmail: signers[party].email,
      })),
    );
    await tell(
      tx,
      lease,
      [{userIds: [signers.tenant.id], seeing: lease}],
      news.pleaseSign,
    );
  });
}
