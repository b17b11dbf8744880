import {sessionEndpoints} from '@sanh/common/accounts/sessionEndpoints';
import {signInEndpoints as api} from '@sanh/common/accounts/signInEndpoints';
import {deliveryEndpoints} from '@sanh/common/api/deliveryEndpoints';
import {later, MINUTE} from '@sanh/common/rules/dates';
import {reserveAttempt} from '@sanh/server/accounts/limits/lockout';
import {expect, onTestFinished, test} from 'vitest';
import {freshCode, wrongCode} from '../../support/accounts';
import {addUser} from '../../support/actors';
import {callsTo, serverForFile} from '../../support/testServer';

const server = await serverForFile();
server.clock.set('2027-01-07T03:00:00Z');

const givePassword = ({email, password}) =>
  server.call(api.givePassword, {email, password});
const giveCode = ({challengeId}, code) =>
  server.call(api.giveCode, {challengeId, code});
const guess = ({email}) =>
  givePassword({email, password: 'a guess'}).catch(({status, body}) => ({
    status,
    ...body,
  }));

async function guesses(user, count) {
  const answers = [];
  while (answers.length < count) answers.push(await guess(user));
  return answers;
}

test('a password and then a code sign a user in', async () => {
  const user = await addUser(server, 'staff');
  const challenge = await givePassword({
    email: ` ${user.email.toUpperCase()} `,
    password: user.password.normalize('NFD'),
  });
  expect(challenge).toMatchObject({method: 'totp', deliveryId: null});

  const {accessToken} = await giveCode(challenge, freshCode(server, user));
  const phone = callsTo(server.url, () => ({
    authorization: `Bearer ${accessToken}`,
  }));
  expect(await phone.call(sessionEndpoints.me)).toMatchObject({
    id: user.id,
    mfaEnabled: true,
  });
  await expect(
    giveCode(challenge, freshCode(server, user)),
  ).rejects.toMatchObject({code: 'code_expired'});
});

test('the fifth failure locks the account for 15 minutes', async () => {
  const user = await addUser(server, 'staff');
  const lockedUntil = later(server.clock.now(), 15 * MINUTE).toISOString();
  const answers = await guesses(user, 5);
  expect(answers.map(({status}) => status)).toEqual([401, 401, 401, 401, 423]);
  expect(answers[0].message).toBe('Email or password incorrect');
  expect(answers[4].lockedUntil).toBe(lockedUntil);

  server.clock.advance(15 * MINUTE - 1);
  await expect(givePassword(user)).rejects.toMatchObject({
    status: 423,
    lockedUntil,
  });
  server.clock.advance(1);
  expect((await guesses(user, 4)).at(-1).status).toBe(401);
  await givePassword(user);
});

test('an unknown address gets the same answers as a known one', async () => {
  const known = await addUser(server, 'staff');
  expect(await guesses({email: 'nobody@sanh.example'}, 6)).toEqual(
    await guesses(known, 6),
  );
});

test('of 50 parallel wrong passwords, 5 are evaluated', async () => {
  const fifty = make => Array.from({length: 50}, make);
  const user = await addUser(server, 'staff');
  const statuses = (await Promise.all(fifty(() => guess(user)))).map(
    ({status}) => status,
  );
  expect(statuses.sort()).toEqual([
    ...Array(4).fill(401),
    ...Array(46).fill(423),
  ]);

  const reservations = await Promise.allSettled(
    fifty(() => reserveAttempt(server.ctx, 'fifty@sanh.example')),
  );
  expect(
    reservations.filter(({status}) => status === 'fulfilled'),
  ).toHaveLength(5);
});

test('wrong codes count too, and a right password resets nothing', async () => {
  const user = await addUser(server, 'staff');
  const guessCode = async () =>
    giveCode(await givePassword(user), wrongCode(server, user));
  await guesses(user, 3);
  await expect(guessCode()).rejects.toMatchObject({
    status: 422,
    code: 'wrong_code',
  });
  const challenge = await givePassword(user);
  await expect(guessCode()).rejects.toMatchObject({status: 423});
  await expect(
    giveCode(challenge, freshCode(server, user)),
  ).rejects.toMatchObject({status: 423});
});

test('a completed sign-in resets the count', async () => {
  const user = await addUser(server, 'staff');
  await guesses(user, 4);
  await giveCode(await givePassword(user), freshCode(server, user));
  expect((await guesses(user, 4)).at(-1).status).toBe(401);
});

test('a code that was just used says so and costs no attempt', async () => {
  const user = await addUser(server, 'staff');
  const code = freshCode(server, user);
  await giveCode(await givePassword(user), code);

  const challenge = await givePassword(user);
  for (let tries = 0; tries < 6; tries++) {
    await expect(giveCode(challenge, code)).rejects.toMatchObject({
      code: 'code_already_used',
    });
  }
  await giveCode(challenge, freshCode(server, user));
});

test('a challenge lasts five minutes', async () => {
  const user = await addUser(server, 'staff');
  const challenge = await givePassword(user);
  server.clock.advance(4.5 * MINUTE);
  await expect(
    giveCode(challenge, freshCode(server, user)),
  ).rejects.toMatchObject({code: 'code_expired'});
});

test('an SMS code signs in, and is not reported as sent while the gateway is down', async () => {
  const user = await addUser(server, 'staff', {
    codeMethod: 'sms',
    phone: '+84912345678',
    language: 'vi',
  });
  const statusOf = async ({deliveryId}) =>
    (await server.call(deliveryEndpoints.get, {id: deliveryId})).status;

  const challenge = await givePassword(user);
  expect(challenge).toMatchObject({method: 'sms', sentTo: '•••678'});
  await expect.poll(() => statusOf(challenge)).toBe('sent');
  const {to, text} = server.sms.caught.at(-1);
  expect(to).toBe(user.phone);
  expect(text).toContain('để đăng nhập');
  await giveCode(challenge, /\d{6}/.exec(text)[0]);

  server.sms.failing = true;
  onTestFinished(() => void (server.sms.failing = false));
  const unsent = await givePassword(user);
  await expect.poll(() => statusOf(unsent)).toBe('retrying');
});

test.each([
  ['has no second factor', {codeMethod: null}, 'enrolment_required'],
  ['is disabled', {disabledAt: new Date(0)}, 'wrong_credentials'],
  [
    'has e-mailed codes, which are off',
    {codeMethod: 'email'},
    'code_method_unavailable',
  ],
])('a user who %s gets no challenge', async (_, fields, code) => {
  const user = await addUser(server, 'staff', fields);
  await expect(givePassword(user)).rejects.toMatchObject({code});
});
