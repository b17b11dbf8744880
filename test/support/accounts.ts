import {randomUUID} from 'node:crypto';
import {accountEndpoints} from '@sanh/common/accounts/accountEndpoints';
import {invitationEndpoints} from '@sanh/common/accounts/enrolmentEndpoints';
import {signInEndpoints} from '@sanh/common/accounts/signInEndpoints';
import {TOTP_STEP, totpCode} from '../../dev/standIns/authenticator';
import {waitUntil} from '../../dev/waitUntil';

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

/** Goes through both steps of signing in, with an authenticator's code. */
export async function signInAs(server, {email, password, totpSecret}) {
  const {challengeId} = await server.call(signInEndpoints.givePassword, {
    email,
    password,
  });
  return server.call(signInEndpoints.giveCode, {
    challengeId,
    code: freshCode(server, {totpSecret}),
  });
}

/** Waits for the next mail or SMS to an address, and takes it out of the catcher. */
export function takeMessage({caught}, to) {
  return waitUntil(() => {
    const at = caught.findIndex(message => message.to === to);
    return at >= 0 && caught.splice(at, 1)[0];
  });
}

export const linkIn = ({text}) => /sanh:\/\/\S+/.exec(text)[0];

export const codeIn = ({text}) => /\b\d{6}\b/.exec(text)[0];

/** An account that has yet to enrol, with the `token` from its mail. */
export async function invite(server, inviter, fields = {}) {
  const account = await inviter.call(accountEndpoints.invite, {
    role: 'stakeholder',
    displayName: 'Đinh Gia Hân',
    email: `invited.${randomUUID().slice(0, 8)}@sanh.example`,
    ...fields,
  });
  return {
    ...account,
    token: linkIn(await takeMessage(server.mail, account.email)),
  };
}

/** Enrols an authenticator, and gives the login that results. */
export async function acceptInvitation(
  server,
  {token},
  password = 'một mật khẩu mới',
) {
  const {totp} = await server.call(invitationEndpoints.enrol, {
    token,
    method: 'totp',
  });
  const login = {password, totpSecret: totp.key};
  const {user} = await server.call(invitationEndpoints.accept, {
    token,
    password,
    code: freshCode(server, login),
  });
  return {...user, ...login};
}

let serial = 0;

/** What the tenant form and the operator's form send. */
export function legalDetails(fields = {}) {
  return {
    legalName: 'Công ty TNHH Trà Sen Tây Hồ',
    taxCode: `02${String(++serial).padStart(8, '0')}`,
    address: '5 Quảng An, Hà Nội',
    representative: 'Đặng Thu Thảo',
    representativeTitle: 'Giám đốc',
    ...fields,
  };
}
