import type {CheckedInputOf} from '@sanh/common/api/endpoint';
import type {Page} from '@sanh/common/api/paging';
import type {leaseEndpoints} from '@sanh/common/leases/endpoints';
import {
  draftActions,
  historyEntry,
  type HistoryEntry,
  type Lease,
} from '@sanh/common/leases/models';
import {
  and,
  eq,
  inArray,
  isNull,
  notInArray,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import {users} from '../../accounts/tables';
import type {UserContext} from '../../platform/context';
import {mapPage, readPage} from '../../platform/database/paging';
import {auditLog} from '../../platform/tables';
import {getLease} from './getLease';

/** Leaves out the drafting, and the rounds that this user may not see. */
function isForTenant({rounds}: Lease): SQL | undefined {
  const roundId = sql`${auditLog.details} ->> 'roundId'`;
  return and(
    notInArray(auditLog.action, [...draftActions]),
    or(
      isNull(roundId),
      inArray(
        roundId,
        rounds.map(round => round.id),
      ),
    ),
  );
}

export async function listHistory(
  ctx: UserContext,
  {id, ...request}: CheckedInputOf<typeof leaseEndpoints.history>,
): Promise<Page<HistoryEntry>> {
  const lease = await getLease(ctx, {id});
  const shown = ctx.viewer.role === 'tenant' ? isForTenant(lease) : undefined;
  const page = await readPage(request, {
    by: [auditLog.at, auditLog.id],
    select: ({after, order, limit}) =>
      ctx.db
        .select({entry: auditLog, actorName: users.displayName})
        .from(auditLog)
        .leftJoin(users, eq(users.id, auditLog.userId))
        .where(and(eq(auditLog.entityId, id), shown, after))
        .orderBy(...order)
        .limit(limit),
    keyOf: ({entry}) => [entry.at, entry.id],
  });
  return mapPage(page, ({entry, actorName}) =>
    historyEntry.parse({
      ...entry.details,
      ...entry,
      actorName,
      at: entry.at.toISOString(),
    }),
  );
}
