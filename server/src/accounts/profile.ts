import type {User} from '@sanh/common/accounts/models';
import type {sessionEndpoints} from '@sanh/common/accounts/sessionEndpoints';
import type {CheckedInputOf} from '@sanh/common/api/endpoint';
import {eq} from 'drizzle-orm';
import type {Context, UserContext} from '../platform/context';
import type {Transaction} from '../platform/database/transaction';
import {found} from '../platform/errors';
import {users, type UserRow} from './tables';
import {centersOfTenant} from './tenantCenters';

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

/** A user as they see themselves: a tenant's user has the tenant's centers. */
export async function presentProfile(
  ctx: Context,
  row: UserRow,
): Promise<User> {
  const centerIds = row.tenantId
    ? await centersOfTenant(ctx, row.tenantId)
    : row.centerIds;
  return {...presentUser(row), centerIds};
}

export async function getProfile(ctx: UserContext): Promise<User> {
  return presentProfile(ctx, await readUser(ctx, ctx.viewer.id));
}

export async function setPreferences(
  ctx: UserContext,
  {
    language,
    mutedTopics,
  }: CheckedInputOf<typeof sessionEndpoints.setPreferences>,
): Promise<User> {
  const rows = await ctx.db
    .update(users)
    .set({language: language ?? users.language, mutedTopics})
    .where(eq(users.id, ctx.viewer.id))
    .returning();
  return presentProfile(ctx, found(rows));
}
