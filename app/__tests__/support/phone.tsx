import {sessionEndpoints} from '@sanh/common/accounts/sessionEndpoints';
import {systemClock} from '@sanh/common/rules/dates';
import {act, render, screen} from '@testing-library/react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {createApp} from '../../App';
import {keystoreKey} from '../../Services/Session/UserSession';
import {createMemoryClient} from './memoryClient';
import {createMemoryDevice} from './memoryDevice';
import {createPollingChannel} from './pollingChannel';

const metrics = {
  frame: {x: 0, y: 0, width: 360, height: 740},
  insets: {top: 0, right: 0, bottom: 0, left: 0},
};

jest.useFakeTimers();

export function aUser(role, fields = {}) {
  return {
    id: crypto.randomUUID(),
    authId: crypto.randomUUID(),
    role,
    displayName: 'Nguyễn Thị Đặng',
    email: `${role}@sanh.example`,
    tenantId: role === 'tenant' ? crypto.randomUUID() : null,
    centerIds: [],
    language: 'en',
    mfaEnabled: true,
    codeMethod: 'totp',
    mutedTopics: [],
    ...fields,
  };
}

/** Lets time pass on the fake clock. */
export function wait(milliseconds) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** The whole app, on a phone and a server that are both in memory. */
export function createPhone() {
  const client = createMemoryClient();
  const device = createMemoryDevice();
  const world = {
    serverUrl: 'https://sanh.example',
    client,
    device,
    clock: systemClock,
    openChannel: createPollingChannel,
  };

  let App;

  async function launch() {
    App = createApp(world);
    await mount();
  }

  async function mount() {
    render(
      <SafeAreaProvider initialMetrics={metrics}>
        <App />
      </SafeAreaProvider>,
    );
    await wait(100);
    await wait(100);
  }

  return {
    ...world,
    launch,

    async launchAs(user) {
      const tokens = {
        accessToken: `access ${user.id}`,
        refreshToken: 'refresh',
      };
      await device.secureStore.set(
        keystoreKey(world),
        JSON.stringify({user, tokens, lastTouchAt: Date.now()}),
      );
      await device.storage.set(
        'preferences',
        JSON.stringify({language: user.language, languagePicked: true}),
      );
      client.on(sessionEndpoints.me, user);
      client.on(sessionEndpoints.reportActivity, undefined);
      await launch();
    },

    /** Kills the app and opens it again, with what it had stored. */
    async restart() {
      const stored = new Map(device.storage.entries);
      screen.unmount();
      await wait(0);
      stored.forEach((value, key) => device.storage.entries.set(key, value));
      await launch();
    },

    /** What Android does when it makes a new activity in a running app. */
    async remount() {
      screen.unmount();
      await mount();
    },

    async setOffline(offline) {
      client.switches.offline = offline;
      act(() => device.connectivity.emit(!offline));
      await wait(100);
    },
  };
}
