import type { Bounds } from '../../src/diagram/scene';
import type { Graphics } from '../../src/diagram/skia/graphics';
import { encodeFile } from '../../src/export/encodeFile';
import type { ExportSource } from '../../src/export/exportContent';
import { A4_PAPER } from '../../src/export/page/paper';
import { prepareFile, type FileOptions } from '../../src/export/prepareExport';
import { createNodeGraphics } from '../createNodeGraphics';
import { parseSvg } from './parseSvg';

/** Four bytes a pixel, with green second. */
export interface Bitmap {
  width: number;
  height: number;
  data: Uint8Array;
}

const WHITE_THRESHOLD = 245;

let graphicsPromise: Promise<Graphics> | undefined;

export function loadGraphics(): Promise<Graphics> {
  graphicsPromise ??= createNodeGraphics();
  return graphicsPromise;
}

/** The defaults are an SVG with its legend and names, and A4. */
export async function prepareTestFile(
  source: ExportSource,
  options: Partial<FileOptions> = {},
) {
  return prepareFile(
    source,
    {
      format: 'svg',
      showLegend: true,
      hideNames: false,
      paper: A4_PAPER,
      ...options,
    },
    await loadGraphics(),
  );
}

export async function exportBytes(
  source: ExportSource,
  options: Partial<FileOptions> = {},
) {
  const file = await prepareTestFile(source, options);
  const { content, encoding } = await encodeFile(file, await loadGraphics());
  return { ...file, bytes: Buffer.from(content, encoding) };
}

export async function exportSvg(
  source: ExportSource,
  options: Partial<FileOptions> = {},
) {
  return parseSvg((await exportBytes(source, options)).bytes.toString());
}

export async function decodeBitmap(png: Uint8Array): Promise<Bitmap> {
  const { skia } = await loadGraphics();
  const image = skia.Image.MakeImageFromEncoded(
    skia.Data.fromBytes(new Uint8Array(png)),
  )!;
  const bitmap = {
    width: image.width(),
    height: image.height(),
    data: image.readPixels() as Uint8Array,
  };
  image.dispose();
  return bitmap;
}

/** Returns the green values of region, row by row. bitmap shows pageBounds. */
export function readRegion(
  bitmap: Bitmap,
  pageBounds: Bounds,
  region: Bounds,
): number[][] {
  const scale = bitmap.width / (pageBounds.right - pageBounds.left);
  const getColumn = (x: number) => Math.round((x - pageBounds.left) * scale);
  const getRow = (y: number) => Math.round((y - pageBounds.top) * scale);
  const [left, top] = [getColumn(region.left), getRow(region.top)];
  return Array.from({ length: getRow(region.bottom) - top }, (_row, y) =>
    Array.from(
      { length: getColumn(region.right) - left },
      (_column, x) =>
        bitmap.data[4 * ((top + y) * bitmap.width + left + x) + 1],
    ),
  );
}

export function countPaintedPixels(
  bitmap: Bitmap,
  pageBounds: Bounds,
  region: Bounds,
): number {
  return readRegion(bitmap, pageBounds, region)
    .flat()
    .filter(value => value < WHITE_THRESHOLD).length;
}
