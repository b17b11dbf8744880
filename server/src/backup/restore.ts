import {open} from 'node:fs/promises';
import {pipeline} from 'node:stream/promises';
import {createGunzip} from 'node:zlib';
import {connect} from '../platform/database/connection';
import {OperatorError} from '../platform/errors';
import {createLog} from '../platform/log';
import type {StorageSettings} from '../platform/settings';
import {createVault} from '../platform/vault';
import {openBackup} from './backupFormat';
import {runPostgresTool} from './postgresTool';

const SIGNS_OF_USE = `
  select from pg_tables where schemaname not in ('pg_catalog', 'information_schema')
  union all
  select from pg_stat_activity
  where datname = current_database() and backend_type = 'client backend' and pid <> pg_backend_pid()`;

/** Phones and jobs belong to a later time than the backup, so they start over. */
const START_OVER = `
  reset search_path;
  delete from sign_ins;
  update feeds set epoch = gen_random_uuid();
  select graphile_worker.force_unlock_workers(array(select locked_by from graphile_worker.jobs));`;

async function requireUnused(databaseUrl: string): Promise<void> {
  const pool = await connect(databaseUrl, createLog('silent'));
  const {rowCount} = await pool.query(SIGNS_OF_USE).finally(() => pool.end());
  if (rowCount) {
    throw new OperatorError(
      'The database in DATABASE_URL is in use. Restore into a new, empty one.',
    );
  }
}

/** COMMIT is sent only after the backup's last frame has proved genuine. */
async function* asOneTransaction(
  dump: AsyncIterable<Buffer>,
): AsyncGenerator<Buffer | string> {
  yield 'begin;\n';
  yield* dump;
  yield `${START_OVER}\ncommit;\nanalyze;\n`;
}

/** Fills an empty database from a backup, or leaves it as it was. */
export async function restore(
  settings: StorageSettings,
  path: string,
): Promise<void> {
  await requireUnused(settings.DATABASE_URL);
  const file = await open(path).catch((cause: Error) => {
    throw new OperatorError(`Cannot read the backup: ${cause.message}`, {
      cause,
    });
  });
  await runPostgresTool(
    'psql',
    ['--no-psqlrc', '--quiet', '--set=ON_ERROR_STOP=1'],
    settings.DATABASE_URL,
    ({stdin, stdout}) => {
      stdout.resume();
      return pipeline(
        openBackup(file, createVault(settings)),
        createGunzip(),
        asOneTransaction,
        stdin,
      );
    },
  ).finally(() => file.close());
}
