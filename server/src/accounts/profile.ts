import type {User} from '@sanh/common/accounts/models';
import type {sessionEndpoints} from '@sanh/common/accounts/sessionEndpoints';
import type {CheckedInputOf} from '@sanh/common/api/endpoint';
import {eq} from 'drizzle-orm';
import type {Context, UserContext} from '../platform/context';
import type {Transaction} from '../platform/database/transaction';
import {found} from '../platform/errors';
import {users, type UserRow} from './tables';

export function presentUser(row: UserRow): User {
  return {
    id: row.id,
    authId: row.authId,
    role: row.role,
    displayName: row.displayName,
    email: row.email,
    tenantId: row.tenantId,
    centerIds: row.centerIds,
    language: row.language,
    mfaEnabled: row.codeMethod !== null,
    codeMethod: row.codeMethod,
    mutedTopics: row.mutedTopics,
  };
}

export async function readUser({db}: Context, id: string): Promise<UserRow> {
  return found(await db.select().from(users).where(eq(users.id, id)));
}

export async function findUserByEmail(
  {db}: Context,
  email: string,
): Promise<UserRow | undefined> {
  const [user] = await db.select().from(users).where(eq(users.email, email));
  return user;
}

/** Whatever spends or changes a user's credentials takes this lock first. */
export async function lockUser(
  {db}: Transaction,
  id: string,
): Promise<UserRow> {
  return found(
    await db.select().from(users).where(eq(users.id, id)).for('no key update'),
  );
}

export async function getProfile(ctx: UserContext): Promise<User> {
  return presentUser(await readUser(ctx, ctx.viewer.id));
}

export async function setPreferences(
  {db, viewer}: UserContext,
  {
    language = viewer.language,
    mutedTopics,
  }: CheckedInputOf<typeof sessionEndpoints.setPreferences>,
): Promise<User> {
  const rows = await db
    .update(users)
    .set({language, mutedTopics})
    .where(eq(users.id, viewer.id))
    .returning();
  return presentUser(found(rows));
}
