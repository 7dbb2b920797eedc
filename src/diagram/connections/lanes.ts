import {
  FULL_TURN,
  getPolarAngle,
  normalizeAngle,
  type Circle,
} from '../geometry';
import type { Link } from './link';

/** The shorter way around the ring between the endpoints of link, clockwise from start to end. */
export interface Arc {
  link: Link;
  start: Circle;
  end: Circle;
  startAngle: number;
  /** In radians; at most half a turn. */
  span: number;
  /** The concentric track outside the ring; 0 is the innermost. */
  lane: number;
}

/** Absorbs the rounding of node coordinates. */
export const ANGLE_TOLERANCE = 0.002;

export function createArc(link: Link): Arc {
  const fromAngle = getPolarAngle(link.from);
  const toAngle = getPolarAngle(link.to);
  const span = normalizeAngle(toAngle - fromAngle);
  return span <= Math.PI
    ? {
        link,
        start: link.from,
        end: link.to,
        startAngle: fromAngle,
        span,
        lane: 0,
      }
    : {
        link,
        start: link.to,
        end: link.from,
        startAngle: toAngle,
        span: FULL_TURN - span,
        lane: 0,
      };
}

/** A label takes the lane outside its line. */
function getLastLane({ lane, link }: Arc): number {
  return link.hasLabel ? lane + 1 : lane;
}

function findLane(arc: Arc, shorterArcs: Arc[]): number {
  const isOccupied: boolean[] = [];
  let lane = 0;
  for (let index = 0; index < shorterArcs.length; index++) {
    const other = shorterArcs[index];
    const offset = normalizeAngle(
      other.startAngle - arc.startAngle + ANGLE_TOLERANCE,
    );
    if (offset + other.span <= arc.span + 2 * ANGLE_TOLERANCE) {
      lane = Math.max(lane, getLastLane(other) + 1);
    } else if (
      offset < arc.span ||
      offset + other.span > FULL_TURN + 2 * ANGLE_TOLERANCE
    ) {
      isOccupied[other.lane] = true;
      isOccupied[getLastLane(other)] = true;
    }
  }
  while (isOccupied[lane] || (arc.link.hasLabel && isOccupied[lane + 1])) {
    lane++;
  }
  return lane;
}

/**
 * Returns arcs sorted by span, each in the lowest lane that is outside every arc
 * that it encloses and is shared with no arc that it overlaps.
 */
export function assignLanes(arcs: Arc[]): Arc[] {
  const assignedArcs: Arc[] = [];
  for (const arc of [...arcs].sort((a, b) => a.span - b.span)) {
    assignedArcs.push({ ...arc, lane: findLane(arc, assignedArcs) });
  }
  return assignedArcs;
}
