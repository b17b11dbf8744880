import type {CheckedInputOf} from '@sanh/common/api/endpoint';
import type {leaseEndpoints} from '@sanh/common/leases/endpoints';
import type {Lease} from '@sanh/common/leases/models';
import type {UserContext} from '../../platform/context';
import {requirePrintable} from '../../platform/printable';
import {changeLease, saveLease} from '../changeLease';
import {attachPdf} from '../leaseFiles';

export function attachDocuments(
  ctx: UserContext,
  {
    contractUrl,
    annexUrls,
    ...seen
  }: CheckedInputOf<typeof leaseEndpoints.attach>,
): Promise<Lease> {
  return changeLease(ctx, seen, ['draft'], async (tx, lease) => {
    const contractFileId =
      contractUrl && (await attachPdf(tx, lease, contractUrl)).id;

    const annexFileIds: string[] = [];
    for (const url of new Set(annexUrls)) {
      const annex = await attachPdf(tx, lease, url);
      // The contract and its evidence page list the annexes by name.
      requirePrintable({annexUrls: annex.name});
      annexFileIds.push(annex.id);
    }
    await saveLease(
      tx,
      lease,
      {contractFileId, annexFileIds},
      'lease.attached',
    );
  });
}
