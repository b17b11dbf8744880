import {management} from '@sanh/common/api/endpoint';
import {RUNNING_STATUSES} from '@sanh/common/directory/importEndpoints';
import {SECOND} from '@sanh/common/rules/dates';
import {and, eq, inArray, isNull} from 'drizzle-orm';
import {users} from '../../../accounts/tables';
import type {Context, Viewer} from '../../../platform/context';
import {transact} from '../../../platform/database/transaction';
import {found} from '../../../platform/errors';
import {readFile, type FileContent} from '../../../platform/files/fileStore';
import type {Job} from '../../../platform/jobs';
import {announce} from '../../../platform/liveEvents';
import {importDirectory, ImportRefused} from '../importDirectory';
import {failStalledImports} from './failStalledImports';
import {imports, type ImportRow} from './tables';

/** False when the import has meanwhile been finished or given up. */
async function record(
  ctx: Context,
  {id, status, userId}: ImportRow,
  news: Partial<ImportRow>,
): Promise<boolean> {
  const {rowCount} = await ctx.db
    .update(imports)
    .set({...news, aliveAt: ctx.clock.now()})
    .where(and(eq(imports.id, id), eq(imports.status, status)));
  if (news.status) await announce(ctx, 'imports', {onlyUserId: userId});
  return Boolean(rowCount);
}

/** With the role and centers of this moment, which may differ from the upload's. */
async function importerOf(
  {db}: Context,
  {id, userId}: ImportRow,
): Promise<Viewer> {
  const rows = await db
    .select()
    .from(users)
    .where(
      and(
        eq(users.id, userId),
        inArray(users.role, management),
        isNull(users.disabledAt),
      ),
    );
  return {...found(rows), signInId: id};
}

async function carryOut(
  ctx: Context,
  row: ImportRow,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const preview = row.status === 'checking';
  const files: FileContent[] = [];
  for (const id of row.fileIds) files.push(await readFile(ctx, id));

  await transact({...ctx, viewer: await importerOf(ctx, row)}, async tx => {
    const report = await importDirectory(tx, files, {preview, onProgress});
    const status = preview ? 'ready' : 'done';
    if (!(await record(tx, row, {status, report, progress: 1}))) {
      throw new Error('The import was given up while it ran');
    }
  });
}

/** Checks an import's files or, once that is confirmed, imports them. */
export const importJob: Job = {
  name: 'import',
  async run(ctx, id) {
    await failStalledImports(ctx, eq(imports.id, id));
    const row = found(
      await ctx.db.select().from(imports).where(eq(imports.id, id)),
    );
    if (!RUNNING_STATUSES.includes(row.status)) return;

    let progress = 0;
    const pulse = setInterval(() => {
      record(ctx, row, {progress}).catch((err: unknown) =>
        ctx.log.warn({err}, 'Cannot record the progress of an import'),
      );
    }, SECOND / 2);
    try {
      await carryOut(ctx, row, fraction => (progress = fraction));
    } catch (err) {
      if (err instanceof ImportRefused) {
        await record(ctx, row, {status: 'refused', report: err.report});
      } else {
        ctx.log.error({err}, 'An import failed');
        await record(ctx, row, {status: 'failed'});
      }
    } finally {
      clearInterval(pulse);
    }
  },
};
