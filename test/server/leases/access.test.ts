import {leaseEndpoints} from '@sanh/common/leases/endpoints';
import {signingEndpoints} from '@sanh/common/leases/signingEndpoints';
import {addDays} from '@sanh/common/rules/dates';
import {announce} from '@sanh/server/platform/liveEvents';
import {expect, test} from 'vitest';
import {addUser} from '../../support/actors';
import {
  change,
  draftLease,
  pdf,
  reread,
  send,
  sentLease,
  sign,
} from '../../support/leases';
import {listenAs} from '../../support/live';
import {addLease, addMall, addTenant} from '../../support/records';
import {serverForFile} from '../../support/testServer';

const server = await serverForFile();

async function listed(actor, filter) {
  return (await actor.call(leaseEndpoints.list, filter)).items.map(
    item => item.id,
  );
}

async function actions(actor, {id}) {
  return (await actor.call(leaseEndpoints.history, {id})).items.map(
    item => item.action,
  );
}

test('the list filters by status, view, center and text, and pages', async () => {
  const mall = await addMall(server);
  const tenant = await addTenant(server, {legalName: 'Đồng Hồ Hoà Bình'});
  const expired = await addLease(server, mall, {
    status: 'expired',
    endDate: addDays(server.today(), -1),
  });
  const active = await addLease(server, {...mall, tenant}, {unitCode: 'B1-07'});
  const draft = await draftLease(server, mall);

  for (const [filter, wanted] of [
    [{}, [draft, active, expired]],
    [{status: 'draft'}, [draft]],
    [{view: 'open'}, [draft, active]],
    [{view: 'history'}, [expired]],
    [{view: 'signed'}, [active, expired]],
    [{view: 'current'}, [active]],
    [{tenantId: tenant.id}, [active]],
    [{centerId: tenant.id}, []],
    [{query: 'dong ho HOA binh'}, [active]],
    [{query: 'đồng hồ hòa'.normalize('NFD')}, [active]],
    [{query: 'b1-0'}, [active]],
    [{query: draft.number}, [draft]],
    [{query: '%'}, []],
  ]) {
    expect(await listed(mall.staff, filter), JSON.stringify(filter)).toEqual(
      wanted.map(lease => lease.id),
    );
  }

  const first = await mall.staff.call(leaseEndpoints.list, {limit: 2});
  expect(first.items[1]).toMatchObject({
    tenantName: 'Đồng Hồ Hoà Bình',
    centerName: mall.center.name,
  });
  expect(await listed(mall.staff, {cursor: first.nextCursor})).toEqual([
    expired.id,
  ]);
});

test('a lease awaits only the person whose turn it is', async () => {
  const mall = await addMall(server);
  const lease = await sentLease(server, mall);
  const turns = () =>
    Promise.all(
      [mall.tenantUser, mall.executive, mall.staff].map(async actor => [
        (await reread(actor, lease)).awaitsMe,
        (await listed(actor, {view: 'awaiting_me'})).length,
      ]),
    );
  expect(await turns()).toEqual([
    [true, 1],
    [false, 0],
    [false, 0],
  ]);
  await sign(server, mall.tenantUser, lease);
  expect(await turns()).toEqual([
    [false, 0],
    [true, 1],
    [false, 0],
  ]);
});

test('a tenant neither sees nor hears of a draft, or of its files', async () => {
  const mall = await addMall(server);
  const {tenantUser, staff} = mall;
  const [tenantLine, staffLine] = [
    await listenAs(server, tenantUser),
    await listenAs(server, staff),
  ];
  const {url} = await staff.upload('pdf', await pdf());
  const draft = await change(
    staff,
    leaseEndpoints.attach,
    await draftLease(server, mall),
    {contractUrl: url, annexUrls: []},
  );

  await announce(server.ctx, 'notices', 'everyone');
  await expect.poll(staffLine.topics).toEqual(['leases', 'leases', 'notices']);
  await expect.poll(tenantLine.topics).toEqual(['notices']);
  expect(await listed(tenantUser, {status: 'draft'})).toEqual([]);
  for (const endpoint of [
    leaseEndpoints.get,
    leaseEndpoints.history,
    signingEndpoints.requestCode,
    signingEndpoints.decline,
  ]) {
    await expect(
      change(tenantUser, endpoint, draft, {reason: 'x'}),
    ).rejects.toMatchObject({status: 404});
  }
  expect((await tenantUser.send(url)).status).toBe(404);

  await send(mall, draft);
  expect(await actions(tenantUser, draft)).toEqual(['lease.sent']);
  expect(await actions(staff, draft)).toEqual([
    'lease.sent',
    'lease.attached',
    'lease.created',
  ]);
  expect((await tenantUser.send(url)).status).toBe(200);
});

test("another tenant and another center's staff find nothing", async () => {
  const [mall, other] = [await addMall(server), await addMall(server)];
  const lease = await sentLease(server, mall);
  for (const outsider of [
    other.tenantUser,
    other.staff,
    await addUser(server, 'staff'),
  ]) {
    expect(await listed(outsider)).toEqual([]);
    await expect(reread(outsider, lease)).rejects.toMatchObject({status: 404});
    await expect(actions(outsider, lease)).rejects.toMatchObject({status: 404});
    expect((await outsider.send(lease.documents[0].fileUrl)).status).toBe(404);
  }
  await expect(
    draftLease(server, {...mall, staff: other.staff}),
  ).rejects.toMatchObject({status: 404});
  await expect(
    change(other.staff, signingEndpoints.withdraw, lease, {reason: 'x'}),
  ).rejects.toMatchObject({status: 404});
});

test('after a decline its signer keeps the frozen round, and sees none of the new draft', async () => {
  const mall = await addMall(server);
  const {tenantUser, staff} = mall;
  const colleague = await addUser(server, 'tenant', {tenantId: mall.tenant.id});
  const sent = await sentLease(server, mall);
  const declined = await change(tenantUser, signingEndpoints.decline, sent, {
    reason: 'Giá thuê quá cao',
  });
  const edited = await change(staff, leaseEndpoints.update, declined, {
    baseRentPerM2: 399_000,
    unitCode: 'SECRET',
    clauses: 'Bí mật',
  });

  const seen = await reread(tenantUser, sent);
  expect(seen).toMatchObject({
    status: 'draft',
    baseRentPerM2: sent.baseRentPerM2,
    monthlyRent: sent.monthlyRent,
    attachments: null,
    documents: sent.documents,
    signatures: [
      {state: 'declined', voided: true},
      {state: 'pending', voided: true},
    ],
    rounds: [{outcome: 'declined', reason: 'Giá thuê quá cao'}],
  });
  expect(JSON.stringify(seen)).not.toMatch(/:399000|SECRET|Bí mật/);
  expect((await tenantUser.send(sent.documents[0].fileUrl)).status).toBe(200);
  await expect(reread(colleague, sent)).rejects.toMatchObject({status: 404});

  await send(mall, edited);
  expect(
    (await reread(tenantUser, sent)).rounds.map(round => round.outcome),
  ).toEqual(['open', 'declined']);
  expect(
    (await reread(colleague, sent)).rounds.map(round => round.outcome),
  ).toEqual(['open']);
  expect(await actions(colleague, sent)).toEqual(['lease.sent']);
  expect((await colleague.send(sent.documents[0].fileUrl)).status).toBe(404);
});
