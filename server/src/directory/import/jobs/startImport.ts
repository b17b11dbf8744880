import type {DirectoryImport} from '@sanh/common/directory/importEndpoints';
import {idOfFile} from '@sanh/common/files/endpoints';
import {and, eq} from 'drizzle-orm';
import type {UserContext} from '../../../platform/context';
import {isAnyOf, newId} from '../../../platform/database/columns';
import {transact} from '../../../platform/database/transaction';
import {ApiError} from '../../../platform/errors';
import {files} from '../../../platform/files/tables';
import {enqueue} from '../../../platform/jobs';
import {importJob} from './importJob';
import {getImport} from './readImports';
import {imports} from './tables';

export function startImport(
  ctx: UserContext,
  {fileUrls}: {fileUrls: string[]},
): Promise<DirectoryImport> {
  const fileIds = [...new Set(fileUrls.map(idOfFile))];
  return transact(ctx, async tx => {
    const uploads = await tx.db
      .select({name: files.name})
      .from(files)
      .where(
        and(
          isAnyOf(files.id, fileIds),
          eq(files.kind, 'import'),
          eq(files.uploaderId, tx.viewer.id),
        ),
      )
      .orderBy(files.name);
    if (uploads.length < fileIds.length) throw new ApiError('file_unavailable');

    const id = newId();
    await tx.db.insert(imports).values({
      id,
      userId: tx.viewer.id,
      fileIds,
      fileNames: uploads.map(upload => upload.name),
      status: 'checking',
      createdAt: tx.clock.now(),
      aliveAt: tx.clock.now(),
    });
    await enqueue(tx, importJob, id);
    return getImport(tx, {id});
  });
}
