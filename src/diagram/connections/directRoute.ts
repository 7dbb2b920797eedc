import type { Point } from '../../domain/ecomap';
import {
  clampNumber,
  getDirection,
  getDistance,
  offsetPoint,
  ORIGIN,
} from '../geometry';
import { END_GAP, getEndpointGap, MIN_STRAIGHT_GAP, type Link } from './link';
import { sampleCubic } from './polyline';

/** Radians between the chord and the ends of the curve. */
const MIN_BOW_ANGLE = 0.12;
const MAX_BOW_ANGLE = 1.2;
const LOOP_HANDLE_LENGTH = 44;
const SEGMENT_COUNT = 14;

/**
 * Returns a straight line for a spoke, and a slight bow away from the centre
 * between two systems. As the endpoints approach each other, either becomes a
 * loop, so that the line stays long enough to show its pattern.
 */
export function createDirectRoute(link: Link): Point[] {
  const { from, to } = link;
  const direction = getDirection(from, to);
  const loopFraction = clampNumber(
    (1.5 * (MIN_STRAIGHT_GAP - getEndpointGap(link))) / MIN_STRAIGHT_GAP,
    0,
    1,
  );
  if (link.isSpoke && loopFraction === 0) {
    return [
      offsetPoint(from, direction, from.radius + END_GAP),
      offsetPoint(to, direction, -to.radius - END_GAP),
    ];
  }
  const isOriginOnRight = direction.y * from.x > direction.x * from.y;
  const angle = MIN_BOW_ANGLE + (MAX_BOW_ANGLE - MIN_BOW_ANGLE) * loopFraction;
  const forward = Math.cos(angle);
  const sideways = Math.sin(angle) * (isOriginOnRight ? -1 : 1);
  const startDirection = offsetPoint(ORIGIN, direction, forward, sideways);
  const endDirection = offsetPoint(ORIGIN, direction, -forward, sideways);
  const start = offsetPoint(from, startDirection, from.radius + END_GAP);
  const end = offsetPoint(to, endDirection, to.radius + END_GAP);
  const handleLength = Math.max(
    getDistance(start, end) / 3,
    LOOP_HANDLE_LENGTH * loopFraction,
  );
  return sampleCubic(
    [
      start,
      offsetPoint(start, startDirection, handleLength),
      offsetPoint(end, endDirection, handleLength),
      end,
    ],
    SEGMENT_COUNT,
  );
}
