import { Skia } from '@shopify/react-native-skia';
import { createNodeGraphics } from '../../../../../dev/createNodeGraphics';
import { decodePng } from '../../../../../dev/testing/pixels';
import { createGraphics } from '../../../../diagram/skia/graphics';
import { renderPng } from '../../../../diagram/skia/renderPng';
import {
  appendInkPoint,
  createLiveStroke,
  drawLiveStroke,
  SEGMENTS_PER_PICTURE,
} from '../drawing/liveStroke';

const PEN = { color: '#000000', strokeWidth: 3, minWidth: 1, maxWidth: 5 };

function drawStroke(pressures: (number | null)[]) {
  const stroke = createLiveStroke(PEN);
  pressures.forEach((pressure, x) =>
    appendInkPoint(stroke, { x, y: 0 }, pressure),
  );
  return stroke;
}

test.each([
  [
    'no usable pressure gives the default',
    [null, NaN, Infinity, 0, -1],
    [0.5, 0.5, 0.5, 0.5, 0.5],
  ],
  [
    'a late first pressure applies to the start',
    [null, 0, 0.2],
    [0.2, 0.2, 0.2],
  ],
  ['a gap repeats the previous pressure', [0.3, NaN, 0.7], [0.3, 0.3, 0.7]],
  ['a pressure above 1 is clamped', [1.8], [1]],
])('%s', (_name, pressures, expected) => {
  expect(drawStroke(pressures).points.map(({ p }) => p)).toEqual(expected);
});

test('a long stroke keeps only a short tail outside its pictures', () => {
  const { points, pictures } = drawStroke(Array(2000).fill(0.5));
  expect(
    points.length - pictures.length * SEGMENTS_PER_PICTURE,
  ).toBeLessThanOrEqual(SEGMENTS_PER_PICTURE);
});

test('a picture has no hole where segments of different widths overlap', async () => {
  const graphics = createGraphics(Skia, (await createNodeGraphics()).fontFiles);
  const stroke = drawStroke(
    Array.from({ length: SEGMENTS_PER_PICTURE + 1 }, (_, x) =>
      x % 2 ? 0.4 : 0.9,
    ),
  );
  const bounds = { left: 0, top: -1, right: SEGMENTS_PER_PICTURE, bottom: 1 };
  const png = renderPng(graphics, { bounds, scale: 2 }, canvas =>
    drawLiveStroke(canvas, stroke),
  );
  const { width, height, pixels } = decodePng(png, graphics);
  expect(pixels).toHaveLength(width * height);
});
