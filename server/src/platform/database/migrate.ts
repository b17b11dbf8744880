import {createRequire} from 'node:module';
import path from 'node:path';
import {drizzle} from 'drizzle-orm/node-postgres';
import {migrate as applyMigrations} from 'drizzle-orm/node-postgres/migrator';
import {runMigrations} from 'graphile-worker';
import type {Context} from '../context';
import {queueOptions} from '../jobs';

// Found through the package, since the build moves this file.
const migrationsFolder = path.join(
  createRequire(import.meta.url).resolve('@sanh/server/package.json'),
  '../migrations',
);

/** Safe when servers start together: the others wait for the first. */
export async function migrate(ctx: Context): Promise<void> {
  const client = await ctx.pool.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtext('sanh migrations'))`);
    await applyMigrations(drizzle({client}), {migrationsFolder});
    await runMigrations(queueOptions(ctx));
  } finally {
    // Closing the connection frees the lock, whatever state it is in.
    client.release(true);
  }
}
