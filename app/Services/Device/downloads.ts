import BlobUtil, {type FetchBlobResponse} from 'react-native-blob-util';
import type {Downloaded} from '../../Models/Device';
import {describeDownload} from './downloadHeaders';
import {asSafeName} from './fileNames';
import {PATIENCE} from './patience';
import {erase, fileUrlOf, sizeOf, uniqueName} from './sandbox';

type HeaderValues = Record<string, string>;

const {fs} = BlobUtil;
const DOWNLOADS = `${fs.dirs.CacheDir}/downloads`;

/** The library's own timeout covers only connecting on Android. */
async function fetchUnlessStalled(
  url: string,
  headers: HeaderValues,
  path: string,
): Promise<FetchBlobResponse> {
  const task = BlobUtil.config({path}).fetch('GET', url, headers);
  const giveUp = (): void => void task.cancel();
  let watchdog = setTimeout(giveUp, PATIENCE);
  try {
    return await task.progress(() => {
      clearTimeout(watchdog);
      watchdog = setTimeout(giveUp, PATIENCE);
    });
  } finally {
    clearTimeout(watchdog);
  }
}

function headerOf(
  response: FetchBlobResponse,
  name: string,
): string | undefined {
  const headers = Object.entries(response.info().headers as HeaderValues);
  return headers.find(([key]) => key.toLowerCase() === name)?.[1];
}

export async function download(
  url: string,
  headers: HeaderValues,
): Promise<Downloaded> {
  // In a folder of its own, a file can bear the name that sharing will show.
  const folder = `${DOWNLOADS}/${uniqueName()}`;
  const arriving = `${folder}/.arriving`;
  try {
    const response = await fetchUnlessStalled(url, headers, arriving);
    const {status} = response.info();
    if (status !== 200) {
      // `response.text()` would read the body as Latin-1.
      const body = String(await fs.readFile(arriving, 'utf8'));
      return {ok: false, status, body};
    }

    const {name, mimeType} = describeDownload(key => headerOf(response, key));
    const path = `${folder}/${asSafeName(name)}`;
    await fs.mv(arriving, path);
    const uri = fileUrlOf(path);
    return {ok: true, file: {uri, name, mimeType, size: await sizeOf(uri)}};
  } finally {
    await erase(arriving);
  }
}

export function clearDownloads(): Promise<void> {
  return erase(DOWNLOADS);
}
