import type {DocumentKind, FileShelf} from '../../../app/Models/Device';
import {describeDownload} from '../../../app/Services/Device/downloadHeaders';
import {contentOf, temporaryFile, toDataUri} from './blobs';
import {chooseFiles} from './chooseFiles';
import {switchedFetch} from './switchedNetwork';

const accepted: Record<DocumentKind, string> = {
  pdf: 'application/pdf',
  image: 'image/*',
  spreadsheet: '.csv,.tsv,.txt,.xlsx',
};

const downloadUris = new Set<string>();

export const files: FileShelf = {
  async pick(kind) {
    const [file] = await chooseFiles(accepted[kind], 1);
    return file ?? null;
  },

  // A data URI holds the content itself, so it outlives a reload.
  async keep(file) {
    return {...file, uri: await toDataUri(await contentOf(file))};
  },

  remove(file) {
    URL.revokeObjectURL(file.uri);
    return Promise.resolve();
  },

  async appendTo(form, file) {
    form.append('file', await contentOf(file), file.name);
  },

  async download(url, headers) {
    const response = await switchedFetch(url, {headers});
    if (!response.ok) {
      return {ok: false, status: response.status, body: await response.text()};
    }
    const {name, mimeType} = describeDownload(key => response.headers.get(key));
    const file = temporaryFile(
      new File([await response.blob()], name, {type: mimeType}),
    );
    downloadUris.add(file.uri);
    return {ok: true, file};
  },

  clearDownloads() {
    downloadUris.forEach(uri => URL.revokeObjectURL(uri));
    downloadUris.clear();
    return Promise.resolve();
  },

  share(file) {
    const link = document.createElement('a');
    link.href = file.uri;
    link.download = file.name;
    link.click();
    return Promise.resolve();
  },
};
