import {inTurn} from '../../Services/Device/inTurn';
import {createMemoryDevice} from '../support/memoryDevice';

test('a removal waits for a slower write before it', async () => {
  const {secureStore} = createMemoryDevice();
  const store = inTurn({
    ...secureStore,
    set: (key, value) =>
      new Promise(resolve => setTimeout(resolve, 0)).then(() =>
        secureStore.set(key, value),
      ),
  });
  await Promise.all([store.set('tokens', 'secret'), store.remove('tokens')]);
  expect(await store.get('tokens')).toBeNull();
});

test('a call that fails does not stop the next', async () => {
  const store = inTurn({
    set: () => Promise.reject(new Error('locked')),
    get: async () => 'secret',
  });
  await expect(store.set('tokens', '')).rejects.toThrow('locked');
  expect(await store.get('tokens')).toBe('secret');
});
