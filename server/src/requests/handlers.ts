import type {User} from '@sanh/common/accounts/models';
import type {Page} from '@sanh/common/api/paging';
import {and, arrayContains, desc, eq, isNull, or} from 'drizzle-orm';
import {users} from '../accounts/tables';
import type {Context, UserContext} from '../platform/context';
import {getRequest} from './readRequests';

type Handler = Pick<User, 'id' | 'displayName' | 'email'>;

/** A center's staff, then the executives. */
export async function possibleHandlers(
  {db}: Context,
  centerId: string,
): Promise<Handler[]> {
  const isItsStaff = and(
    eq(users.role, 'staff'),
    arrayContains(users.centerIds, [centerId]),
  );
  return db
    .select({id: users.id, displayName: users.displayName, email: users.email})
    .from(users)
    .where(
      and(
        isNull(users.disabledAt),
        or(isItsStaff, eq(users.role, 'executive')),
      ),
    )
    .orderBy(desc(users.role), users.displayName);
}

export async function listAssignees(
  ctx: UserContext,
  input: {id: string},
): Promise<Page<Handler>> {
  const {centerId} = await getRequest(ctx, input);
  return {items: await possibleHandlers(ctx, centerId), nextCursor: null};
}
