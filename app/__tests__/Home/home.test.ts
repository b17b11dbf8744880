import {dashboardEndpoints} from '@sanh/common/dashboard/endpoints';
import {invoiceEndpoints} from '@sanh/common/fees/endpoints';
import {leaseEndpoints} from '@sanh/common/leases/endpoints';
import {requestEndpoints} from '@sanh/common/requests/endpoints';
import {fireEvent, screen} from '@testing-library/react-native';
import {anInvoice} from '../support/invoices';
import {aUser, createPhone, wait} from '../support/phone';

const quiet = {
  nextFee: null,
  overdueInvoices: 0,
  unsignedContracts: 0,
  awaitingMySignature: 0,
  openRequests: 0,
  unreadNotices: 0,
};

async function openHome(role, summary = {}) {
  const phone = createPhone();
  phone.client.on(dashboardEndpoints.home, {...quiet, ...summary});
  await phone.launchAs(aUser(role));
  return phone;
}

async function tap(element) {
  fireEvent.press(element);
  await wait(1000);
}

const openTab = name => tap(screen.getByLabelText(new RegExp(`^${name}, tab`)));

test('a tenant sees what is left of the next fee', async () => {
  await openHome('tenant', {
    nextFee: anInvoice({status: 'overdue', paidAmount: 9_000_000}),
    overdueInvoices: 1,
  });
  expect(screen.getByText('4,200,000 VND')).toBeTruthy();
  expect(screen.getByText('Due 25/01/2027 · 1 invoice overdue')).toBeTruthy();
});

test('a hundred overdue invoices read 99+, and lead staff to that filter', async () => {
  const {client} = await openHome('staff', {overdueInvoices: 100});
  fireEvent.press(screen.getByText('99+'));
  await wait(100);
  expect(client.inputsOf(invoiceEndpoints.list)).toEqual([{status: 'overdue'}]);
});

test('the contracts tile leads to those pending, whatever Leases last showed', async () => {
  const {client} = await openHome('staff', {unsignedContracts: 2});
  await openTab('Leases');
  fireEvent.changeText(screen.getByRole('searchbox'), 'Sen');
  await tap(screen.getByText('History'));
  expect(client.inputsOf(leaseEndpoints.list).at(-1)).toEqual({
    view: 'history',
    query: 'Sen',
  });

  await openTab('Home');
  await tap(screen.getByText('Unsigned contracts'));
  expect(client.inputsOf(leaseEndpoints.list).at(-1)).toEqual({
    view: 'open',
    status: 'pending_signature',
  });
});

test.each(['tenant', 'staff'])(
  'the requests tile leads a %s to the open ones, every time',
  async role => {
    const {client} = await openHome(role, {openRequests: 3});
    await tap(screen.getByText('Open requests'));
    expect(client.inputsOf(requestEndpoints.list)).toEqual([{status: 'open'}]);
    await tap(screen.getByText('All'));
    expect(client.inputsOf(requestEndpoints.list).at(-1)).toEqual({});

    await openTab('Home');
    await tap(screen.getByText('Open requests'));
    expect(screen.getByRole('radio', {name: 'Open'})).toBeChecked();
  },
);

test('the notices tile leads to Notices, whatever the Inbox last showed', async () => {
  await openHome('tenant', {unreadNotices: 1});
  await openTab('Inbox');
  await tap(screen.getByText('Messages'));
  expect(screen.getByRole('tab', {name: 'Messages'})).toBeSelected();

  await openTab('Home');
  await tap(screen.getByText('Unread notices'));
  expect(screen.getByRole('tab', {name: 'Notices'})).toBeSelected();
});

test.each([
  ['stakeholder', ['Unread notices']],
  ['tenant', ['Unread notices', 'Brands']],
  ['staff', ['Unread notices', 'Brands', 'Brand review']],
  ['executive', ['Unread notices', 'Brands', 'Brand review', 'Dashboard']],
])("a %s's Home offers %j", async (role, offered) => {
  await openHome(role);
  const entries = ['Unread notices', 'Brands', 'Brand review', 'Dashboard'];
  expect(entries.filter(text => screen.queryByText(text))).toEqual(offered);
});

test.each([
  [1, 4, '25%'],
  [0, 0, '–'],
])(
  'the Dashboard shows %d of %d units as %s',
  async (occupiedUnits, lettableUnits, shown) => {
    const {client} = await openHome('executive');
    const total = {
      occupiedUnits,
      lettableUnits,
      overdueAmount: 0,
      openRequests: 0,
      pendingSignatures: 0,
    };
    client.on(dashboardEndpoints.dashboard, {
      total,
      centers: [{...total, id: 'c', name: 'Sen Hồng Plaza'}],
    });
    fireEvent.press(screen.getByText('Dashboard'));
    await wait(100);
    expect(screen.getByText(shown)).toBeTruthy();
  },
);
