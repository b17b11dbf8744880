import {PDF} from '@libpdf/core';

/**
 * Adds one PDF's pages to another. The result begins with the original's very
 * bytes, unless that was linearized, which may be written anew.
 */
export async function appendPages(
  original: Uint8Array,
  addition: Uint8Array,
): Promise<Uint8Array> {
  const [pdf, extra] = [await PDF.load(original), await PDF.load(addition)];
  await pdf.copyPagesFrom(extra, [...extra.getPages().keys()]);
  return pdf.save({incremental: true});
}
