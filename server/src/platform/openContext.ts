import {notInArray} from 'drizzle-orm';
import type {Context, World} from './context';
import {connect, databaseOn} from './database/connection';
import {migrate} from './database/migrate';
import {OperatorError} from './errors';
import {encryptionKeys} from './tables';
import {createVault} from './vault';

/** A wrong key would otherwise show only when someone opened a contract. */
async function registerKey({db, vault}: Context): Promise<void> {
  const [missing] = await db
    .select()
    .from(encryptionKeys)
    .where(notInArray(encryptionKeys.id, [...vault.keyIds]));
  if (missing) {
    throw new OperatorError(
      `ENCRYPTION_KEY is not the key that this database uses (id ${missing.id}). If you changed it, list the old one in RETIRED_ENCRYPTION_KEYS.`,
    );
  }
  await db
    .insert(encryptionKeys)
    .values({id: vault.keyIds[0]})
    .onConflictDoNothing();
}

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
    await registerKey(ctx);
    return ctx;
  } catch (error) {
    await pool.end();
    throw error;
  }
}
