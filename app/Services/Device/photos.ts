import ImageResizer from '@bam.tech/react-native-image-resizer';
import {Platform} from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import type {Asked, LocalFile, Photos} from '../../Models/Device';
import {asJpegName} from './fileNames';
import {mayUse} from './permissions';
import {sizeOf} from './sandbox';

const JPEG = 'image/jpeg';
const NO_EXTRA_ROTATION = 0;
const INTO_CACHE = null;
/** A photo's metadata tells where it was taken. */
const KEEP_METADATA = false;

/**
 * On iOS the library answers while the gallery is still sliding away, and tells
 * no one when it has gone. A sheet closed beneath it by then stays on screen.
 */
const GALLERY_EXIT_MS = Platform.OS === 'ios' ? 700 : 0;

async function fileOf(asset: Asset): Promise<LocalFile> {
  if (!asset.uri) throw new Error('The picker returned a photo with no file');
  return {
    uri: asset.uri,
    name: asset.fileName ?? 'photo.jpg',
    mimeType: asset.type ?? JPEG,
    size: asset.fileSize ?? (await sizeOf(asset.uri)),
  };
}

async function answerOf(
  response: ImagePickerResponse,
): Promise<Asked<LocalFile[]>> {
  const {errorCode, errorMessage, assets} = response;
  if (errorCode) throw new Error(errorMessage ?? errorCode);
  if (!assets?.length) return {outcome: 'cancelled'};
  return {outcome: 'granted', value: await Promise.all(assets.map(fileOf))};
}

async function takePhoto(): Promise<Asked<LocalFile[]>> {
  // Left to itself on iOS, the picker shows a refused camera as a black screen.
  if (!(await mayUse('camera'))) return {outcome: 'denied'};
  return answerOf(
    await launchCamera({mediaType: 'photo', presentationStyle: 'fullScreen'}),
  );
}

/** Both systems' photo pickers run outside the app, and need no permission. */
async function chooseFromGallery(limit: number): Promise<Asked<LocalFile[]>> {
  const response = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: limit,
    assetRepresentationMode: 'compatible',
  });
  await new Promise<void>(resolve => setTimeout(resolve, GALLERY_EXIT_MS));
  // An Android without the photo picker opens Files, which knows no limit.
  return answerOf({...response, assets: response.assets?.slice(0, limit)});
}

export const photos: Photos = {
  pick: (source, limit) =>
    source === 'camera' ? takePhoto() : chooseFromGallery(limit),

  async resize(photo, maxSide, quality) {
    const {uri, size} = await ImageResizer.createResizedImage(
      photo.uri,
      maxSide,
      maxSide,
      'JPEG',
      quality,
      NO_EXTRA_ROTATION,
      INTO_CACHE,
      KEEP_METADATA,
      {mode: 'contain', onlyScaleDown: true},
    );
    return {uri, name: asJpegName(photo.name), mimeType: JPEG, size};
  },
};
