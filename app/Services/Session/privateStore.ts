import {xchacha20poly1305} from '@noble/ciphers/chacha.js';
import {Buffer} from 'buffer';
import type {World} from '../../Models/World';

const FORMAT_VERSION = 1;
const KEY_LENGTH = 32;
const NONCE_LENGTH = 24;

/** One user's JSON on one server, encrypted. Encryption is slow: keep entries small. */
export interface PrivateStore {
  /** Undefined when there is no such entry, or it is not one that this key sealed. */
  get<Value>(name: string): Promise<Value | undefined>;
  set(name: string, value: unknown): Promise<void>;
  remove(name: string): Promise<void>;
  names(prefix: string): Promise<string[]>;
}

export async function openPrivateStore(
  {device, serverUrl}: World,
  userId: string,
): Promise<PrivateStore> {
  const {storage, secureStore, randomBytes} = device;
  const root = `private/${FORMAT_VERSION}/${serverUrl}/${userId}/`;

  const savedKey = await secureStore.get(root);
  const key = savedKey
    ? Buffer.from(savedKey, 'base64')
    : Buffer.from(randomBytes(KEY_LENGTH));
  if (!savedKey) await secureStore.set(root, key.toString('base64'));

  function seal(name: string, text: string): string {
    const nonce = randomBytes(NONCE_LENGTH);
    const sealed = xchacha20poly1305(key, nonce, Buffer.from(name)).encrypt(
      Buffer.from(text),
    );
    return Buffer.concat([Buffer.from(nonce), Buffer.from(sealed)]).toString(
      'base64',
    );
  }

  function open(name: string, stored: string): string | null {
    const bytes = Buffer.from(stored, 'base64');
    try {
      const cipher = xchacha20poly1305(
        key,
        bytes.subarray(0, NONCE_LENGTH),
        Buffer.from(name),
      );
      return Buffer.from(
        cipher.decrypt(bytes.subarray(NONCE_LENGTH)),
      ).toString();
    } catch {
      return null;
    }
  }

  return {
    async get<Value>(name: string) {
      const stored = await storage.get(root + name);
      const text = stored && open(name, stored);
      return text ? (JSON.parse(text) as Value) : undefined;
    },
    set: (name, value) =>
      storage.set(root + name, seal(name, JSON.stringify(value))),
    remove: name => storage.remove(root + name),
    async names(prefix) {
      const keys = await storage.keys();
      return keys
        .filter(entry => entry.startsWith(root + prefix))
        .map(entry => entry.slice(root.length));
    },
  };
}
