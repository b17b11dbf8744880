import {randomInt} from 'node:crypto';
import {
  TOKEN_ALPHABET,
  TOKEN_LENGTH,
  type LinkKind,
} from '@sanh/common/accounts/links';
import {DAY, HOUR, later} from '@sanh/common/rules/dates';
import {formatZonedDateTime} from '@sanh/common/rules/format';
import {and, eq, gt} from 'drizzle-orm';
import type {Context} from '../../platform/context';
import type {Transaction} from '../../platform/database/transaction';
import {queueDelivery} from '../../platform/delivery/deliveries';
import {ApiError} from '../../platform/errors';
import {sha256} from '../../platform/vault';
import {lockUser} from '../profile';
import {users, type UserRow} from '../tables';
import {linkMail} from './linkMails';
import {accountLinks} from './tables';

const lifeOf: Record<LinkKind, number> = {invitation: 7 * DAY, reset: HOUR};

/** Voids the user's earlier link. The token that it returns is for them alone. */
export async function mailLink(
  tx: Transaction,
  user: UserRow,
  kind: LinkKind,
): Promise<string> {
  const token = Array.from({length: TOKEN_LENGTH}, () =>
    TOKEN_ALPHABET.charAt(randomInt(TOKEN_ALPHABET.length)),
  ).join('');
  const expiresAt = later(tx.clock.now(), lifeOf[kind]);
  const until = formatZonedDateTime(expiresAt, tx.settings.TIME_ZONE);
  const deliveryId = await queueDelivery(
    tx,
    {channel: 'email', ...linkMail(user, {kind, token, until})},
    expiresAt,
  );

  const link = {kind, tokenHash: sha256(token), deliveryId, expiresAt};
  await tx.db
    .insert(accountLinks)
    .values({userId: user.id, ...link})
    .onConflictDoUpdate({target: accountLinks.userId, set: link});
  return token;
}

export async function holderOfLink(
  {db, clock}: Context,
  kind: LinkKind,
  token: string,
): Promise<UserRow> {
  const [link] = await db
    .select({user: users})
    .from(accountLinks)
    .innerJoin(users, eq(users.id, accountLinks.userId))
    .where(
      and(
        eq(accountLinks.tokenHash, sha256(token)),
        eq(accountLinks.kind, kind),
        gt(accountLinks.expiresAt, clock.now()),
      ),
    );
  if (!link) throw new ApiError('link_expired');
  return link.user;
}

/** Reads the link again under the lock, since another call may have spent it. */
export async function lockHolderOfLink(
  tx: Transaction,
  kind: LinkKind,
  token: string,
): Promise<UserRow> {
  await lockUser(tx, (await holderOfLink(tx, kind, token)).id);
  return holderOfLink(tx, kind, token);
}
