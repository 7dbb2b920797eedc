import { clampNumber, type Circle } from '../geometry';
import type { Arc } from './lanes';
import { END_GAP } from './link';
import type { Ring } from './ring';

/** Radians from straight outward, toward the other endpoint, at which an arc leaves its nodes. */
export interface PortAngles {
  start: number;
  end: number;
}

/** Clears the next system on the fullest ring. */
const CROWDED_ANGLE = 0.55;
const INNER_LANE_ANGLE = 1.1;
/** Steeper, so that an arc crosses the inner lanes at a legible angle. */
const OUTER_LANE_ANGLE = 0.75;
/** Added to CROWDED_ANGLE for each point of gap between two systems. */
const ANGLE_PER_GAP = 0.005;
/** The distance along a node's outline between two lines, which fits two arrowheads. */
const PORT_SPACING = 22;

function getMaxAngle({ lane, span }: Arc, ring: Ring): number {
  const gap = ring.spacing - 2 * ring.nodeRadius;
  const angle = clampNumber(
    CROWDED_ANGLE + gap * ANGLE_PER_GAP,
    CROWDED_ANGLE,
    lane === 0 ? INNER_LANE_ANGLE : OUTER_LANE_ANGLE,
  );
  // An arc between neighbours rises steeply, or its top would be a point.
  const isBetweenNeighbors = span * ring.radius < 1.5 * ring.spacing;
  return isBetweenNeighbors ? 0.55 * angle : angle;
}

/** Fans out the arcs of node, lower lanes nearer to the ring, so that they nest. */
function assignNodePorts(
  node: Circle,
  arcs: Arc[],
  ring: Ring,
  ports: Map<Arc, PortAngles>,
): void {
  const sides = (['start', 'end'] as const).map(key => {
    const sideArcs = arcs.filter(arc => arc[key] === node);
    const maxAngles = sideArcs.map(arc => getMaxAngle(arc, ring));
    return { key, sideArcs, maxAngles };
  });
  const [startSector, endSector] = sides.map(({ maxAngles }) =>
    Math.min(CROWDED_ANGLE, ...maxAngles),
  );
  const arcCount = sides[0].sideArcs.length + sides[1].sideArcs.length;
  const step = Math.min(
    PORT_SPACING / (node.radius + END_GAP),
    (startSector + endSector) / Math.max(arcCount - 1, 1),
  );
  for (const { key, sideArcs, maxAngles } of sides) {
    let angle = Infinity;
    sideArcs.forEach((arc, index) => {
      angle = Math.min(maxAngles[index], angle - step);
      ports.set(arc, { start: 0, end: 0, ...ports.get(arc), [key]: angle });
    });
  }
}

/** Returns the port angles of each arc. arcs must be sorted by span. */
export function assignPorts(arcs: Arc[], ring: Ring): Map<Arc, PortAngles> {
  const ports = new Map<Arc, PortAngles>();
  const nodes = new Set(arcs.flatMap(({ start, end }) => [start, end]));
  nodes.forEach(node => assignNodePorts(node, arcs, ring, ports));
  return ports;
}
