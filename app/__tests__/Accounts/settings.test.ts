import {sessionEndpoints} from '@sanh/common/accounts/sessionEndpoints';
import {SECOND} from '@sanh/common/rules/dates';
import {screen} from '@testing-library/react-native';
import {press} from '../support/gestures';
import {refusal} from '../support/memoryClient';
import {aUser, createPhone, wait} from '../support/phone';

const FEES = 'Fees and payments';
const feesSwitch = () => screen.getByRole('switch', {name: FEES});

async function openSettings() {
  const phone = createPhone();
  await phone.launchAs(aUser('tenant'));
  await press('Settings');
  return phone;
}

test('a switch moves at once, and moves back when it is not saved', async () => {
  const {client} = await openSettings();
  client.switches.latency = SECOND;
  client.on(sessionEndpoints.setPreferences, () => {
    throw refusal('internal');
  });
  await press(FEES, 'switch');
  expect(feesSwitch()).not.toBeChecked();

  await wait(3 * SECOND);
  expect(client.inputsOf(sessionEndpoints.setPreferences)).toEqual([
    {mutedTopics: ['fees']},
  ]);
  expect(feesSwitch()).toBeChecked();
});

test('offline, only the language can be changed', async () => {
  const phone = await openSettings();
  await phone.setOffline(true);
  expect(feesSwitch()).toBeDisabled();
  expect(screen.getByRole('button', {name: 'Change password'})).toBeDisabled();

  await press('Tiếng Việt', 'radio');
  expect(screen.getByText('Bảo mật')).toBeVisible();
});
