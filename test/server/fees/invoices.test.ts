import {randomUUID} from 'node:crypto';
import {invoiceEndpoints, paymentEndpoints} from '@sanh/common/fees/endpoints';
import {invoiceStatus} from '@sanh/common/fees/models';
import {addDays} from '@sanh/common/rules/dates';
import {beforeEach, expect, test} from 'vitest';
import {addUser} from '../../support/actors';
import {addInvoice, addPayment, invoiceTerms} from '../../support/fees';
import {listenAs} from '../../support/live';
import {addLease, addMall} from '../../support/records';
import {serverForFile} from '../../support/testServer';

const server = await serverForFile();
let mall;

beforeEach(async () => {
  server.clock.set('2027-01-07T03:00:00Z');
  mall = await addMall(server);
});

const read = (actor, {id}) => actor.call(invoiceEndpoints.get, {id});
const rent = (...amounts) => amounts.map(amount => ({type: 'rent', amount}));

async function listedIds(actor, endpoint, filter = {}) {
  const ids = [];
  let cursor;
  do {
    const page = await actor.call(endpoint, {...filter, limit: 2, cursor});
    ids.push(...page.items.map(item => item.id));
    cursor = page.nextCursor;
  } while (cursor);
  return ids;
}

test.each([
  [rent(10_000_000, 2_000_000), 0.1, 13_200_000],
  [rent(10_000_005, 2_000_005), 0.1, 13_200_011],
  [rent(280_000_000), 0.08, 302_400_000],
  [rent(1_500 * 1_500_000), 0, 2_250_000_000],
  [rent(10 ** 13), 0, 10 ** 13],
])('%j at a VAT rate of %d totals %d', async (lines, vatRate, total) => {
  const invoice = await addInvoice(server, mall, {lines, vatRate});
  expect(invoice).toMatchObject({
    lines,
    vatRate,
    total,
    paidAmount: 0,
    status: 'issued',
  });
  expect(await read(mall.tenantUser, invoice)).toEqual(invoice);
});

test.each([
  [{dueDate: '2027-02-30'}, 'dueDate', 'invalid_date'],
  [{period: '2027-13'}, 'period', 'invalid'],
  [{vatRate: 10}, 'vatRate', 'too_large'],
  [{vatRate: 0.08005}, 'vatRate', 'invalid'],
  [{lines: []}, 'lines', 'required'],
  [{lines: rent(1, 0.5)}, 'lines.1.amount', 'invalid_amount'],
  [{lines: rent(-1)}, 'lines.0.amount', 'too_small'],
  [{lines: rent(10 ** 13)}, 'lines', 'too_large'],
])('%j is refused beside its field', async (fields, path, code) => {
  await expect(addInvoice(server, mall, fields)).rejects.toMatchObject({
    status: 400,
    fields: {[path]: {code}},
  });
});

test.each(['draft', 'pending_signature'])(
  'a %s lease cannot be billed',
  async status => {
    const {id: leaseId} = await addLease(server, mall, {status});
    await expect(addInvoice(server, mall, {leaseId})).rejects.toMatchObject({
      code: 'lease_not_billable',
    });
  },
);

test("an invoice turns overdue at midnight in the operator's zone", async () => {
  const invoice = await addInvoice(server, mall, {dueDate: '2027-01-07'});
  server.clock.set('2027-01-07T16:59:59Z');
  expect((await read(mall.tenantUser, invoice)).status).toBe('issued');
  server.clock.set('2027-01-07T17:00:00Z');
  expect((await read(mall.tenantUser, invoice)).status).toBe('overdue');
});

test('every role reads and filters by the same statuses', async () => {
  async function invoiceOf100(paid, dueInDays) {
    const dueDate = addDays(server.today(), dueInDays);
    const invoice = await addInvoice(server, mall, {
      lines: rent(100),
      vatRate: 0,
      dueDate,
    });
    if (paid) await addPayment(server, mall, invoice, {amount: paid});
    return invoice.id;
  }
  const idsByStatus = {
    issued: [await invoiceOf100(0, 0)],
    partially_paid: [await invoiceOf100(40, 31)],
    overdue: [await invoiceOf100(40, -1), await invoiceOf100(0, -1)],
    paid: [await invoiceOf100(100, -1), await invoiceOf100(120, 5)],
    void: [await invoiceOf100(0, -1)],
  };
  await mall.staff.call(invoiceEndpoints.void, {
    id: idsByStatus.void[0],
    reason: 'Sai kỳ',
  });

  for (const actor of [mall.tenantUser, mall.staff, mall.executive]) {
    for (const status of invoiceStatus.options) {
      const listed = await listedIds(actor, invoiceEndpoints.list, {status});
      const ours = Object.values(idsByStatus)
        .flat()
        .filter(id => listed.includes(id));
      expect(ours).toEqual(idsByStatus[status]);
      for (const id of ours) {
        expect((await read(actor, {id})).status).toBe(status);
      }
    }
  }
});

test('debt stays visible after the lease ends', async () => {
  const lease = await addLease(server, mall, {
    status: 'expired',
    endDate: '2026-12-31',
  });
  const {id} = await addInvoice(server, mall, {
    leaseId: lease.id,
    dueDate: '2026-12-10',
  });
  expect(
    await listedIds(mall.tenantUser, invoiceEndpoints.list, {
      status: 'overdue',
    }),
  ).toEqual([id]);
});

test('staff of several centers page through those centers, latest first', async () => {
  const [second, foreign] = [await addMall(server), await addMall(server)];
  const made = [];
  for (const month of ['10', '12', '09', '11']) {
    for (const place of [mall, second, foreign]) {
      const invoice = await addInvoice(server, place, {
        period: `2026-${month}`,
      });
      const payment = await addPayment(server, place, invoice, {
        paidAt: `2026-${month}-05`,
      });
      if (place !== foreign) made.unshift({month, invoice, payment});
    }
  }
  made.sort((a, b) => b.month - a.month);

  const manager = await addUser(server, 'staff', {
    centerIds: [mall.center.id, second.center.id],
  });
  expect(await listedIds(manager, invoiceEndpoints.list)).toEqual(
    made.map(({invoice}) => invoice.id),
  );
  expect(await listedIds(manager, paymentEndpoints.list)).toEqual(
    made.map(({payment}) => payment.id),
  );
  expect(
    await listedIds(manager, invoiceEndpoints.list, {status: 'overdue'}),
  ).toEqual([]);
});

test('nobody outside its scope finds or bills an invoice', async () => {
  const invoice = await addInvoice(server, mall);
  await addPayment(server, mall, invoice);
  const other = await addMall(server);

  for (const actor of [
    other.tenantUser,
    other.staff,
    await addUser(server, 'staff'),
  ]) {
    await expect(read(actor, invoice)).rejects.toMatchObject({status: 404});
    expect(await listedIds(actor, invoiceEndpoints.list)).toEqual([]);
    expect(
      await listedIds(actor, paymentEndpoints.list, {invoiceId: invoice.id}),
    ).toEqual([]);
  }
  for (const leaseId of [invoice.leaseId, randomUUID()]) {
    await expect(addInvoice(server, other, {leaseId})).rejects.toMatchObject({
      status: 404,
    });
  }
});

test('a form that is sent twice issues one invoice', async () => {
  const lease = await addLease(server, mall);
  const terms = invoiceTerms(server, lease.id, {localId: randomUUID()});
  const first = await mall.staff.call(invoiceEndpoints.issue, terms);
  expect(await mall.staff.call(invoiceEndpoints.issue, terms)).toEqual(first);
});

test("a new invoice reaches its tenant's open app", async () => {
  const live = await listenAs(server, mall.tenantUser);
  await addInvoice(server, mall);
  await expect.poll(live.topics).toContain('invoices');
});
