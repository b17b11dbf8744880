import {Secret, TOTP} from 'otpauth';

export const TOTP_STEP = TOTP.defaults.period * 1000;

/** What an authenticator app that holds this base32 secret shows at that time. */
export function totpCode(totpSecret: string, at: Date): string {
  return TOTP.generate({
    secret: Secret.fromBase32(totpSecret),
    timestamp: at.getTime(),
  });
}
