import {invoiceEndpoints} from '@sanh/common/fees/endpoints';
import {addDays, MINUTE} from '@sanh/common/rules/dates';
import {onTestFinished} from 'vitest';
import {startFinanceSystem} from '../../dev/standIns/finance/financeSystem';
import {addInvoice} from '../support/fees';
import {expect, journey, setSwitches} from '../support/journey';
import {addLease, addMall} from '../support/records';
import {restart} from './steps/gestures';

const button = (page, name) => page.getByRole('button', {name, exact: true});
const card = (page, text) => page.getByRole('button').filter({hasText: text});
const shown = (page, text) =>
  page.getByText(text, {exact: true}).filter({visible: true});
const fact = (page, label) => shown(page, label).locator('..');

async function openFees(page) {
  await page.getByRole('tab', {name: 'Fees'}).click();
  return page;
}

/** The payer comes back to the address that the preview is served from. */
async function connectFinanceSystem(server, page) {
  const finance = await startFinanceSystem();
  onTestFinished(() => finance.stop());
  finance.sanh = server;
  Object.assign(server.ctx.settings, {
    PAYMENT_PAGE_URL: finance.pageUrl,
    PUBLIC_URL: new URL(page.url()).origin,
  });
  return finance;
}

journey(
  'acceptance check 5: an invoice totals 13,200,000 VND, and its tenant pays it',
  async ({server, openPhone}) => {
    const mall = await addMall(server);
    await addInvoice(server, mall, {
      lines: [
        {type: 'rent', amount: 10_000_000},
        {type: 'service', amount: 2_000_000},
      ],
      vatRate: 0.1,
    });
    const page = await openPhone({as: mall.tenantUser});
    await connectFinanceSystem(server, page);

    await card(page, /Next fee due.*13,200,000 VND/).click();
    await expect(fact(page, 'VAT 10%')).toContainText('1,200,000 VND');
    await expect(fact(page, 'Total')).toHaveText('Total13,200,000 VND');

    await button(page, 'Pay').click();
    await button(page.frameLocator('iframe'), 'Confirm payment').click();
    await expect(shown(page, 'Paid')).toBeVisible();
    await expect(shown(page, 'Confirmed')).toBeVisible();
    await expect(button(page, 'Pay')).toBeHidden();
  },
);

journey(
  'acceptance check 6: an unpaid invoice reads Overdue the day after it was due, on a phone in Seoul too',
  async ({server, openPhone}) => {
    const mall = await addMall(server);
    const dueDate = server.today();
    server.clock.set(`${dueDate}T23:59:00+07:00`);
    const {number} = await addInvoice(server, mall, {dueDate});
    const page = await openFees(
      await openPhone({as: mall.tenantUser, timezoneId: 'Asia/Seoul'}),
    );
    await expect(card(page, number)).toContainText('Issued');

    server.clock.advance(MINUTE);
    await restart(page);
    await expect(card(await openFees(page), number)).toContainText('Overdue');
  },
);

journey(
  'a payment page that fails changes nothing, and Pay is disabled offline',
  async ({server, openPhone}) => {
    const mall = await addMall(server);
    const invoice = await addInvoice(server, mall);
    const page = await openFees(await openPhone({as: mall.tenantUser}));
    const finance = await connectFinanceSystem(server, page);

    finance.sanh = null;
    await card(page, invoice.number).click();
    await button(page, 'Pay').click();
    await expect(shown(page, 'The payment page did not load')).toBeVisible();

    finance.sanh = server;
    await button(page, 'Retry').click();
    await button(page.frameLocator('iframe'), 'Cancel and go back').click();
    await expect(button(page, 'Pay')).toBeEnabled();
    expect(
      await mall.staff.call(invoiceEndpoints.get, {id: invoice.id}),
    ).toEqual(invoice);

    await setSwitches(page, {offline: true});
    await expect(button(page, 'Pay')).toBeDisabled();
    await expect(fact(page, 'Amount due')).toContainText('13,200,000 VND');
  },
);

journey(
  'staff issue an invoice from a lease, record a payment, and void both',
  async ({server, openPhone}) => {
    const mall = await addMall(server);
    const lease = await addLease(server, mall, {
      areaHundredths: 3205,
      baseRentPerM2: 450_050,
    });
    const tenantPage = await openFees(await openPhone({as: mall.tenantUser}));
    const page = await openFees(await openPhone({as: mall.staff}));
    const field = name => page.getByRole('textbox', {name, exact: true});

    await button(page, 'New invoice').click();
    await button(page, 'Lease').click();
    await page.getByRole('radio', {name: lease.unitCode}).click();
    await expect(field('Rent')).toHaveValue('14,424,103');
    await field('Utilities').fill('850.000');
    await button(page, 'Issue invoice').click();
    await button(page.getByRole('alertdialog'), 'Issue').click();
    await expect(card(tenantPage, lease.unitCode)).toContainText(
      '18,211,713 VND',
    );

    await button(page, 'Record a payment').click();
    await field('Amount received').fill('20.000.000');
    await field('Reference').fill('FT27007');
    await field('Date paid').fill(addDays(server.today(), 2));
    await button(page, 'Record payment').click();
    await expect(shown(page, 'This cannot be in the future')).toBeVisible();
    await field('Date paid').fill(addDays(server.today(), -2));
    await button(page, 'Record payment').click();
    await expect(fact(page, 'Overpaid')).toContainText('1,788,287 VND');

    for (const action of ['Void payment', 'Void invoice']) {
      await button(page, action).click();
      await field('Reason').fill('Wrong tenant');
      await button(page.getByRole('dialog'), action).click();
    }
    await expect(card(tenantPage, lease.unitCode)).toContainText('Void');
  },
);
