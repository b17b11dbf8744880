import {str as crc32} from 'crc-32';

/** Raise it when the manifest, the outline or a store record changes shape. */
export const FORMAT_VERSION = 1;

/** A text that is saved once, in one entry or several, and never changed. */
export interface Part {
  serial: number;
  entries: number;
  /** Absent for the index, which carries its own. */
  checksum?: number;
}

/** Names the parts that make up one generation of the phone's copy. */
export interface Manifest {
  cursor: string;
  outline: Part;
  index: Part;
  /** By center id. A center without stores has no part. */
  stores: Record<string, Part>;
}

export function partsOf({outline, index, stores}: Manifest): Part[] {
  return [outline, index, ...Object.values(stores)];
}

function seal(json: string): string {
  return `sanh-directory ${FORMAT_VERSION} ${crc32(json)}\n${json}`;
}

export function encodeManifest(manifest: Manifest): string {
  return seal(JSON.stringify(manifest));
}

/** Nothing for a manifest that is damaged or of another format version. */
export function decodeManifest(saved: string): Manifest | undefined {
  const json = saved.slice(saved.indexOf('\n') + 1);
  return seal(json) === saved ? (JSON.parse(json) as Manifest) : undefined;
}
