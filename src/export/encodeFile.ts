import type { Graphics } from '../diagram/skia/graphics';
import type { ProgressListener } from './exportFormats';
import type { PreparedFile } from './prepareExport';
import { writePng } from './writePng';
import { writeSvg } from './writeSvg';

export interface EncodedFile {
  content: string;
  encoding: 'utf8' | 'base64';
}

/** The inline require keeps pdf-lib and fontkit from being evaluated at launch. */
function loadPdfWriter(): typeof import('./pdf/writePdf') {
  return require('./pdf/writePdf');
}

export async function encodeFile(
  { format, page, paper }: PreparedFile,
  graphics: Graphics,
  onProgress?: ProgressListener,
): Promise<EncodedFile> {
  switch (format) {
    case 'svg':
      return { content: writeSvg(page), encoding: 'utf8' };
    case 'png':
      return { content: writePng(page, graphics), encoding: 'base64' };
    case 'pdf': {
      const { writePdf } = loadPdfWriter();
      const content = await writePdf(page, paper, graphics, onProgress);
      return { content, encoding: 'base64' };
    }
  }
}
