import type {CheckedInputOf} from '@sanh/common/api/endpoint';
import type {Signature} from '@sanh/common/leases/models';
import {consentText, MAX_WRONG_CODES} from '@sanh/common/leases/rules';
import type {signingEndpoints} from '@sanh/common/leases/signingEndpoints';
import {readUser} from '../../accounts/profile';
import {checkCode, codeErrors} from '../../accounts/secondFactor/codes';
import type {UserContext} from '../../platform/context';
import {transactThenRefuse} from '../../platform/database/transaction';
import {ApiError} from '../../platform/errors';
import {requirePrintable} from '../../platform/printable';
import {
  lockLease,
  recordAction,
  saveLease,
  type LeaseTransaction,
} from '../changeLease';
import {news, tell} from '../notifications';
import {presentSignature} from '../reading/readRounds';
import type {LeaseRow, SignatureRow} from '../tables';
import {completeRound, latestRound} from './rounds';
import {
  codeBinding,
  ownSignature,
  requireTurn,
  saveSignature,
} from './signatures';
import {addSignedCopy} from './signedCopy';

type Signing = CheckedInputOf<typeof signingEndpoints.sign>;

async function countWrongCode(
  tx: LeaseTransaction,
  lease: LeaseRow,
  signature: SignatureRow,
  sentBy: string,
): Promise<ApiError> {
  const {roundId, signerName} = signature;
  const wrongCodes = signature.wrongCodes + 1;
  const attemptsLeft = MAX_WRONG_CODES - wrongCodes;
  if (attemptsLeft > 0) {
    await saveSignature(tx, signature, {wrongCodes});
    await recordAction(tx, lease, 'lease.wrong_code', {roundId});
  } else {
    await saveSignature(tx, signature, {wrongCodes, state: 'pending'});
    await recordAction(tx, lease, 'lease.blocked', {roundId});
    await tell(
      tx,
      lease,
      [{staffOfCenter: lease.centerId}, {userIds: [sentBy], seeing: lease}],
      news.blocked(signerName),
    );
  }
  return new ApiError('wrong_code', {attemptsLeft});
}

async function passOn(tx: LeaseTransaction, lease: LeaseRow): Promise<void> {
  const round = await latestRound(tx, lease);
  const nextSignerId = round.signatures.find(
    row => !row.signedAt,
  )?.signerUserId;
  if (nextSignerId) {
    await saveLease(tx, lease, {nextSignerId}, 'lease.signed', {
      roundId: round.id,
    });
    await tell(
      tx,
      lease,
      [{userIds: [nextSignerId], seeing: lease}],
      news.pleaseCountersign,
    );
  } else {
    await addSignedCopy(tx, lease, round);
    await completeRound(tx, lease, round, 'lease.countersigned');
  }
}

async function trySigning(
  tx: LeaseTransaction,
  {id, version, sha256, typedName, code, deviceId}: Signing,
): Promise<Signature | ApiError> {
  const lease = await lockLease(tx, id);
  const round = await latestRound(tx, lease);
  const signature = ownSignature(tx, round);
  // An uploaded contract keeps its hash when it is sent again with other annexes.
  const sawEarlierRound =
    version !== undefined && version <= round.leaseVersion;
  if (sha256 !== signature.sha256 || sawEarlierRound) {
    throw new ApiError('lease_changed');
  }
  if (signature.signedAt) return presentSignature(signature, round);

  requireTurn(lease, signature);
  requirePrintable({typedName, deviceId});
  const outcome = await checkCode(tx, {...codeBinding(signature), code});
  if (outcome === 'wrong') {
    return countWrongCode(tx, lease, signature, round.sentBy);
  }
  if (outcome !== 'accepted') return new ApiError(codeErrors[outcome]);

  const {codeMethod, email} = await readUser(tx, tx.viewer.id);
  const signed = await saveSignature(tx, signature, {
    state: 'signed',
    signedAt: tx.clock.now(),
    signerEmail: email,
    typedName,
    consentText: `${consentText.vi}\n${consentText.en}`,
    codeMethod,
    deviceId,
    ip: tx.ip,
  });
  await passOn(tx, lease);
  return presentSignature(signed, round);
}

export function signLease(
  ctx: UserContext,
  input: Signing,
): Promise<Signature> {
  return transactThenRefuse(ctx, tx => trySigning(tx, input));
}
