import path from 'node:path';
import {OperatorError} from '../platform/errors';
import {
  readSettings,
  storageSettings,
  type StorageSettings,
} from '../platform/settings';
import {runCommand} from './runCommand';

/** A command that takes one file, and no settings but the database and its key. */
export function runFileCommand(
  name: string,
  work: (settings: StorageSettings, file: string) => Promise<void>,
): Promise<void> {
  return runCommand(async () => {
    const [file, ...extra] = process.argv.slice(2);
    if (!file || extra.length > 0) {
      throw new OperatorError(`Usage: npm run ${name} -- FILE`);
    }
    await work(readSettings(storageSettings, process.env), file);
    console.log(`The ${name} is complete: ${path.resolve(file)}`);
  });
}
