import type {Photos} from '../../../app/Models/Device';
import {asJpegName} from '../../../app/Services/Device/fileNames';
import {switches} from '../switches';
import {contentOf, temporaryFile} from './blobs';
import {chooseFiles} from './chooseFiles';

export const photos: Photos = {
  async pick(source, limit) {
    if (switches.get()[`${source}Denied`]) return {outcome: 'denied'};
    const value = await chooseFiles('image/*', source === 'camera' ? 1 : limit);
    return value.length ? {outcome: 'granted', value} : {outcome: 'cancelled'};
  },

  async resize(photo, maxSide, quality) {
    const image = await createImageBitmap(await contentOf(photo));
    const scale = Math.min(1, maxSide / Math.max(image.width, image.height));
    const width = Math.max(1, Math.round(image.width * scale));
    const height = Math.max(1, Math.round(image.height * scale));

    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d');
    if (!context) throw new Error('This browser cannot draw on a canvas');
    // JPEG has no transparency, and would show it as black.
    context.fillStyle = 'white';
    context.fillRect(0, 0, width, height);
    context.drawImage(image, 0, 0, width, height);
    image.close();

    const type = 'image/jpeg';
    const jpeg = await canvas.convertToBlob({type, quality: quality / 100});
    return temporaryFile(new File([jpeg], asJpegName(photo.name), {type}));
  },
};
