import {MINUTE} from '@sanh/common/rules/dates';
import {fireEvent, screen} from '@testing-library/react-native';
import {press} from '../support/gestures';
import {aUser, wait} from '../support/phone';
import {aLease, button, openLease} from '../support/leases';

const user = aUser('tenant');
const sent = {
  documents: [
    {
      id: 'contract',
      kind: 'contract',
      name: 'contract.pdf',
      fileUrl: '/api/v1/files/contract',
    },
  ],
  signatures: [
    {
      party: 'tenant',
      signerUserId: user.id,
      signerName: user.displayName,
      state: 'pending',
    },
  ],
};
const lease = aLease({
  ...sent,
  status: 'pending_signature',
  awaitsMe: true,
  rounds: [{...sent, id: 'round', outcome: 'open'}],
});

let phone;
beforeEach(async () => {
  phone = await openLease(user, lease);
});

const viewer = (event, value) =>
  fireEvent(screen.getByTestId('pdf'), event, value);

test.each([
  ['a PDF that has not loaded', false, []],
  ['one page, once loaded', true, [['load', 1]]],
  [
    'ten unscrolled pages',
    false,
    [
      ['load', 10],
      ['pageShown', 1],
    ],
  ],
  [
    'nine of ten pages',
    false,
    [
      ['load', 10],
      ['pageShown', 9],
    ],
  ],
  [
    'ten pages, and back',
    true,
    [
      ['load', 10],
      ['pageShown', 10],
      ['pageShown', 3],
    ],
  ],
  ['a failed load', false, [['error']]],
  ['one page that then fails', false, [['load', 1], ['error']]],
])('whether %s counts as read is %s', async (_, read, events) => {
  await press('Read and sign');
  for (const event of events) viewer(...event);
  expect(
    screen.getByRole('button', {name: 'Continue to sign', disabled: !read}),
  ).toBeOnTheScreen();
});

test('turning pages holds off the idle lock', async () => {
  await press('Read and sign');
  viewer('load', 10);
  await wait(20 * MINUTE);
  viewer('pageShown', 2);
  await wait(20 * MINUTE);
  expect(screen.getByTestId('pdf')).toBeOnTheScreen();
});

test('offline, a lease is readable after a restart and cannot be signed', async () => {
  await wait(2_000);
  await phone.setOffline(true);
  await phone.restart();
  await press(/^Leases, tab/);
  await press(/L1-05/);
  expect(
    screen.getByText(/^Offline – showing saved data from/),
  ).toBeOnTheScreen();
  expect(screen.getByText('30,000,000 VND')).toBeOnTheScreen();
  expect(button('Read and sign')).toBeDisabled();
});

test('losing the connection while reading disables signing until it returns', async () => {
  await press('Read and sign');
  viewer('load', 1);
  await phone.setOffline(true);
  expect(button('Continue to sign')).toBeDisabled();
  expect(button('Decline')).toBeDisabled();
  await phone.setOffline(false);
  expect(button('Continue to sign')).toBeEnabled();
});
