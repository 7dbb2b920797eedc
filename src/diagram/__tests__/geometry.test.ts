/** @jest-environment node */
import {
  formatPolyline,
  getDirection,
  getPointsBounds,
  getPolarAngle,
  getSegmentDistance,
  ORIGIN,
  unionBounds,
} from '../geometry';

test.each([
  ['beside the segment', { x: 5, y: 3 }, 3],
  ['before its start', { x: -3, y: 4 }, 5],
  ['beyond its end', { x: 13, y: 4 }, 5],
])('getSegmentDistance measures a point %s', (_name, point, expected) => {
  expect(getSegmentDistance(point, ORIGIN, { x: 10, y: 0 })).toBe(expected);
});

test('getSegmentDistance accepts a segment of length 0', () => {
  expect(getSegmentDistance({ x: 3, y: 4 }, ORIGIN, ORIGIN)).toBe(5);
});

test('getDirection returns a unit vector for coincident points', () => {
  expect(getDirection(ORIGIN, ORIGIN)).toEqual({ x: 1, y: 0 });
});

test.each([
  [{ x: 0, y: -1 }, 0],
  [{ x: 1, y: 0 }, 0.5],
  [{ x: -1, y: 0 }, 1.5],
])('getPolarAngle of %j is %dπ', (point, expected) => {
  expect(getPolarAngle(point)).toBeCloseTo(expected * Math.PI);
});

test('unionBounds covers all bounds', () => {
  const boundsList = [
    getPointsBounds([{ x: -5, y: 2 }, ORIGIN]),
    getPointsBounds([{ x: 7, y: -3 }]),
  ];
  expect(unionBounds(boundsList)).toEqual({
    left: -5,
    top: -3,
    right: 7,
    bottom: 2,
  });
});

test('formatPolyline rounds to 0.1 pt', () => {
  expect(
    formatPolyline([
      { x: 1.26, y: -0.01 },
      { x: 3, y: 4 },
    ]),
  ).toBe('M1.3 0L3 4');
});
