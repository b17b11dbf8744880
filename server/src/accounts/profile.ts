import type {User} from '@sanh/common/accounts/models';
import type {sessionEndpoints} from '@sanh/common/accounts/sessionEndpoints';
import type {CheckedInputOf} from '@sanh/common/api/endpoint';
import {eq} from 'drizzle-orm';
import type {UserContext} from '../platform/context';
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

export async function getProfile({db, viewer}: UserContext): Promise<User> {
  return presentUser(
    found(await db.select().from(users).where(eq(users.id, viewer.id))),
  );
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
