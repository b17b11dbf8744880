import type {SecureStore} from '../../Models/Device';

/**
 * Runs a store's calls one at a time. On Android a removal would overtake a
 * write that is still encrypting, and leave the tokens there after a sign-out.
 */
export function inTurn(store: SecureStore): SecureStore {
  let last: Promise<unknown> = Promise.resolve();

  function queue<Result>(call: () => Promise<Result>): Promise<Result> {
    const result = last.then(call, call);
    last = result;
    return result;
  }

  return {
    get: key => queue(() => store.get(key)),
    set: (key, value) => queue(() => store.set(key, value)),
    remove: key => queue(() => store.remove(key)),
  };
}
