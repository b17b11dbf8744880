import {
  getDocument,
  GlobalWorkerOptions,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import workerUrl from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url';

GlobalWorkerOptions.workerSrc = workerUrl;

/** In pixels: sharp at a phone's width on a dense screen. */
const PAGE_WIDTH = 900;

/** One canvas for each page, in order. */
export async function drawPdf(uri: string): Promise<HTMLCanvasElement[]> {
  const loading = getDocument({url: uri, isEvalSupported: false});
  try {
    const pdf = await loading.promise;
    const canvases = [];
    for (let number = 1; number <= pdf.numPages; number++) {
      const page = await pdf.getPage(number);
      const scale = PAGE_WIDTH / page.getViewport({scale: 1}).width;
      const viewport = page.getViewport({scale});
      const canvas = document.createElement('canvas');
      canvas.width = viewport.width;
      canvas.height = viewport.height;
      canvas.style.cssText = 'display: block; width: 100%; margin-bottom: 8px';
      await page.render({canvas, viewport}).promise;
      canvases.push(canvas);
    }
    return canvases;
  } finally {
    await loading.destroy();
  }
}
