import {sessionEndpoints} from '@sanh/common/accounts/sessionEndpoints';
import {addDays} from '@sanh/common/rules/dates';
import {expect, test} from 'vitest';
import {addCenter, addLease, addMall} from '../../support/records';
import {serverForFile} from '../../support/testServer';

const server = await serverForFile();

test("a tenant's centers are its assigned ones and those of its current leases", async () => {
  const {tenant, tenantUser, center: assigned} = await addMall(server);
  const leaseElsewhere = async fields =>
    addLease(server, {tenant, center: await addCenter(server)}, fields);
  const current = await leaseElsewhere();
  await leaseElsewhere({status: 'draft'});
  await leaseElsewhere({
    status: 'terminated',
    terminatedOn: addDays(server.today(), -1),
  });
  await addLease(server, await addMall(server));

  const {centerIds} = await tenantUser.call(sessionEndpoints.me);
  expect(centerIds.sort()).toEqual([assigned.id, current.centerId].sort());
});
