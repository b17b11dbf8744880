import type {
  Account,
  accountEndpoints,
} from '@sanh/common/accounts/accountEndpoints';
import type {AccountStatus} from '@sanh/common/accounts/models';
import type {CheckedInputOf} from '@sanh/common/api/endpoint';
import type {Page} from '@sanh/common/api/paging';
import {and, eq, gt, sql, type SQL} from 'drizzle-orm';
import type {UserContext} from '../../platform/context';
import {holdsAnyOf, isAmong} from '../../platform/database/columns';
import {
  mapPage,
  narrow,
  only,
  readPage,
  type Window,
} from '../../platform/database/paging';
import {hasWords} from '../../platform/database/textSearch';
import {found} from '../../platform/errors';
import {lockouts} from '../limits/tables';
import {accountLinks} from '../links/tables';
import {presentUser} from '../profile';
import {tenants, users, type UserRow} from '../tables';
import {tenantIdsIn} from '../tenants/tenantScope';

interface AccountRow {
  user: UserRow;
  tenantName: string | null;
  lockedUntil: Date | null;
  invitation: {expiresAt: Date; deliveryId: string} | null;
}

/** Staff see the kinds of account that they invite, in their own centers. */
function accountInScope(ctx: UserContext): SQL {
  const {db, viewer} = ctx;
  if (viewer.role === 'executive') return sql`true`;
  if (viewer.role !== 'staff') return sql`false`;

  const stakeholders = db
    .select({id: users.id})
    .from(users)
    .where(
      and(
        eq(users.role, 'stakeholder'),
        holdsAnyOf(users.centerIds, viewer.centerIds),
      ),
    );
  const tenantUsers = db
    .select({id: users.id})
    .from(users)
    .where(isAmong(users.tenantId, tenantIdsIn(ctx, viewer.centerIds)));
  return isAmong(users.id, stakeholders.unionAll(tenantUsers));
}

function selectAccounts(
  ctx: UserContext,
  {after, order, limit}: Window,
): Promise<AccountRow[]> {
  const now = ctx.clock.now();
  return ctx.db
    .select({
      user: users,
      tenantName: tenants.legalName,
      lockedUntil: lockouts.lockedUntil,
      invitation: {
        expiresAt: accountLinks.expiresAt,
        deliveryId: accountLinks.deliveryId,
      },
    })
    .from(users)
    .leftJoin(tenants, eq(tenants.id, users.tenantId))
    .leftJoin(
      lockouts,
      and(eq(lockouts.email, users.email), gt(lockouts.lockedUntil, now)),
    )
    .leftJoin(
      accountLinks,
      and(
        eq(accountLinks.userId, users.id),
        eq(accountLinks.kind, 'invitation'),
        gt(accountLinks.expiresAt, now),
      ),
    )
    .where(and(accountInScope(ctx), after))
    .orderBy(...order)
    .limit(limit);
}

function statusOf({user, lockedUntil}: AccountRow): AccountStatus {
  if (user.disabledAt) return 'disabled';
  if (!user.codeMethod) return 'invited';
  return lockedUntil ? 'locked' : 'active';
}

function presentAccount(row: AccountRow): Account {
  const {user, tenantName, lockedUntil, invitation} = row;
  return {
    ...presentUser(user),
    tenantName,
    status: statusOf(row),
    lockedUntil: lockedUntil && lockedUntil.toISOString(),
    invitation: invitation && {
      ...invitation,
      expiresAt: invitation.expiresAt.toISOString(),
    },
  };
}

export async function getAccount(
  ctx: UserContext,
  {id}: {id: string},
): Promise<Account> {
  return presentAccount(
    found(await selectAccounts(ctx, only(eq(users.id, id)))),
  );
}

export async function listAccounts(
  ctx: UserContext,
  {
    query,
    role,
    tenantId,
    ...page
  }: CheckedInputOf<typeof accountEndpoints.list>,
): Promise<Page<Account>> {
  const wanted = and(
    hasWords(users.searchText, query),
    role && eq(users.role, role),
    tenantId ? eq(users.tenantId, tenantId) : undefined,
  );
  const rows = await readPage(page, {
    by: [users.createdAt, users.id],
    select: window => selectAccounts(ctx, narrow(window, wanted)),
    keyOf: ({user}) => [user.createdAt, user.id],
  });
  return mapPage(rows, presentAccount);
}
