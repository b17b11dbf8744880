import {found} from '../../platform/errors';
import {appendPages} from '../../platform/files/appendPages';
import {readFile} from '../../platform/files/fileStore';
import type {LeaseTransaction} from '../changeLease';
import {renderEvidence} from '../contract/renderEvidence';
import {namedPdf, savePdf} from '../leaseFiles';
import type {FullRound} from '../reading/readRounds';
import type {LeaseRow} from '../tables';
import {contractNumber} from '../terms';
import {freezeDocument} from './rounds';

/** The frozen contract, followed by the evidence of who signed it. */
export async function addSignedCopy(
  tx: LeaseTransaction,
  lease: LeaseRow,
  round: FullRound,
): Promise<void> {
  const contract = found(
    round.documents.filter(({kind}) => kind === 'contract'),
  );
  const original = await readFile(tx, contract.fileId);
  const evidence = await renderEvidence(
    contractNumber(tx, lease),
    round,
    tx.settings.TIME_ZONE,
  );
  const copy = namedPdf(
    tx,
    lease,
    'signed_copy',
    await appendPages(original.bytes, evidence),
  );
  await freezeDocument(
    tx,
    round.id,
    'signed_copy',
    await savePdf(tx, lease, copy),
  );
}
