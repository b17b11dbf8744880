import type {Context, World} from './context';
import {connect, databaseOn} from './database/connection';
import {migrate} from './database/migrate';
import {registerKey, requireDatabaseKeys} from './encryptionKeys';
import {createVault} from './vault';

/** Connects and migrates. The caller ends `pool` when it is done. */
export async function openContext(world: World): Promise<Context> {
  const pool = await connect(world.settings.DATABASE_URL, world.log);
  const ctx = {
    ...world,
    pool,
    db: databaseOn(pool),
    vault: createVault(world.settings),
  };
  try {
    await migrate(ctx);
    await requireDatabaseKeys(ctx);
    await registerKey(ctx);
    return ctx;
  } catch (error) {
    await pool.end();
    throw error;
  }
}
