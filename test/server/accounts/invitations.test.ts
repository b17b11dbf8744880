import {randomUUID} from 'node:crypto';
import {accountEndpoints} from '@sanh/common/accounts/accountEndpoints';
import {invitationEndpoints as api} from '@sanh/common/accounts/enrolmentEndpoints';
import {deliveryEndpoints} from '@sanh/common/api/deliveryEndpoints';
import {DAY} from '@sanh/common/rules/dates';
import {offeredMethods} from '@sanh/server/accounts/secondFactor/codes';
import {describe, expect, onTestFinished, test} from 'vitest';
import {
  acceptInvitation,
  codeIn,
  freshCode,
  invite,
  linkIn,
  signInAs,
  takeMessage,
  wrongCode,
} from '../../support/accounts';
import {addLease, addMall, addTenant} from '../../support/records';
import {serverForFile} from '../../support/testServer';

const server = await serverForFile();
const {executive, staff, center, tenant} = await addMall(server);
const password = 'một mật khẩu mới';
const expired = {status: 410, code: 'link_expired'};

test('an invitation sets the password and enrols an authenticator, once', async () => {
  const {token, ...account} = await invite(server, executive, {
    role: 'staff',
    centerIds: [center.id],
  });
  expect(account).toMatchObject({status: 'invited', mfaEnabled: false});
  expect(JSON.stringify(account)).not.toContain(token.slice(-9));

  const {totp} = await server.call(api.enrol, {token, method: 'totp'});
  expect(totp.uri).toMatch(new RegExp(`^otpauth://totp/.*secret=${totp.key}`));
  const login = {email: account.email, password, totpSecret: totp.key};
  const acceptance = {token, password, code: freshCode(server, login)};
  const answers = await Promise.allSettled(
    [1, 2, 3].map(() => server.call(api.accept, acceptance)),
  );

  expect(answers.filter(({value}) => value)).toHaveLength(1);
  await expect(server.call(api.open, {token})).rejects.toMatchObject(expired);
  expect((await signInAs(server, login)).user).toMatchObject({
    role: 'staff',
    centerIds: [center.id],
    mfaEnabled: true,
  });
});

test('the link, or its code however it is typed, opens the invitation', async () => {
  const {token: link, email} = await invite(server, executive);
  const code = link.split('/').at(-1);
  for (const token of [
    `<${link}>\n`,
    code,
    code.toLowerCase().replaceAll('-', ' '),
  ]) {
    expect(await server.call(api.open, {token})).toMatchObject({
      email,
      methods: ['totp', 'sms'],
    });
  }
});

test('a phone is enrolled by the code that is sent to it', async () => {
  const {token} = await invite(server, executive);
  await expect(
    server.call(api.enrol, {token, method: 'sms'}),
  ).rejects.toMatchObject({fields: {phone: {code: 'required'}}});

  await server.call(api.enrol, {token, method: 'sms', phone: '0912.345.678'});
  const code = codeIn(await takeMessage(server.sms, '+84912345678'));
  await expect(
    server.call(api.accept, {token, code, password: 'ngắn quá'}),
  ).rejects.toMatchObject({
    fields: {password: {code: 'too_short', detail: 10}},
  });
  expect(
    (await server.call(api.accept, {token, code, password})).user.codeMethod,
  ).toBe('sms');
});

test('only the factors that the operator has set up are offered', async () => {
  expect(offeredMethods({...server.ctx, sms: null})).toEqual(['totp']);
  const {token} = await invite(server, executive);
  await expect(
    server.call(api.enrol, {token, method: 'email'}),
  ).rejects.toMatchObject({code: 'code_method_unavailable'});
});

test('an invitation cannot send SMS to number after number', async () => {
  const {token} = await invite(server, executive);
  const enrol = last =>
    server.call(api.enrol, {token, method: 'sms', phone: `091200000${last}`});
  for (const last of [1, 2, 3, 4, 5]) await enrol(last);
  await expect(enrol(6)).rejects.toMatchObject({status: 429});
});

test('five wrong codes end an enrolment, and it can be begun again', async () => {
  const {token} = await invite(server, executive);
  const {totp} = await server.call(api.enrol, {token, method: 'totp'});
  const accept = codeFor =>
    server.call(api.accept, {
      token,
      password,
      code: codeFor(server, {totpSecret: totp.key}),
    });
  for (let tries = 0; tries < 5; tries++) {
    await expect(accept(wrongCode)).rejects.toMatchObject({code: 'wrong_code'});
  }
  await expect(accept(freshCode)).rejects.toMatchObject({code: 'code_expired'});
  expect((await acceptInvitation(server, {token})).mfaEnabled).toBe(true);
});

test('an invitation lasts seven days, and a new one voids the old', async () => {
  const {id, email, token} = await invite(server, executive);
  await executive.call(accountEndpoints.inviteAgain, {id});
  const newer = {token: linkIn(await takeMessage(server.mail, email))};
  await expect(server.call(api.open, {token})).rejects.toMatchObject(expired);
  await server.call(api.open, newer);

  server.clock.advance(7 * DAY);
  await expect(server.call(api.open, newer)).rejects.toMatchObject(expired);
  expect(await executive.call(accountEndpoints.get, {id})).toMatchObject({
    status: 'invited',
    invitation: null,
  });
});

test('an enrolled user cannot be invited again', async () => {
  await expect(
    executive.call(accountEndpoints.inviteAgain, {id: staff.id}),
  ).rejects.toMatchObject({code: 'account_changed'});
  await expect(
    invite(server, executive, {email: staff.email.toUpperCase()}),
  ).rejects.toMatchObject({code: 'email_taken'});
});

describe('staff', () => {
  test('invite stakeholders and users of their tenants', async () => {
    expect(await invite(server, staff, {centerIds: [center.id]})).toMatchObject(
      {role: 'stakeholder'},
    );
    expect(
      await invite(server, staff, {
        role: 'tenant',
        tenantId: tenant.id,
        centerIds: [randomUUID()],
      }),
    ).toMatchObject({tenantName: tenant.legalName, centerIds: []});
  });

  test.each(['staff', 'executive'])('cannot invite a %s user', async role => {
    await expect(
      invite(server, staff, {role, centerIds: [center.id]}),
    ).rejects.toMatchObject({status: 403});
  });

  test('cannot invite into other centers', async () => {
    const other = await addMall(server);
    await expect(
      invite(server, staff, {centerIds: [other.center.id]}),
    ).rejects.toMatchObject({fields: {centerIds: {code: 'unknown_record'}}});
    for (const {id: tenantId} of [other.tenant, await addTenant(server)]) {
      await expect(
        invite(server, staff, {role: 'tenant', tenantId}),
      ).rejects.toMatchObject({fields: {tenantId: {code: 'unknown_record'}}});
    }
  });

  test('cannot invite a user who would see leases in other centers', async () => {
    const other = await addMall(server);
    const assigned = await addTenant(server, {
      centerIds: [center.id, other.center.id],
    });
    const leased = await addTenant(server, {centerIds: [center.id]});
    await addLease(
      server,
      {tenant: leased, center: other.center},
      {status: 'pending_signature'},
    );
    for (const {id: tenantId} of [assigned, leased]) {
      await expect(
        invite(server, staff, {role: 'tenant', tenantId}),
      ).rejects.toMatchObject({code: 'tenant_shared'});
    }
  });
});

test('an invitation is not reported as sent while SMTP is down', async () => {
  await server.mail.stop();
  onTestFinished(() => server.mail.restart());
  const {invitation} = await executive.call(accountEndpoints.invite, {
    role: 'staff',
    displayName: 'Hà',
    email: 'unsent@sanh.example',
  });
  await expect
    .poll(() => server.call(deliveryEndpoints.get, {id: invitation.deliveryId}))
    .toEqual({status: 'retrying'});
});
