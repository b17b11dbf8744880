import type {ImportReport} from '@sanh/common/directory/importEndpoints';
import {MAX_IMPORT_ROWS} from '@sanh/common/rules/limits';
import type {z} from 'zod';
import {audit} from '../../platform/audit';
import type {Context} from '../../platform/context';
import {newId} from '../../platform/database/columns';
import {transact} from '../../platform/database/transaction';
import {OperatorError} from '../../platform/errors';
import {editDirectory} from '../editDirectory';
import {describeProblems} from './describeReport';
import {Findings} from './Findings';
import type {Merge} from './merging/Merge';
import {mergeCategories} from './merging/mergeCategories';
import {mergeCenters} from './merging/mergeCenters';
import {mergeStores} from './merging/mergeStores';
import {checkLines, type Entries} from './reading/checkLines';
import {
  categoryFormat,
  centerFormat,
  storeFormat,
  type Format,
} from './reading/formats';
import {openSheets, type ImportFile, type Sheet} from './reading/openSheets';
import {countLines, readLines} from './reading/readLines';

interface Options {
  /** Reports what would happen, and changes nothing. */
  preview?: boolean;
  onProgress?: (fraction: number) => void;
}

/** The files have problems, so nothing of them was imported. */
export class ImportRefused extends OperatorError {
  constructor(readonly report: ImportReport) {
    super(describeProblems(report));
  }
}

function requireClean(findings: Findings): void {
  if (!findings.isClean) throw new ImportRefused(findings.report);
}

async function countRows(sheets: Sheet[], findings: Findings): Promise<number> {
  let total = 0;
  for (const sheet of sheets) {
    total += await countLines(sheet);
    if (total > MAX_IMPORT_ROWS) {
      findings.refuse({
        file: sheet.name,
        code: 'too_many_rows',
        detail: MAX_IMPORT_ROWS,
      });
      break;
    }
  }
  if (total === 0) {
    for (const {name} of sheets) findings.refuse({file: name, code: 'no_rows'});
  }
  return total;
}

/**
 * Adds and updates what the files list, all or nothing, and removes nothing.
 * Without a viewer, as in the server's command, any center may be written to.
 */
export async function importDirectory(
  ctx: Context,
  files: ImportFile[],
  {preview = false, onProgress}: Options = {},
): Promise<ImportReport> {
  const findings = new Findings();
  const sheets: Sheet[] = [];
  for (const file of files) sheets.push(...(await openSheets(file, findings)));
  const total = await countRows(sheets, findings);
  requireClean(findings);

  let done = 0;
  async function* entriesOf<Row extends z.ZodObject>({
    kind,
    row,
  }: Format<Row>): Entries<Format<Row>> {
    for (const sheet of sheets.filter(
      ({header}) => header.format.kind === kind,
    )) {
      for await (const lines of readLines(sheet)) {
        yield checkLines(lines, row, findings);
        done += lines.length;
        onProgress?.(done / total);
      }
    }
  }

  await (preview ? transact : editDirectory)(ctx, async tx => {
    const merge: Merge = {
      tx,
      findings,
      async save(write) {
        if (!preview && findings.isClean) await write();
      },
    };
    const centerIds = await mergeCenters(merge, entriesOf(centerFormat));
    const categories = await mergeCategories(merge, entriesOf(categoryFormat));
    // One faulty center or category would be blamed on each of its stores too.
    requireClean(findings);
    await mergeStores(merge, entriesOf(storeFormat), {centerIds, categories});
    requireClean(findings);
    await merge.save(() =>
      audit(tx, 'directory.imported', newId(), {
        files: files.map(file => file.name),
        rows: total,
      }),
    );
  });
  return findings.report;
}
