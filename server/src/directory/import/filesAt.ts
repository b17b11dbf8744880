import {readdir, readFile, stat} from 'node:fs/promises';
import {basename, join, resolve} from 'node:path';
import {byteLimits, inMegabytes} from '@sanh/common/rules/limits';
import {OperatorError} from '../../platform/errors';
import type {ImportFile} from './reading/openSheets';

/** Leaves out hidden files and the lock files of an open workbook. */
const TABLE_FILE = /^[^.~].*\.(csv|tsv|xlsx?)$/i;

/** The file at a path, or the CSV files and workbooks in a folder. */
export async function filesAt(path: string): Promise<ImportFile[]> {
  const unreadable = (cause: Error): never => {
    throw new OperatorError(
      `Cannot read ${resolve(path)} (${cause.message}).`,
      {cause},
    );
  };
  const entry = await stat(path).catch(unreadable);

  if (entry.isDirectory()) {
    const names = (await readdir(path).catch(unreadable)).filter(name =>
      TABLE_FILE.test(name),
    );
    if (names.length === 0) {
      throw new OperatorError(`${path} holds no .csv or .xlsx file.`);
    }
    return (
      await Promise.all(names.map(name => filesAt(join(path, name))))
    ).flat();
  }
  if (entry.size > byteLimits.import) {
    throw new OperatorError(
      `${path} is larger than ${inMegabytes(byteLimits.import)} MB. Split it.`,
    );
  }
  return [
    {name: basename(path), bytes: await readFile(path).catch(unreadable)},
  ];
}
