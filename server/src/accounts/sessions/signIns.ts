import {randomUUID} from 'node:crypto';
import type {Session, Tokens} from '@sanh/common/accounts/sessionEndpoints';
import * as field from '@sanh/common/api/fields';
import {later, MINUTE} from '@sanh/common/rules/dates';
import {and, eq, lt, lte, or} from 'drizzle-orm';
import type {Context, UserContext} from '../../platform/context';
import {ApiError} from '../../platform/errors';
import {randomToken, sha256} from '../../platform/vault';
import {presentProfile} from '../profile';
import {users, type UserRow} from '../tables';
import {signIns} from './tables';
import {idleCutoff, stillSignedIn} from './viewers';

const ACCESS_TOKEN_LIFE = 15 * MINUTE;

type StoredTokens = Pick<
  typeof signIns.$inferInsert,
  'accessHash' | 'accessExpiresAt' | 'refreshHash'
>;

/** A refresh token names its sign-in, so that a spent one is recognised. */
function mintTokens(
  {clock}: Context,
  signInId: string,
): [Tokens, StoredTokens] {
  const accessToken = randomToken();
  const refreshToken = `${signInId}.${randomToken()}`;
  return [
    {accessToken, refreshToken},
    {
      accessHash: sha256(accessToken),
      accessExpiresAt: later(clock.now(), ACCESS_TOKEN_LIFE),
      refreshHash: sha256(refreshToken),
    },
  ];
}

/** For a user who has just proved both factors. */
export async function startSignIn(
  ctx: Context,
  user: UserRow,
): Promise<Session> {
  const id = randomUUID();
  const [tokens, stored] = mintTokens(ctx, id);
  await ctx.db
    .insert(signIns)
    .values({id, userId: user.id, lastActiveAt: ctx.clock.now(), ...stored});
  return {
    ...tokens,
    user: await presentProfile(ctx, user),
    timeZone: ctx.settings.TIME_ZONE,
  };
}

export async function refreshSignIn(
  ctx: Context,
  {refreshToken}: {refreshToken: string},
): Promise<Tokens> {
  const id = field.id.safeParse(refreshToken.split('.')[0]).data;
  if (!id) throw new ApiError('unauthenticated');

  const hash = sha256(refreshToken);
  const [tokens, stored] = mintTokens(ctx, id);
  const [refreshed] = await ctx.db
    .update(signIns)
    .set({...stored, previousRefreshHash: hash})
    .from(users)
    .where(
      and(
        eq(signIns.id, id),
        stillSignedIn(idleCutoff(ctx)),
        or(
          eq(signIns.refreshHash, hash),
          eq(signIns.previousRefreshHash, hash),
        ),
      ),
    )
    .returning({id: signIns.id});
  if (refreshed) return tokens;

  // Either the sign-in has ended or a spent token was copied. Both finish it.
  await ctx.db.delete(signIns).where(eq(signIns.id, id));
  throw new ApiError('unauthenticated');
}

export async function reportActivity(
  {db, clock, viewer}: UserContext,
  {idleMs}: {idleMs: number},
): Promise<void> {
  const lastActiveAt = later(clock.now(), -idleMs);
  await db
    .update(signIns)
    .set({lastActiveAt})
    .where(
      and(
        eq(signIns.id, viewer.signInId),
        lt(signIns.lastActiveAt, lastActiveAt),
      ),
    );
}

export async function signOut({db, viewer}: UserContext): Promise<void> {
  await db.delete(signIns).where(eq(signIns.id, viewer.signInId));
}

export async function forgetIdleSignIns(ctx: Context): Promise<void> {
  await ctx.db
    .delete(signIns)
    .where(lte(signIns.lastActiveAt, idleCutoff(ctx)));
}
