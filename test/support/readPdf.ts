import {getDocument} from 'pdfjs-dist/legacy/build/pdf.mjs';

export async function download(actor, url) {
  const response = await actor.send(url);
  if (!response.ok) throw new Error(`${url} answered ${response.status}`);
  return Buffer.from(await response.arrayBuffer());
}

/** Each page's text, as read by a library that had no part in writing it. */
export async function pagesOf(bytes) {
  const document = await getDocument({
    data: new Uint8Array(bytes),
    verbosity: 0,
  }).promise;
  const pages = [];
  for (let number = 1; number <= document.numPages; number++) {
    const {items} = await (await document.getPage(number)).getTextContent();
    pages.push(
      items
        .map(item => item.str + (item.hasEOL ? ' ' : ''))
        .join('')
        .replace(/\s+/g, ' '),
    );
  }
  await document.destroy();
  return pages;
}
