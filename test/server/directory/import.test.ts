import {
  centerEndpoints,
  storeEndpoints,
} from '@sanh/common/directory/editingEndpoints';
import {directoryEndpoints} from '@sanh/common/directory/endpoints';
import {importEndpoints} from '@sanh/common/directory/importEndpoints';
import {later, MINUTE} from '@sanh/common/rules/dates';
import {importJob} from '@sanh/server/directory/import/jobs/importJob';
import {imports} from '@sanh/server/directory/import/jobs/tables';
import {transact} from '@sanh/server/platform/database/transaction';
import {expect, test} from 'vitest';
import {addUser} from '../../support/actors';
import {addListedBrand} from '../../support/brands';
import {startCluster} from '../../support/cluster';
import {
  addCategory,
  addStore,
  checkImport,
  runImport,
  sampleCsvs,
  settledImport,
} from '../../support/directory';
import {addMall} from '../../support/records';
import {serverForFile} from '../../support/testServer';

const server = await serverForFile();
const mall = await addMall(server);
const {staff} = mall;
const sync = cursor => staff.call(directoryEndpoints.sync, {cursor});

test('a preview changes nothing, an import adds it all, and a second run adds nothing', async () => {
  const {cursor} = await sync();
  const preview = await checkImport(staff, sampleCsvs());
  expect(preview.report.tallies).toMatchObject({
    centers: {added: 1},
    categories: {added: 3},
    stores: {added: 3},
  });
  expect((await sync()).cursor).toBe(cursor);

  await Promise.all(
    [1, 2, 3].map(() => staff.call(importEndpoints.confirm, {id: preview.id})),
  );
  expect(await settledImport(staff, preview)).toMatchObject({
    status: 'done',
    progress: 1,
    report: preview.report,
  });
  const delta = await sync(cursor);
  const [cafe, dining] = delta.categories;
  expect(cafe).toMatchObject({
    parentId: dining.id,
    keywordsVi: ['cafe', 'bạc xỉu'],
  });
  expect(delta.centers).toMatchObject([
    {lat: 21.023, floors: [{label: 'B1'}, {label: 'L1'}]},
  ]);
  expect(delta.stores).toMatchObject([
    {name: 'Cà phê Lá Me', categoryIds: [cafe.id, dining.id], pinX: 0.125},
    {isService: true, pinX: 0, pinY: 1},
    {categoryIds: [], pinX: null},
  ]);

  expect(
    (await runImport(staff, sampleCsvs())).report.tallies.stores,
  ).toMatchObject({added: 0, unchanged: 3});
  expect((await sync()).cursor).toBe(delta.cursor);
});

test('a store keeps what the file does not state', async () => {
  const categoryIds = [(await addCategory(staff)).id];
  const {floorId, ...store} = await addStore(mall, {
    unitCode: 'G-1',
    categoryIds,
    isService: true,
    pinX: 0.2,
    pinY: 0.3,
    tenantId: mall.tenant.id,
  });
  const {report} = await runImport(staff, {
    'a.csv': `center,floor,unit,name,pin_x,pin_y,Ghi chú\n${mall.center.code},G,g-1,Phở Gánh,,,mới`,
  });

  expect(
    await staff.call(directoryEndpoints.getStore, {id: store.id}),
  ).toMatchObject({...store, name: 'Phở Gánh'});
  expect(report.tallies.stores.examples.changed).toEqual([
    `${mall.center.code} G-1 · Cà phê Lá Me → Phở Gánh`,
  ]);
  expect(report.ignored).toEqual(['a.csv › Ghi chú']);
});

test('a brand stays linked through an import, and leaves with its tenant', async () => {
  const leased = await addMall(server);
  const {
    store: {id, unitCode},
    brand,
  } = await addListedBrand(server, leased);
  await runImport(leased.staff, {
    'a.csv': `center,floor,unit,name\n${leased.center.code},L1,${unitCode},Quầy 5`,
  });
  expect(
    await leased.staff.call(directoryEndpoints.getStore, {id}),
  ).toMatchObject({name: 'Lá Me', brandId: brand.id});

  const vacated = await leased.staff.call(storeEndpoints.update, {
    id,
    tenantId: null,
  });
  expect([vacated.name, vacated.brandId]).toEqual(['Quầy 5', undefined]);
});

test('staff import only into their own centers, and see only their own imports', async () => {
  const other = await addMall(server);
  const {code} = other.center;
  for (const text of [
    sampleCsvs(code)['centers.csv'],
    `center,floor,unit,name\n${code},G,G-1,Phở`,
  ]) {
    const {id, report} = await checkImport(staff, {'a.csv': text});
    expect(report.problems).toMatchObject([
      {row: 2, code: 'foreign_center', detail: code},
    ]);
    await expect(
      staff.call(importEndpoints.confirm, {id}),
    ).rejects.toMatchObject({code: 'import_not_ready'});
    await expect(
      other.staff.call(importEndpoints.get, {id}),
    ).rejects.toMatchObject({status: 404});
  }
});

test('a row that has gone bad since the preview undoes all the rows before it', async () => {
  const {executive, center} = await addMall(server);
  const csvs = sampleCsvs('HN02');
  const {id} = await checkImport(executive, {
    ...csvs,
    'stores.csv': `${csvs['stores.csv']}\n${center.code},G,G-1,Phở`,
  });
  await executive.call(centerEndpoints.remove, {id: center.id});
  const before = await sync();

  await executive.call(importEndpoints.confirm, {id});
  expect(await settledImport(executive, {id})).toMatchObject({
    status: 'refused',
    report: {problems: [{row: 5, code: 'unknown_center'}]},
  });
  expect(await sync()).toEqual(before);
});

test('the same files imported twice at once give each record once', async () => {
  const runs = await Promise.all(
    [1, 2].map(() => runImport(mall.executive, sampleCsvs('HN03'))),
  );
  expect(runs.map(run => run.report.tallies.stores.added).sort()).toEqual([
    0, 3,
  ]);
});

test('an import whose server is killed leaves nothing, says so, and is not run later', async () => {
  const cluster = await startCluster();
  const importer = await addUser(cluster, 'staff');
  const {id} = await checkImport(importer, sampleCsvs());

  // Holds the import up after it has written its centers and categories.
  await transact(cluster.ctx, async tx => {
    await tx.db.execute('lock table stores in share mode');
    await importer.call(importEndpoints.confirm, {id});
    await expect
      .poll(
        async () =>
          (
            await tx.db.execute(
              'select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))',
            )
          ).rowCount,
      )
      .toBe(1);
    await cluster.first.signal('SIGKILL');
  });
  await cluster.ctx.db
    .update(imports)
    .set({aliveAt: later(cluster.clock.now(), -2 * MINUTE)});

  const returning = cluster.through(await cluster.start(), importer);
  expect((await returning.call(importEndpoints.get, {id})).status).toBe(
    'failed',
  );
  await importJob.run(cluster.ctx, id);
  expect(await returning.call(directoryEndpoints.sync)).toMatchObject({
    centers: [],
    categories: [],
  });
});
