import { getDistance, type Circle } from '../geometry';

/** What routing needs to know about a connection. from and to are two of the map's circles. */
export interface Link {
  from: Circle;
  to: Circle;
  isSpoke: boolean;
  hasLabel: boolean;
}

/** Lines stop this far short of a circle. */
export const END_GAP = 5;
/** Between circles nearer than this, a straight line has no room for its pattern. */
export const MIN_STRAIGHT_GAP = 58;

/** Returns the distance between the outlines of the endpoints; negative if they overlap. */
export function getEndpointGap({ from, to }: Link): number {
  return getDistance(from, to) - from.radius - to.radius;
}
