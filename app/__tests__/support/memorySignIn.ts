import {sessionEndpoints} from '@sanh/common/accounts/sessionEndpoints';
import {signInEndpoints} from '@sanh/common/accounts/signInEndpoints';
import {DEFAULT_TIME_ZONE, MINUTE} from '@sanh/common/rules/dates';
import {refusal} from './memoryClient';

/** Lets one user sign in to the in-memory client, which locks as the server does. */
export function allowSignIn(client, user, {password, code}) {
  let failures = 0;
  let lockedUntil = 0;
  let challengeEnd = 0;

  function check(right, otherwise) {
    if (!right && Date.now() >= lockedUntil && ++failures % 5 === 0) {
      lockedUntil = Date.now() + 15 * MINUTE;
    }
    if (Date.now() < lockedUntil) {
      throw refusal('account_locked', {
        lockedUntil: new Date(lockedUntil).toISOString(),
      });
    }
    if (!right) throw refusal(otherwise);
  }

  client.on(sessionEndpoints.me, user);
  client.on(sessionEndpoints.reportActivity, undefined);
  client.on(signInEndpoints.givePassword, input => {
    check(
      input.email === user.email && input.password === password,
      'wrong_credentials',
    );
    challengeEnd = Date.now() + 5 * MINUTE;
    const bySms = user.codeMethod === 'sms';
    return {
      challengeId: crypto.randomUUID(),
      method: user.codeMethod,
      sentTo: bySms ? '•••678' : null,
      deliveryId: bySms ? crypto.randomUUID() : null,
    };
  });
  client.on(signInEndpoints.giveCode, input => {
    if (Date.now() >= challengeEnd) throw refusal('code_expired');
    check(input.code === code, 'wrong_code');
    failures = 0;
    return {
      user,
      accessToken: `access ${user.id}`,
      refreshToken: 'refresh',
      timeZone: DEFAULT_TIME_ZONE,
    };
  });
}
