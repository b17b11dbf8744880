import * as field from '@sanh/common/api/fields';
import type {FileKind, StoredFile} from '@sanh/common/files/endpoints';
import {byteLimits, MAX_PHOTO_SIDE} from '@sanh/common/rules/limits';
import type {ReceiveUpload} from '../area';
import type {UserContext} from '../context';
import {ApiError} from '../errors';
import {checkPdf} from './checkPdf';
import {saveFile, type FileContent} from './fileStore';
import {fitImage} from './fitImage';

/** A cheap phone cannot hold a much larger picture in memory. */
const MAX_PLAN_SIDE = 3072;

/** A file is typed by its content, never by its name or declared type. */
async function inspect(
  kind: FileKind,
  bytes: Buffer,
): Promise<Omit<FileContent, 'name'>> {
  switch (kind) {
    case 'photo':
      return fitImage(bytes, MAX_PHOTO_SIDE);
    case 'plan':
      return fitImage(bytes, MAX_PLAN_SIDE);
    case 'pdf':
      await checkPdf(bytes);
      return {bytes, mimeType: 'application/pdf'};
    case 'import':
      return {bytes, mimeType: 'application/octet-stream'};
  }
}

export async function uploadFile(
  ctx: UserContext,
  {kind}: {kind: FileKind},
  receive: ReceiveUpload,
): Promise<StoredFile> {
  if (ctx.viewer.role === 'tenant' && kind !== 'photo') {
    throw new ApiError('forbidden');
  }
  const {name, bytes} = await receive(byteLimits[kind]);
  return saveFile(ctx, {
    kind,
    name: field.name.catch(kind).parse(name),
    ...(await inspect(kind, bytes)),
  });
}
