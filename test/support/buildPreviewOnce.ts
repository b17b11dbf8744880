import {rm} from 'node:fs/promises';
import {buildPreview} from '../../dev/preview/builtPreview';

/** A development build, so that React's warnings reach the journeys' console check. */
export default async function buildPreviewOnce({provide}) {
  const folder = await buildPreview('development');
  provide('previewFolder', folder);
  return () => rm(folder, {recursive: true});
}
