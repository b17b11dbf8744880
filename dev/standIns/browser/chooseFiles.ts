import type {LocalFile} from '../../../app/Models/Device';
import {temporaryFile} from './blobs';

/** Opens the browser's file chooser. Empty when the user backs out. */
export function chooseFiles(
  accept: string,
  limit: number,
): Promise<LocalFile[]> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = accept;
    input.multiple = limit > 1;
    input.hidden = true;
    input.onchange = input.oncancel = () => {
      resolve([...(input.files ?? [])].slice(0, limit).map(temporaryFile));
      input.remove();
    };
    document.body.append(input);
    input.click();
  });
}
