import {randomInt, timingSafeEqual} from 'node:crypto';
import {
  codeMethod,
  type CodeMethod,
  type IssuedCode,
} from '@sanh/common/accounts/models';
import type {ErrorCode} from '@sanh/common/api/errors';
import {later, MINUTE} from '@sanh/common/rules/dates';
import {and, eq, gt, lte} from 'drizzle-orm';
import type {Context} from '../../platform/context';
import type {Transaction} from '../../platform/database/transaction';
import {queueDelivery} from '../../platform/delivery/deliveries';
import {ApiError} from '../../platform/errors';
import {countMessage} from '../limits/messageLimit';
import {lockUser, readUser} from '../profile';
import {users, type UserRow} from '../tables';
import {codeMessage, type CodePurpose} from './codeMessages';
import {oneTimeCodes} from './tables';
import {openTotpKey, stepOfCode} from './totp';

const CODE_LIFE = 5 * MINUTE;

/** Whose code it is, and a text that names the one act that it confirms. */
interface Binding {
  userId: string;
  boundTo: string;
}

interface CodeRequest extends Binding {
  purpose: CodePurpose;
  /** A factor that is being enrolled, in place of the user's own. */
  via?: Pick<UserRow, 'codeMethod' | 'phone'>;
}

/** Only `wrong` is a guess, and should cost an attempt. */
export type CodeOutcome = 'accepted' | 'wrong' | 'expired' | 'just_used';

export const codeErrors = {
  wrong: 'wrong_code',
  expired: 'code_expired',
  just_used: 'code_already_used',
} satisfies Record<Exclude<CodeOutcome, 'accepted'>, ErrorCode>;

const labelOf = ({userId, boundTo}: Binding): string =>
  `code ${userId} ${boundTo}`;

export function offeredMethods({sms, settings}: Context): CodeMethod[] {
  const offered = {totp: true, sms: sms !== null, email: settings.EMAIL_CODES};
  return codeMethod.options.filter(method => offered[method]);
}

/**
 * Starts the five minutes in which a code is taken, and sends one unless the
 * user has an authenticator app. It replaces any earlier code for that act.
 */
export async function issueCode(
  tx: Transaction,
  {purpose, via, ...binding}: CodeRequest,
): Promise<IssuedCode> {
  const user = {...(await readUser(tx, binding.userId)), ...via};
  const method = user.codeMethod;
  if (!method) throw new ApiError('enrolment_required');
  if (!offeredMethods(tx).includes(method)) {
    throw new ApiError('code_method_unavailable');
  }

  const code =
    method === 'totp' ? null : String(randomInt(1e6)).padStart(6, '0');
  const sealedCode = code ? tx.vault.seal(code, labelOf(binding)) : null;
  const expiresAt = later(tx.clock.now(), CODE_LIFE);
  await tx.db
    .insert(oneTimeCodes)
    .values({...binding, sealedCode, expiresAt})
    .onConflictDoUpdate({
      target: [oneTimeCodes.boundTo, oneTimeCodes.userId],
      set: {sealedCode, expiresAt},
    });
  const issued = {method, expiresAt: expiresAt.toISOString()};
  if (!code) return {...issued, sentTo: null, deliveryId: null};

  const phone = method === 'sms' ? user.phone : null;
  const to = phone ?? user.email;
  await countMessage(tx, purpose, to);
  const deliveryId = await queueDelivery(
    tx,
    {
      channel: phone ? 'sms' : 'email',
      to,
      ...codeMessage(purpose, code, user.language),
    },
    expiresAt,
  );
  return {...issued, sentTo: phone ? `•••${phone.slice(-3)}` : to, deliveryId};
}

async function spendTotpCode(
  tx: Transaction,
  {id, sealedTotpSecret, lastTotpStep}: UserRow,
  code: string,
): Promise<CodeOutcome> {
  if (!sealedTotpSecret) return 'expired';
  const key = openTotpKey(tx, id, sealedTotpSecret);
  const step = stepOfCode(key, code, tx.clock.now());
  if (step === null) return 'wrong';
  if (step <= lastTotpStep) return 'just_used';

  await tx.db.update(users).set({lastTotpStep: step}).where(eq(users.id, id));
  return 'accepted';
}

function compareCodes(sent: Buffer, typed: string): CodeOutcome {
  return timingSafeEqual(sent, Buffer.from(typed)) ? 'accepted' : 'wrong';
}

/**
 * Spends a six-digit code if it is right. A refusal is returned and not thrown,
 * so that the caller can commit its count of failures.
 */
export async function checkCode(
  tx: Transaction,
  {code, ...binding}: Binding & {code: string},
): Promise<CodeOutcome> {
  const bound = and(
    eq(oneTimeCodes.boundTo, binding.boundTo),
    eq(oneTimeCodes.userId, binding.userId),
  );
  const user = await lockUser(tx, binding.userId);
  const [issued] = await tx.db
    .select()
    .from(oneTimeCodes)
    .where(and(bound, gt(oneTimeCodes.expiresAt, tx.clock.now())));
  if (!issued) return 'expired';

  const outcome = issued.sealedCode
    ? compareCodes(tx.vault.open(issued.sealedCode, labelOf(binding)), code)
    : await spendTotpCode(tx, user, code);
  if (outcome === 'accepted') await tx.db.delete(oneTimeCodes).where(bound);
  return outcome;
}

export async function forgetExpiredCodes({db, clock}: Context): Promise<void> {
  await db.delete(oneTimeCodes).where(lte(oneTimeCodes.expiresAt, clock.now()));
}
