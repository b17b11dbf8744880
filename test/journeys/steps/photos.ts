import {press} from './gestures';

/** `photos` are the bytes of JPEG files. */
export async function addPhotos(page, photos, source = 'Choose from gallery') {
  await press(page, 'Add photo');
  const chooser = page.waitForEvent('filechooser');
  await press(page, source);
  await (
    await chooser
  ).setFiles(
    photos.map((buffer, index) => ({
      name: `${index}.jpg`,
      mimeType: 'image/jpeg',
      buffer,
    })),
  );
  await page.getByRole('dialog').waitFor({state: 'hidden'});
}
