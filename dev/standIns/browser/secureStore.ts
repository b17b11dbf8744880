import type {SecureStore} from '../../../app/Models/Device';

export const PREFIX = 'sanh.secure.';

/** A browser has no keystore, so these secrets lie in the open. */
export const secureStore: SecureStore = {
  get: key => Promise.resolve(localStorage.getItem(PREFIX + key)),
  set: (key, value) =>
    Promise.resolve(localStorage.setItem(PREFIX + key, value)),
  remove: key => Promise.resolve(localStorage.removeItem(PREFIX + key)),
};
