import '../polyfills';
import { PDFDocument } from '@cantoo/pdf-lib';
import { toBase64 } from '@exodus/bytes/base64.js';
import { utf8fromString } from '@exodus/bytes/utf8.js';
import { listSceneElements } from '../../diagram/buildScene';
import { getBoundsSize } from '../../diagram/geometry';
import type { Bounds, Shape } from '../../diagram/scene';
import type { Graphics } from '../../diagram/skia/graphics';
import type { ProgressListener } from '../exportFormats';
import { formatNumbers } from '../formatNumber';
import type { ExportPage } from '../page/composePage';
import type { Paper } from '../page/paper';
import { formatTransform, formatVectorShape } from './pdfOperators';
import { PdfTextWriter } from './PdfTextWriter';

const PROGRESS_STEP_COUNT = 10;
/** Subsetting the fonts and serialising take the rest of the time. */
const DRAWING_PROGRESS = 0.8;

/** Maps bounds onto the paper, whose y grows upward. */
function formatPageTransform(bounds: Bounds, paper: Paper): string {
  const scale = paper.width / getBoundsSize(bounds).width;
  // A far-off note makes the scale tiny, so it needs more digits than formatNumbers keeps.
  const scaleText = scale.toFixed(8);
  return [
    `${scaleText} 0 0 -${scaleText} 0 0 cm`,
    `1 0 0 1 ${formatNumbers([-bounds.left, -bounds.bottom])} cm`,
  ].join('\n');
}

/** Returns a one-page PDF in base64. page must have been composed for paper. */
export async function writePdf(
  page: ExportPage,
  paper: Paper,
  graphics: Graphics,
  onProgress?: ProgressListener,
): Promise<string> {
  const document = await PDFDocument.create();
  document.setTitle(page.title);
  document.setCreator('Kithmap');
  const pdfPage = document.addPage([paper.width, paper.height]);
  const textWriter = new PdfTextWriter(pdfPage, graphics);

  const operators = ['q', formatPageTransform(page.bounds, paper)];
  const addShapes = async (shapes: Shape[]): Promise<void> => {
    for (const shape of shapes) {
      operators.push(
        shape.kind === 'text'
          ? await textWriter.formatText(shape)
          : formatVectorShape(shape, graphics.skia),
      );
    }
  };

  const shapes = listSceneElements(page.scene).flatMap(
    element => element.shapes,
  );
  const stepSize = Math.ceil(shapes.length / PROGRESS_STEP_COUNT);
  for (let start = 0; start < shapes.length; start += stepSize) {
    await onProgress?.((DRAWING_PROGRESS * start) / shapes.length);
    await addShapes(shapes.slice(start, start + stepSize));
  }
  await onProgress?.(DRAWING_PROGRESS);
  operators.push(formatTransform(page.sidebarTransform));
  await addShapes(page.sidebarSections.flatMap(section => section.shapes));
  operators.push('Q');

  // Deflating in JavaScript would take several times as long as the rest of the export.
  const { context } = document;
  const stream = context.stream(utf8fromString(operators.join('\n')));
  pdfPage.node.addContentStream(context.register(stream));
  return toBase64(await document.save({ useObjectStreams: false }));
}
