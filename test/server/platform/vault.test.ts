import {createVault} from '@sanh/server/platform/vault';
import {expect, test} from 'vitest';

const [oldKey, newKey] = [Buffer.alloc(32, 1), Buffer.alloc(32, 2)];
const vaultOf = (key, ...retired) =>
  createVault({ENCRYPTION_KEY: key, RETIRED_ENCRYPTION_KEYS: retired});
const sealed = vaultOf(oldKey).seal('Hợp đồng', 'file 1');

test('a retired key still opens what it sealed', () => {
  expect(String(vaultOf(newKey, oldKey).open(sealed, 'file 1'))).toBe(
    'Hợp đồng',
  );
  expect(() => vaultOf(newKey).open(sealed, 'file 1')).toThrow(
    'No encryption key',
  );
});

test('a value moved to another record does not open', () => {
  expect(() => vaultOf(oldKey).open(sealed, 'file 2')).toThrow('authenticate');
});
