import {accountEndpoints} from '@sanh/common/accounts/accountEndpoints';
import {expect, test} from 'vitest';
import {sentLease, sign, titlesFor} from '../../support/leases';
import {addMall} from '../../support/records';
import {serverForFile} from '../../support/testServer';

const server = await serverForFile();
const {executive: chief} = await addMall(server);
const {update, disable} = accountEndpoints;
const warning = 'A lease needs another signer';

test("a tenant's signer who becomes an executive cannot sign for the tenant", async () => {
  const mall = await addMall(server);
  const lease = await sentLease(server, mall);
  const {id, displayName} = mall.tenantUser;
  await chief.call(update, {id, displayName, role: 'executive'});
  await expect(sign(server, mall.tenantUser, lease)).rejects.toMatchObject({
    code: 'not_the_signer',
  });
  expect(await titlesFor(server, mall.staff, lease)).toEqual([warning]);
});

test('an executive who joins the tenant cannot countersign', async () => {
  const mall = await addMall(server);
  const lease = await sentLease(server, mall);
  await sign(server, mall.tenantUser, lease);
  const {id, displayName} = mall.executive;
  await chief.call(update, {
    id,
    displayName,
    role: 'tenant',
    tenantId: mall.tenant.id,
  });
  await expect(sign(server, mall.executive, lease)).rejects.toMatchObject({
    code: 'not_the_signer',
  });
});

test('staff hear of a disabled signer only if that signature is still needed', async () => {
  const mall = await addMall(server);
  const lease = await sentLease(server, mall);
  await sign(server, mall.tenantUser, lease);
  await chief.call(disable, {id: mall.tenantUser.id});
  expect(await titlesFor(server, mall.staff, lease)).toEqual([]);
  await chief.call(disable, {id: mall.executive.id});
  expect(await titlesFor(server, mall.staff, lease)).toEqual([warning]);
});
