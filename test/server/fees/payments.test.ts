import {invoiceEndpoints, paymentEndpoints} from '@sanh/common/fees/endpoints';
import {auditLog} from '@sanh/server/platform/tables';
import {inArray} from 'drizzle-orm';
import {beforeEach, expect, test} from 'vitest';
import {addInvoice, addPayment} from '../../support/fees';
import {addMall} from '../../support/records';
import {serverForFile} from '../../support/testServer';

const server = await serverForFile();
server.clock.set('2027-01-07T01:00:00Z');
const mall = await addMall(server);
let invoice;

beforeEach(async () => {
  invoice = await addInvoice(server, mall);
});

const reason = 'Nhập nhầm';
const pay = fields => addPayment(server, mall, invoice, fields);
const reread = () =>
  mall.tenantUser.call(invoiceEndpoints.get, {id: invoice.id});
const voidInvoice = () =>
  mall.staff.call(invoiceEndpoints.void, {id: invoice.id, reason});
const voidPayment = ({id}, {staff} = mall) =>
  staff.call(paymentEndpoints.void, {id, reason});

test('9,000,000 paid on 13,200,000 is not paid', async () => {
  await pay({amount: 9_000_000});
  expect(await reread()).toMatchObject({
    status: 'partially_paid',
    paidAmount: 9_000_000,
  });
});

test('two parallel payments of 6,600,000 give 13,200,000', async () => {
  await Promise.all([pay({amount: 6_600_000}), pay({amount: 6_600_000})]);
  expect(await reread()).toMatchObject({
    status: 'paid',
    paidAmount: 13_200_000,
  });
});

test('a payment sent ten times at once counts once', async () => {
  const answers = await Promise.all(
    Array.from({length: 10}, () => pay({externalRef: 'FT1'})),
  );
  expect(new Set(answers.map(({id}) => id)).size).toBe(1);
  expect((await reread()).paidAmount).toBe(6_600_000);
});

test.each([
  ['amount', 1_000],
  ['method', 'cash'],
  ['paidAt', '2027-01-02'],
])(
  'the same reference with another %s is a conflict',
  async (detail, value) => {
    await pay({externalRef: 'FT1'});
    await expect(
      pay({externalRef: 'FT1', [detail]: value}),
    ).rejects.toMatchObject({code: 'payment_differs', detail});
  },
);

test('an overpayment is recorded, up to the largest sum', async () => {
  await pay({amount: 14_000_000});
  await expect(pay({amount: 10 ** 13})).rejects.toMatchObject({
    fields: {amount: {code: 'too_large'}},
  });
  expect(await reread()).toMatchObject({
    status: 'paid',
    paidAmount: 14_000_000,
  });
});

test.each([
  ['2026-12-30T09:15:00+07:00', '2026-12-30T02:15:00.000Z'],
  ['2026-12-30', '2026-12-30T05:00:00.000Z'],
  ['2027-01-07', '2027-01-07T01:00:00.000Z'],
])('a payment dated %s was made at %s', async (paidAt, instant) => {
  expect((await pay({paidAt})).paidAt).toBe(instant);
});

test.each([
  ['paidAt', '2027-01-08', 'in_future'],
  ['paidAt', '2027-02-30', 'invalid_date'],
  ['amount', 0, 'too_small'],
  ['externalRef', ' ', 'required'],
  ['status', 'failed', 'invalid'],
])('a %s of %j is refused beside its field', async (name, value, code) => {
  await expect(pay({[name]: value})).rejects.toMatchObject({
    fields: {[name]: {code}},
  });
});

test('an invoice is voided only after its payments, and each step is audited once', async () => {
  const payment = await pay();
  await expect(voidInvoice()).rejects.toMatchObject({
    code: 'invoice_has_payments',
  });

  await voidPayment(payment);
  expect(await voidPayment(payment)).toMatchObject({
    status: 'failed',
    voidReason: reason,
  });
  expect(await reread()).toMatchObject({status: 'issued', paidAmount: 0});
  await expect(pay({externalRef: payment.externalRef})).rejects.toMatchObject({
    code: 'payment_voided',
  });

  await voidInvoice();
  expect(await voidInvoice()).toMatchObject({
    status: 'void',
    voidReason: reason,
  });
  await expect(pay()).rejects.toMatchObject({code: 'invoice_void'});

  const trail = await server.ctx.db
    .select()
    .from(auditLog)
    .where(inArray(auditLog.entityId, [invoice.id, payment.id]))
    .orderBy(auditLog.id);
  expect(trail).toMatchObject(
    [
      'invoice.issued',
      'payment.confirmed',
      'payment.voided',
      'invoice.voided',
    ].map(action => ({action, userId: mall.staff.id})),
  );
});

test('when a payment races a void, exactly one of them wins', async () => {
  for (let round = 0; round < 10; round++) {
    invoice = await addInvoice(server, mall);
    const outcomes = await Promise.allSettled([pay(), voidInvoice()]);
    expect(outcomes.map(({status}) => status).sort()).toEqual([
      'fulfilled',
      'rejected',
    ]);
  }
});

test("another center's staff can neither record nor void a payment", async () => {
  const other = await addMall(server);
  await expect(addPayment(server, other, invoice)).rejects.toMatchObject({
    status: 404,
  });
  await expect(voidPayment(await pay(), other)).rejects.toMatchObject({
    status: 404,
  });
});

test('without a payment page, the tenant is told that it is not set up', async () => {
  await expect(
    mall.tenantUser.call(paymentEndpoints.createLink, {id: invoice.id}),
  ).rejects.toMatchObject({
    code: 'payment_page_not_set_up',
  });
});
