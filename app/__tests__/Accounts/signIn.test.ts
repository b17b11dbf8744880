import {invitationEndpoints} from '@sanh/common/accounts/enrolmentEndpoints';
import {signInEndpoints} from '@sanh/common/accounts/signInEndpoints';
import {deliveryEndpoints} from '@sanh/common/api/deliveryEndpoints';
import {MINUTE, SECOND} from '@sanh/common/rules/dates';
import {act, screen} from '@testing-library/react-native';
import {press, type} from '../support/gestures';
import {refusal} from '../support/memoryClient';
import {allowSignIn} from '../support/memorySignIn';
import {aUser, createPhone, wait} from '../support/phone';

const secrets = {password: 'mật khẩu thử nghiệm', code: '005924'};

async function openSignIn(fields) {
  const phone = createPhone();
  const user = aUser('stakeholder', fields);
  allowSignIn(phone.client, user, secrets);
  await phone.launch();
  await type('Email', user.email);
  return phone;
}

async function givePassword(password = secrets.password) {
  await type('Password', password);
  await press('Sign in');
}

async function giveCode(code = secrets.code) {
  await type('One-time code', code);
  await press('Confirm');
}

test('the fifth wrong password shows when the lock ends', async () => {
  jest.setSystemTime(new Date(2027, 0, 7, 9, 59, 30));
  await openSignIn();
  for (let tries = 0; tries < 4; tries++) await givePassword('a guess');
  expect(screen.getByText('Email or password incorrect')).toBeVisible();

  await givePassword('a guess');
  expect(screen.getByText(/locked until 10:15/)).toBeVisible();

  await wait(15 * MINUTE);
  await givePassword();
  await giveCode('005 924');
  expect(screen.getByText('Choose your language')).toBeVisible();
});

test('a bad address is shown beside its field, in the chosen language, and not sent', async () => {
  const {client} = await openSignIn();
  await type('Email', 'ha.pham@');
  await press('Tiếng Việt', 'radio');
  await press('Đăng nhập');
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('ha.pham@');
  expect(screen.getByLabelText('Email')).toHaveProp(
    'accessibilityHint',
    expect.stringMatching(/^Nhập/),
  );
  expect(client.inputsOf(signInEndpoints.givePassword)).toEqual([]);
});

test("an authenticator's code is taken even after a long look for it", async () => {
  await openSignIn();
  await givePassword();
  await giveCode('111111');
  expect(screen.getByText('The code is incorrect.')).toBeOnTheScreen();

  await wait(6 * MINUTE);
  await giveCode();
  expect(screen.getByText('Choose your language')).toBeVisible();
});

test('an SMS is reported as sent only once it is', async () => {
  const {client} = await openSignIn({codeMethod: 'sms'});
  client.on(deliveryEndpoints.get, {status: 'retrying'});
  await givePassword();
  await wait(SECOND);
  expect(screen.getByText(/•••678 has failed so far/)).toBeOnTheScreen();

  client.on(deliveryEndpoints.get, {status: 'sent'});
  await press('Send a new code');
  await wait(SECOND);
  expect(screen.getByText('Sent to •••678.')).toBeOnTheScreen();
  expect(client.inputsOf(signInEndpoints.givePassword)).toHaveLength(2);
});

test('a tapped invitation that has run out says what to do', async () => {
  const {client, device} = await openSignIn();
  client.on(invitationEndpoints.open, () => {
    throw refusal('link_expired');
  });
  act(() => device.links.emit('sanh://invitation/BCFG-HJKL-MNPQ-2345'));
  await wait(SECOND);
  expect(client.inputsOf(invitationEndpoints.open)).toEqual([
    {token: 'BCFGHJKLMNPQ2345'},
  ]);
  expect(screen.getByText(/ask for a new one/)).toBeVisible();
});
