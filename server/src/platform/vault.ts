import {
  createCipheriv,
  createDecipheriv,
  createHash,
  createHmac,
  randomBytes,
} from 'node:crypto';
import type {StorageSettings} from './settings';

const CIPHER = 'aes-256-gcm';
const KEY_ID_END = 4;
const NONCE_END = KEY_ID_END + 12;
const TAG_END = NONCE_END + 16;

/**
 * Authenticated encryption, laid out as key id, nonce, tag, ciphertext. The
 * label says what a value is for, so that it cannot be moved to another row.
 */
export interface Vault {
  /** The first seals; all of them open. */
  keyIds: readonly [string, ...string[]];
  seal(plain: Uint8Array | string, label: string): Buffer;
  open(sealed: Buffer, label: string): Buffer;
}

export class UnknownKeyError extends Error {}

function idOf(key: Buffer): string {
  return createHmac('sha256', key)
    .update('key id')
    .digest()
    .toString('hex', 0, KEY_ID_END);
}

export function createVault({
  ENCRYPTION_KEY: current,
  RETIRED_ENCRYPTION_KEYS: retired,
}: StorageSettings): Vault {
  const keys = new Map([current, ...retired].map(key => [idOf(key), key]));
  const currentId = idOf(current);

  return {
    keyIds: [currentId, ...retired.map(idOf)],

    seal(plain, label) {
      const nonce = randomBytes(NONCE_END - KEY_ID_END);
      const cipher = createCipheriv(CIPHER, current, nonce).setAAD(
        Buffer.from(label),
      );
      const body = [cipher.update(plain), cipher.final()];
      return Buffer.concat([
        Buffer.from(currentId, 'hex'),
        nonce,
        cipher.getAuthTag(),
        ...body,
      ]);
    },

    open(sealed, label) {
      const keyId = sealed.toString('hex', 0, KEY_ID_END);
      const key = keys.get(keyId);
      if (!key) {
        throw new UnknownKeyError(`No encryption key has the id ${keyId}`);
      }
      const decipher = createDecipheriv(
        CIPHER,
        key,
        sealed.subarray(KEY_ID_END, NONCE_END),
        {authTagLength: TAG_END - NONCE_END},
      )
        .setAAD(Buffer.from(label))
        .setAuthTag(sealed.subarray(NONCE_END, TAG_END));
      return Buffer.concat([
        decipher.update(sealed.subarray(TAG_END)),
        decipher.final(),
      ]);
    },
  };
}

export function sha256(content: Uint8Array | string): string {
  return createHash('sha256').update(content).digest('hex');
}

/** An unguessable token. Store only its `sha256`. */
export function randomToken(): string {
  return randomBytes(32).toString('base64url');
}
