import {and, eq} from 'drizzle-orm';
import type {UserContext} from '../../platform/context';
import {ApiError, found} from '../../platform/errors';
import type {FileContent} from '../../platform/files/fileStore';
import {isVisibleTo} from '../conditions';
import {gatherFacts} from '../contract/facts';
import {renderContract} from '../contract/renderContract';
import {namedPdf} from '../leaseFiles';
import {leases} from '../tables';
import {readAttachments} from './readAttachments';

export async function previewContract(
  ctx: UserContext,
  {id}: {id: string},
): Promise<FileContent> {
  const lease = found(
    await ctx.db
      .select()
      .from(leases)
      .where(and(eq(leases.id, id), isVisibleTo(ctx.viewer))),
  );
  if (lease.status !== 'draft') throw new ApiError('wrong_lease_status');
  const {annexes} = await readAttachments(ctx, lease);
  const facts = await gatherFacts(ctx, lease, {annexes, signerNames: null});
  return namedPdf(ctx, lease, 'draft', await renderContract(facts));
}
