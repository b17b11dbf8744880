import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import type {DocumentKind, LocalFile} from '../../Models/Device';
import {asSafeName} from './fileNames';
import {sizeOf} from './sandbox';

const accepted: Record<DocumentKind, string[]> = {
  pdf: [types.pdf],
  image: [types.images],
  // Mail and cloud apps often label a CSV as plain text or as old Excel.
  spreadsheet: [types.csv, types.xlsx, types.xls, types.plainText].flat(),
};

/** Android lends only a `content:` address, perhaps of a file in the cloud. */
async function copyToCache(picked: DocumentPickerResponse): Promise<LocalFile> {
  const fileName = asSafeName(picked.name ?? '');
  const [copy] = await keepLocalCopy({
    files: [{uri: picked.uri, fileName}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(copy.copyError);
  return {
    uri: copy.localUri,
    name: picked.name ?? fileName,
    mimeType: picked.type ?? 'application/octet-stream',
    size: await sizeOf(copy.localUri),
  };
}

export async function pickDocument(
  kind: DocumentKind,
): Promise<LocalFile | null> {
  try {
    const [picked] = await pick({type: accepted[kind]});
    return await copyToCache(picked);
  } catch (error) {
    const cancelled =
      isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;
    if (cancelled) return null;
    throw error;
  }
}
