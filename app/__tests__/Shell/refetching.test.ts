import {sessionEndpoints} from '@sanh/common/accounts/sessionEndpoints';
import {leaseEndpoints} from '@sanh/common/leases/endpoints';
import {MINUTE} from '@sanh/common/rules/dates';
import {screen} from '@testing-library/react-native';
import {createAppStore} from '../../Redux/createAppStore';
import {serverApi} from '../../Redux/serverApi';
import {aLease, openLease} from '../support/leases';
import {createMemoryClient, refusal} from '../support/memoryClient';
import {aUser, createPhone, wait} from '../support/phone';

const after = (milliseconds, value) =>
  new Promise(resolve => setTimeout(() => resolve(value), milliseconds));

test('a record that becomes 404 leaves the screen, and does not return offline', async () => {
  const phone = await openLease(aUser('staff'), aLease());
  const deposit = () => screen.queryByText(/30,000,000/);
  expect(deposit()).toBeOnTheScreen();

  phone.client.on(leaseEndpoints.get, () =>
    Promise.reject(refusal('not_found')),
  );
  await phone.setOffline(true);
  await phone.setOffline(false);
  await wait(100);
  expect(deposit()).toBeNull();
  await phone.setOffline(true);
  expect(deposit()).toBeNull();
});

test('one read that keeps failing does not set off a loop of refetches', async () => {
  const user = aUser('staff');
  const {client, setOffline} = await openLease(user, aLease());
  client.on(leaseEndpoints.get, () => Promise.reject(refusal('unavailable')));
  client.on(sessionEndpoints.me, () => after(300, user));
  await setOffline(true);
  await setOffline(false);
  for (let step = 0; step < 40; step++) await wait(200);
  expect(client.inputsOf(leaseEndpoints.get)).toHaveLength(4);
});

describe('a save', () => {
  const {file, lease, updateLease} = serverApi.endpoints;
  let store;
  beforeEach(() => {
    let version = 1;
    const client = createMemoryClient();
    client.on(leaseEndpoints.get, () => after(1000, {version}));
    client.on(leaseEndpoints.update, () => ++version);
    client.download = () => after(MINUTE, {});
    const session = {client, answers: {save: async () => {}}};
    store = createAppStore({...createPhone(), session});
    store.dispatch(lease.initiate({id: 'a'}));
  });

  async function versionAfterSaving() {
    await store.dispatch(updateLease.initiate({id: 'a'}));
    await wait(3000);
    return lease.select({id: 'a'})(store.getState()).data.version;
  }

  test('overtakes a read that began before it', async () => {
    await wait(500);
    expect(await versionAfterSaving()).toBe(2);
  });

  test('shows while a large file is still downloading', async () => {
    store.dispatch(file.initiate('/files/contract'));
    await wait(2000);
    expect(await versionAfterSaving()).toBe(2);
  });
});
