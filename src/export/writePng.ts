import { colors } from '../constants/theme';
import { getBoundsSize } from '../diagram/geometry';
import type { Bounds } from '../diagram/scene';
import { drawScene, drawShapes } from '../diagram/skia/drawScene';
import type { Graphics } from '../diagram/skia/graphics';
import { renderPng } from '../diagram/skia/renderPng';
import type { ExportPage } from './page/composePage';

export const PNG_SCALE = 2;
/** 100 MB of pixels, which a page of 50 systems stays below at PNG_SCALE. */
export const MAX_PNG_PIXEL_COUNT = 25_000_000;

/** Returns PNG_SCALE, or less if the image would exceed MAX_PNG_PIXEL_COUNT. */
export function getPngScale(bounds: Bounds): number {
  const { width, height } = getBoundsSize(bounds);
  if (width * height * PNG_SCALE ** 2 <= MAX_PNG_PIXEL_COUNT) {
    return PNG_SCALE;
  }
  const scale = Math.sqrt(MAX_PNG_PIXEL_COUNT / (width * height));
  // Leaves room for rounding each side to whole pixels.
  return scale - 1 / Math.min(width, height);
}

/** Returns a PNG in base64. scale is in pixels per point. */
export function writePng(
  page: ExportPage,
  graphics: Graphics,
  scale: number = getPngScale(page.bounds),
): string {
  const { bounds, scene, sidebarSections, sidebarTransform } = page;
  const options = { bounds, scale, background: colors.SURFACE };
  return renderPng(graphics, options, canvas => {
    drawScene(canvas, scene, graphics);
    canvas.translate(sidebarTransform.x, sidebarTransform.y);
    canvas.scale(sidebarTransform.scale, sidebarTransform.scale);
    sidebarSections.forEach(({ shapes }) =>
      drawShapes(canvas, shapes, graphics),
    );
  });
}
