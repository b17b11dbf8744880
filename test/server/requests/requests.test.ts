import {requestEndpoints as api} from '@sanh/common/requests/endpoints';
import {DAY} from '@sanh/common/rules/dates';
import {expect, test} from 'vitest';
import {addUser} from '../../support/actors';
import {notificationTitles} from '../../support/inbox';
import {addMall, jpeg} from '../../support/records';
import {addRequest, handledRequest} from '../../support/requests';
import {serverForFile} from '../../support/testServer';

const server = await serverForFile();
server.clock.set('2027-01-07T03:00:00Z');
const other = await addMall(server);
const wrongStatus = {status: 409, code: 'wrong_request_status'};

test('ten parallel submissions of one localId all get the one request', async () => {
  const mall = await addMall(server);
  const photo = await mall.tenantUser.upload('photo', await jpeg());
  const answers = await Promise.all(
    Array.from({length: 10}, () =>
      addRequest(mall, {localId: 'once', photoUrls: [photo.url]}),
    ),
  );

  const {items} = await mall.staff.call(api.list);
  expect(items).toMatchObject([{status: 'submitted', photoUrls: [photo.url]}]);
  expect(new Set(answers.map(answer => answer.id))).toEqual(
    new Set([items[0].id]),
  );
  expect(await notificationTitles(mall.staff)).toEqual([
    `New request: L1-05, ${mall.center.name}`,
  ]);
  expect((await mall.staff.send(photo.url)).status).toBe(200);
  expect((await other.staff.send(photo.url)).status).toBe(404);
});

test('a localId belongs to its author', async () => {
  const mall = await addMall(server);
  const colleague = await addUser(server, 'tenant', {tenantId: mall.tenant.id});
  await addRequest(mall, {localId: '1'});
  await addRequest({...mall, tenantUser: colleague}, {localId: '1'});
  expect((await mall.staff.call(api.list)).items).toHaveLength(2);
});

test("a short description, a sixth photo, another's photo or center is refused", async () => {
  const mall = await addMall(server);
  const {url} = await other.tenantUser.upload('photo', await jpeg());
  for (const [fields, refusal] of [
    [
      {description: 'Hỏng điện'.normalize('NFD')},
      {fields: {description: {code: 'too_short', detail: 10}}},
    ],
    [
      {photoUrls: Array(6).fill(url)},
      {fields: {photoUrls: {code: 'too_many', detail: 5}}},
    ],
    [{photoUrls: [url]}, {code: 'file_unavailable'}],
    [{centerId: other.center.id}, {status: 404}],
  ]) {
    await expect(addRequest(mall, fields)).rejects.toMatchObject(refusal);
  }
  expect((await mall.tenantUser.call(api.list)).items).toEqual([]);
});

test('a request goes from submitted to closed, and its timeline shows who did what', async () => {
  const mall = await addMall(server);
  const {timeline} = await handledRequest(
    mall,
    'in_progress',
    'resolved',
    'closed',
  );
  const byName = mall.staff.displayName;
  expect(timeline).toMatchObject([
    {event: 'submitted', byName: mall.tenantUser.displayName},
    {event: 'assigned', byName, assigneeName: byName},
    {event: 'in_progress', byName},
    {event: 'resolved', byName},
    {event: 'closed', byName},
  ]);
  expect(await notificationTitles(mall.tenantUser)).toHaveLength(4);

  const open = await addRequest(mall);
  expect(
    (await mall.staff.call(api.list, {status: 'open'})).items,
  ).toMatchObject([{id: open.id}]);
});

test('an assignment that is sent again is recorded and told once', async () => {
  const mall = await addMall(server);
  const assigned = await handledRequest(mall);
  expect(
    await mall.staff.call(api.assign, {
      id: assigned.id,
      assigneeId: mall.staff.id,
    }),
  ).toEqual(assigned);
  expect(await notificationTitles(mall.tenantUser)).toHaveLength(1);
});

test('no step can be skipped, and only an unassigned request can be rejected', async () => {
  const mall = await addMall(server);
  const {staff} = mall;
  const [{id}, assigned] = [await addRequest(mall), await handledRequest(mall)];
  const reason = 'Thuộc trách nhiệm của bên thuê';

  await expect(
    staff.call(api.advance, {id, status: 'resolved'}),
  ).rejects.toMatchObject(wrongStatus);
  await expect(
    staff.call(api.reject, {id: assigned.id, reason}),
  ).rejects.toMatchObject(wrongStatus);
  await expect(
    staff.call(api.assign, {id, assigneeId: other.staff.id}),
  ).rejects.toMatchObject({fields: {assigneeId: {code: 'unknown_record'}}});
  expect(
    (await staff.call(api.reject, {id, reason})).timeline[1],
  ).toMatchObject({event: 'rejected', reason});
  await expect(
    staff.call(api.assign, {id, assigneeId: staff.id}),
  ).rejects.toMatchObject(wrongStatus);
});

test('a resolved request can be reopened for exactly 7 days', async () => {
  const mall = await addMall(server);
  const first = await handledRequest(mall, 'in_progress', 'resolved');
  const second = await handledRequest(mall, 'in_progress', 'resolved');
  const reopen = ({id}) =>
    mall.tenantUser.call(api.reopen, {id, reason: 'Vẫn còn chảy nước'});

  server.clock.advance(7 * DAY);
  expect(await reopen(first)).toMatchObject({
    status: 'in_progress',
    reopenUntil: null,
  });
  server.clock.advance(1);
  await expect(reopen(second)).rejects.toMatchObject({
    code: 'reopen_period_over',
  });
});
