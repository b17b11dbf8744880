import {invoiceEndpoints, paymentEndpoints} from '@sanh/common/fees/endpoints';
import {MINUTE} from '@sanh/common/rules/dates';
import {afterAll, beforeEach, expect, test} from 'vitest';
import {startFinanceSystem} from '../../../dev/standIns/finance/financeSystem';
import {addInvoice, addPayment} from '../../support/fees';
import {addMall} from '../../support/records';
import {serverForFile} from '../../support/testServer';

const finance = await startFinanceSystem();
afterAll(() => finance.stop());
const server = await serverForFile({
  PAYMENT_PAGE_URL: finance.pageUrl,
  PAYMENT_ORIGINS: 'https://bank.example/',
});
finance.sanh = server;
const mall = await addMall(server);
let invoice;

beforeEach(async () => {
  invoice = await addInvoice(server, mall);
});

const createLink = () =>
  mall.tenantUser.call(paymentEndpoints.createLink, {id: invoice.id});
const reread = () =>
  mall.tenantUser.call(invoiceEndpoints.get, {id: invoice.id});
const choose = ({url}, outcome) =>
  fetch(url, {
    method: 'POST',
    body: new URLSearchParams({method: 'card', outcome}),
    redirect: 'manual',
  });

test('the page takes what is still owed, once, and sends the payer back', async () => {
  await addPayment(server, mall, invoice, {amount: 9_000_000});
  const link = await createLink();
  expect(link.allowedOrigins).toEqual(['https://bank.example']);
  expect(await (await fetch(link.url)).text()).toContain('4,200,000 VND');

  await choose(link, 'confirmed');
  const again = await choose(link, 'confirmed');
  expect(again.headers.get('location')).toBe(link.returnUrl);
  expect(await reread()).toMatchObject({
    status: 'paid',
    paidAmount: 13_200_000,
  });
  await expect(createLink()).rejects.toMatchObject({code: 'invoice_settled'});
});

test.each(['failed', 'cancelled'])(
  'returning from a %s payment confirms nothing',
  async outcome => {
    const link = await createLink();
    await choose(link, outcome);
    const back = await server.send(
      `${new URL(link.returnUrl).pathname}${new URL(link.url).search}&status=confirmed`,
    );
    expect(back.status).toBe(200);
    expect(await reread()).toEqual(invoice);
  },
);

test('a link is refused once it is edited or old', async () => {
  const {url} = await createLink();
  expect((await fetch(url.replace('amount=13200000', 'amount=1'))).status).toBe(
    403,
  );
  server.clock.advance(16 * MINUTE);
  expect((await fetch(url)).status).toBe(403);
});
