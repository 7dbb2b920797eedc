import { normalizeAngle } from '../geometry';
import { ANGLE_TOLERANCE, type Arc } from './lanes';
import type { Ring } from './ring';

/** Returns the radius of a lane at offset radians clockwise from the start of its arc. */
export type LaneProfile = (offset: number) => number;

/** A smooth rise in a lane. offset and halfSpan are in radians. */
interface Bump {
  offset: number;
  halfSpan: number;
  height: number;
}

/** From the outer edge of the systems to lane 0. */
const LANE_OFFSET = 34;
/** A bump this many times wider than the tangents to its peak shows no dent beside it. */
const BUMP_SPAN_RATIO = 2;

/** Returns a circle laneHeight outside lane 0, raised over each system that stands in its way. */
export function createLaneProfile(
  arc: Arc,
  laneHeight: number,
  ring: Ring,
): LaneProfile {
  const clearance = ring.nodeRadius + LANE_OFFSET;
  const baseRadius = ring.radius + clearance + laneHeight;
  const bumps: Bump[] = [];
  const getRadius: LaneProfile = offset =>
    bumps.reduce((radius, bump) => {
      const fraction = Math.min(
        Math.abs(offset - bump.offset) / bump.halfSpan,
        1,
      );
      return radius + bump.height * (1 - fraction * fraction) ** 2;
    }, baseRadius);

  for (const { angle, radius } of ring.protrusions) {
    const offset = normalizeAngle(angle - arc.startAngle);
    if (offset > ANGLE_TOLERANCE && offset < arc.span - ANGLE_TOLERANCE) {
      const peakRadius = radius + clearance + laneHeight;
      const laneRadius = getRadius(offset);
      // A lane passes inside a system that is far enough out.
      if (laneRadius < peakRadius && laneRadius > radius - clearance) {
        bumps.push({
          offset,
          halfSpan: BUMP_SPAN_RATIO * Math.acos(baseRadius / peakRadius),
          height: peakRadius - laneRadius,
        });
      }
    }
  }
  return getRadius;
}
