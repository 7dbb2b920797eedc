/** @jest-environment node */
import { createFamilyMap } from '../../../../dev/samples/sampleMaps';
import { addInkStroke, moveAnnotation } from '../annotationEdits';
import { EditError } from '../EditError';

const map = createFamilyMap();

function addStroke(target, points) {
  return addInkStroke(target, {
    id: 'stroke',
    points,
    strokeWidth: 4,
    color: '#2E2E2E',
  });
}

test('ink points are stored relative to the first one', () => {
  const result = addStroke(map, [
    { x: 10, y: 20, p: 0.5 },
    { x: 13.04, y: 16, p: 0.777 },
  ]);
  expect(result.annotations.at(-1)).toMatchObject({
    x: 10,
    y: 20,
    points: [
      { x: 0, y: 0, p: 0.5 },
      { x: 3, y: -4, p: 0.78 },
    ],
  });
});

test.each([NaN, Infinity, undefined])(
  'the pressure %s becomes the default',
  p => {
    expect(
      addStroke(map, [{ x: 0, y: 0, p }]).annotations.at(-1).points[0].p,
    ).toBe(0.5);
  },
);

test('a stroke without a finite point changes nothing', () => {
  expect(addStroke(map, [{ x: NaN, y: 0, p: 0.5 }])).toBe(map);
});

test('a stroke past 250,000 ink points is refused', () => {
  const point = { x: 0, y: 0, p: 0.5 };
  const fullMap = addStroke(map, Array(250000).fill(point));
  expect(() => addStroke(fullMap, [point])).toThrow(
    new EditError('inkPointCount'),
  );
});

test('moving an annotation away from its system removes the anchor', () => {
  const anchoredMap = moveAnnotation(map, 'shift-note', {
    x: 0,
    y: -300,
    anchorNodeId: 'grandma',
  });
  expect(
    moveAnnotation(anchoredMap, 'shift-note', { x: 900, y: 0 }).annotations[0]
      .anchorNodeId,
  ).toBeUndefined();
});
