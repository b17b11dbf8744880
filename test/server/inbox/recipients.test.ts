import {accountEndpoints} from '@sanh/common/accounts/accountEndpoints';
import {brandEndpoints} from '@sanh/common/brands/endpoints';
import {signingEndpoints} from '@sanh/common/leases/signingEndpoints';
import {expect, test} from 'vitest';
import {addUser} from '../../support/actors';
import {addListedBrand} from '../../support/brands';
import {notificationTitles} from '../../support/inbox';
import {change, sentLease} from '../../support/leases';
import {listenAs} from '../../support/live';
import {addMall, addTenant} from '../../support/records';
import {addRequest} from '../../support/requests';
import {serverForFile} from '../../support/testServer';

const server = await serverForFile();
const other = await addMall(server);
const reason = 'Giá thuê quá cao';

const reassign = ({id, displayName, role}, assignment) =>
  other.executive.call(accountEndpoints.update, {
    id,
    displayName,
    role,
    ...assignment,
  });

test('executives are told only once a center has no staff who can sign in', async () => {
  const mall = await addMall(server);
  const {center, staff, executive} = mall;
  await addUser(server, 'staff', {centerIds: [center.id], codeMethod: null});
  await addRequest(mall);
  expect(await notificationTitles(executive)).toEqual([]);

  await executive.call(accountEndpoints.disable, {id: staff.id});
  await addRequest(mall);
  expect(await notificationTitles(executive)).toEqual([
    `New request: L1-05, ${center.name}`,
  ]);
});

test('the brand of a tenant that is in no center reaches executives', async () => {
  const mall = await addMall(server);
  const {category} = await addListedBrand(server, mall);
  const {id: tenantId} = await addTenant(server);
  const newcomer = await addUser(server, 'tenant', {tenantId});
  const phone = await listenAs(server, newcomer);
  await newcomer.call(brandEndpoints.create, {
    name: 'Mây',
    categoryIds: [category.id],
  });
  expect(await notificationTitles(mall.executive)).toEqual([
    'Brand to review: Mây',
  ]);
  await expect.poll(phone.topics).toContain('brands');
});

test('a decline goes to the sender or, once they have left the center, to its staff', async () => {
  const mall = await addMall(server);
  const colleague = await addUser(server, 'staff', {
    centerIds: [mall.center.id],
  });
  const [first, second] = [
    await sentLease(server, mall),
    await sentLease(server, mall),
  ];
  await change(mall.tenantUser, signingEndpoints.decline, first, {reason});
  expect(await notificationTitles(colleague)).toEqual([]);

  await reassign(mall.staff, {centerIds: [other.center.id]});
  await change(mall.tenantUser, signingEndpoints.decline, second, {reason});
  for (const user of [mall.staff, colleague]) {
    expect(await notificationTitles(user)).toEqual(['A lease was declined']);
  }
});

test('a user who is moved to another tenant keeps and gets nothing of the first', async () => {
  const mall = await addMall(server);
  const lease = await sentLease(server, mall);
  await reassign(mall.tenantUser, {
    tenantId: mall.tenant.id,
    displayName: 'Lê An',
  });
  expect(await notificationTitles(mall.tenantUser)).toEqual([
    'A lease awaits your signature',
  ]);

  await reassign(mall.tenantUser, {tenantId: other.tenant.id});
  await change(mall.staff, signingEndpoints.withdraw, lease, {reason});
  expect(await notificationTitles(mall.tenantUser)).toEqual([]);
});
