import {MAX_IMAGE_PIXELS} from '@sanh/common/rules/limits';
import sharp from 'sharp';
import {ApiError} from '../errors';

const FORMATS = ['jpeg', 'png', 'webp'];

interface FittedImage {
  bytes: Buffer;
  mimeType: string;
  width: number;
  height: number;
}

// No image is read twice, so the cache would only hold memory.
sharp.cache(false);

function refuse(): never {
  throw new ApiError('not_an_image');
}

/** Turns an image upright, shrinks it to fit, and drops its metadata, such as GPS. */
export async function fitImage(
  bytes: Buffer,
  maxSide: number,
): Promise<FittedImage> {
  if (bytes.length === 0) refuse();
  const image = sharp(bytes, {
    limitInputPixels: false,
    autoOrient: true,
    failOn: 'error',
  });
  const {format, width, height} = await image.metadata().catch(refuse);
  if (!FORMATS.includes(format)) refuse();
  if (width * height > MAX_IMAGE_PIXELS) throw new ApiError('image_too_large');

  const {data, info} = await image
    .resize(maxSide, maxSide, {fit: 'inside', withoutEnlargement: true})
    .toBuffer({resolveWithObject: true})
    .catch(refuse);
  return {
    bytes: data,
    mimeType: `image/${format}`,
    width: info.width,
    height: info.height,
  };
}
