import {
  idOfFile,
  urlOfFile,
  type FileKind,
  type StoredFile,
} from '@sanh/common/files/endpoints';
import {DAY, later} from '@sanh/common/rules/dates';
import {and, eq, getTableColumns, isNull, lt, or} from 'drizzle-orm';
import type {Context, UserContext} from '../context';
import {newId} from '../database/columns';
import type {Transaction} from '../database/transaction';
import {ApiError, found} from '../errors';
import {sha256} from '../vault';
import {files, type FileOwnerType} from './tables';

export interface FileOwner {
  ownerType: FileOwnerType;
  ownerId: string;
}

export interface FileContent {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

interface NewFile extends FileContent {
  kind: FileKind;
  width?: number;
  height?: number;
}

export type SavedFile = StoredFile & {id: string};

const {sealedContent, ...description} = getTableColumns(files);

const labelOf = (id: string): string => `file ${id}`;

export async function saveFile(
  ctx: Context,
  {bytes, ...file}: NewFile,
  owner?: FileOwner,
): Promise<SavedFile> {
  const id = newId();
  const saved = await ctx.db
    .insert(files)
    .values({
      ...file,
      ...owner,
      id,
      size: bytes.length,
      sha256: sha256(bytes),
      uploaderId: ctx.viewer?.id,
      createdAt: ctx.clock.now(),
      sealedContent: ctx.vault.seal(bytes, labelOf(id)),
    })
    .returning(description);
  return {...found(saved), url: urlOfFile(id)};
}

/** Checks no scope: that is the caller's job. */
export async function readFile(
  {db, vault}: Context,
  id: string,
): Promise<FileContent> {
  const {sealed, ...file} = found(
    await db
      .select({
        name: files.name,
        mimeType: files.mimeType,
        sealed: sealedContent,
      })
      .from(files)
      .where(eq(files.id, id)),
  );
  return {...file, bytes: vault.open(sealed, labelOf(id))};
}

/** Gives the caller's own upload to a record. A file that it has already passes too. */
export async function attachFile(
  tx: Transaction<UserContext>,
  url: string,
  kind: FileKind,
  owner: FileOwner,
): Promise<SavedFile> {
  const ownUpload = and(
    isNull(files.ownerId),
    eq(files.uploaderId, tx.viewer.id),
  );
  const [file] = await tx.db
    .update(files)
    .set(owner)
    .where(
      and(
        eq(files.id, idOfFile(url)),
        eq(files.kind, kind),
        or(ownUpload, eq(files.ownerId, owner.ownerId)),
      ),
    )
    .returning(description);
  if (!file) throw new ApiError('file_unavailable');
  return {...file, url};
}

export async function deleteUnusedUploads({db, clock}: Context): Promise<void> {
  await db
    .delete(files)
    .where(
      and(
        isNull(files.ownerId),
        lt(files.createdAt, later(clock.now(), -7 * DAY)),
      ),
    );
}
