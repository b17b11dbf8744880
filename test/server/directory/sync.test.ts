import {randomUUID} from 'node:crypto';
import {storeEndpoints} from '@sanh/common/directory/editingEndpoints';
import {directoryEndpoints} from '@sanh/common/directory/endpoints';
import {feeds} from '@sanh/server/platform/tables';
import {expect, test} from 'vitest';
import {addFloor, addStore, runImport} from '../../support/directory';
import {addMall} from '../../support/records';
import {serverForFile} from '../../support/testServer';

const server = await serverForFile();
const mall = await addMall(server);
const sync = cursor => mall.stakeholder.call(directoryEndpoints.sync, {cursor});

test('a delta holds only what changed or went, and then nothing', async () => {
  const [kept, gone] = [
    await addStore(mall),
    await addStore(mall),
    await addStore(mall),
  ];
  const first = await sync();
  await mall.staff.call(storeEndpoints.update, {id: kept.id, name: 'Phở Gánh'});
  await mall.staff.call(storeEndpoints.remove, {id: gone.id});

  const delta = await sync(first.cursor);
  expect(first.whole).toBe(true);
  expect(delta).toMatchObject({
    whole: false,
    centers: [],
    stores: [{id: kept.id, name: 'Phở Gánh'}],
    removedIds: [gone.id],
  });
  expect(await sync(delta.cursor)).toEqual({
    ...delta,
    stores: [],
    removedIds: [],
  });
});

test('a cursor from before a restore gets the whole directory', async () => {
  const {cursor} = await sync();
  await server.ctx.db.update(feeds).set({epoch: randomUUID()});
  expect(await sync(cursor)).toMatchObject({
    whole: true,
    centers: [{id: mall.center.id}],
  });
});

test('a phone that syncs during parallel edits misses none of them', async () => {
  const {id: floorId} = await addFloor(mall);
  let {cursor} = await sync();
  const adding = Promise.all(
    Array.from({length: 30}, () => addStore(mall, {floorId})),
  );
  const seen = [];
  await expect
    .poll(async () => {
      const delta = await sync(cursor);
      cursor = delta.cursor;
      return seen.push(...delta.stores.map(store => store.id));
    })
    .toBe(30);
  expect(seen.sort()).toEqual((await adding).map(store => store.id).sort());
});

test('only those with a store in scope learn its tenant', async () => {
  const {id} = await addStore(mall, {tenantId: mall.tenant.id});
  const other = await addMall(server);
  expect(
    await mall.staff.call(directoryEndpoints.getStore, {id}),
  ).toMatchObject({tenantId: mall.tenant.id});
  for (const reader of [other.tenantUser, other.staff, mall.stakeholder]) {
    const answers = JSON.stringify([
      await reader.call(directoryEndpoints.sync),
      await reader.call(directoryEndpoints.listStores),
      await reader.call(directoryEndpoints.getStore, {id}),
    ]);
    expect(answers).toContain(id);
    expect(answers).not.toContain(mall.tenant.id);
  }
});

test('thousands of stores arrive once each, with or without compression', async () => {
  const {cursor} = await sync();
  const rows = Array.from(
    {length: 4000},
    (_, n) => `${mall.center.code},G,G-${n},"Quầy, số ${n}"`,
  );
  await runImport(mall.staff, {
    'stores.csv': ['center,floor,unit,name', ...rows].join('\n'),
  });

  const delta = await sync(cursor);
  const plain = await mall.staff.send(`/api/v1/directory?cursor=${cursor}`, {
    headers: {'accept-encoding': 'identity'},
  });
  expect(delta.stores.map(store => store.name)).toEqual(
    rows.map((_, n) => `Quầy, số ${n}`),
  );
  expect(plain.headers.get('content-encoding')).toBeNull();
  expect(await plain.json()).toEqual(delta);
});
