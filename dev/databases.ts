import {randomBytes} from 'node:crypto';
import {connect} from '@sanh/server/platform/database/connection';
import {createLog} from '@sanh/server/platform/log';
import {readSettings, storageSettings} from '@sanh/server/platform/settings';
import {escapeIdentifier, type Pool} from 'pg';

/** `DATABASE_URL`, or else `sanh_dev` on the local server. */
export function devDatabaseUrl(): string {
  return readSettings(storageSettings.pick({DATABASE_URL: true}), {
    DATABASE_URL: process.env.DATABASE_URL || 'postgres://127.0.0.1/sanh_dev',
  }).DATABASE_URL;
}

function siblingUrl(url: string, database: string): string {
  return Object.assign(new URL(url), {pathname: `/${database}`}).href;
}

export async function administer(
  url: string,
  work: (pool: Pool, database: string) => Promise<unknown>,
): Promise<void> {
  const pool = await connect(siblingUrl(url, 'postgres'), createLog('silent'));
  try {
    await work(pool, decodeURIComponent(new URL(url).pathname.slice(1)));
  } finally {
    await pool.end();
  }
}

export function ensureDatabase(url: string): Promise<void> {
  return administer(url, async (pool, database) => {
    const {rowCount} = await pool.query(
      'select from pg_database where datname = $1',
      [database],
    );
    if (!rowCount) {
      await pool.query(
        `create database ${escapeIdentifier(database)} template template0 encoding 'UTF8'`,
      );
    }
  });
}

export interface ScratchDatabase {
  url: string;
  drop(): Promise<void>;
}

/** An empty database beside the dev one, for a test or a benchmark. */
export async function createScratchDatabase(): Promise<ScratchDatabase> {
  const url = siblingUrl(
    devDatabaseUrl(),
    `sanh_scratch_${randomBytes(6).toString('hex')}`,
  );
  await ensureDatabase(url);
  return {
    url,
    drop: () =>
      administer(url, (pool, database) =>
        pool.query(`drop database ${escapeIdentifier(database)} with (force)`),
      ),
  };
}
