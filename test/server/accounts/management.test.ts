import {accountEndpoints as api} from '@sanh/common/accounts/accountEndpoints';
import {sessionEndpoints} from '@sanh/common/accounts/sessionEndpoints';
import {LIVE_UNAUTHENTICATED} from '@sanh/common/api/live';
import {auditLog} from '@sanh/server/platform/tables';
import {eq} from 'drizzle-orm';
import {expect, test} from 'vitest';
import {
  acceptInvitation,
  invite,
  linkIn,
  signInAs,
  takeMessage,
} from '../../support/accounts';
import {addUser} from '../../support/actors';
import {listenAs} from '../../support/live';
import {addMall} from '../../support/records';
import {serverForFile} from '../../support/testServer';

const server = await serverForFile();
const {me} = sessionEndpoints;

const listedFor = async (actor, filter) =>
  (await actor.call(api.list, filter)).items.map(({id}) => id);

test('staff see only the tenant users and stakeholders of their centers', async () => {
  const {staff, tenantUser, stakeholder, executive} = await addMall(server);
  const other = await addMall(server);
  expect(await listedFor(staff)).toEqual([stakeholder.id, tenantUser.id]);
  expect(await listedFor(await addUser(server, 'staff'))).toEqual([]);
  for (const {id} of [executive, other.tenantUser, other.stakeholder]) {
    await expect(staff.call(api.get, {id})).rejects.toMatchObject({
      status: 404,
    });
  }
});

test('accounts are found by name, address, role and tenant', async () => {
  const {executive, tenant, tenantUser} = await addMall(server);
  const {id, email} = await addUser(server, 'staff', {
    displayName: 'Đoàn Mỹ Lệ',
  });
  expect(await listedFor(executive, {query: 'le doan'})).toEqual([id]);
  expect(await listedFor(executive, {query: email, role: 'staff'})).toEqual([
    id,
  ]);
  expect(await listedFor(executive, {query: email, role: 'tenant'})).toEqual(
    [],
  );
  expect(await listedFor(executive, {tenantId: tenant.id})).toEqual([
    tenantUser.id,
  ]);
});

test("a new role holds from the user's next request", async () => {
  const {executive, staff, center} = await addMall(server);
  const live = await listenAs(server, staff);
  await executive.call(api.update, {
    id: staff.id,
    displayName: staff.displayName,
    role: 'stakeholder',
    centerIds: [center.id],
  });
  await expect(staff.call(api.list)).rejects.toMatchObject({status: 403});
  await expect.poll(live.topics).toContain('accounts');
});

test('an executive ends a lockout early', async () => {
  const {executive, staff} = await addMall(server);
  await Promise.allSettled(
    [1, 2, 3, 4, 5].map(() =>
      signInAs(server, {...staff, password: 'a guess'}),
    ),
  );
  expect(await executive.call(api.get, {id: staff.id})).toMatchObject({
    status: 'locked',
    lockedUntil: expect.any(String),
  });

  expect(await executive.call(api.unlock, {id: staff.id})).toMatchObject({
    status: 'active',
    lockedUntil: null,
  });
  await signInAs(server, staff);
});

test('disabling an account ends its sign-ins at once, and enabling revives none', async () => {
  const {executive, staff} = await addMall(server);
  const live = await listenAs(server, staff);
  await executive.call(api.disable, {id: staff.id});
  expect(await live.closed).toBe(LIVE_UNAUTHENTICATED);
  await expect(signInAs(server, staff)).rejects.toMatchObject({status: 401});

  await executive.call(api.enable, {id: staff.id});
  await expect(staff.call(me)).rejects.toMatchObject({status: 401});
  await signInAs(server, staff);
});

test('disabling an account voids its invitation', async () => {
  const {executive} = await addMall(server);
  const invited = await invite(server, executive);
  await executive.call(api.disable, {id: invited.id});
  await expect(acceptInvitation(server, invited)).rejects.toMatchObject({
    code: 'link_expired',
  });
});

test('a lost phone is an audited reset, after which the user must enrol again', async () => {
  const {executive, tenantUser} = await addMall(server);
  const {id, email} = tenantUser;
  await tenantUser.call(me);
  const reason = 'Mất điện thoại';
  expect(
    await executive.call(api.resetSecondFactor, {id, reason}),
  ).toMatchObject({status: 'invited', mfaEnabled: false});

  expect(
    await server.ctx.db
      .select()
      .from(auditLog)
      .where(eq(auditLog.entityId, id)),
  ).toMatchObject([
    {
      userId: executive.id,
      action: 'account.second_factor_reset',
      details: {reason},
    },
  ]);
  await expect(tenantUser.call(me)).rejects.toMatchObject({status: 401});
  await expect(signInAs(server, tenantUser)).rejects.toMatchObject({
    code: 'enrolment_required',
  });

  const token = linkIn(await takeMessage(server.mail, email));
  await signInAs(server, await acceptInvitation(server, {token}));
});
