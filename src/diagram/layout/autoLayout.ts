import {
  CATEGORIES,
  type Ecomap,
  type Point,
  type SystemNode,
} from '../../domain/ecomap';
import { setNodePositions } from '../../domain/edits/nodeEdits';
import {
  FULL_TURN,
  getDistance,
  getPolarAngle,
  getPolarPoint,
} from '../geometry';
import { getCenterRadius } from '../nodes/centerElement';
import type { TextMeasurer } from '../text/TextMeasurer';
import { getNodeRadius, getRingRadius, NODE_GAP } from './nodeRadius';
import { reduceCrossings } from './reduceCrossings';

const MIN_NODE_DISTANCE = 90;
/** Between a large centre and the ring: room for two arrowheads and a pattern. */
const MIN_CENTER_GAP = 60;
const NUDGE_STEP = 4;

/** A new node is at the origin, and sorts after every other angle. */
function getSortAngle(node: SystemNode): number {
  return node.x === 0 && node.y === 0 ? FULL_TURN : getPolarAngle(node);
}

/** Returns the unpinned nodes by category, then in their current clockwise order. */
function listRingNodes(nodes: SystemNode[]): SystemNode[] {
  return nodes
    .filter(node => !node.pinned)
    .map((node, index) => ({
      node,
      index,
      categoryIndex: CATEGORIES.indexOf(node.category),
      angle: getSortAngle(node),
    }))
    .sort(
      (a, b) =>
        a.categoryIndex - b.categoryIndex ||
        a.angle - b.angle ||
        a.index - b.index,
    )
    .map(({ node }) => node);
}

function findFreePosition(
  angle: number,
  startRadius: number,
  obstacles: Point[],
  minDistance: number,
): Point {
  for (let radius = startRadius; ; radius += NUDGE_STEP) {
    const position = getPolarPoint(angle, radius);
    if (obstacles.every(other => getDistance(position, other) >= minDistance)) {
      return position;
    }
  }
}

function positionRingNodes(
  map: Ecomap,
  ringNodes: SystemNode[],
  measurer: TextMeasurer,
): Ecomap {
  const nodeRadius = getNodeRadius(map.nodes.length);
  const minDistance = Math.max(MIN_NODE_DISTANCE, 2 * nodeRadius + NODE_GAP);
  // The whole ring grows around a large centre, so that it stays evenly spaced.
  const ringRadius = Math.max(
    getRingRadius(ringNodes.length),
    getCenterRadius(map, measurer) + MIN_CENTER_GAP + nodeRadius,
  );
  const obstacles: Point[] = map.nodes.filter(node => node.pinned);
  const positions = new Map<string, Point>();
  ringNodes.forEach((node, index) => {
    const angle = (FULL_TURN * index) / ringNodes.length;
    const position = findFreePosition(
      angle,
      ringRadius,
      obstacles,
      minDistance,
    );
    obstacles.push(position);
    positions.set(node.id, position);
  });
  return setNodePositions(map, positions);
}

/** Spaces the unpinned nodes on the ring and keeps their order. Returns map itself if none moves. */
export function applyAutoLayout(map: Ecomap, measurer: TextMeasurer): Ecomap {
  return positionRingNodes(map, listRingNodes(map.nodes), measurer);
}

/** As applyAutoLayout, but reorders nodes within their category to reduce crossings. */
export function arrangeMap(map: Ecomap, measurer: TextMeasurer): Ecomap {
  const ringNodes = reduceCrossings(listRingNodes(map.nodes), map);
  return positionRingNodes(map, ringNodes, measurer);
}
