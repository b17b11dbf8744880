import {brandEndpoints as api} from '@sanh/common/brands/endpoints';
import {promotionEndpoints} from '@sanh/common/brands/promotionEndpoints';
import {directoryEndpoints} from '@sanh/common/directory/endpoints';
import {addDays, DAY} from '@sanh/common/rules/dates';
import {expect, test} from 'vitest';
import {addListedBrand} from '../../support/brands';
import {notificationTitles} from '../../support/inbox';
import {addLease, addMall, jpeg} from '../../support/records';
import {serverForFile} from '../../support/testServer';

const server = await serverForFile();

async function renamedBrand() {
  const mall = await addMall(server);
  const {brand, store} = await addListedBrand(server, mall);
  const {cursor} = await mall.stakeholder.call(directoryEndpoints.sync);
  const {url: logoUrl} = await mall.tenantUser.upload('photo', await jpeg());
  return {
    ...mall,
    store,
    brand: await mall.tenantUser.call(api.update, {
      ...brand,
      name: 'Lá Me Xanh',
      logoUrl,
    }),
    published: async () =>
      (await mall.stakeholder.call(directoryEndpoints.sync, {cursor})).stores,
  };
}

test('a change and its logo become public only on approval', async () => {
  const {staff, stakeholder, brand, store, published} = await renamedBrand();
  expect(await published()).toEqual([]);
  expect((await stakeholder.send(brand.logoUrl)).status).toBe(404);
  expect((await staff.send(brand.logoUrl)).status).toBe(200);

  await staff.call(api.approve, brand);
  expect(await published()).toMatchObject([
    {id: store.id, name: 'Lá Me Xanh', logoUrl: brand.logoUrl},
  ]);
  expect((await stakeholder.send(brand.logoUrl)).status).toBe(200);
});

test.each([
  {status: 'draft'},
  {status: 'expired', endDate: addDays(server.today(), -1)},
])(
  'staff whose only lease with the tenant is $status cannot review its brand',
  async fields => {
    const {brand, tenant} = await renamedBrand();
    const {center, staff} = await addMall(server);
    await addLease(server, {center, tenant}, fields);
    await expect(staff.call(api.approve, brand)).rejects.toMatchObject({
      status: 404,
    });
    await addLease(server, {center, tenant});
    expect(await staff.call(api.approve, brand)).toMatchObject({
      reviewStatus: 'approved',
    });
  },
);

test('a rejection shows its note and changes no listing', async () => {
  const {staff, tenantUser, brand, published} = await renamedBrand();
  await staff.call(api.reject, {...brand, note: 'Logo bị mờ'});

  expect(await tenantUser.call(api.get, {id: brand.id})).toMatchObject({
    reviewStatus: 'rejected',
    reviewNote: 'Logo bị mờ',
    approved: {name: 'Lá Me'},
  });
  expect(await notificationTitles(tenantUser)).toContain(
    'Lá Me Xanh was rejected',
  );
  expect(await published()).toEqual([]);
  await expect(staff.call(api.approve, brand)).rejects.toMatchObject({
    status: 409,
  });
});

test('an approval of a revision that the tenant has since edited gets 409', async () => {
  const {staff, tenantUser, brand, published} = await renamedBrand();
  await tenantUser.call(api.update, {...brand, name: 'Tên chưa ai đọc'});
  await expect(staff.call(api.approve, brand)).rejects.toMatchObject({
    status: 409,
    code: 'brand_changed',
  });
  expect(await published()).toEqual([]);
});

test("an unlinked store gets its own name back, and another tenant's cannot be linked", async () => {
  const {executive, brand, store, published} = await renamedBrand();
  await executive.call(api.linkStores, {id: brand.id, storeIds: []});
  expect(await published()).toMatchObject([{name: store.name}]);

  const foreign = await addListedBrand(server, await addMall(server));
  await expect(
    executive.call(api.linkStores, {
      id: brand.id,
      storeIds: [foreign.store.id],
    }),
  ).rejects.toMatchObject({status: 400});
});

test('tenants enrol their own approved brands, and see only those, until the last day', async () => {
  const mall = await renamedBrand();
  const neighbour = await renamedBrand();
  await addLease(server, {center: mall.center, tenant: neighbour.tenant});
  const {id} = await mall.staff.call(promotionEndpoints.create, {
    centerId: mall.center.id,
    title: 'Tết',
    startDate: server.today(),
    endDate: addDays(server.today(), 1),
  });
  const enrol = ({tenantUser}, brand) =>
    tenantUser.call(promotionEndpoints.enrol, {id, brandIds: [brand.id]});
  const listFor = async actor =>
    (await actor.call(promotionEndpoints.list)).items;

  await expect(enrol(mall, neighbour.brand)).rejects.toMatchObject({
    status: 400,
  });
  await expect(
    enrol(
      mall,
      await mall.tenantUser.call(api.create, {...mall.brand, logoUrl: null}),
    ),
  ).rejects.toMatchObject({status: 400});
  await enrol(mall, mall.brand);
  await enrol(neighbour, neighbour.brand);

  server.clock.advance(DAY);
  expect(await listFor(mall.tenantUser)).toMatchObject([
    {enrolledBrandIds: [mall.brand.id], enrolledBrandNames: ['Lá Me']},
  ]);
  expect((await listFor(mall.staff))[0].enrolledBrandIds).toHaveLength(2);
  server.clock.advance(DAY);
  expect(await listFor(mall.tenantUser)).toEqual([]);
  await expect(enrol(mall, mall.brand)).rejects.toMatchObject({
    code: 'promotion_over',
  });
});
