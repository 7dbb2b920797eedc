import {
  FULL_TURN,
  getDistance,
  getPolarAngle,
  ORIGIN,
  type Circle,
} from '../geometry';

/** The circle that most systems lie on, whether laid out or positioned by hand. */
export interface Ring {
  radius: number;
  nodeRadius: number;
  /** The mean distance along the ring from one system to the next. */
  spacing: number;
  /** The polar coordinates of the systems outside the ring, nearest first. */
  protrusions: { angle: number; radius: number }[];
}

/** systems must not be empty. */
export function estimateRing(systems: Circle[]): Ring {
  const positions = systems
    .map(system => ({
      angle: getPolarAngle(system),
      radius: getDistance(ORIGIN, system),
    }))
    .sort((a, b) => a.radius - b.radius);
  const { radius } = positions[Math.floor(positions.length / 2)];
  const nodeRadius = systems[0].radius;
  const ringNodeCount = positions.filter(
    position => Math.abs(position.radius - radius) < 3 * nodeRadius,
  ).length;
  return {
    radius,
    nodeRadius,
    spacing: (FULL_TURN * radius) / ringNodeCount,
    protrusions: positions.filter(position => position.radius > radius + 1),
  };
}
