import {createElement} from 'react';
import {View} from 'react-native';
import {createSignal} from '../../Services/createSignal';

function createMemoryStorage() {
  const entries = new Map();
  return {
    entries,
    get: async key => entries.get(key) ?? null,
    set: async (key, value) => void entries.set(key, value),
    remove: async key => void entries.delete(key),
    keys: async () => [...entries.keys()],
  };
}

/** A phone in memory. Tests fire the two views' events by their test ids. */
export function createMemoryDevice() {
  const nothing = async () => {};
  return {
    storage: createMemoryStorage(),
    secureStore: createMemoryStorage(),
    connectivity: createSignal(),
    photos: {
      pick: async () => ({outcome: 'cancelled'}),
      resize: async photo => photo,
    },
    files: {
      pick: async () => null,
      keep: async file => file,
      remove: nothing,
      clearDownloads: nothing,
      share: nothing,
    },
    links: {...createSignal(), open: nothing},
    PdfView: props => createElement(View, {...props, testID: 'pdf'}),
    PaymentView: props => createElement(View, {...props, testID: 'payment'}),
    id: async () => 'test-phone',
    preferredLanguage: () => 'en',
    randomBytes: length => crypto.getRandomValues(new Uint8Array(length)),
    locate: async () => ({outcome: 'denied'}),
    openSystemSettings: nothing,
    copyText: nothing,
  };
}
