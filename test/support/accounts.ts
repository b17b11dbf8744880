import {TOTP_STEP, totpCode} from '../../dev/standIns/authenticator';

/** Moves the server's clock on one step, and gives a code that is not yet used. */
export function freshCode(server, {totpSecret}) {
  server.clock.advance(TOTP_STEP);
  return totpCode(totpSecret, server.clock.now());
}

/** Six digits that the user's authenticator shows at no step near the present. */
export function wrongCode(server, {totpSecret}) {
  const near = [-2, -1, 0, 1, 2].map(steps =>
    totpCode(totpSecret, new Date(+server.clock.now() + steps * TOTP_STEP)),
  );
  return [...'012345']
    .map(digit => digit.repeat(6))
    .find(code => !near.includes(code));
}
