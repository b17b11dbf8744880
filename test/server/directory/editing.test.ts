import {randomUUID} from 'node:crypto';
import {
  categoryEndpoints,
  centerEndpoints,
  floorEndpoints,
  storeEndpoints,
  unitEndpoints,
} from '@sanh/common/directory/editingEndpoints';
import {directoryEndpoints} from '@sanh/common/directory/endpoints';
import {expect, test} from 'vitest';
import {addUser} from '../../support/actors';
import {addCategory, addFloor, addStore} from '../../support/directory';
import {addLease, addMall, jpeg} from '../../support/records';
import {serverForFile} from '../../support/testServer';

const server = await serverForFile();
const mall = await addMall(server);
const other = await addMall(server);
const {staff} = mall;
const refusal = (field, code) => ({status: 400, fields: {[field]: {code}}});

test('staff with no centers can change none, until they add their own', async () => {
  const newcomer = await addUser(server, 'staff');
  const rename = id =>
    newcomer.call(centerEndpoints.update, {id, name: 'Mây Lam'});
  const details = {
    code: 'dn01',
    name: 'Sông Hàn',
    address: 'Đà Nẵng',
    lat: 16,
    lng: 108,
  };
  await expect(rename(mall.center.id)).rejects.toMatchObject({status: 404});

  const {id} = await newcomer.call(centerEndpoints.create, details);
  expect(await rename(id)).toMatchObject({
    code: 'DN01',
    name: 'Mây Lam',
    hours: [],
  });
  await expect(
    staff.call(centerEndpoints.create, details),
  ).rejects.toMatchObject(refusal('code', 'taken'));
});

test('a plan is seen by everyone, survives a rename, and is deleted once replaced', async () => {
  const {url} = await staff.upload('plan', await jpeg(900, 600));
  const {id} = await addFloor(mall, {planImageUrl: url});
  expect(
    await staff.call(floorEndpoints.update, {id, label: 'Tầng 9'}),
  ).toMatchObject({planImageUrl: url, width: 900, height: 600});
  expect((await other.stakeholder.send(url)).status).toBe(200);
  await expect(addFloor(mall, {label: 'TANG 9'})).rejects.toMatchObject(
    refusal('label', 'taken'),
  );

  await staff.call(floorEndpoints.update, {id, planImageUrl: null});
  expect((await staff.send(url)).status).toBe(404);
});

test('a store names a free unit and records of its own center', async () => {
  await addStore(mall, {unitCode: 'K-1'});
  for (const [fields, field, code] of [
    [{unitCode: 'k-1'}, 'unitCode', 'taken'],
    [{floorId: (await addFloor(other)).id}, 'floorId', 'unknown_record'],
    [{tenantId: other.tenant.id}, 'tenantId', 'unknown_record'],
    [{categoryIds: [randomUUID()]}, 'categoryIds', 'unknown_record'],
    [{pinX: 0.5}, 'pinY', 'required'],
  ]) {
    await expect(addStore(mall, fields)).rejects.toMatchObject(
      refusal(field, code),
    );
  }
});

test('units come from stores, leases and staff, and go only when unused', async () => {
  const fresh = await addMall(server);
  const centerId = fresh.center.id;
  const remove = code =>
    fresh.staff.call(unitEndpoints.remove, {centerId, code});
  const store = await addStore(fresh, {unitCode: 'A'});
  await addLease(server, fresh, {unitCode: 'B'});
  for (const code of ['c', 'd/1']) {
    await fresh.staff.call(unitEndpoints.create, {centerId, code});
  }

  await remove('D/1');
  for (const code of ['A', 'B']) {
    await expect(remove(code)).rejects.toMatchObject({code: 'unit_in_use'});
  }
  expect(
    (await fresh.staff.call(unitEndpoints.list, {centerId})).items,
  ).toMatchObject([
    {code: 'A', storeId: store.id},
    {code: 'B', storeId: null},
    {code: 'C', storeId: null},
  ]);
});

test('two categories cannot become each other’s parent, even at the same moment', async () => {
  const [a, b] = [await addCategory(staff), await addCategory(staff)];
  const outcomes = await Promise.allSettled([
    staff.call(categoryEndpoints.update, {id: a.id, parentId: b.id}),
    staff.call(categoryEndpoints.update, {id: b.id, parentId: a.id}),
  ]);
  expect(outcomes.flatMap(outcome => outcome.reason ?? [])).toMatchObject([
    refusal('parentId', 'invalid'),
  ]);
});

test('a floor or category can be removed only once nothing uses it', async () => {
  const parent = await addCategory(staff);
  const child = await addCategory(staff, {parentId: parent.id});
  const store = await addStore(mall, {categoryIds: [child.id]});
  const removals = [
    [floorEndpoints.remove, store.floorId, 'floor_in_use'],
    [categoryEndpoints.remove, child.id, 'category_in_use'],
    [categoryEndpoints.remove, parent.id, 'category_in_use'],
  ];
  for (const [endpoint, id, code] of removals) {
    await expect(staff.call(endpoint, {id})).rejects.toMatchObject({code});
  }

  await staff.call(storeEndpoints.remove, {id: store.id});
  for (const [endpoint, id] of removals) {
    await expect(staff.call(endpoint, {id})).resolves.toBeUndefined();
  }
});

test('a center goes with its stores, unless it has a lease', async () => {
  const [unlet, leased] = [await addMall(server), await addMall(server)];
  const store = await addStore(unlet);
  await addStore(leased);
  await addLease(server, leased);
  const {cursor} = await staff.call(directoryEndpoints.sync);

  await unlet.staff.call(centerEndpoints.remove, {id: unlet.center.id});
  await expect(
    leased.staff.call(centerEndpoints.remove, {id: leased.center.id}),
  ).rejects.toMatchObject({code: 'center_in_use'});
  const {removedIds} = await staff.call(directoryEndpoints.sync, {cursor});
  expect(removedIds.sort()).toEqual([unlet.center.id, store.id].sort());
});

test("a center's name must be one that a contract can print", async () => {
  await expect(
    staff.call(centerEndpoints.update, {
      id: mall.center.id,
      name: '롯데 Plaza',
    }),
  ).rejects.toMatchObject({
    fields: {name: {code: 'unsupported_character', detail: '롯'}},
  });
});
