import Share from 'react-native-share';
import type {FileShelf} from '../../Models/Device';
import {clearDownloads, download} from './downloads';
import {pickDocument} from './pickDocument';
import {erase, fileUrlOf, keep, pathOf} from './sandbox';

export const files: FileShelf = {
  pick: pickDocument,
  keep,
  remove: file => erase(pathOf(file.uri)),
  download,
  clearDownloads,

  appendTo(form, {uri, name, mimeType}) {
    form.append('file', {uri, name, type: mimeType});
    return Promise.resolve();
  },

  async share(file) {
    await Share.open({
      url: fileUrlOf(pathOf(file.uri)),
      type: file.mimeType,
      failOnCancel: false,
    });
  },
};
