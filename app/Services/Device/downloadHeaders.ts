import type {LocalFile} from '../../Models/Device';

const ENCODED_NAME = /filename\*=UTF-8''([^;]+)/i;
const PLAIN_NAME = /filename=(?:"((?:[^"\\]|\\.)*)"|([^;]+))/i;

function nameIn(disposition: string): string {
  const encoded = ENCODED_NAME.exec(disposition)?.[1];
  if (encoded) return decodeURIComponent(encoded);
  const [, quoted, bare] = PLAIN_NAME.exec(disposition) ?? [];
  return quoted?.replace(/\\(.)/g, '$1') || bare || 'sanh';
}

/** What a response's headers say of its file. Asks in lower case. */
export function describeDownload(
  header: (name: string) => string | null | undefined,
): Pick<LocalFile, 'name' | 'mimeType'> {
  const contentType = header('content-type') ?? 'application/octet-stream';
  return {
    name: nameIn(header('content-disposition') ?? ''),
    mimeType: contentType.replace(/;.*/, ''),
  };
}
