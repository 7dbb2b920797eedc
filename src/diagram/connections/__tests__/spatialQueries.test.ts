/** @jest-environment node */
import { createRandom } from '../../../../dev/samples/randomMaps';
import { getDistance, getPolylineDistance } from '../../geometry';
import { CircleGrid } from '../CircleGrid';
import { createPolyline, getPenetration } from '../polyline';

function createRandomCircles(seed: number, count: number) {
  const random = createRandom(seed);
  return Array.from({ length: count }, () => ({
    x: random() * 800 - 400,
    y: random() * 800 - 400,
    radius: 10 + random() * 100,
  }));
}

test('getPenetration skips no segment that a full scan finds', () => {
  const spiral = Array.from({ length: 200 }, (_, index) => ({
    x: 2 * index * Math.cos(index / 15),
    y: 2 * index * Math.sin(index / 15),
  }));
  const line = createPolyline(spiral);
  for (const circle of createRandomCircles(1, 300)) {
    const expected = Math.max(
      circle.radius + 8 - getPolylineDistance(circle, spiral),
      0,
    );
    expect(getPenetration(line, circle, 8)).toBeCloseTo(expected);
  }
});

test('CircleGrid lists every circle within its search radius', () => {
  const circles = createRandomCircles(2, 60);
  const grid = new CircleGrid(25, circles);
  for (const point of createRandomCircles(3, 200)) {
    const expected = circles.filter(
      circle => getDistance(circle, point) <= circle.radius + 25,
    );
    expect(grid.listNearCircles(point)).toEqual(
      expect.arrayContaining(expected),
    );
  }
});
