import {str as crc32} from 'crc-32';
import type {KeyValueStorage} from '../../Models/Device';
import {
  decodeManifest,
  encodeManifest,
  partsOf,
  type Manifest,
  type Part,
} from './manifest';

/** At three bytes for the widest character, an entry stays under 1 MB. */
const ENTRY_LENGTH = 300_000;
const FIRST_OF_PAIR = /[\ud800-\udbff]/;

/** Never cuts a surrogate pair, whose halves would not survive UTF-8. */
function toEntries(text: string): string[] {
  const entries: string[] = [];
  for (let start = 0; start < text.length;) {
    let end = start + ENTRY_LENGTH;
    if (FIRST_OF_PAIR.test(text.charAt(end - 1))) end--;
    entries.push(text.slice(start, end));
    start = end;
  }
  return entries;
}

/**
 * Keeps a manifest and its parts in storage. Parts are written under new keys
 * and the manifest last, so storage holds one whole generation at all times.
 */
export class PartStore {
  private readonly manifestKey: string;
  private readonly unsaved = new Map<Part, string[]>();
  private lastSerial = 0;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly root: string,
  ) {
    this.manifestKey = `${root}manifest`;
  }

  async open(): Promise<Manifest | undefined> {
    const manifest = await this.savedManifest();
    if (manifest) {
      this.lastSerial = Math.max(...partsOf(manifest).map(part => part.serial));
    }
    return manifest;
  }

  /** The part can be read at once, and stays in memory until it is committed. */
  addText(text: string, checksum?: number): Part {
    const entries = toEntries(text);
    const part = {serial: ++this.lastSerial, entries: entries.length, checksum};
    this.unsaved.set(part, entries);
    return part;
  }

  addJson(value: unknown): Part {
    const json = JSON.stringify(value);
    return this.addText(json, crc32(json));
  }

  /** An entry that is missing or unreadable leaves a gap that checks will find. */
  async readText(part: Part): Promise<string> {
    const entries =
      this.unsaved.get(part) ??
      (await Promise.all(
        this.keysOf(part).map(key => this.storage.get(key).catch(() => null)),
      ));
    return entries.join('');
  }

  /** Nothing for a damaged part. */
  async readJson<Value>(part: Part): Promise<Value | undefined> {
    const json = await this.readText(part);
    return json && crc32(json) === part.checksum
      ? (JSON.parse(json) as Value)
      : undefined;
  }

  async commit(manifest: Manifest): Promise<void> {
    const parts = partsOf(manifest);
    for (const part of Array.from(this.unsaved.keys())) {
      if (!parts.includes(part)) this.unsaved.delete(part);
    }
    try {
      for (const [part, entries] of Array.from(this.unsaved)) {
        for (const [at, entry] of entries.entries()) {
          await this.storage.set(this.keyOf(part, at), entry);
        }
      }
      await this.storage.set(this.manifestKey, encodeManifest(manifest));
      this.unsaved.clear();
    } finally {
      await this.sweep();
    }
  }

  /** Removes old generations, and what a failed or killed commit left behind. */
  async sweep(): Promise<void> {
    const manifest = await this.savedManifest();
    const inUse = new Set(
      manifest ? partsOf(manifest).flatMap(part => this.keysOf(part)) : [],
    ).add(this.manifestKey);
    for (const key of await this.storage.keys()) {
      if (key.startsWith(this.root) && !inUse.has(key)) {
        await this.storage.remove(key);
      }
    }
  }

  private async savedManifest(): Promise<Manifest | undefined> {
    return decodeManifest((await this.storage.get(this.manifestKey)) ?? '');
  }

  private keyOf({serial}: Part, entry: number): string {
    return `${this.root}${serial}.${entry}`;
  }

  private keysOf(part: Part): string[] {
    return Array.from({length: part.entries}, (_, at) => this.keyOf(part, at));
  }
}
