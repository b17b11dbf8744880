import {invoiceEndpoints} from '@sanh/common/fees/endpoints';
import {notifications} from '@sanh/server/inbox/notifications/tables';
import {eq} from 'drizzle-orm';
import {beforeEach, expect, test} from 'vitest';
import {addUser} from '../../support/actors';
import {addInvoice, addPayment} from '../../support/fees';
import {addLease, addMall} from '../../support/records';
import {serverForFile} from '../../support/testServer';

const server = await serverForFile();
let mall;

beforeEach(async () => {
  server.clock.set('2027-01-01T03:00:00Z');
  mall = await addMall(server);
});

async function titlesFor({id}) {
  const rows = await server.ctx.db
    .select()
    .from(notifications)
    .where(eq(notifications.userId, id))
    .orderBy(notifications.id);
  return rows.map(row => row.titleEn);
}

async function titlesAfterRunOn(day) {
  server.clock.set(`${day}T00:05:00+07:00`);
  await Promise.all(Array.from({length: 10}, server.runDailyJob));
  return titlesFor(mall.tenantUser);
}

test('ten parallel runs remind once at 7 days, at 1 day and when overdue', async () => {
  await addInvoice(server, mall, {dueDate: '2027-01-20'});
  const counts = {};
  for (const day of [12, 13, 18, 19, 20, 21, 22]) {
    counts[day] = (await titlesAfterRunOn(`2027-01-${day}`)).length;
  }
  expect(counts).toEqual({12: 0, 13: 1, 18: 1, 19: 2, 20: 2, 21: 3, 22: 3});
  expect(await titlesFor(mall.staff)).toEqual([]);
});

test('a late run sends only the most urgent reminder, for every invoice', async () => {
  const {id: leaseId} = await addLease(server, mall);
  for (let count = 0; count < 60; count++) {
    await addInvoice(server, mall, {leaseId, dueDate: '2027-01-20'});
  }
  server.clock.set('2027-01-25T03:00:00Z');
  await server.runDailyJob();
  expect(await titlesFor(mall.tenantUser)).toEqual(
    Array(60).fill('Fees for 01/2027 are overdue'),
  );
});

test("40 of 100 paid and due yesterday is mailed as 60, in the reader's language", async () => {
  const colleague = await addUser(server, 'tenant', {
    tenantId: mall.tenant.id,
    language: 'vi',
  });
  const invoice = await addInvoice(server, mall, {
    lines: [{type: 'rent', amount: 100}],
    vatRate: 0,
    dueDate: '2026-12-31',
  });
  await addPayment(server, mall, invoice, {amount: 40});
  await server.runDailyJob();

  const mailTo = ({email}) =>
    server.mail.caught.find(({to}) => to === email)?.text;
  await expect
    .poll(() => mailTo(mall.tenantUser))
    .toContain('has 60 VND left to pay');
  await expect
    .poll(() => mailTo(colleague))
    .toContain('còn 60 VND chưa thanh toán');
});

test('paid and void invoices get no reminder', async () => {
  const paid = await addInvoice(server, mall, {dueDate: '2027-01-20'});
  await addPayment(server, mall, paid, {amount: paid.total});
  const {id} = await addInvoice(server, mall, {dueDate: '2027-01-20'});
  await mall.staff.call(invoiceEndpoints.void, {id, reason: 'Trùng'});
  expect(await titlesAfterRunOn('2027-01-21')).toEqual([]);
});
