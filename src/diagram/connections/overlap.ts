import type { Circle } from '../geometry';
import { LINE_HALF_WIDTH } from './lineShapes';
import { getPenetration, type Polyline } from './polyline';

/** Covering a node, a badge or a label is this much worse than covering a line. */
export const CIRCLE_OVERLAP_COST = 100;
/** The cost under a pile of circles, from which no nearby position escapes. */
const MAX_SEARCH_COST = 300 * CIRCLE_OVERLAP_COST;
/** With more lines than this, badges and labels find no gap between them, and do not search for one. */
export const MAX_AVOIDED_LINE_COUNT = 100;

/** Returns the summed depth by which circle overlaps others. */
export function getCircleOverlap(circle: Circle, others: Circle[]): number {
  const { x, y, radius } = circle;
  let overlap = 0;
  for (let index = 0; index < others.length; index++) {
    const other = others[index];
    const dx = other.x - x;
    const dy = other.y - y;
    const minDistance = other.radius + radius;
    if (dx * dx + dy * dy < minDistance * minDistance) {
      overlap += minDistance - Math.sqrt(dx * dx + dy * dy);
    }
  }
  return overlap;
}

/** Returns the summed depth by which circle overlaps the patterns of lines. */
export function getLineOverlap(circle: Circle, lines: Polyline[]): number {
  let overlap = 0;
  for (let index = 0; index < lines.length; index++) {
    overlap += getPenetration(lines[index], circle, LINE_HALF_WIDTH);
  }
  return overlap;
}

export interface Choice<T> {
  value: T;
  cost: number;
}

/**
 * Returns the value with the least sum of its position's penalty and its own
 * cost. positions must be sorted by penalty and not be empty. getCost may
 * return early with any cost of at least maxCost.
 */
export function findCheapest<Position extends { penalty: number }, Value>(
  positions: Position[],
  createValue: (position: Position) => Value,
  getCost: (value: Value, maxCost: number) => number,
): Choice<Value> {
  const first = createValue(positions[0]);
  let best = {
    value: first,
    cost: positions[0].penalty + getCost(first, Infinity),
  };
  for (let index = 1; index < positions.length; index++) {
    const { penalty } = positions[index];
    if (penalty >= best.cost || best.cost > MAX_SEARCH_COST) {
      break;
    }
    const value = createValue(positions[index]);
    const cost = penalty + getCost(value, best.cost - penalty);
    if (cost < best.cost) {
      best = { value, cost };
    }
  }
  return best;
}
