import {leaseEndpoints} from '@sanh/common/leases/endpoints';
import {followingPeriod} from '@sanh/common/leases/rules';
import {signingEndpoints} from '@sanh/common/leases/signingEndpoints';
import {addDays, DAY} from '@sanh/common/rules/dates';
import {expect, test} from 'vitest';
import {addUser} from '../../support/actors';
import {
  change,
  draftLease,
  pdf,
  reread,
  send,
  sentLease,
  signByBoth,
  titlesFor,
} from '../../support/leases';
import {addLease, addMall} from '../../support/records';
import {serverForFile} from '../../support/testServer';

const server = await serverForFile();
server.clock.set('2027-01-07T03:00:00Z');
const mall = await addMall(server);
const {tenantUser, staff, executive} = mall;
const {renew, terminate} = leaseEndpoints;
const {recordPaper, confirmPaper} = signingEndpoints;

const endingIn = days =>
  addLease(server, mall, {endDate: addDays(server.today(), days)});
const statusOf = async lease => (await reread(staff, lease)).status;
const reminders = async lease =>
  (await titlesFor(server, tenantUser, lease)).flatMap(
    title => title.match(/\d+ days/) ?? [],
  );

test("a lease expires when its end date has passed in the operator's zone", async () => {
  const lease = await addLease(server, mall, {endDate: '2027-01-07'});
  for (const [instant, status] of [
    ['16:59:59', 'expiring'],
    ['17:00:00', 'expired'],
  ]) {
    server.clock.set(`2027-01-07T${instant}Z`);
    await server.runDailyJob();
    expect(await statusOf(lease)).toBe(status);
  }
});

test('ten parallel runs at 89 days give one reminder, and a run at 25 days adds only the 30-day one', async () => {
  const reader = await addUser(server, 'tenant', {
    tenantId: mall.tenant.id,
    language: 'vi',
  });
  const lease = await endingIn(89);
  await Promise.all(Array.from({length: 10}, server.runDailyJob));
  expect(await reread(staff, lease)).toMatchObject({
    status: 'expiring',
    version: 2,
  });
  expect(await reminders(lease)).toEqual(['90 days']);
  await expect
    .poll(() =>
      server.mail.caught
        .filter(({to}) => to.includes(reader.email))
        .map(({subject}) => subject),
    )
    .toEqual(['Nhắc gia hạn: hợp đồng hết hạn trong vòng 90 ngày']);

  server.clock.advance(64 * DAY);
  await server.runDailyJob();
  await server.runDailyJob();
  expect(await reminders(lease)).toEqual(['90 days', '30 days']);
});

test('reminders come at exactly 90, 60 and 30 days', async () => {
  const lease = await endingIn(91);
  const seen = [];
  for (const days of [0, 1, 29, 1, 29, 1, 31]) {
    server.clock.advance(days * DAY);
    await server.runDailyJob();
    seen.push(`${await statusOf(lease)} ${(await reminders(lease)).length}`);
  }
  expect(seen).toEqual([
    'active 0',
    'expiring 1',
    'expiring 1',
    'expiring 2',
    'expiring 2',
    'expiring 3',
    'expired 3',
  ]);
});

test('a late run expires more leases than one batch holds, and reminds of none', async () => {
  const own = await addMall(server);
  const ended = await Promise.all(
    Array.from({length: 130}, () =>
      addLease(server, own, {endDate: addDays(server.today(), -1)}),
    ),
  );
  await server.runDailyJob();
  expect(
    (await own.staff.call(leaseEndpoints.list, {view: 'open'})).items,
  ).toEqual([]);
  expect(await titlesFor(server, own.tenantUser, ended[0])).toEqual([]);
});

test('a renewal starts the day after, is made once, and stops the reminders when signed', async () => {
  const lease = await endingIn(80);
  const [draft, again] = await Promise.all([
    change(staff, renew, lease),
    change(executive, renew, lease),
  ]);
  expect(again.id).toBe(draft.id);
  expect(draft).toMatchObject({
    status: 'draft',
    unitCode: lease.unitCode,
    startDate: addDays(lease.endDate, 1),
    renews: {id: lease.id},
  });
  expect((await reread(staff, lease)).renewal).toMatchObject({id: draft.id});
  expect((await reread(tenantUser, lease)).renewal).toBeNull();
  await server.runDailyJob();

  await signByBoth(server, mall, await send(mall, draft));
  server.clock.advance(55 * DAY);
  await server.runDailyJob();
  expect(await reminders(lease)).toEqual(['90 days']);
  expect((await reread(tenantUser, lease)).renewal).toMatchObject({
    status: 'active',
  });
});

test.each([
  ['2027-01-01', '2027-12-31', '2028-12-31'],
  ['2027-03-01', '2027-08-31', '2028-02-29'],
  ['2025-06-15', '2028-06-14', '2031-06-14'],
  ['2026-12-31', '2027-01-30', '2027-02-28'],
  ['2027-01-10', '2027-01-19', '2027-01-29'],
])('%s to %s is renewed until %s', (startDate, endDate, until) => {
  expect(followingPeriod({startDate, endDate}).endDate).toBe(until);
});

test('terminating takes a date within the term and a reason, and ends the reminders', async () => {
  const lease = await endingIn(50);
  const [date, reason] = [addDays(server.today(), 10), 'Hai bên thỏa thuận'];
  await expect(
    change(staff, terminate, lease, {date: addDays(lease.endDate, 1), reason}),
  ).rejects.toMatchObject({fields: {date: {code: 'after_end'}}});
  await expect(
    change(staff, terminate, lease, {date, reason: ' '}),
  ).rejects.toMatchObject({fields: {reason: {code: 'required'}}});

  const ended = await change(staff, terminate, lease, {date, reason});
  expect(ended).toMatchObject({
    status: 'terminated',
    terminatedOn: date,
    terminationReason: reason,
  });
  await server.runDailyJob();
  expect(await titlesFor(server, tenantUser, lease)).toEqual([
    'A lease was terminated',
  ]);
  await expect(change(staff, renew, ended)).rejects.toMatchObject({
    code: 'wrong_lease_status',
  });
});

test('a paper lease has its scan, no signatures, and waits for an executive', async () => {
  const scan = await staff.upload('pdf', await pdf(), 'Bản quét.pdf');
  const draft = await draftLease(server, mall);
  const record = signedOn =>
    change(staff, recordPaper, draft, {scanUrl: scan.url, signedOn});
  await expect(record(addDays(server.today(), 1))).rejects.toMatchObject({
    fields: {signedOn: {code: 'in_future'}},
  });

  const recorded = await record('2026-12-20');
  expect(await reread(executive, recorded)).toMatchObject({
    status: 'pending_signature',
    awaitsMe: true,
  });
  expect(await titlesFor(server, executive, recorded)).toEqual([
    'A paper lease awaits confirmation',
  ]);
  await expect(change(staff, confirmPaper, recorded)).rejects.toMatchObject({
    status: 403,
  });
  expect(await change(executive, confirmPaper, recorded)).toMatchObject({
    status: 'active',
    signatures: [],
    documents: [{kind: 'signed_copy', sha256: scan.sha256}],
    rounds: [{signedOnPaper: '2026-12-20', outcome: 'completed'}],
  });
});

test('confirming cannot stand in for electronic signatures', async () => {
  await expect(
    change(executive, confirmPaper, await sentLease(server, mall)),
  ).rejects.toMatchObject({code: 'wrong_lease_status'});
});

test('a lease whose renewal is terminated before it begins can be renewed again', async () => {
  const lease = await endingIn(200);
  const first = await signByBoth(
    server,
    mall,
    await send(mall, await change(staff, renew, lease)),
  );
  await change(staff, terminate, first, {
    date: server.today(),
    reason: 'Đàm phán lại',
  });
  const second = await send(mall, await change(staff, renew, lease));
  expect(second).toMatchObject({
    startDate: first.startDate,
    renews: {id: lease.id},
  });
});

test.each(['tenant', 'center'])(
  'a renewal draft that is reused for another %s renews nothing',
  async kind => {
    const lease = await endingIn(200);
    const other = await addMall(server);
    const draft = await change(staff, renew, lease);
    expect(
      await change(executive, leaseEndpoints.update, draft, {
        [`${kind}Id`]: other[kind].id,
      }),
    ).toMatchObject({renews: null});
    expect((await change(staff, renew, lease)).id).not.toBe(draft.id);
  },
);
