import * as Keychain from 'react-native-keychain';
import type {KeyValueStorage, SecureStore} from '../../Models/Device';
import {inTurn} from './inTurn';

const PREFIX = 'vn.sanh.app.';
const SWEPT = 'keychainSwept';

/** iOS keeps keychain items after an uninstall, and with them a sign-in. */
async function sweepEarlierInstall(marks: KeyValueStorage): Promise<void> {
  if (await marks.get(SWEPT)) return;
  for (const service of await Keychain.getAllGenericPasswordServices()) {
    if (service.startsWith(PREFIX)) {
      await Keychain.resetGenericPassword({service});
    }
  }
  await marks.set(SWEPT, 'yes');
}

/** `marks` is any storage that an uninstall does erase. */
export function createSecureStore(marks: KeyValueStorage): SecureStore {
  let sweeping: Promise<void> | undefined;

  async function serviceOf(key: string): Promise<string> {
    try {
      await (sweeping ??= sweepEarlierInstall(marks));
    } catch (error) {
      sweeping = undefined;
      throw error;
    }
    return PREFIX + key;
  }

  return inTurn({
    async get(key) {
      const service = await serviceOf(key);
      const item = await Keychain.getGenericPassword({service});
      return item ? item.password : null;
    },

    async set(key, value) {
      const saved = await Keychain.setGenericPassword(key, value, {
        service: await serviceOf(key),
        accessible: Keychain.ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
        storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!saved) throw new Error('The keystore refused a secret');
    },

    async remove(key) {
      await Keychain.resetGenericPassword({service: await serviceOf(key)});
    },
  });
}
