import {and, arrayContains, eq, isNull, type SQL} from 'drizzle-orm';
import {users, type UserRow} from '../../accounts/tables';
import type {Context} from '../../platform/context';
import {isAnyOf} from '../../platform/database/columns';
import {canSee, type Ownership} from '../../platform/scope';

export type Recipients =
  /** Named some time ago, so only those who still have the record in scope. */
  | {userIds: readonly string[]; seeing: Ownership}
  | {usersOfTenant: string}
  /** Only the one in charge, for as long as the center is theirs. */
  | {staffOfCenter: string; inCharge?: string | null};

function enabledUsers({db}: Context, ...conditions: SQL[]): Promise<UserRow[]> {
  return db
    .select()
    .from(users)
    .where(and(isNull(users.disabledAt), ...conditions));
}

/** Executives stand in where none of the staff can sign in. */
async function managersOf(ctx: Context, centerId: string): Promise<UserRow[]> {
  const staff = await enabledUsers(
    ctx,
    eq(users.role, 'staff'),
    arrayContains(users.centerIds, [centerId]),
  );
  if (staff.some(user => user.codeMethod)) return staff;
  return [...staff, ...(await enabledUsers(ctx, eq(users.role, 'executive')))];
}

async function membersOf(ctx: Context, group: Recipients): Promise<UserRow[]> {
  if ('usersOfTenant' in group) {
    return enabledUsers(ctx, eq(users.tenantId, group.usersOfTenant));
  }
  if ('userIds' in group) {
    const named = await enabledUsers(ctx, isAnyOf(users.id, group.userIds));
    return named.filter(user => canSee(user, group.seeing));
  }
  const {staffOfCenter: centerId, inCharge} = group;
  const named = inCharge
    ? await membersOf(ctx, {userIds: [inCharge], seeing: {centerId}})
    : [];
  return named.length > 0 ? named : managersOf(ctx, centerId);
}

/** Each once, and in one order, so that parallel runs cannot deadlock on their keys. */
export async function findRecipients(
  ctx: Context,
  groups: Recipients[],
): Promise<UserRow[]> {
  const byId = new Map<string, UserRow>();
  for (const group of groups) {
    for (const user of await membersOf(ctx, group)) byId.set(user.id, user);
  }
  return [...byId.values()].sort((a, b) => a.id.localeCompare(b.id));
}
