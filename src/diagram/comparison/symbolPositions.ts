import type { Point } from '../../domain/ecomap';
import {
  containsPoint,
  FULL_TURN,
  getDistance,
  getPolarPoint,
  getPolylineDistance,
  getSegmentDistance,
  offsetPoint,
  type Circle,
} from '../geometry';
import type { NodeElement, TextShape } from '../scene';
import type { Layers } from './ghostElements';

/** Clearance beyond this makes a position no better. */
const SUFFICIENT_CLEARANCE = 18;
/** In order of preference: the diagonals from the top right, then the axes. */
const CANDIDATE_ANGLES = [1, 7, 3, 5, 0, 2, 6, 4].map(
  eighths => (eighths * FULL_TURN) / 8,
);

function getTextDistance(point: Point, text: TextShape): number {
  const angle = ((text.rotation ?? 0) * Math.PI) / 180;
  const direction = { x: Math.cos(angle), y: Math.sin(angle) };
  const halfHeight = text.fontSize / 3;
  const start = offsetPoint(text, direction, -text.width / 2, -halfHeight);
  const end = offsetPoint(text, direction, text.width / 2, -halfHeight);
  return getSegmentDistance(point, start, end) - halfHeight;
}

function getClearance(point: Point, obstacles: Layers): number {
  const connectionDistances = obstacles.connections
    .filter(({ bounds }) => containsPoint(bounds, point, SUFFICIENT_CLEARANCE))
    .flatMap(({ route, shapes }) => [
      getPolylineDistance(point, route),
      ...shapes
        .filter(shape => shape.kind === 'text')
        .map(text => getTextDistance(point, text)),
    ]);
  return Math.min(
    SUFFICIENT_CLEARANCE,
    ...connectionDistances,
    ...obstacles.nodes.map(node => getDistance(point, node) - node.radius),
  );
}

/** Returns the point on circle that is farthest from lines, their labels and nodes other than owner. */
export function findSymbolPosition(
  circle: Circle,
  layers: Layers,
  owner?: NodeElement,
): Point {
  const obstacles = {
    ...layers,
    nodes: layers.nodes.filter(node => node !== owner),
  };
  const candidates = CANDIDATE_ANGLES.map(angle => {
    const offset = getPolarPoint(angle, circle.radius);
    return { x: circle.x + offset.x, y: circle.y + offset.y };
  });
  const clearances = candidates.map(point => getClearance(point, obstacles));
  return candidates[clearances.indexOf(Math.max(...clearances))];
}
