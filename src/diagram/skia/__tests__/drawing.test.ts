/** @jest-environment node */
import { createNodeGraphics } from '../../../../dev/createNodeGraphics';
import { createRandomMap } from '../../../../dev/samples/randomMaps';
import { createFamilyMap } from '../../../../dev/samples/sampleMaps';
import { decodePng, listPaintedPixels } from '../../../../dev/testing/pixels';
import { addTextAnnotation } from '../../../domain/edits/annotationEdits';
import { getBoundsCenter, getPointsBounds } from '../../geometry';
import { createTextShape } from '../../text/textShapes';
import { renderPng, renderThumbnail } from '../renderPng';

let graphics;
beforeAll(async () => {
  graphics = await createNodeGraphics();
});

const BOUNDS = { left: -100, top: -100, right: 100, bottom: 100 };
/** A code point that Unicode has not assigned, so it draws the missing-glyph box. */
const UNASSIGNED_CHARACTER = '\u0378';

function createText(text, options = {}) {
  return createTextShape(
    text,
    { x: 0, y: 0, fontSize: 20, fontWeight: 600, color: '#000000', ...options },
    graphics,
  );
}

function paintText(text, options = {}) {
  return listPaintedPixels([createText(text, options)], BOUNDS, graphics, 1);
}

describe('text', () => {
  test.each(['Carmen', 'مدرسة (2)', '奶奶 👩‍👧'])(
    '"%s" is centred on its position, at its measured width',
    text => {
      const { left, right } = getPointsBounds(paintText(text));
      const halfWidth = createText(text).width / 2;
      expect(Math.abs(left + halfWidth)).toBeLessThan(3);
      expect(Math.abs(right - halfWidth)).toBeLessThan(3);
    },
  );

  test('stands on its baseline', () => {
    expect(getPointsBounds(paintText('HE')).bottom).toBe(-0.5);
  });

  test('rotates clockwise about its position', () => {
    expect(getPointsBounds(paintText('HE', { rotation: 90 })).left).toBe(0.5);
  });

  test.each(['م', 'ש', '奶', 'あ', '한', 'द', 'ก', '😀'])(
    'has a glyph for %s',
    character => {
      const pixels = paintText(character);
      expect(pixels).not.toHaveLength(0);
      expect(pixels).not.toEqual(paintText(UNASSIGNED_CHARACTER));
    },
  );

  test.each(['👩‍👧', '👩🏽‍⚕️', '🏳️‍🌈', '🇬🇧'])('joins %s into one glyph', emoji => {
    expect(createText(emoji).width).toBeCloseTo(createText('😀').width, 0);
  });

  test('draws the emoji form of a heart in colour', () => {
    expect(
      paintText('❤️').some(({ red, blue }) => red > 200 && blue < 100),
    ).toBe(true);
  });

  test.each([
    ['rtl', -1],
    ['ltr', 1],
  ])(
    'in direction %s, an emoji after Hebrew is on side %d',
    (direction, expectedSign) => {
      const yellowPixels = paintText('שלום 😀', { direction }).filter(
        ({ red }) => red > 200,
      );
      const { x } = getBoundsCenter(getPointsBounds(yellowPixels));
      expect(Math.sign(x)).toBe(expectedSign);
    },
  );

  test('paints nothing when empty', () => {
    expect(paintText('')).toEqual([]);
  });
});

test('a dashed stroke leaves gaps', () => {
  const line = {
    kind: 'path',
    data: 'M0 0L40 0',
    stroke: '#000000',
    strokeWidth: 2,
    lineCap: 'butt',
  };
  const countPixels = shape =>
    listPaintedPixels([shape], BOUNDS, graphics, 1).length;
  expect(countPixels(line)).toBe(80);
  expect(countPixels({ ...line, dash: [5, 5] })).toBe(40);
});

test('renderPng fills bounds at scale with the background', () => {
  const bounds = { left: -5, top: 10, right: 5, bottom: 15 };
  const png = renderPng(
    graphics,
    { bounds, scale: 2, background: '#FF0000' },
    () => {},
  );
  const { width, height, pixels } = decodePng(png, graphics);
  expect([width, height]).toEqual([20, 10]);
  expect(
    pixels.filter(({ red, green }) => red === 255 && green === 0),
  ).toHaveLength(200);
});

describe('a thumbnail', () => {
  test('is 480 by 400 pixels', () => {
    const { width, height } = decodePng(
      renderThumbnail(createFamilyMap(), graphics),
      graphics,
    );
    expect([width, height]).toEqual([480, 400]);
  });

  test.each([
    ['shows a nearby note', { x: -300, y: -350 }, true],
    ['ignores a distant note', { x: 10000, y: 10000 }, false],
  ])('%s', (_name, position, isShown) => {
    const map = createFamilyMap();
    const annotatedMap = addTextAnnotation(map, 'note', 'Call', position);
    expect(
      renderThumbnail(annotatedMap, graphics) !==
        renderThumbnail(map, graphics),
    ).toBe(isShown);
  });

  test('draws no more paths for 2,000 strokes than for 200', () => {
    const countPaths = strokeCount => {
      const spy = jest.spyOn(graphics.paths, 'getOrCreate');
      const map = createRandomMap({
        seed: 1,
        nodeCount: 8,
        strokeCount,
        strokePointCount: 5,
      });
      renderThumbnail(map, graphics);
      const pathCount = spy.mock.calls.length;
      spy.mockRestore();
      return pathCount;
    };
    expect(countPaths(2000)).toBe(countPaths(200));
  });
});
