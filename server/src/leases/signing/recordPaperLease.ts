import type {CheckedInputOf} from '@sanh/common/api/endpoint';
import type {Lease} from '@sanh/common/leases/models';
import type {signingEndpoints} from '@sanh/common/leases/signingEndpoints';
import {today, type UserContext} from '../../platform/context';
import {fieldError} from '../../platform/errors';
import {changeLease} from '../changeLease';
import {attachPdf} from '../leaseFiles';
import {readAttachments} from '../drafts/readAttachments';
import {news, tell} from '../notifications';
import {listSigners} from './listSigners';
import {freezeDocument, startRound} from './rounds';

/** The scan is the signed copy. The signatures are on it, so none is recorded. */
export function recordPaperLease(
  ctx: UserContext,
  {
    scanUrl,
    signedOn,
    ...seen
  }: CheckedInputOf<typeof signingEndpoints.recordPaper>,
): Promise<Lease> {
  return changeLease(ctx, seen, ['draft'], async (tx, lease) => {
    if (signedOn > today(tx)) throw fieldError('signedOn', 'in_future');
    const scan = await attachPdf(tx, lease, scanUrl);
    const roundId = await startRound(tx, lease, {
      action: 'lease.paper_recorded',
      details: {date: signedOn, sha256: scan.sha256},
      signedOnPaper: signedOn,
    });
    await freezeDocument(tx, roundId, 'signed_copy', scan);
    for (const annex of (await readAttachments(tx, lease)).annexes) {
      await freezeDocument(tx, roundId, 'annex', annex);
    }

    const userIds = (await listSigners(tx, lease)).executive.map(({id}) => id);
    await tell(tx, lease, [{userIds, seeing: lease}], news.pleaseConfirm);
  });
}
