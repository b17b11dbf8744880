import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {KeyValueStorage} from '../../Models/Device';

/** Each name is a database of its own. */
export function createStorage(name: string): KeyValueStorage {
  const database = createAsyncStorage(name);
  return {
    get: key => database.getItem(key),
    set: (key, value) => database.setItem(key, value),
    remove: key => database.removeItem(key),
    keys: () => database.getAllKeys(),
  };
}
