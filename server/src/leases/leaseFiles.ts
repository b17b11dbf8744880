import {fold} from '@sanh/common/rules/vietnamese';
import type {Context} from '../platform/context';
import {
  attachFile,
  saveFile,
  type FileContent,
  type FileOwner,
  type SavedFile,
} from '../platform/files/fileStore';
import type {LeaseTransaction} from './changeLease';
import type {LeaseRow} from './tables';
import {contractNumber} from './terms';

const nameEndings = {draft: '-du-thao', contract: '', signed_copy: '-da-ky'};

function ownerOf({id}: LeaseRow): FileOwner {
  return {ownerType: 'lease', ownerId: id};
}

export function attachPdf(
  tx: LeaseTransaction,
  lease: LeaseRow,
  url: string,
): Promise<SavedFile> {
  return attachFile(tx, url, 'pdf', ownerOf(lease));
}

/** Under a name that any file system keeps: `0042-2027-HDT-da-ky.pdf`. */
export function namedPdf(
  ctx: Context,
  lease: LeaseRow,
  stage: keyof typeof nameEndings,
  bytes: Uint8Array,
): FileContent {
  const stem = fold(contractNumber(ctx, lease))
    .toUpperCase()
    .replaceAll('/', '-');
  return {
    name: `${stem}${nameEndings[stage]}.pdf`,
    mimeType: 'application/pdf',
    bytes,
  };
}

export function savePdf(
  ctx: Context,
  lease: LeaseRow,
  pdf: FileContent,
): Promise<SavedFile> {
  return saveFile(ctx, {...pdf, kind: 'pdf'}, ownerOf(lease));
}
