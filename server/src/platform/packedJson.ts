import {buffer} from 'node:stream/consumers';
import {pipeline} from 'node:stream/promises';
import {createGzip} from 'node:zlib';

/**
 * An answer too large to hold as objects: its JSON is compressed piece by
 * piece. Whoever writes the pieces passes them through their schema.
 */
export class PackedJson {
  private constructor(readonly gzipped: Buffer) {}

  static async from(pieces: AsyncIterable<string>): Promise<PackedJson> {
    return new PackedJson(await pipeline(pieces, createGzip(), buffer));
  }
}
