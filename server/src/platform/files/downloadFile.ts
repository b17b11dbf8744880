import {eq} from 'drizzle-orm';
import type {UserContext} from '../context';
import {ApiError, found} from '../errors';
import {readFile, type FileContent} from './fileStore';
import {files, type FileOwnerType} from './tables';

/** Says whether the viewer may see this file of that record. */
export type FileGuard = (
  ctx: UserContext,
  file: {fileId: string; ownerId: string},
) => Promise<boolean>;

export type FileGuards = Partial<Record<FileOwnerType, FileGuard>>;

/** A file is seen through the record that owns it; until then, by its uploader. */
export async function downloadFile(
  ctx: UserContext,
  fileId: string,
  guards: FileGuards,
): Promise<FileContent> {
  const {ownerType, ownerId, uploaderId} = found(
    await ctx.db
      .select({
        ownerType: files.ownerType,
        ownerId: files.ownerId,
        uploaderId: files.uploaderId,
      })
      .from(files)
      .where(eq(files.id, fileId)),
  );
  const allowed =
    ownerType && ownerId
      ? await guards[ownerType]?.(ctx, {fileId, ownerId})
      : uploaderId === ctx.viewer.id;
  if (!allowed) throw new ApiError('not_found');
  return readFile(ctx, fileId);
}
