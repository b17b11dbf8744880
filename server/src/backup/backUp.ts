import {open, rename, rm} from 'node:fs/promises';
import {pipeline} from 'node:stream/promises';
import {connect, databaseOn} from '../platform/database/connection';
import {requireDatabaseKeys} from '../platform/encryptionKeys';
import {OperatorError} from '../platform/errors';
import {createLog} from '../platform/log';
import type {StorageSettings} from '../platform/settings';
import {createVault} from '../platform/vault';
import {sealBackup} from './backupFormat';
import {runPostgresTool} from './postgresTool';

const DUMP_OPTIONS = [
  '--compress=1',
  '--no-owner',
  '--no-privileges',
  '--no-comments',
];

/** Streams one snapshot of the running system. The file appears only when it is whole. */
export async function backUp(
  settings: StorageSettings,
  path: string,
): Promise<void> {
  const vault = createVault(settings);
  const pool = await connect(settings.DATABASE_URL, createLog('silent'));
  await requireDatabaseKeys({db: databaseOn(pool), vault}).finally(() =>
    pool.end(),
  );

  const partial = `${path}.${process.pid}.partial`;
  const file = await open(partial, 'wx', 0o600).catch((cause: Error) => {
    throw new OperatorError(`Cannot write the backup: ${cause.message}`, {
      cause,
    });
  });
  try {
    await runPostgresTool(
      'pg_dump',
      DUMP_OPTIONS,
      settings.DATABASE_URL,
      ({stdout}) =>
        pipeline(
          sealBackup(stdout, vault),
          file.createWriteStream({flush: true}),
        ),
    );
    await rename(partial, path);
  } finally {
    await file.close();
    await rm(partial, {force: true});
  }
}
