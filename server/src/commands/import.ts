import {describeChanges} from '../directory/import/describeReport';
import {filesAt} from '../directory/import/filesAt';
import {importDirectory} from '../directory/import/importDirectory';
import {OperatorError} from '../platform/errors';
import {openContext} from '../platform/openContext';
import {realWorld} from '../platform/realWorld';
import {runCommand} from './runCommand';

function showProgress(fraction: number): void {
  if (!process.stderr.isTTY) return;
  process.stderr.write(
    `\r${Math.floor(fraction * 100)}%${fraction === 1 ? '\n' : ''}`,
  );
}

await runCommand(async () => {
  const given = process.argv.slice(2);
  const preview = given.includes('--preview');
  const paths = given.filter(argument => argument !== '--preview');
  if (paths.length === 0 || paths.some(path => path.startsWith('-'))) {
    throw new OperatorError(
      'Usage: npm run import -- [--preview] FOLDER-OR-FILE...',
    );
  }
  const files = (await Promise.all(paths.map(filesAt))).flat();

  const ctx = await openContext(realWorld(process.env));
  try {
    const report = await importDirectory(ctx, files, {
      preview,
      onProgress: showProgress,
    });
    console.log(describeChanges(report));
    console.log(
      preview ? 'This was a preview: nothing was imported.' : 'Imported.',
    );
  } finally {
    await ctx.pool.end();
  }
});
