import {randomUUID} from 'node:crypto';
import type {FileHandle} from 'node:fs/promises';
import {OperatorError} from '../platform/errors';
import {UnknownKeyError, type Vault} from '../platform/vault';

/*
 * A backup is this signature, a random id, and then frames: each a four-byte
 * length and that many sealed bytes. A frame's label holds the id and its
 * number, and an empty frame ends the file, so none can be moved or left out.
 */
const SIGNATURE = 'sanh backup 1\n';
const ID_LENGTH = 36;
const LENGTH_BYTES = 4;
const LARGEST_FRAME = 16 * 1024 * 1024;

const labelOf = (id: string, frame: number): string => `backup ${id} ${frame}`;

export async function* sealBackup(
  content: AsyncIterable<Buffer>,
  vault: Vault,
): AsyncGenerator<Buffer> {
  const id = randomUUID();
  let frames = 0;
  function frame(chunk: Buffer): Buffer {
    const sealed = vault.seal(chunk, labelOf(id, frames++));
    const length = Buffer.alloc(LENGTH_BYTES);
    length.writeUInt32BE(sealed.length);
    return Buffer.concat([length, sealed]);
  }

  yield Buffer.from(SIGNATURE + id);
  for await (const chunk of content) yield frame(chunk);
  yield frame(Buffer.alloc(0));
}

async function readExactly(file: FileHandle, length: number): Promise<Buffer> {
  if (length > LARGEST_FRAME) throw new OperatorError('The backup is damaged.');
  const {buffer, bytesRead} = await file.read(Buffer.alloc(length), 0, length);
  if (bytesRead < length) throw new OperatorError('The backup is cut short.');
  return buffer;
}

export async function* openBackup(
  file: FileHandle,
  vault: Vault,
): AsyncGenerator<Buffer> {
  if (String(await readExactly(file, SIGNATURE.length)) !== SIGNATURE) {
    throw new OperatorError(
      'The file is not a backup that this release of Sảnh can read.',
    );
  }
  const id = String(await readExactly(file, ID_LENGTH));

  for (let frame = 0; ; frame++) {
    const length = (await readExactly(file, LENGTH_BYTES)).readUInt32BE();
    const sealed = await readExactly(file, length);
    let chunk: Buffer;
    try {
      chunk = vault.open(sealed, labelOf(id, frame));
    } catch (cause) {
      const wrongKey = frame === 0 && cause instanceof UnknownKeyError;
      throw new OperatorError(
        wrongKey
          ? 'ENCRYPTION_KEY is not the key that made this backup.'
          : 'The backup is damaged.',
        {cause},
      );
    }
    if (chunk.length === 0) return;
    yield chunk;
  }
}
