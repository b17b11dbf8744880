const MEGABYTE = 1024 * 1024;

/** In characters. */
export const textLimits = {
  code: 50,
  name: 200,
  query: 200,
  address: 500,
  note: 2_000,
  message: 4_000,
  notice: 20_000,
  clauses: 100_000,
} as const;

export const byteLimits = {
  json: MEGABYTE,
  photo: 2 * MEGABYTE,
  plan: 10 * MEGABYTE,
  pdf: 20 * MEGABYTE,
  import: 20 * MEGABYTE,
} as const;

export const MAX_PHOTO_SIDE = 1600;
export const MAX_IMAGE_PIXELS = 40_000_000;
export const MAX_IMPORT_ROWS = 200_000;
export const MAX_VND = 10 ** 13;
export const MAX_AREA_M2 = 1_000_000;

/** Tiles and badges stop counting here, so that they cost the same at any size. */
export const COUNT_LIMIT = 100;

export function inMegabytes(bytes: number): number {
  return bytes / MEGABYTE;
}
