import {MAX_PHOTO_SIDE} from '@sanh/common/rules/limits';
import type {Device, LocalFile} from '../Models/Device';

const TARGET_BYTES = 500 * 1024;
const BEST_QUALITY = 85;
const WORST_QUALITY = 25;
const QUALITY_STEP = 15;
const SIDE_STEP = 0.8;

/**
 * Replaces a picked photo with a small JPEG. The resizer has no byte target,
 * so the quality steps down until the photo fits, and after that its size.
 */
export async function compressPhoto(
  {photos, files}: Pick<Device, 'photos' | 'files'>,
  original: LocalFile,
): Promise<LocalFile> {
  async function fit(side: number, quality: number): Promise<LocalFile> {
    const photo = await photos.resize(original, side, quality);
    if (photo.size <= TARGET_BYTES) return photo;
    await files.remove(photo);
    return quality > WORST_QUALITY
      ? fit(side, quality - QUALITY_STEP)
      : fit(Math.floor(side * SIDE_STEP), quality);
  }

  try {
    return await fit(MAX_PHOTO_SIDE, BEST_QUALITY);
  } finally {
    await files.remove(original);
  }
}
