import {dashboardEndpoints} from '@sanh/common/dashboard/endpoints';
import {occupancyOf} from '@sanh/common/dashboard/models';
import {invoiceEndpoints} from '@sanh/common/fees/endpoints';
import {addDays} from '@sanh/common/rules/dates';
import {floors, stores} from '@sanh/server/directory/tables';
import {ensureUnit} from '@sanh/server/directory/units/ensureUnit';
import {beforeEach, expect, test} from 'vitest';
import {addInvoice, addPayment} from '../../support/fees';
import {addLease, addMall} from '../../support/records';
import {addRequest, handledRequest} from '../../support/requests';
import {serverForFile} from '../../support/testServer';

const server = await serverForFile();
let mall;

beforeEach(async () => {
  mall = await addMall(server);
});

const inDays = days => addDays(server.today(), days);
const readDashboard = () => mall.executive.call(dashboardEndpoints.dashboard);
const figures = async () =>
  (await readDashboard()).centers.find(({id}) => id === mall.center.id);

test('a center without units has no occupancy', async () => {
  expect(occupancyOf(await figures())).toBeNull();
});

test('four units, with one current lease and one future, are 25% occupied', async () => {
  await addLease(server, mall);
  await addLease(server, mall, {startDate: inDays(1)});
  await addLease(server, mall, {status: 'pending_signature'});
  await ensureUnit(server.ctx, mall.center.id, 'EMPTY');
  expect(occupancyOf(await figures())).toBe(0.25);
  expect((await figures()).pendingSignatures).toBe(1);
});

test('a terminated lease counts up to its last day', async () => {
  for (const days of [-1, 0]) {
    await addLease(server, mall, {
      status: 'terminated',
      terminatedOn: inDays(days),
    });
  }
  expect(await figures()).toMatchObject({occupiedUnits: 1, lettableUnits: 2});
});

test("a service's unit is left out, even when it is leased", async () => {
  await addLease(server, mall);
  const {centerId, unitCode} = await addLease(server, mall);
  const {db} = server.ctx;
  const [floor] = await db
    .insert(floors)
    .values({centerId, label: 'L1'})
    .returning();
  await db.insert(stores).values({
    centerId,
    unitCode,
    floorId: floor.id,
    name: 'ATM',
    isService: true,
  });
  expect(await figures()).toMatchObject({occupiedUnits: 1, lettableUnits: 1});
});

test('a request is open until it is resolved', async () => {
  await addRequest(mall);
  await handledRequest(mall, 'in_progress');
  await handledRequest(mall, 'in_progress', 'resolved');
  expect((await figures()).openRequests).toBe(2);
});

test('the overdue amount is what is left on overdue invoices, and the total sums the centers', async () => {
  const late = {dueDate: inDays(-1)};
  await addPayment(server, mall, await addInvoice(server, mall, late), {
    amount: 9_000_000,
  });
  await addInvoice(server, mall, {dueDate: inDays(0)});
  const {id} = await addInvoice(server, mall, late);
  await mall.staff.call(invoiceEndpoints.void, {id, reason: 'Trùng'});
  await addInvoice(server, await addMall(server), late);

  expect((await figures()).overdueAmount).toBe(4_200_000);
  const {total, centers} = await readDashboard();
  expect(total.overdueAmount).toBe(17_400_000);
  for (const [name, figure] of Object.entries(total)) {
    expect(centers.reduce((sum, center) => sum + center[name], 0)).toBe(figure);
  }
});
