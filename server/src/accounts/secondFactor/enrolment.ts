import type {
  Enrolment,
  FactorChoice,
} from '@sanh/common/accounts/enrolmentEndpoints';
import {HOUR, later} from '@sanh/common/rules/dates';
import {and, eq, gt, lt} from 'drizzle-orm';
import type {Context} from '../../platform/context';
import {
  transactThenRefuse,
  type Transaction,
} from '../../platform/database/transaction';
import {ApiError} from '../../platform/errors';
import type {SecondFactor} from '../credentials';
import {countMessage} from '../limits/messageLimit';
import {lockUser} from '../profile';
import type {UserRow} from '../tables';
import {checkCode, codeErrors, issueCode, type CodeOutcome} from './codes';
import {enrolments} from './tables';
import {newTotp, openTotpKey, sealTotpKey, stepOfCode} from './totp';

/** Long enough to install an authenticator app first. */
const ENROLMENT_LIFE = HOUR;
const MAX_FAILURES = 5;
const BOUND_TO = 'enrolment';

/** The caller holds the user's lock. */
export async function beginEnrolment(
  tx: Transaction,
  {id: userId, email}: UserRow,
  {method, phone}: FactorChoice,
): Promise<Enrolment> {
  const totp = method === 'totp' ? newTotp(email) : null;
  const chosen = {
    codeMethod: method,
    phone: (method === 'sms' && phone) || null,
    sealedTotpSecret: totp && sealTotpKey(tx, userId, totp.key),
    failures: 0,
    expiresAt: later(tx.clock.now(), ENROLMENT_LIFE),
  };
  await tx.db
    .insert(enrolments)
    .values({userId, ...chosen})
    .onConflictDoUpdate({target: enrolments.userId, set: chosen});
  if (totp) {
    const expiresAt = chosen.expiresAt.toISOString();
    return {method, expiresAt, sentTo: null, deliveryId: null, totp};
  }

  // By user as well as by number, since the user may name any number.
  await countMessage(tx, 'enrolment', userId);
  const issued = await issueCode(tx, {
    userId,
    purpose: 'enrolment',
    boundTo: BOUND_TO,
    via: chosen,
  });
  return {...issued, totp};
}

async function checkProof(
  tx: Transaction,
  {userId, sealedTotpSecret}: typeof enrolments.$inferSelect,
  code: string,
): Promise<{outcome: CodeOutcome; lastTotpStep: number}> {
  if (!sealedTotpSecret) {
    const outcome = await checkCode(tx, {userId, boundTo: BOUND_TO, code});
    return {outcome, lastTotpStep: 0};
  }
  const key = openTotpKey(tx, userId, sealedTotpSecret);
  const step = stepOfCode(key, code, tx.clock.now());
  return {
    outcome: step === null ? 'wrong' : 'accepted',
    lastTotpStep: step ?? 0,
  };
}

/**
 * Hands the chosen factor to `adopt` if the code proves it. A wrong code is
 * counted, and committed, before it is refused.
 */
export function finishEnrolment<Ctx extends Context, Result>(
  ctx: Ctx,
  {userId, code}: {userId: string; code: string},
  adopt: (tx: Transaction<Ctx>, factor: SecondFactor) => Promise<Result>,
): Promise<Result> {
  const ofUser = eq(enrolments.userId, userId);
  return transactThenRefuse<Ctx, Result>(ctx, async tx => {
    await lockUser(tx, userId);
    const [chosen] = await tx.db
      .select()
      .from(enrolments)
      .where(
        and(
          ofUser,
          gt(enrolments.expiresAt, tx.clock.now()),
          lt(enrolments.failures, MAX_FAILURES),
        ),
      );
    if (!chosen) return new ApiError('code_expired');

    const {outcome, lastTotpStep} = await checkProof(tx, chosen, code);
    const {codeMethod, phone, sealedTotpSecret, failures} = chosen;
    if (outcome === 'accepted') {
      return adopt(tx, {codeMethod, phone, sealedTotpSecret, lastTotpStep});
    }

    if (outcome === 'wrong') {
      await tx.db
        .update(enrolments)
        .set({failures: failures + 1})
        .where(ofUser);
    }
    return new ApiError(codeErrors[outcome]);
  });
}
