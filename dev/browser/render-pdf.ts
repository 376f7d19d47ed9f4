import { getDocument, GlobalWorkerOptions } from 'pdfjs-dist';
import workerUrl from 'pdfjs-dist/build/pdf.worker.min.mjs?url';

GlobalWorkerOptions.workerSrc = workerUrl;

const canvasWidth = innerWidth * Math.max(devicePixelRatio, 2);

/** Draws each page of the PDF at `uri` on a canvas of its own. */
export async function renderPdfPages(
  uri: string,
): Promise<HTMLCanvasElement[]> {
  const pdf = await getDocument(uri).promise;
  try {
    const canvases = [];
    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
      const page = await pdf.getPage(pageNumber);
      const scale = canvasWidth / page.getViewport({ scale: 1 }).width;
      const viewport = page.getViewport({ scale });
      const canvas = document.createElement('canvas');
      canvas.width = viewport.width;
      canvas.height = viewport.height;
      await page.render({ canvas, viewport }).promise;
      canvases.push(canvas);
    }
    return canvases;
  } finally {
    await pdf.destroy();
  }
}
