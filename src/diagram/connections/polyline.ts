import type { Point } from '../../domain/ecomap';
import {
  getDirection,
  getDistance,
  getSegmentDistance,
  getPointsBounds,
  containsPoint,
  type Circle,
} from '../geometry';
import type { Bounds } from '../scene';

/** A polyline of at least two points, with the arc length at each point. */
export interface Polyline {
  points: Point[];
  distances: number[];
  length: number;
  bounds: Bounds;
}

/** A point on a polyline, with the unit tangent there. */
export interface PolylinePoint extends Point {
  direction: Point;
}

export function createPolyline(points: Point[]): Polyline {
  const distances = [0];
  let length = 0;
  for (let index = 1; index < points.length; index++) {
    length += getDistance(points[index - 1], points[index]);
    distances.push(length);
  }
  return { points, distances, length, bounds: getPointsBounds(points) };
}

/** Returns the index of the point that ends the segment containing distance. */
function findSegmentEnd({ distances }: Polyline, distance: number): number {
  let low = 1;
  let high = distances.length - 1;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (distances[middle] < distance) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** A distance outside [0, length] extends the first or the last segment. */
export function getPointAt(line: Polyline, distance: number): PolylinePoint {
  const index = findSegmentEnd(line, distance);
  const start = line.points[index - 1];
  const direction = getDirection(start, line.points[index]);
  const remainder = distance - line.distances[index - 1];
  return {
    x: start.x + direction.x * remainder,
    y: start.y + direction.y * remainder,
    direction,
  };
}

/** Returns the points between the distances start and end. */
export function slicePolyline(
  line: Polyline,
  start: number,
  end: number,
): Point[] {
  return [
    getPointAt(line, start),
    ...line.points.slice(
      findSegmentEnd(line, start),
      findSegmentEnd(line, end),
    ),
    getPointAt(line, end),
  ];
}

/** Returns points that divide line into segmentCount parts of equal length. */
export function resamplePolyline(
  line: Polyline,
  segmentCount: number,
): Point[] {
  const points: Point[] = [];
  for (let index = 0; index <= segmentCount; index++) {
    points.push(getPointAt(line, (line.length * index) / segmentCount));
  }
  return points;
}

/** Returns how far line reaches into circle after its radius grows by margin, or 0. */
export function getPenetration(
  line: Polyline,
  circle: Circle,
  margin: number,
): number {
  const radius = circle.radius + margin;
  if (!containsPoint(line.bounds, circle, radius)) {
    return 0;
  }
  const { points, distances, length } = line;
  let minDistance = radius;
  for (let index = 1; index < points.length; index++) {
    const distance = getSegmentDistance(
      circle,
      points[index - 1],
      points[index],
    );
    if (distance < minDistance) {
      minDistance = distance;
    }
    // The line cannot come nearer than minDistance before this arc length.
    const resumeDistance = distances[index] + distance - minDistance;
    if (resumeDistance >= length) {
      break;
    }
    while (distances[index + 1] < resumeDistance) {
      index++;
    }
  }
  return radius - minDistance;
}

/** Returns segmentCount + 1 points of a cubic Bézier curve. */
export function sampleCubic(
  [start, startHandle, endHandle, end]: [Point, Point, Point, Point],
  segmentCount: number,
): Point[] {
  const points: Point[] = [];
  for (let index = 0; index <= segmentCount; index++) {
    const t = index / segmentCount;
    const u = 1 - t;
    const a = u * u * u;
    const b = 3 * u * u * t;
    const c = 3 * u * t * t;
    const d = t * t * t;
    points.push({
      x: a * start.x + b * startHandle.x + c * endHandle.x + d * end.x,
      y: a * start.y + b * startHandle.y + c * endHandle.y + d * end.y,
    });
  }
  return points;
}
