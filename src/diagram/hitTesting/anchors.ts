import { CENTER_ID } from '../../domain/ecomap';
import {
  clampNumber,
  getBoundsCenter,
  getBoundsSize,
  getDistance,
} from '../geometry';
import type { Bounds, NodeElement, Scene } from '../scene';

/** The widest gap between a node's outline and an annotation that is beside it. */
const MAX_GAP = 32;
/** Holds the largest note. A longer stroke spans several systems and belongs to none. */
const MAX_ANNOTATION_SIZE = 480;

function getGap(node: NodeElement, bounds: Bounds): number {
  const nearestPoint = {
    x: clampNumber(node.x, bounds.left, bounds.right),
    y: clampNumber(node.y, bounds.top, bounds.bottom),
  };
  return getDistance(node, nearestPoint) - node.radius;
}

function isEnclosed(node: NodeElement, bounds: Bounds): boolean {
  return getGap(node, bounds) === -node.radius;
}

/**
 * Returns the system that an annotation with these bounds is on or beside.
 * An annotation that is nearest to the centre, or surrounds several nodes, has none.
 */
export function findAnchorNodeId(
  scene: Scene,
  bounds: Bounds,
): string | undefined {
  const { width, height } = getBoundsSize(bounds);
  const nearbyNodes = scene.nodes.filter(
    node => getGap(node, bounds) <= MAX_GAP,
  );
  if (
    Math.max(width, height) > MAX_ANNOTATION_SIZE ||
    nearbyNodes.filter(node => isEnclosed(node, bounds)).length > 1
  ) {
    return undefined;
  }
  const middle = getBoundsCenter(bounds);
  const getOutlineDistance = (node: NodeElement): number =>
    getDistance(node, middle) - node.radius;
  const id: string | undefined = nearbyNodes.sort(
    (first, second) => getOutlineDistance(first) - getOutlineDistance(second),
  )[0]?.id;
  return id === CENTER_ID ? undefined : id;
}
