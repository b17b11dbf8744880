import {
  PDF,
  PdfArray,
  PdfDict,
  PdfRef,
  PdfStream,
  type PdfObject,
} from '@libpdf/core';
import {ApiError} from '../errors';

/** The library reads past damage, leaving out what it cannot find. */
function isWhole(pdf: PDF): boolean {
  const follow = (value?: PdfObject): PdfObject | null | undefined =>
    value instanceof PdfRef ? pdf.getObject(value) : value;
  const isReadable = (value: PdfObject): boolean => {
    const content = follow(value);
    return content instanceof PdfArray
      ? [...content].every(part => follow(part) instanceof PdfStream)
      : content instanceof PdfStream;
  };

  const pages = pdf.getPages();
  const tree = follow(pdf.getCatalog().get('Pages'));
  return (
    !pdf.recoveredViaBruteForce &&
    pages.length > 0 &&
    tree instanceof PdfDict &&
    tree.getNumber('Count', ref => pdf.getObject(ref))?.value ===
      pages.length &&
    pages.flatMap(page => page.dict.get('Contents') ?? []).every(isReadable)
  );
}

/** Refuses now a PDF that could not take an evidence page after it is signed. */
export async function checkPdf(bytes: Buffer): Promise<void> {
  if (!bytes.subarray(0, 1024).includes('%PDF-')) {
    throw new ApiError('not_a_pdf');
  }
  const fault = await PDF.load(bytes)
    .then(pdf => {
      if (pdf.isEncrypted) return 'pdf_protected';
      return isWhole(pdf) ? null : 'pdf_broken';
    })
    .catch(() => 'pdf_broken' as const);
  if (fault) throw new ApiError(fault);
}
