import {sessionEndpoints} from '@sanh/common/accounts/sessionEndpoints';
import {MINUTE} from '@sanh/common/rules/dates';
import {fireEvent, screen} from '@testing-library/react-native';
import {keystoreKey} from '../../Services/Session/UserSession';
import {aUser, createPhone, wait} from '../support/phone';

let phone;
beforeEach(async () => {
  phone = createPhone();
  await phone.launchAs(aUser('stakeholder'));
});

const touch = () =>
  fireEvent(screen.getAllByText('Inbox')[0], 'startShouldSetResponderCapture');

async function expectSignedIn(signedIn) {
  await wait(0);
  expect(screen.queryAllByText('Inbox').length > 0).toBe(signedIn);
  expect(phone.device.secureStore.entries.has(keystoreKey(phone))).toBe(
    signedIn,
  );
}

test('the app locks 30 minutes after the last touch, which the server is told of', async () => {
  await wait(20 * MINUTE);
  touch();
  await wait(29 * MINUTE);
  await expectSignedIn(true);
  expect(phone.client.inputsOf(sessionEndpoints.reportActivity)).toHaveLength(
    2,
  );
  await wait(2 * MINUTE);
  await expectSignedIn(false);
});

test.each([
  ['has slept past the limit', 31],
  ['has had its clock wound back', -31],
])('a touch on a phone that %s locks it', async (_, minutes) => {
  jest.setSystemTime(Date.now() + minutes * MINUTE);
  touch();
  await expectSignedIn(false);
});

test.each([
  [29, true],
  [31, false],
])(
  'reopened after %d minutes, being signed in is %s',
  async (minutes, signedIn) => {
    jest.setSystemTime(Date.now() + minutes * MINUTE);
    await phone.restart();
    await expectSignedIn(signedIn);
  },
);
