import {
  invitationEndpoints,
  secondFactorEndpoints,
} from '@sanh/common/accounts/enrolmentEndpoints';
import {passwordEndpoints} from '@sanh/common/accounts/passwordEndpoints';
import {sessionEndpoints} from '@sanh/common/accounts/sessionEndpoints';
import {signInEndpoints} from '@sanh/common/accounts/signInEndpoints';
import {HOUR} from '@sanh/common/rules/dates';
import {resetMailJob} from '@sanh/server/accounts/passwords/resetPassword';
import {describe, expect, test} from 'vitest';
import {totpCode} from '../../../dev/standIns/authenticator';
import {
  freshCode,
  invite,
  linkIn,
  signInAs,
  takeMessage,
} from '../../support/accounts';
import {actAs, addUser} from '../../support/actors';
import {serverForFile} from '../../support/testServer';

const server = await serverForFile({EMAIL_CODES: 'true'});
const password = 'một mật khẩu mới';
const {me} = sessionEndpoints;

async function onAnotherPhone(user) {
  const phone = actAs(server, user);
  await phone.call(me);
  return phone;
}

describe('a forgotten password', () => {
  const ask = email => server.call(passwordEndpoints.askForReset, {email});
  const reset = token =>
    server.call(passwordEndpoints.reset, {token, password});

  async function mailFor({email}) {
    await ask(email);
    return takeMessage(server.mail, email);
  }

  test('is reset once, ending every sign-in and keeping the second factor', async () => {
    const user = await addUser(server, 'staff');
    await user.call(me);
    const {challengeId} = await server.call(signInEndpoints.givePassword, {
      email: user.email,
      password: user.password,
    });
    const token = linkIn(await mailFor(user));
    await reset(token);

    await expect(reset(token)).rejects.toMatchObject({code: 'link_expired'});
    await expect(user.call(me)).rejects.toMatchObject({status: 401});
    await expect(
      server.call(signInEndpoints.giveCode, {
        challengeId,
        code: freshCode(server, user),
      }),
    ).rejects.toMatchObject({code: 'code_expired'});
    await expect(signInAs(server, user)).rejects.toMatchObject({status: 401});
    expect((await signInAs(server, {...user, password})).user.id).toBe(user.id);
  });

  test('has a link that lasts an hour and cannot enrol a factor', async () => {
    const token = linkIn(await mailFor(await addUser(server, 'staff')));
    await expect(
      server.call(invitationEndpoints.enrol, {token, method: 'totp'}),
    ).rejects.toMatchObject({code: 'link_expired'});
    server.clock.advance(HOUR);
    await expect(reset(token)).rejects.toMatchObject({code: 'link_expired'});
  });

  test('is not reset by mail for a user whose codes come by mail', async () => {
    const {text} = await mailFor(
      await addUser(server, 'staff', {codeMethod: 'email'}),
    );
    expect(text).toContain('Ask management');
    expect(text).not.toContain('sanh://');
  });

  test('leaves a pending invitation alone', async () => {
    const {id, email, token} = await invite(
      server,
      await addUser(server, 'executive'),
    );
    await resetMailJob.run(server.ctx, id);
    expect(await server.call(invitationEndpoints.open, {token})).toMatchObject({
      email,
    });
  });

  test('gets the same answers and limit for any address', async () => {
    for (const email of [
      (await addUser(server, 'staff')).email,
      'nobody@sanh.example',
    ]) {
      const answers = await Promise.all(
        [1, 2, 3, 4].map(() =>
          ask(email).then(
            () => 204,
            ({status}) => status,
          ),
        ),
      );
      expect(answers.sort()).toEqual([204, 204, 204, 429]);
    }
  });
});

describe('in Settings', () => {
  test('a new password ends only the other sign-ins', async () => {
    const user = await addUser(server, 'staff');
    const other = await onAnotherPhone(user);
    await user.call(passwordEndpoints.change, {
      currentPassword: user.password,
      password,
    });

    await user.call(me);
    await expect(other.call(me)).rejects.toMatchObject({status: 401});
    expect((await signInAs(server, {...user, password})).user.id).toBe(user.id);
  });

  test('wrong current passwords run into the lockout', async () => {
    const user = await addUser(server, 'staff');
    const guess = {currentPassword: 'a guess', password, method: 'totp'};
    for (let tries = 0; tries < 4; tries++) {
      await expect(
        user.call(passwordEndpoints.change, guess),
      ).rejects.toMatchObject({status: 422, code: 'wrong_password'});
    }
    await expect(
      user.call(secondFactorEndpoints.enrol, guess),
    ).rejects.toMatchObject({status: 423});
    await expect(
      user.call(passwordEndpoints.change, {
        currentPassword: user.password,
        password,
      }),
    ).rejects.toMatchObject({status: 423});
  });

  test('the old second factor holds until the new one is proved', async () => {
    const user = await addUser(server, 'staff');
    const other = await onAnotherPhone(user);
    const {totp} = await user.call(secondFactorEndpoints.enrol, {
      currentPassword: user.password,
      method: 'totp',
    });
    await signInAs(server, user);

    await user.call(secondFactorEndpoints.confirm, {
      code: totpCode(totp.key, server.clock.now()),
    });
    await user.call(me);
    await expect(other.call(me)).rejects.toMatchObject({status: 401});
    await expect(signInAs(server, user)).rejects.toMatchObject({
      code: 'wrong_code',
    });
    await signInAs(server, {...user, totpSecret: totp.key});
  });
});
