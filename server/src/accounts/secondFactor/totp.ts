import {Secret, TOTP} from 'otpauth';
import type {Context} from '../../platform/context';

const labelOf = (userId: string): string => `totp secret ${userId}`;

/** `key` is the secret in base32, as an authenticator app takes it. */
export function newTotp(email: string): {key: string; uri: string} {
  // Authenticator apps differ in how they show a link's diacritics.
  const totp = new TOTP({issuer: 'Sanh', label: email});
  return {key: totp.secret.base32, uri: totp.toString()};
}

export function sealTotpKey(
  {vault}: Context,
  userId: string,
  key: string,
): Buffer {
  return vault.seal(key, labelOf(userId));
}

export function openTotpKey(
  {vault}: Context,
  userId: string,
  sealed: Buffer,
): string {
  return vault.open(sealed, labelOf(userId)).toString();
}

/** The 30-second step whose code this is, within one step of `at`. */
export function stepOfCode(key: string, code: string, at: Date): number | null {
  const timestamp = at.getTime();
  const drift = TOTP.validate({
    secret: Secret.fromBase32(key),
    token: code,
    timestamp,
    window: 1,
  });
  return drift === null ? null : TOTP.counter({timestamp}) + drift;
}
