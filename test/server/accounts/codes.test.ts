import {later, MINUTE} from '@sanh/common/rules/dates';
import {checkCode, issueCode} from '@sanh/server/accounts/secondFactor/codes';
import {oneTimeCodes} from '@sanh/server/accounts/secondFactor/tables';
import {stepOfCode} from '@sanh/server/accounts/secondFactor/totp';
import {transact} from '@sanh/server/platform/database/transaction';
import {eq} from 'drizzle-orm';
import {expect, test} from 'vitest';
import {TOTP_STEP, totpCode} from '../../../dev/standIns/authenticator';
import {codeIn, freshCode, takeMessage} from '../../support/accounts';
import {addUser} from '../../support/actors';
import {serverForFile} from '../../support/testServer';

const server = await serverForFile({EMAIL_CODES: 'true'});
server.clock.set('2027-01-07T03:00:00Z');

const issue = ({id: userId}, boundTo = 'an act', purpose = 'signing') =>
  transact(server.ctx, tx => issueCode(tx, {userId, boundTo, purpose}));
const check = ({id: userId}, code, boundTo = 'an act') =>
  transact(server.ctx, tx => checkCode(tx, {userId, boundTo, code}));

async function mailedCode(user, boundTo) {
  await issue(user, boundTo);
  return codeIn(await takeMessage(server.mail, user.email));
}

test.each([
  [59, '287082'],
  [1111111109, '081804'],
  [1111111111, '050471'],
  [1234567890, '005924'],
  [2000000000, '279037'],
  [20000000000, '353130'],
])("RFC 6238's SHA-1 vector at %i s is %s", (seconds, code) => {
  const key = 'GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ';
  expect(stepOfCode(key, code, new Date(seconds * 1000))).toBe(
    Math.floor(seconds / 30),
  );
});

test('a TOTP code is within one step of the present, and later than the last used', async () => {
  const user = await addUser(server, 'executive');
  const outcomes = [];
  for (const steps of [-2, 2, -1, -1, 1, 0]) {
    await issue(user);
    const at = later(server.clock.now(), steps * TOTP_STEP);
    outcomes.push(await check(user, totpCode(user.totpSecret, at)));
  }
  expect(outcomes).toEqual([
    'wrong',
    'wrong',
    'accepted',
    'just_used',
    'accepted',
    'just_used',
  ]);
});

test('one TOTP code confirms one of ten parallel acts', async () => {
  const user = await addUser(server, 'executive');
  const acts = [...'0123456789'];
  for (const act of acts) await issue(user, act);
  const code = freshCode(server, user);
  const outcomes = await Promise.all(acts.map(act => check(user, code, act)));
  expect(outcomes.sort()).toEqual(['accepted', ...Array(9).fill('just_used')]);
});

test('a sent code works once, for its own user and act', async () => {
  const user = await addUser(server, 'executive', {codeMethod: 'email'});
  const code = await mailedCode(user);

  expect(await check(user, code, 'another act')).toBe('expired');
  expect(await check(await addUser(server, 'executive'), code)).toBe('expired');
  expect(await check(user, code === '000000' ? '111111' : '000000')).toBe(
    'wrong',
  );
  const outcomes = await Promise.all([1, 2, 3].map(() => check(user, code)));
  expect(outcomes.sort()).toEqual(['accepted', 'expired', 'expired']);
});

test('a sent code lasts five minutes and is stored sealed', async () => {
  const user = await addUser(server, 'executive', {codeMethod: 'email'});
  const code = await mailedCode(user);
  const [{sealedCode}] = await server.ctx.db
    .select()
    .from(oneTimeCodes)
    .where(eq(oneTimeCodes.userId, user.id));
  expect(sealedCode.includes(code)).toBe(false);
  const second = await mailedCode(user, 'a second act');

  server.clock.advance(5 * MINUTE - 1);
  expect(await check(user, code)).toBe('accepted');
  server.clock.advance(1);
  expect(await check(user, second, 'a second act')).toBe('expired');
});

test.each([
  ['vi', 'để ký điện tử hợp đồng thuê'],
  ['en', 'to sign a lease'],
])('a code says in %s what it is for', async (language, words) => {
  const user = await addUser(server, 'executive', {
    codeMethod: 'email',
    language,
  });
  await issue(user);
  expect((await takeMessage(server.mail, user.email)).text).toContain(words);
});

test('a phone gets at most ten sign-in codes in 15 minutes', async () => {
  const user = await addUser(server, 'executive', {
    codeMethod: 'sms',
    phone: '+84912000111',
  });
  const ask = () =>
    issue(user, 'an act', 'signIn').then(
      () => 'sent',
      ({code}) => code,
    );
  const answers = await Promise.all(Array.from({length: 12}, ask));
  expect(answers.sort()).toEqual([
    ...Array(10).fill('sent'),
    ...Array(2).fill('too_many_messages'),
  ]);
  server.clock.advance(15 * MINUTE);
  expect(await ask()).toBe('sent');
});
