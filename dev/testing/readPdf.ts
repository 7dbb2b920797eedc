import { readFile } from 'node:fs/promises';
import { PDFiumLibrary } from '@hyzyla/pdfium';

/** The first page, as PDFium reads it. Sizes are in points. */
export interface PdfContent {
  pageCount: number;
  width: number;
  height: number;
  text: string;
  imageCount: number;
  bitmap: { width: number; height: number; data: Uint8Array };
}

/** bitmapScale is in pixels per point. */
export async function readPdf(
  bytes: Uint8Array,
  bitmapScale: number = 1,
): Promise<PdfContent> {
  // Jest's React Native preset defines window, so PDFium does not load this itself.
  const wasm = await readFile(require.resolve('@hyzyla/pdfium/pdfium.wasm'));
  const library = await PDFiumLibrary.init({
    wasmBinary: new Uint8Array(wasm).buffer,
  });
  const document = await library.loadDocument(bytes);
  try {
    const page = document.getPage(0);
    const { originalWidth, originalHeight } = page.getOriginalSize();
    return {
      pageCount: document.getPageCount(),
      width: originalWidth,
      height: originalHeight,
      text: page.getText(),
      imageCount: [...page.objects()].filter(({ type }) => type === 'image')
        .length,
      bitmap: await page.render({ scale: bitmapScale, render: 'bitmap' }),
    };
  } finally {
    document.destroy();
    library.destroy();
  }
}
