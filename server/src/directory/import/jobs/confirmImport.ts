import type {DirectoryImport} from '@sanh/common/directory/importEndpoints';
import {and, eq} from 'drizzle-orm';
import type {UserContext} from '../../../platform/context';
import {transact} from '../../../platform/database/transaction';
import {ApiError} from '../../../platform/errors';
import {enqueue} from '../../../platform/jobs';
import {importJob} from './importJob';
import {getImport} from './readImports';
import {imports} from './tables';

/** Safe to repeat: a second call finds the import running or done. */
export function confirmImport(
  ctx: UserContext,
  {id}: {id: string},
): Promise<DirectoryImport> {
  return transact(ctx, async tx => {
    const {rowCount} = await tx.db
      .update(imports)
      .set({status: 'importing', progress: 0, aliveAt: tx.clock.now()})
      .where(
        and(
          eq(imports.id, id),
          eq(imports.userId, tx.viewer.id),
          eq(imports.status, 'ready'),
        ),
      );
    if (rowCount) await enqueue(tx, importJob, id);

    const confirmed = await getImport(tx, {id});
    if (!['importing', 'done'].includes(confirmed.status)) {
      throw new ApiError('import_not_ready');
    }
    return confirmed;
  });
}
