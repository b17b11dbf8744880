import {urlOfFile} from '@sanh/common/files/endpoints';
import type {Context} from '../../platform/context';
import {isAnyOf} from '../../platform/database/columns';
import type {SavedFile} from '../../platform/files/fileStore';
import {files} from '../../platform/files/tables';
import type {LeaseRow} from '../tables';

interface Attachments {
  contract: SavedFile | null;
  annexes: SavedFile[];
}

export async function readAttachments(
  {db}: Context,
  {contractFileId, annexFileIds}: LeaseRow,
): Promise<Attachments> {
  const {id, name, mimeType, size, sha256, width, height} = files;
  const rows = await db
    .select({id, name, mimeType, size, sha256, width, height})
    .from(files)
    .where(isAnyOf(id, annexFileIds.concat(contractFileId ?? [])));
  const byId = (fileId: string | null): SavedFile | null => {
    const file = rows.find(row => row.id === fileId);
    return file ? {...file, url: urlOfFile(file.id)} : null;
  };
  return {
    contract: byId(contractFileId),
    annexes: annexFileIds.flatMap(fileId => byId(fileId) ?? []),
  };
}
