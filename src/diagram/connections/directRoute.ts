import {
  clampNumber,
  getDirection,
  getDistance,
  offsetPoint,
  ORIGIN,
  getOutwardSide,
  type Circle,
} from '../geometry';
import { END_GAP, getEndpointGap, MIN_STRAIGHT_GAP, type Link } from './link';
import {
  createPolyline,
  getPenetration,
  sampleCubic,
  type Polyline,
} from './polyline';

/** Radians between the chord and the ends of the curve. */
const MIN_BOW_ANGLE = 0.12;
const MAX_BOW_ANGLE = 1.2;
const LOOP_HANDLE_LENGTH = 44;
/** Leaves room for a badge between a bow and a node. */
const BOW_CLEARANCE = 30;
const SEGMENT_COUNT = 14;

/** side is 1 for a bow to the right of the chord, and -1 for one to its left. */
function createBow(
  { from, to }: Link,
  loopFraction: number,
  side: number,
): Polyline {
  const direction = getDirection(from, to);
  const angle = MIN_BOW_ANGLE + (MAX_BOW_ANGLE - MIN_BOW_ANGLE) * loopFraction;
  const forward = Math.cos(angle);
  const sideways = side * Math.sin(angle);
  const startDirection = offsetPoint(ORIGIN, direction, forward, sideways);
  const endDirection = offsetPoint(ORIGIN, direction, -forward, sideways);
  const start = offsetPoint(from, startDirection, from.radius + END_GAP);
  const end = offsetPoint(to, endDirection, to.radius + END_GAP);
  const handleLength = Math.max(
    getDistance(start, end) / 3,
    LOOP_HANDLE_LENGTH * loopFraction,
  );
  return createPolyline(
    sampleCubic(
      [
        start,
        offsetPoint(start, startDirection, handleLength),
        offsetPoint(end, endDirection, handleLength),
        end,
      ],
      SEGMENT_COUNT,
    ),
  );
}

/**
 * Returns a straight line for a spoke, and a slight bow between two systems:
 * away from the centre, unless the other side has more room. As the endpoints
 * approach each other either becomes a loop, long enough to show its pattern.
 */
export function createDirectRoute(link: Link, obstacles: Circle[]): Polyline {
  const { from, to } = link;
  const direction = getDirection(from, to);
  const loopFraction = clampNumber(
    (1.5 * (MIN_STRAIGHT_GAP - getEndpointGap(link))) / MIN_STRAIGHT_GAP,
    0,
    1,
  );
  if (link.isSpoke && loopFraction === 0) {
    return createPolyline([
      offsetPoint(from, direction, from.radius + END_GAP),
      offsetPoint(to, direction, -to.radius - END_GAP),
    ]);
  }
  const side = getOutwardSide(from, direction);
  const outwardBow = createBow(link, loopFraction, side);
  const inwardBow = createBow(link, loopFraction, -side);
  const getOverlap = (bow: Polyline): number =>
    obstacles.reduce(
      (sum, obstacle) => sum + getPenetration(bow, obstacle, BOW_CLEARANCE),
      0,
    );
  return getOverlap(inwardBow) < getOverlap(outwardBow)
    ? inwardBow
    : outwardBow;
}
