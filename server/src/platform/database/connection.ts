import {userInfo} from 'node:os';
import {SECOND} from '@sanh/common/rules/dates';
import {drizzle, type NodePgQueryResultHKT} from 'drizzle-orm/node-postgres';
import type {PgDatabase} from 'drizzle-orm/pg-core';
import {defaults, Pool, type PoolClient} from 'pg';
import type {Logger} from 'pino';
import {OperatorError} from '../errors';

export type Database = PgDatabase<NodePgQueryResultHKT>;

export function databaseOn(client: Pool | PoolClient): Database {
  return drizzle({client, casing: 'snake_case'});
}

export async function connect(url: string, log: Logger): Promise<Pool> {
  // As psql does; the driver looks only at $USER, which services often lack.
  if (!new URL(url).username) defaults.user ??= userInfo().username;
  const pool = new Pool({
    connectionString: url,
    application_name: 'sanh',
    connectionTimeoutMillis: 10 * SECOND,
    keepAlive: true,
  });
  const report = (err: Error): void =>
    log.warn({err}, 'A database connection was lost');
  pool.on('error', report);
  pool.on('connect', client => client.on('error', report));

  try {
    await pool.query('select 1');
    return pool;
  } catch (cause) {
    await pool.end();
    const reason =
      (cause instanceof Error && cause.message) || 'connection refused';
    throw new OperatorError(
      `PostgreSQL is out of reach (${reason}): check DATABASE_URL.`,
      {cause},
    );
  }
}

/** Builds a prepared query once for each database that it runs on. */
export function prepared<Query>(
  build: (db: Database) => Query,
): (db: Database) => Query {
  const queries = new WeakMap<Database, Query>();
  return db => {
    const query = queries.get(db) ?? build(db);
    queries.set(db, query);
    return query;
  };
}
