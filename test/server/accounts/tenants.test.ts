import {
  operatorEndpoints,
  tenantEndpoints as api,
} from '@sanh/common/accounts/tenantEndpoints';
import {expect, test} from 'vitest';
import {invite, legalDetails} from '../../support/accounts';
import {addUser} from '../../support/actors';
import {addLease, addMall, addTenant} from '../../support/records';
import {serverForFile} from '../../support/testServer';

const server = await serverForFile();

const listedFor = async (actor, filter) =>
  (await actor.call(api.list, filter)).items.map(({id}) => id);

test("the operator's details start empty, and parallel saves leave one set", async () => {
  const executive = await addUser(server, 'executive');
  expect(await executive.call(operatorEndpoints.get)).toEqual({operator: null});

  const details = legalDetails({phone: null, email: 'office@senhong.example'});
  await Promise.all(
    [1, 2, 3].map(() => executive.call(operatorEndpoints.save, legalDetails())),
  );
  await executive.call(operatorEndpoints.save, details);
  expect(await executive.call(operatorEndpoints.get)).toEqual({
    operator: details,
  });
});

test('staff add a tenant as people type its details', async () => {
  const {staff, center} = await addMall(server);
  const tenant = await staff.call(
    api.create,
    legalDetails({
      taxCode: '0100 109 106-001',
      phone: '0912.345.678',
      centerIds: [center.id],
    }),
  );
  expect(tenant).toMatchObject({
    taxCode: '0100109106-001',
    phone: '+84912345678',
    email: null,
    contactUserIds: [],
    canManage: true,
  });
  expect(await listedFor(staff)).toContain(tenant.id);
});

test('a character that a contract cannot print is refused by name', async () => {
  const {executive, tenant} = await addMall(server);
  const refused = {code: 'unsupported_character', detail: '서'};
  const details = legalDetails({legalName: 'Công ty 서울', centerIds: []});
  for (const endpoint of [api.create, operatorEndpoints.save]) {
    await expect(executive.call(endpoint, details)).rejects.toMatchObject({
      fields: {legalName: refused},
    });
  }
  await expect(
    invite(server, executive, {
      role: 'tenant',
      tenantId: tenant.id,
      displayName: '서연',
    }),
  ).rejects.toMatchObject({fields: {displayName: refused}});
});

test('a tax code belongs to one tenant, also in a race', async () => {
  const {executive, tenant} = await addMall(server);
  const details = legalDetails({centerIds: []});
  const answers = await Promise.all(
    [1, 2, 3].map(() =>
      executive.call(api.create, details).then(
        () => 'created',
        ({code}) => code,
      ),
    ),
  );
  expect(answers.sort()).toEqual([
    'created',
    'tax_code_taken',
    'tax_code_taken',
  ]);
  await expect(
    executive.call(api.update, {...details, id: tenant.id}),
  ).rejects.toMatchObject({status: 409, code: 'tax_code_taken'});
});

test('staff assign a tenant only to centers of their own', async () => {
  const {staff} = await addMall(server);
  const other = await addMall(server);
  const create = centerIds => staff.call(api.create, legalDetails({centerIds}));
  await expect(create([other.center.id])).rejects.toMatchObject({
    fields: {centerIds: {code: 'unknown_record'}},
  });
  await expect(create([])).rejects.toMatchObject({
    fields: {centerIds: {code: 'required'}},
  });
});

test('a tenant is seen by its own users and by the staff of its centers', async () => {
  const {tenant, tenantUser, staff} = await addMall(server);
  const other = await addMall(server);
  const {id} = tenant;
  await addUser(server, 'tenant', {
    tenantId: id,
    disabledAt: server.clock.now(),
  });

  expect((await tenantUser.call(api.get, {id})).contactUserIds).toEqual([
    tenantUser.id,
  ]);
  expect(await listedFor(staff)).toEqual([id]);
  expect(await listedFor(staff, {centerId: other.center.id})).toEqual([]);
  expect(await listedFor(await addUser(server, 'staff'))).toEqual([]);
  for (const outsider of [other.tenantUser, other.staff]) {
    await expect(outsider.call(api.get, {id})).rejects.toMatchObject({
      status: 404,
    });
  }
});

test('a tenant that also leases elsewhere is edited only by executives', async () => {
  const {tenant, center, staff, executive} = await addMall(server);
  const other = await addMall(server);
  await addLease(server, {tenant, center: other.center});
  const edit = legalDetails({id: tenant.id, centerIds: [center.id]});

  expect(await listedFor(executive, {centerId: other.center.id})).toContain(
    tenant.id,
  );
  for (const manager of [staff, other.staff]) {
    await expect(manager.call(api.update, edit)).rejects.toMatchObject({
      code: 'tenant_shared',
    });
  }
  expect(await executive.call(api.update, edit)).toMatchObject(edit);
});

test('search takes words in any order, with or without diacritics', async () => {
  const {staff, center} = await addMall(server);
  const {id} = await addTenant(server, {
    legalName: 'Công ty ĐỒNG HỒ Hoà Bình',
    taxCode: '0312345678',
    centerIds: [center.id],
  });

  for (const query of [
    'dong ho',
    'BÌNH hòa',
    'đồng'.normalize('NFD'),
    '031234',
  ]) {
    expect(await listedFor(staff, {query})).toEqual([id]);
  }
  for (const query of ['%', '_', '\\', "' or true --", 'dong xu']) {
    expect(await listedFor(staff, {query})).toEqual([]);
  }
});
