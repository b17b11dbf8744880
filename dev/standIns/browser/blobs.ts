import type {LocalFile} from '../../../app/Models/Device';

/** Like a phone's temporary file, this one is gone after a restart. */
export function temporaryFile(file: File): LocalFile {
  const {name, type: mimeType, size} = file;
  return {uri: URL.createObjectURL(file), name, mimeType, size};
}

export async function contentOf(file: LocalFile): Promise<Blob> {
  return (await fetch(file.uri)).blob();
}

export function toDataUri(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () =>
      reject(new Error('The file cannot be read', {cause: reader.error}));
    reader.readAsDataURL(blob);
  });
}
