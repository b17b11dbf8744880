import type {PageRequest} from '@sanh/common/api/paging';
import type {LedgerPage} from '@sanh/common/integration/models';
import {changesAfter, cursorAt, locateCursor} from '../platform/changes';
import type {Context} from '../platform/context';
import {inSnapshot} from '../platform/database/transaction';
import {ApiError} from '../platform/errors';
import {ledgerRecords} from './ledgerRecords';

export function readChanges(
  ctx: Context,
  {cursor, limit}: PageRequest,
): Promise<LedgerPage> {
  return inSnapshot(ctx, async snapshot => {
    const {head, since} = await locateCursor(snapshot, 'ledger', cursor);
    // After a restore the reader holds records that we lost, so it must be told.
    if (cursor && !since) throw new ApiError('feed_restarted');

    const changes = await changesAfter(
      snapshot,
      since ?? {...head, position: 0},
      limit,
    );
    const {position} = changes.at(-1) ?? head;
    return {
      items: await ledgerRecords(
        snapshot,
        changes.map(change => change.recordId),
      ),
      nextCursor: cursorAt({...head, position}),
      hasMore: position < head.position,
    };
  });
}
