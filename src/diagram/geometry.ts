import type { Point } from '../domain/ecomap';
import type { Bounds } from './scene';

export interface Circle extends Point {
  radius: number;
}

export const FULL_TURN = 2 * Math.PI;
export const ORIGIN: Point = { x: 0, y: 0 };

export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function getDistance(first: Point, second: Point): number {
  const dx = second.x - first.x;
  const dy = second.y - first.y;
  return Math.sqrt(dx * dx + dy * dy);
}

/** Returns start at fraction 0 and end at fraction 1. */
export function interpolatePoint(
  start: Point,
  end: Point,
  fraction: number,
): Point {
  return {
    x: start.x + (end.x - start.x) * fraction,
    y: start.y + (end.y - start.y) * fraction,
  };
}

/** Returns the unit vector from start to end, or (1, 0) if they coincide. */
export function getDirection(start: Point, end: Point): Point {
  const distance = getDistance(start, end);
  return distance === 0
    ? { x: 1, y: 0 }
    : { x: (end.x - start.x) / distance, y: (end.y - start.y) / distance };
}

/** Moves point forward along the unit vector direction, and sideways to its right. */
export function offsetPoint(
  point: Point,
  direction: Point,
  forward: number,
  sideways: number = 0,
): Point {
  return {
    x: point.x + direction.x * forward - direction.y * sideways,
    y: point.y + direction.y * forward + direction.x * sideways,
  };
}

/** Returns 1 if the right of direction at point faces away from the origin, otherwise -1. */
export function getOutwardSide(point: Point, direction: Point): number {
  return direction.y * point.x > direction.x * point.y ? -1 : 1;
}

/** Returns angle reduced to the range [0, FULL_TURN). */
export function normalizeAngle(angle: number): number {
  return ((angle % FULL_TURN) + FULL_TURN) % FULL_TURN;
}

/** Returns the angle of point about the origin, in radians clockwise from the top. */
export function getPolarAngle({ x, y }: Point): number {
  return normalizeAngle(Math.atan2(x, -y));
}

/** angle is in radians clockwise from the top. */
export function getPolarPoint(angle: number, radius: number): Point {
  return { x: radius * Math.sin(angle), y: -radius * Math.cos(angle) };
}

export function getSegmentDistance(
  point: Point,
  start: Point,
  end: Point,
): number {
  const dx = end.x - start.x;
  const dy = end.y - start.y;
  const offsetX = point.x - start.x;
  const offsetY = point.y - start.y;
  const projection = offsetX * dx + offsetY * dy;
  const fraction =
    projection > 0 ? Math.min(projection / (dx * dx + dy * dy), 1) : 0;
  const distanceX = offsetX - dx * fraction;
  const distanceY = offsetY - dy * fraction;
  return Math.sqrt(distanceX * distanceX + distanceY * distanceY);
}

/** points must not be empty. */
export function getPolylineDistance(point: Point, points: Point[]): number {
  let distance = getDistance(point, points[0]);
  for (let index = 1; index < points.length; index++) {
    distance = Math.min(
      distance,
      getSegmentDistance(point, points[index - 1], points[index]),
    );
  }
  return distance;
}

/** points must not be empty. */
export function getPointsBounds(points: Point[]): Bounds {
  let left = Infinity;
  let top = Infinity;
  let right = -Infinity;
  let bottom = -Infinity;
  for (let index = 0; index < points.length; index++) {
    const { x, y } = points[index];
    left = x < left ? x : left;
    top = y < top ? y : top;
    right = x > right ? x : right;
    bottom = y > bottom ? y : bottom;
  }
  return { left, top, right, bottom };
}

export function getCircleBounds({ x, y, radius }: Circle): Bounds {
  return {
    left: x - radius,
    top: y - radius,
    right: x + radius,
    bottom: y + radius,
  };
}

/** boundsList must not be empty. */
export function unionBounds(boundsList: Bounds[]): Bounds {
  const union = { ...boundsList[0] };
  for (let index = 1; index < boundsList.length; index++) {
    const { left, top, right, bottom } = boundsList[index];
    union.left = Math.min(union.left, left);
    union.top = Math.min(union.top, top);
    union.right = Math.max(union.right, right);
    union.bottom = Math.max(union.bottom, bottom);
  }
  return union;
}

export function expandBounds(bounds: Bounds, margin: number): Bounds {
  return {
    left: bounds.left - margin,
    top: bounds.top - margin,
    right: bounds.right + margin,
    bottom: bounds.bottom + margin,
  };
}

export function getBoundsSize(bounds: Bounds): {
  width: number;
  height: number;
} {
  return {
    width: bounds.right - bounds.left,
    height: bounds.bottom - bounds.top,
  };
}

export function getBoundsCenter({ left, top, right, bottom }: Bounds): Point {
  return { x: (left + right) / 2, y: (top + bottom) / 2 };
}

/** Whether point is inside bounds after they are expanded by margin. */
export function containsPoint(
  bounds: Bounds,
  { x, y }: Point,
  margin: number = 0,
): boolean {
  return (
    x >= bounds.left - margin &&
    x <= bounds.right + margin &&
    y >= bounds.top - margin &&
    y <= bounds.bottom + margin
  );
}

/** Returns "x y" for SVG path data, rounded to 0.1 pt. */
export function formatPoint({ x, y }: Point): string {
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

/** Returns the SVG path data of an open polyline. */
export function formatPolyline(points: Point[]): string {
  return `M${points.map(formatPoint).join('L')}`;
}
