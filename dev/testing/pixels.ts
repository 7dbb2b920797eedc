import type { Point } from '../../src/domain/ecomap';
import type { Bounds, Shape } from '../../src/diagram/scene';
import { drawShapes } from '../../src/diagram/skia/drawScene';
import type { Graphics } from '../../src/diagram/skia/graphics';
import { renderPng } from '../../src/diagram/skia/renderPng';

export interface Pixel extends Point {
  red: number;
  green: number;
  blue: number;
}

export function decodePng(base64: string, { skia }: Graphics) {
  const image = skia.Image.MakeImageFromEncoded(skia.Data.fromBase64(base64))!;
  const width = image.width();
  const height = image.height();
  const bytes = image.readPixels()!;
  image.dispose();

  /** The pixels that are at least half opaque, at their centres. */
  const pixels: Pixel[] = [];
  for (let index = 0; index < width * height; index++) {
    const [red, green, blue, alpha] = bytes.subarray(4 * index, 4 * index + 4);
    if (alpha >= 128) {
      const x = (index % width) + 0.5;
      const y = Math.floor(index / width) + 0.5;
      pixels.push({ x, y, red, green, blue });
    }
  }
  return { width, height, pixels };
}

/** Draws shapes and returns the pixels that they cover, in map coordinates. */
export function listPaintedPixels(
  shapes: Shape[],
  bounds: Bounds,
  graphics: Graphics,
  scale = 2,
): Pixel[] {
  const png = renderPng(graphics, { bounds, scale }, canvas =>
    drawShapes(canvas, shapes, graphics),
  );
  return decodePng(png, graphics).pixels.map(pixel => ({
    ...pixel,
    x: bounds.left + pixel.x / scale,
    y: bounds.top + pixel.y / scale,
  }));
}
