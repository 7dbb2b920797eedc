import type { Point } from '../../domain/ecomap';
import type { Circle } from '../geometry';
import type { Bounds, Scene } from '../scene';

export interface NodeTarget extends Circle {
  kind: 'node';
  id: string;
}

export interface NoteTarget extends Bounds {
  kind: 'note';
  id: string;
}

/** The outline of an element that can be dragged, small enough to copy to the UI runtime. */
export type PressTarget = NodeTarget | NoteTarget;

/** Returns the targets from topmost to bottommost. */
export function listPressTargets({
  nodes,
  notes,
}: Pick<Scene, 'nodes' | 'notes'>): PressTarget[] {
  return [
    ...nodes.map(
      ({ id, x, y, radius }): PressTarget => ({
        kind: 'node',
        id,
        x,
        y,
        radius,
      }),
    ),
    ...notes.map(
      ({ id, bounds }): PressTarget => ({ kind: 'note', id, ...bounds }),
    ),
  ].reverse();
}

/** Returns 0 for a point inside target. */
export function getTargetDistance(
  target: PressTarget,
  { x, y }: Point,
): number {
  'worklet';
  if (target.kind === 'node') {
    return Math.max(Math.hypot(x - target.x, y - target.y) - target.radius, 0);
  }
  return Math.hypot(
    Math.max(target.left - x, 0, x - target.right),
    Math.max(target.top - y, 0, y - target.bottom),
  );
}

/** Returns the topmost target that contains point, or else the nearest within tolerance. */
export function findPressTarget<Target extends PressTarget>(
  targets: Target[],
  point: Point,
  tolerance: number,
): Target | null {
  'worklet';
  let nearestTarget: Target | null = null;
  let nearestDistance = Infinity;
  for (const target of targets) {
    const distance = getTargetDistance(target, point);
    if (distance <= tolerance && distance < nearestDistance) {
      nearestTarget = target;
      nearestDistance = distance;
    }
  }
  return nearestTarget;
}
