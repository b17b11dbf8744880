import {wireRequest} from '@sanh/common/api/request';
import {invoiceEndpoints, paymentEndpoints} from '@sanh/common/fees/endpoints';
import {integrationEndpoints} from '@sanh/common/integration/endpoints';
import {later, MINUTE} from '@sanh/common/rules/dates';
import {expect, test} from 'vitest';
import {signedHeaders} from '../../../dev/standIns/finance/signedHeaders';
import {
  addInvoice,
  centralSystem,
  invoiceTerms,
  paymentReport,
} from '../../support/fees';
import {addLease, addMall} from '../../support/records';
import {serverForFile} from '../../support/testServer';

const {issueInvoice, voidInvoice, reportPayment} = integrationEndpoints;
const server = await serverForFile();
const mall = await addMall(server);
const system = centralSystem(server);

const paidOn = async ({id}) =>
  (await mall.tenantUser.call(invoiceEndpoints.get, {id})).paidAmount;

test('an invoice posted ten times at once is issued once; one that differs conflicts', async () => {
  const lease = await addLease(server, mall);
  const terms = invoiceTerms(server, lease.id, {externalRef: 'ERP-1'});
  const answers = await Promise.all(
    Array.from({length: 10}, () => system.call(issueInvoice, terms)),
  );
  expect(answers).toEqual(Array(10).fill(answers[0]));
  expect(answers[0]).toMatchObject({...terms, total: 13_200_000});

  const changes = {
    leaseId: (await addLease(server, mall)).id,
    period: '2020-01',
    lines: terms.lines.slice(1),
    vatRate: 0.08,
    dueDate: '2020-01-10',
  };
  for (const [detail, value] of Object.entries(changes)) {
    await expect(
      system.call(issueInvoice, {...terms, [detail]: value}),
    ).rejects.toMatchObject({status: 409, code: 'invoice_differs', detail});
  }
});

test('only a confirmed payment counts, and a late failure never undoes it', async () => {
  const invoice = await addInvoice(server, mall);
  const report = paymentReport(server, invoice);
  const seen = [];
  for (const status of [
    'pending',
    'failed',
    'pending',
    'confirmed',
    'failed',
    'confirmed',
  ]) {
    const payment = await system.call(reportPayment, {...report, status});
    seen.push([payment.status, await paidOn(invoice)]);
  }
  expect(seen).toEqual([
    ['pending', 0],
    ['failed', 0],
    ['failed', 0],
    ...Array(3).fill(['confirmed', 6_600_000]),
  ]);
});

test('a retry does not bring back a payment that staff voided', async () => {
  const invoice = await addInvoice(server, mall);
  const report = paymentReport(server, invoice);
  const {id} = await system.call(reportPayment, report);
  const voided = await mall.staff.call(paymentEndpoints.void, {
    id,
    reason: 'Đã hoàn tiền',
  });
  expect(await system.call(reportPayment, report)).toEqual(voided);
  expect(await paidOn(invoice)).toBe(0);
});

test('a pending payment can fail, but not be confirmed, once its invoice is void', async () => {
  const invoice = await addInvoice(server, mall);
  const report = paymentReport(server, invoice);
  await system.call(reportPayment, {...report, status: 'pending'});
  await system.call(voidInvoice, {id: invoice.id, reason: 'Phát hành lại'});
  await expect(system.call(reportPayment, report)).rejects.toMatchObject({
    code: 'invoice_void',
  });
  expect(
    await system.call(reportPayment, {...report, status: 'failed'}),
  ).toMatchObject({status: 'failed'});
});

test('a call that is unsigned, wrongly signed, edited or old confirms nothing', async () => {
  const invoice = await addInvoice(server, mall);
  const report = paymentReport(server, invoice);
  for (const caller of [
    server,
    mall.executive,
    centralSystem(server, 'another key'),
  ]) {
    await expect(caller.call(reportPayment, report)).rejects.toMatchObject({
      status: 401,
    });
  }

  const call = {method: 'POST', ...wireRequest(reportPayment, report)};
  async function statusOf(body, signedAt) {
    const headers = {
      'content-type': 'application/json',
      ...signedHeaders(server.ctx.settings.INTEGRATION_KEY, signedAt, call),
    };
    return (await server.send(call.path, {...call, body, headers})).status;
  }
  const now = server.clock.now();
  expect(await statusOf(call.body.replace('6600000', '13200000'), now)).toBe(
    401,
  );
  expect(await statusOf(call.body, later(now, -6 * MINUTE))).toBe(401);
  expect(await paidOn(invoice)).toBe(0);
  expect(await statusOf(call.body, now)).toBe(200);
});
