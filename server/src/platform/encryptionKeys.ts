import {notInArray} from 'drizzle-orm';
import type {Context} from './context';
import {OperatorError} from './errors';
import {encryptionKeys} from './tables';

type Keyed = Pick<Context, 'db' | 'vault'>;

/** A wrong key would otherwise show only when someone opened a contract. */
export async function requireDatabaseKeys({db, vault}: Keyed): Promise<void> {
  const [missing] = await db
    .select()
    .from(encryptionKeys)
    .where(notInArray(encryptionKeys.id, [...vault.keyIds]));
  if (missing) {
    throw new OperatorError(
      `ENCRYPTION_KEY is not the key that this database uses (id ${missing.id}). If you changed it, list the old one in RETIRED_ENCRYPTION_KEYS.`,
    );
  }
}

export async function registerKey({db, vault}: Keyed): Promise<void> {
  await db
    .insert(encryptionKeys)
    .values({id: vault.keyIds[0]})
    .onConflictDoNothing();
}
