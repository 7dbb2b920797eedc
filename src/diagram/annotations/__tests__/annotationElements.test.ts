/** @jest-environment node */
import { createNodeGraphics } from '../../../../dev/createNodeGraphics';
import { listPaintedPixels } from '../../../../dev/testing/pixels';
import {
  containsPoint,
  expandBounds,
  getPolylineDistance,
} from '../../geometry';
import { buildInkElement } from '../inkElement';
import { buildNoteElement } from '../noteElement';

let graphics;
beforeAll(async () => {
  graphics = await createNodeGraphics();
});

const ANNOTATION = { id: 'a', x: 0, y: 0, strokeWidth: 4, color: '#000' };

function buildInk(points, changes = {}) {
  return buildInkElement({ ...ANNOTATION, kind: 'ink', points, ...changes });
}

function buildNote(text) {
  return buildNoteElement({ ...ANNOTATION, kind: 'text', text }, graphics);
}

function paintElement({ shapes, bounds }) {
  return listPaintedPixels(shapes, expandBounds(bounds, 10), graphics);
}

function createWave(getPressure, pointCount = 100) {
  return Array.from({ length: pointCount }, (_, index) => {
    const x = (150 * index) / pointCount;
    return { x, y: 14 * Math.sin(x / 6), p: getPressure(index / pointCount) };
  });
}

describe.each([
  ['one pressure', createWave(() => 0.5)],
  ['rising pressure', createWave(fraction => fraction)],
])('a stroke of %s', (_name, points) => {
  test('covers its points', () => {
    const pixels = paintElement(buildInk(points));
    const uncoveredPoints = points.filter(
      point =>
        !pixels.some(({ x, y }) => Math.hypot(x - point.x, y - point.y) < 1),
    );
    expect(uncoveredPoints).toEqual([]);
  });

  test('stays within its widest half-width of its points', () => {
    const strayPixels = paintElement(buildInk(points)).filter(
      pixel => getPolylineDistance(pixel, points) > 3.7,
    );
    expect(strayPixels).toEqual([]);
  });

  test('stays inside its bounds', () => {
    const ink = buildInk(points, { x: 300, y: -200 });
    const pixels = paintElement(ink);
    expect(pixels).not.toHaveLength(0);
    expect(pixels.filter(pixel => !containsPoint(ink.bounds, pixel))).toEqual(
      [],
    );
  });

  test('takes under 15 characters for each point', () => {
    expect(buildInk(points).shapes[0].data.length).toBeLessThan(
      15 * points.length,
    );
  });

  test('keeps its path data when it moves', () => {
    expect(buildInk(points, { x: 30, y: 40 }).shapes[0]).toMatchObject({
      data: buildInk(points).shapes[0].data,
      transform: { x: 30, y: 40 },
    });
  });
});

test('more pressure gives a wider line', () => {
  const points = Array.from({ length: 51 }, (_, index) => ({
    x: 2 * index,
    y: 0,
    p: index / 50,
  }));
  const pixels = paintElement(buildInk(points));
  const countPixelsAt = x =>
    pixels.filter(pixel => Math.abs(pixel.x - x) < 2).length;
  expect(countPixelsAt(90)).toBeGreaterThan(2 * countPixelsAt(10));
});

test('dense sampling does not enlarge the path', () => {
  const getLength = pointCount =>
    buildInk(createWave(fraction => fraction, pointCount)).shapes[0].data
      .length;
  expect(getLength(4000)).toBeLessThan(1.2 * getLength(400));
});

test('a one-point stroke is a dot', () => {
  expect(buildInk([{ x: 1, y: 2, p: 0.5 }], { x: 10 }).shapes).toEqual([
    { kind: 'circle', x: 11, y: 2, radius: 2, fill: '#000000' },
  ]);
});

test.each([
  ['a width of 0', createWave(fraction => fraction), 0],
  [
    'points 0.1 pt apart',
    [0, 0.1, 0].map((x, index) => ({ x, y: 0, p: index / 2 })),
    4,
  ],
])('a stroke with %s is visible', (_name, points, strokeWidth) => {
  const { shapes, bounds } = buildInk(points, { strokeWidth });
  expect(listPaintedPixels(shapes, bounds, graphics, 4)).not.toHaveLength(0);
});

test.each([
  'W'.repeat(500),
  'Two buses each way. '.repeat(25),
  'שלום עולם\nok',
])('the card of note %# contains its text', text => {
  const { shapes, bounds } = buildNote(text);
  const pixels = paintElement({ shapes: shapes.slice(1), bounds });
  expect(pixels).not.toHaveLength(0);
  expect(pixels.filter(pixel => !containsPoint(bounds, pixel, -8))).toEqual([]);
});

test('the lines of a right-to-left note share their right edge', () => {
  const [, first, second] = buildNote('שלום\nשורה שנייה ארוכה').shapes;
  expect(first.x + first.width / 2).toBeCloseTo(second.x + second.width / 2);
});
