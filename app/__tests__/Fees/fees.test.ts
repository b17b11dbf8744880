import {invoiceEndpoints, paymentEndpoints} from '@sanh/common/fees/endpoints';
import {leaseEndpoints} from '@sanh/common/leases/endpoints';
import {fireEvent, screen} from '@testing-library/react-native';
import {press, type} from '../support/gestures';
import {anInvoice} from '../support/invoices';
import {aLease} from '../support/leases';
import {refusal} from '../support/memoryClient';
import {aUser, createPhone, wait} from '../support/phone';

const pageOf = (...items) => ({items, nextCursor: null});
const invoice = anInvoice();
const link = {
  url: 'https://pay.example',
  returnUrl: 'https://sanh.example',
  allowedOrigins: [],
};

async function openFees(role) {
  const phone = createPhone();
  phone.client.on(
    invoiceEndpoints.list,
    pageOf(
      invoice,
      anInvoice({number: 'TB-000041'}),
      anInvoice({number: 'TB-000040', period: '2026-12'}),
    ),
  );
  phone.client.on(invoiceEndpoints.get, invoice);
  phone.client.on(paymentEndpoints.list, pageOf());
  phone.client.on(paymentEndpoints.createLink, link);
  await phone.launchAs(aUser(role));
  await press(/^Fees/);
  return phone;
}

async function pay() {
  await press(/TB-000042/);
  await press('Pay');
}

test('invoices are grouped by month, and stay readable after an offline restart', async () => {
  const phone = await openFees('tenant');
  await phone.setOffline(true);
  await phone.restart();
  await press(/^Fees/);
  expect(screen.getAllByText(/^TB-/)).toHaveLength(3);
  expect(
    screen.getAllByText(/^\w+ 202\d$/).map(title => title.props.children),
  ).toEqual(['January 2027', 'December 2026']);
});

test('the return from the payment page shows only what the server says', async () => {
  const {client} = await openFees('tenant');
  await pay();
  client.on(
    paymentEndpoints.list,
    pageOf({
      id: 'p',
      amount: 13_200_000,
      method: 'VNPAY',
      externalRef: 'GD1',
      paidAt: '2027-01-07T17:30:00Z',
      status: 'pending',
    }),
  );
  fireEvent(screen.getByTestId('payment'), 'return');
  await wait(100);

  expect(screen.getByText('Issued')).toBeTruthy();
  expect(screen.getByText(/13,200,000 VND is being processed/)).toBeTruthy();
  expect(screen.getByText('08/01/2027 · VNPAY')).toBeTruthy();
});

test('a payment page that never loads fails, and Retry asks for a new link', async () => {
  const {client} = await openFees('tenant');
  await pay();
  await wait(30_000);
  expect(screen.getByText('The payment page did not load')).toBeTruthy();
  await press('Retry');
  expect(client.inputsOf(paymentEndpoints.createLink)).toHaveLength(2);
  expect(screen.getByTestId('payment')).toBeTruthy();
});

test('Pay says so when online payment is not set up', async () => {
  const {client} = await openFees('tenant');
  client.on(paymentEndpoints.createLink, () =>
    Promise.reject(refusal('payment_page_not_set_up')),
  );
  await pay();
  expect(screen.getByText(/^Online payment is not set up/)).toBeTruthy();
});

test('a new invoice that fails keeps what was typed, and is retried as the same invoice', async () => {
  const {client} = await openFees('staff');
  client.on(leaseEndpoints.list, pageOf(aLease({monthlyServiceCharge: 0})));
  client.on(invoiceEndpoints.issue, () => Promise.reject(refusal('internal')));
  await press('New invoice');
  await press('Lease');
  await press(/L1-05/, 'radio');

  await type('Utilities', '1.25');
  await press('Issue invoice');
  expect(screen.getByText(/^Enter a whole amount/)).toBeTruthy();

  await type('Utilities', '1 250 000đ');
  for (let attempt = 0; attempt < 2; attempt++) {
    await press('Issue invoice');
    await press('Issue');
  }
  const [first, second] = client.inputsOf(invoiceEndpoints.issue);
  expect(first.lines).toEqual([
    {type: 'rent', amount: 10_000_000},
    {type: 'utility', amount: 1_250_000},
  ]);
  expect(second).toEqual({
    ...first,
    localId: expect.stringContaining(first.localId),
  });
});
