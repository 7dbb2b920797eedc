/** @jest-environment node */
import { createFamilyMap } from '../../../../dev/samples/sampleMaps';
import { fixedWidthMeasurer } from '../../../../dev/testing/fixedWidthMeasurer';
import {
  addInkStroke,
  addTextAnnotation,
} from '../../../domain/edits/annotationEdits';
import { buildScene } from '../../buildScene';
import { getCircleBounds } from '../../geometry';
import { findAnchorNodeId } from '../anchors';
import { findElementAt } from '../findElement';
import { findStrokeIds } from '../findStrokes';

// Grandma is at (0, -328) with a radius of 60, and her line runs down the y axis.
const map = createFamilyMap();
const scene = buildScene(map, fixedWidthMeasurer);

function addStroke(points: [number, number][]) {
  return addInkStroke(map, {
    id: 'stroke',
    points: points.map(([x, y]) => ({ x, y, p: 0.5 })),
    strokeWidth: 2,
    color: '#000000',
  });
}

describe('findElementAt', () => {
  test('finds the system that contains the point', () => {
    expect(findElementAt(scene, { x: 10, y: -320 }, 1)).toEqual({
      kind: 'node',
      id: 'grandma',
    });
  });

  test('finds nothing on the empty canvas', () => {
    expect(findElementAt(scene, { x: 900, y: 900 }, 1)).toBeNull();
  });

  test.each([
    [0.25, 40, 'center-grandma'],
    [1, 20, 'center-grandma'],
    [1, 40, undefined],
    [4, 20, undefined],
  ])('at zoom %p, a tap %p pt from a line finds %p', (zoom, x, id) => {
    expect(findElementAt(scene, { x, y: -215 }, zoom)?.id).toBe(id);
  });

  test('prefers a system that contains the point to a line within tolerance', () => {
    expect(findElementAt(scene, { x: 0, y: -270 }, 0.25)?.id).toBe('grandma');
  });

  test('prefers a line to a system that is further away', () => {
    expect(findElementAt(scene, { x: 0, y: -250 }, 0.25)?.kind).toBe(
      'connection',
    );
  });

  test('prefers a note to the system under it', () => {
    const withNote = addTextAnnotation(map, 'note', 'Hello', {
      x: -10,
      y: -340,
    });
    expect(
      findElementAt(
        buildScene(withNote, fixedWidthMeasurer),
        { x: 0, y: -328 },
        1,
      ),
    ).toEqual({ kind: 'note', id: 'note' });
  });

  test('ignores ink', () => {
    const inkScene = buildScene(addStroke([[900, 900]]), fixedWidthMeasurer);
    expect(findElementAt(inkScene, { x: 900, y: 900 }, 1)).toBeNull();
  });
});

describe('findAnchorNodeId', () => {
  test.each([
    ['on a system', { x: 0, y: -328, radius: 10 }, 'grandma'],
    ['beside a system', { x: 0, y: -420, radius: 10 }, 'grandma'],
    ['around a system', { x: 0, y: -328, radius: 130 }, 'grandma'],
    ['far from every system', { x: 0, y: -460, radius: 10 }, undefined],
    ['on the centre', { x: 0, y: 0, radius: 10 }, undefined],
    ['around two systems', { x: 100, y: -290, radius: 180 }, undefined],
    ['larger than any note', { x: 0, y: -630, radius: 250 }, undefined],
  ])('an annotation %s', (_name, circle, id) => {
    expect(findAnchorNodeId(scene, getCircleBounds(circle))).toBe(id);
  });
});

describe('findStrokeIds', () => {
  const { annotations } = addStroke([
    [1000, 0],
    [1200, 0],
    [1200, 200],
  ]);

  test('finds a stroke that one fast move crosses between its points', () => {
    const sweep = {
      start: { x: 1100, y: -300 },
      end: { x: 1100, y: 300 },
      radius: 5,
    };
    expect(findStrokeIds(annotations, sweep)).toEqual(['stroke']);
  });

  test('leaves a stroke whose bounds alone are touched', () => {
    const point = { x: 1050, y: 150 };
    expect(
      findStrokeIds(annotations, { start: point, end: point, radius: 12 }),
    ).toEqual([]);
  });

  test('leaves notes', () => {
    const point = { x: 240, y: -380 };
    expect(
      findStrokeIds(annotations, { start: point, end: point, radius: 40 }),
    ).toEqual([]);
  });
});
