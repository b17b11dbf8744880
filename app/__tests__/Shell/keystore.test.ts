import {sessionEndpoints as api} from '@sanh/common/accounts/sessionEndpoints';
import {MINUTE} from '@sanh/common/rules/dates';
import {readSavedSignIn} from '../../Services/Session/UserSession';
import {refusal} from '../support/memoryClient';
import {aUser, createPhone, wait} from '../support/phone';

const user = aUser('stakeholder');
const renewed = {accessToken: 'new', refreshToken: 'second'};

let phone;
beforeEach(async () => {
  phone = createPhone();
  await phone.launchAs(user);
  await wait(MINUTE);
});

test('tokens renewed while the keystore is locked are saved once it opens', async () => {
  phone.client.on(api.refresh, renewed);
  phone.client.on(api.me, (_, token) =>
    token === 'new' ? user : Promise.reject(refusal('unauthenticated')),
  );
  const locked = jest
    .spyOn(phone.device.secureStore, 'set')
    .mockRejectedValue(new Error('User interaction is not allowed'));
  await phone.setOffline(false);
  expect(phone.client.inputsOf(api.refresh)).toHaveLength(1);

  locked.mockRestore();
  await wait(MINUTE);
  expect(await readSavedSignIn(phone)).toMatchObject({tokens: renewed});
});

test('a new Android activity opens no second sign-in on the same tokens', async () => {
  const read = jest.spyOn(phone.device.secureStore, 'get');
  await phone.remount();
  expect(read).not.toHaveBeenCalled();
});
