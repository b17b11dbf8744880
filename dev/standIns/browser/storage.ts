import {createStore, del, get, keys, set} from 'idb-keyval';
import type {KeyValueStorage} from '../../../app/Models/Device';

const store = createStore('sanh', 'storage');

export const storage: KeyValueStorage = {
  get: async key => (await get<string>(key, store)) ?? null,
  set: (key, value) => set(key, value, store),
  remove: key => del(key, store),
  keys: () => keys<string>(store),
};
