import {IDLE_LIMIT} from '@sanh/common/accounts/sessionEndpoints';
import {later} from '@sanh/common/rules/dates';
import {and, eq, gt, isNull, sql, type SQL, type SQLWrapper} from 'drizzle-orm';
import type {Context, Viewer} from '../../platform/context';
import {isAnyOf} from '../../platform/database/columns';
import {prepared} from '../../platform/database/connection';
import {sha256} from '../../platform/vault';
import {users} from '../tables';
import {signIns} from './tables';

const viewer = {
  id: users.id,
  signInId: signIns.id,
  role: users.role,
  tenantId: users.tenantId,
  centerIds: users.centerIds,
  language: users.language,
};

/** A sign-in that has had no touch since this time has ended. */
export function idleCutoff({clock}: Context): Date {
  return later(clock.now(), -IDLE_LIMIT);
}

/** Joins a sign-in to its user, as long as it has not ended. */
export function stillSignedIn(cutoff: Date | SQLWrapper): SQL | undefined {
  return and(
    eq(users.id, signIns.userId),
    isNull(users.disabledAt),
    gt(signIns.lastActiveAt, cutoff),
  );
}

const byAccessToken = prepared(db =>
  db
    .select({viewer, previousRefreshHash: signIns.previousRefreshHash})
    .from(signIns)
    .innerJoin(users, stillSignedIn(sql.placeholder('cutoff')))
    .where(
      and(
        eq(signIns.accessHash, sql.placeholder('hash')),
        gt(signIns.accessExpiresAt, sql.placeholder('now')),
      ),
    )
    .prepare('viewer_by_access_token'),
);

export async function findViewer(
  ctx: Context,
  accessToken: string,
): Promise<Viewer | undefined> {
  const hash = sha256(accessToken);
  const [row] = await byAccessToken(ctx.db).execute({
    hash,
    now: ctx.clock.now(),
    cutoff: idleCutoff(ctx),
  });
  if (row?.previousRefreshHash) {
    await ctx.db
      .update(signIns)
      .set({previousRefreshHash: null})
      .where(eq(signIns.accessHash, hash));
  }
  return row?.viewer;
}

/** By sign-in id, leaving out the sign-ins that have ended. */
export async function viewersOf(
  ctx: Context,
  signInIds: readonly string[],
): Promise<Map<string, Viewer>> {
  const rows = await ctx.db
    .select(viewer)
    .from(signIns)
    .innerJoin(users, stillSignedIn(idleCutoff(ctx)))
    .where(isAnyOf(signIns.id, signInIds));
  return new Map(rows.map(row => [row.signInId, row]));
}
