/** @jest-environment node */
import { createNodeGraphics } from '../../../../dev/createNodeGraphics';
import { createFamilyMap } from '../../../../dev/samples/sampleMaps';
import { listPaintedPixels } from '../../../../dev/testing/pixels';
import { CATEGORIES } from '../../../domain/ecomap';
import { expandBounds, getDistance, getPointsBounds } from '../../geometry';
import { createCategoryIcon } from '../categoryIcons';
import { buildCenterElement } from '../centerElement';
import { buildNodeElement } from '../nodeElement';

let graphics;
beforeAll(async () => {
  graphics = await createNodeGraphics();
});

const [SAMPLE_NODE] = createFamilyMap().nodes;

function buildNode(label, radius = 60, color = SAMPLE_NODE.color) {
  return buildNodeElement({ ...SAMPLE_NODE, label, color }, radius, graphics);
}

function buildCenter(centerLabel, centerMembers) {
  const center = { centerType: 'family', centerLabel, centerMembers };
  return buildCenterElement(center, graphics);
}

function listLines(element) {
  return element.shapes.filter(shape => shape.kind === 'text');
}

function hasIcon(element) {
  return element.shapes.some(shape => shape.kind === 'path');
}

function removeSpaces(texts) {
  return texts.join('').replaceAll(' ', '');
}

/** Returns the distance from the centre to the farthest pixel of the icon and the text. */
function measureContentRadius(element, scale = 2) {
  const pixels = listPaintedPixels(
    element.shapes.slice(1),
    expandBounds(element.bounds, 40),
    graphics,
    scale,
  );
  expect(pixels).not.toHaveLength(0);
  return pixels.reduce(
    (max, pixel) => Math.max(max, getDistance(element, pixel)),
    0,
  );
}

describe.each([60, 45])('a system of radius %d', radius => {
  describe.each([
    'Government/Legal',
    'W'.repeat(40),
    'Child and adolescent mental health team',
    'Rehabilitationszentrum Süd',
    'مركز الرعاية الصحية الأولية في الحي',
    'مستشفى'.repeat(6),
    '社区卫生服务中心和家庭医生团队（每周一次）。',
    '奶'.repeat(40),
    '👩‍👧'.repeat(13),
    '😀'.repeat(40),
  ])('labelled "%s"', label => {
    test('paints nothing on or beyond its outline', () => {
      expect(measureContentRadius(buildNode(label, radius))).toBeLessThan(
        radius - 2,
      );
    });

    test('keeps every character', () => {
      const lines = listLines(buildNode(label, radius));
      expect(removeSpaces(lines.map(line => line.text))).toBe(
        removeSpaces([label]),
      );
    });
  });
});

test('a label wraps before it shrinks', () => {
  expect(listLines(buildNode('Government/Legal'))).toMatchObject([
    { text: 'Government/', fontSize: 14 },
    { text: 'Legal', fontSize: 14 },
  ]);
});

test('two words that nearly span the circle take two lines', () => {
  expect(listLines(buildNode('Football club'))).toHaveLength(2);
});

test('a number stays on the line of its word', () => {
  expect(listLines(buildNode('Healthcare 1'))).toHaveLength(1);
});

test('a label shrinks before it displaces the icon', () => {
  const node = buildNode('Psychotherapists');
  expect(listLines(node)[0].fontSize).toBeLessThan(14);
  expect(hasIcon(node)).toBe(true);
});

test('a label displaces the icon before it breaks a word', () => {
  const node = buildNode('Rehabilitationszentrum');
  expect(listLines(node)).toHaveLength(1);
  expect(hasIcon(node)).toBe(false);
});

test('every line takes the direction of the whole label', () => {
  const lines = listLines(buildNode('مدرسة Springfield Academy'));
  expect(lines.at(-1)).toMatchObject({ text: 'Academy', direction: 'rtl' });
});

test('a label of control characters gives a node without text', () => {
  expect(listLines(buildNode('\u0001'))).toEqual([]);
});

test('a three-digit colour gives a six-digit outline and tint', () => {
  expect(buildNode('Dad', 60, '#F00').shapes[0]).toMatchObject({
    stroke: '#FF0000',
    fill: '#FFE3E3',
  });
});

test.each(CATEGORIES)('the %s icon fills its square', category => {
  const square = { left: -24, top: -24, right: 24, bottom: 24 };
  const shapes = createCategoryIcon(category, { x: 0, y: 0 }, 48, '#000000');
  const { left, top, right, bottom } = getPointsBounds(
    listPaintedPixels(shapes, expandBounds(square, 48), graphics, 1),
  );
  for (const extent of [-left, -top, right, bottom]) {
    expect(extent).toBeGreaterThan(14);
    expect(extent).toBeLessThan(24);
  }
});

test.each([
  ['a label of 60 "W"', 'W'.repeat(60), []],
  ['12 members of 60 "W"', 'W'.repeat(60), Array(12).fill('W'.repeat(60))],
  ['12 short members', 'Okafor', Array(12).fill('Ada, 67')],
])('the centre grows to hold %s', (_name, label, members) => {
  const center = buildCenter(label, members);
  expect(measureContentRadius(center, 0.5)).toBeLessThan(center.radius - 4);
  expect(removeSpaces(listLines(center).map(line => line.text))).toBe(
    removeSpaces([label, ...members]),
  );
});
