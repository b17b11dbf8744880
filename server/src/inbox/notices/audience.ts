import type {Topic} from '@sanh/common/api/live';
import type {Notice} from '@sanh/common/inbox/endpoints';
import {eq, sql, type SQL, type SQLWrapper} from 'drizzle-orm';
import {signIns} from '../../accounts/sessions/tables';
import {tenants, users} from '../../accounts/tables';
import {tenantCenterIds, viewerCenterIds} from '../../accounts/tenantCenters';
import type {Context, UserContext} from '../../platform/context';
import {announce} from '../../platform/liveEvents';
import {notices} from './tables';

type Operands<Name extends string> = Record<Name, SQLWrapper | string>;

/** Role and center must both match, and an empty list matches all. Executives read everything. */
function addresses(
  {roles, centerIds}: Operands<'roles' | 'centerIds'>,
  reader: Operands<'role' | 'centerIds'>,
): SQL {
  return sql`(${reader.role} = 'executive' or (
    (${roles} = '{}' or ${reader.role} = any(${roles})) and
    (${centerIds} = '{}' or ${centerIds} && ${reader.centerIds})
  ))`;
}

/** In a query on `notices`: those addressed to the viewer, and their own. */
export function mayReadNotice(ctx: UserContext): SQL {
  const {id, role} = ctx.viewer;
  return sql`(${addresses(notices, {role, centerIds: viewerCenterIds(ctx)})} or ${eq(notices.authorId, id)})`;
}

/** Has the open apps of an audience refetch a topic. */
export async function announceToAudience(
  ctx: Context,
  topic: Topic,
  {roles, centerIds}: Notice['audience'],
): Promise<void> {
  const isAddressed = addresses(
    {
      roles: sql`${sql.param(roles)}::text[]`,
      centerIds: sql`${sql.param(centerIds)}::uuid[]`,
    },
    {
      role: users.role,
      centerIds: sql`(${users.centerIds} || ${tenantCenterIds(ctx)})`,
    },
  );
  const signedIn = await ctx.db
    .selectDistinct({onlyUserId: users.id})
    .from(signIns)
    .innerJoin(users, eq(users.id, signIns.userId))
    .leftJoin(tenants, eq(tenants.id, users.tenantId))
    .where(isAddressed);
  for (const reader of signedIn) await announce(ctx, topic, reader);
}
