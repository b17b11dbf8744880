import Share from 'react-native-share';
import type {FileShelf} from '../../Models/Device';
import {clearDownloads, download} from './downloads';
import {pickDocument} from './pickDocument';
import {erase, fileUrlOf, keep, pathOf, sizeOf} from './sandbox';

export const files: FileShelf = {
  pick: pickDocument,
  keep,
  remove: file => erase(pathOf(file.uri)),
  download,
  clearDownloads,

  async appendTo(form, {uri, name, mimeType}) {
    // Rejects for a lost file, which `fetch` would report as a lost network.
    await sizeOf(uri);
    form.append('file', {uri, name, type: mimeType});
  },

  async share(file) {
    await Share.open({
      url: fileUrlOf(pathOf(file.uri)),
      type: file.mimeType,
      failOnCancel: false,
    });
  },
};
