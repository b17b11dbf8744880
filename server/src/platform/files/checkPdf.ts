import {PDF} from '@libpdf/core';
import {ApiError} from '../errors';

/** Refuses now a PDF that could not take an evidence page after it is signed. */
export async function checkPdf(bytes: Buffer): Promise<void> {
  if (!bytes.subarray(0, 1024).includes('%PDF-'))
    throw new ApiError('not_a_pdf');
  const pdf = await PDF.load(bytes).catch(() => {
    throw new ApiError('pdf_broken');
  });
  if (pdf.isEncrypted) throw new ApiError('pdf_protected');
  if (pdf.recoveredViaBruteForce || pdf.getPageCount() === 0)
    throw new ApiError('pdf_broken');
}
