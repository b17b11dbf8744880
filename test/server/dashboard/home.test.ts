import {dashboardEndpoints} from '@sanh/common/dashboard/endpoints';
import {noticeEndpoints} from '@sanh/common/inbox/endpoints';
import {addDays} from '@sanh/common/rules/dates';
import {beforeEach, expect, test} from 'vitest';
import {addUser} from '../../support/actors';
import {addInvoice, addPayment} from '../../support/fees';
import {noticeFields} from '../../support/inbox';
import {addLease, addMall} from '../../support/records';
import {addRequest, handledRequest} from '../../support/requests';
import {serverForFile} from '../../support/testServer';

const server = await serverForFile();
let mall;

beforeEach(async () => {
  mall = await addMall(server);
});

const homeOf = actor => actor.call(dashboardEndpoints.home);
const invoiceDueIn = days =>
  addInvoice(server, mall, {dueDate: addDays(server.today(), days)});
const leaseAwaiting = ({id}) =>
  addLease(server, mall, {status: 'pending_signature', nextSignerId: id});

test("a tenant's next fee is its unpaid invoice with the earliest due date", async () => {
  const later = await invoiceDueIn(20);
  const late = await invoiceDueIn(-2);
  const soon = await invoiceDueIn(0);

  for (const [invoice, overdueInvoices] of [
    [late, 1],
    [soon, 0],
    [later, 0],
  ]) {
    expect(await homeOf(mall.tenantUser)).toMatchObject({
      nextFee: invoice,
      overdueInvoices,
    });
    await addPayment(server, mall, invoice, {amount: invoice.total});
  }
  expect((await homeOf(mall.tenantUser)).nextFee).toBeNull();
});

test("the counts follow the viewer's scope", async () => {
  await invoiceDueIn(-1);
  await leaseAwaiting(mall.tenantUser);
  await leaseAwaiting(mall.executive);
  await addLease(server, mall, {status: 'draft'});
  await addRequest(mall);
  await handledRequest(mall, 'in_progress', 'resolved');
  await mall.executive.call(
    noticeEndpoints.publish,
    noticeFields({roles: ['tenant', 'staff'], centerIds: [mall.center.id]}),
  );

  const counts = {
    overdueInvoices: 1,
    unsignedContracts: 2,
    openRequests: 1,
    unreadNotices: 1,
  };
  expect(await homeOf(mall.tenantUser)).toMatchObject({
    ...counts,
    awaitingMySignature: 1,
  });
  expect(await homeOf(mall.staff)).toMatchObject({
    ...counts,
    awaitingMySignature: 0,
  });
  expect(await homeOf(mall.executive)).toMatchObject({awaitingMySignature: 1});

  const other = await addMall(server);
  for (const outsider of [
    other.tenantUser,
    other.staff,
    mall.stakeholder,
    await addUser(server, 'staff'),
  ]) {
    expect(Object.values(await homeOf(outsider)).filter(Boolean)).toEqual([]);
  }
});

test('counting stops at 100', async () => {
  for (let count = 0; count < 105; count++) {
    await leaseAwaiting(mall.tenantUser);
  }
  expect((await homeOf(mall.staff)).unsignedContracts).toBe(100);
});
