import type { Point } from '../../domain/ecomap';
import { BADGE_RADIUS } from '../connections/lineShapes';
import { containsPoint, getDistance, getPolylineDistance } from '../geometry';
import type { ConnectionElement, ElementReference, Scene } from '../scene';
import {
  findPressTarget,
  getTargetDistance,
  listPressTargets,
} from './pressTargets';

/** In screen points: half of the smallest touch target. */
const TAP_TOLERANCE = 22;

/** Negative inside the badge, so that a badge wins over a line that passes under it. */
function getConnectionDistance(
  { route, badgePosition }: ConnectionElement,
  point: Point,
): number {
  return Math.min(
    getPolylineDistance(point, route),
    getDistance(point, badgePosition) - BADGE_RADIUS,
  );
}

/** Returns the note, node or connection that a tap at point selects. Ink is never selected. */
export function findElementAt(
  scene: Scene,
  point: Point,
  zoom: number,
): ElementReference | null {
  const tolerance = TAP_TOLERANCE / zoom;
  const target = findPressTarget(listPressTargets(scene), point, tolerance);
  let nearestElement: ElementReference | null = target && {
    kind: target.kind,
    id: target.id,
  };
  let nearestDistance = target ? getTargetDistance(target, point) : tolerance;
  // Nodes and notes are drawn over connections.
  if (nearestDistance === 0) {
    return nearestElement;
  }
  for (const connection of scene.connections) {
    if (containsPoint(connection.bounds, point, tolerance)) {
      const distance = getConnectionDistance(connection, point);
      if (distance <= nearestDistance) {
        nearestElement = { kind: 'connection', id: connection.id };
        nearestDistance = distance;
      }
    }
  }
  return nearestElement;
}
