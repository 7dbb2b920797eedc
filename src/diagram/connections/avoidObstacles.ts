import type { Point } from '../../domain/ecomap';
import {
  clampNumber,
  getDirection,
  getDistance,
  interpolatePoint,
  offsetPoint,
  type Circle,
} from '../geometry';
import { LINE_HALF_WIDTH } from './lineShapes';
import { END_GAP, type Link } from './link';
import {
  createPolyline,
  getPenetration,
  resamplePolyline,
  type Polyline,
} from './polyline';

interface Candidate {
  /** From the middle of one endpoint to the middle of the other. */
  line: Polyline;
  /** The obstacle that line reaches furthest into. */
  obstacle: Circle | null;
  cost: number;
}

/** The second fits the gap that auto-layout leaves between two nodes. */
const CLEARANCES = [20, 6];
const MIN_CLEARANCE = 4.5;
/** A bend starts and ends this many obstacle radii from the obstacle. */
const BEND_LENGTH_RATIO = 3.2;
/** In points of added length, for each point of penetration. */
const PENETRATION_COST = 12;
/** Ranks any clear line before any blocked one. */
const BLOCKED_COST = 1e9;
/** Of two segments' length; their chord is shorter where they turn by more than 60°. */
const MIN_CHORD_RATIO = 0.866;
const SEGMENT_LENGTH = 14;
const MIN_SEGMENT_COUNT = 16;
const MAX_SEGMENT_COUNT = 160;

function evaluateLine(line: Polyline, obstacles: Circle[]): Candidate {
  let obstacle: Circle | null = null;
  let maxPenetration = LINE_HALF_WIDTH - MIN_CLEARANCE;
  let cost = line.length;
  for (let index = 0; index < obstacles.length; index++) {
    const penetration = getPenetration(line, obstacles[index], LINE_HALF_WIDTH);
    cost += penetration * PENETRATION_COST;
    if (penetration > maxPenetration) {
      maxPenetration = penetration;
      obstacle = obstacles[index];
    }
  }
  return { line, obstacle, cost: obstacle ? cost + BLOCKED_COST : cost };
}

export function isRouteClear(route: Polyline, obstacles: Circle[]): boolean {
  return evaluateLine(route, obstacles).obstacle === null;
}

function findNearestInnerIndex(points: Point[], target: Point): number {
  let nearestIndex = 1;
  let minDistance = Infinity;
  for (let index = 1; index < points.length - 1; index++) {
    const distance = getDistance(points[index], target);
    if (distance < minDistance) {
      minDistance = distance;
      nearestIndex = index;
    }
  }
  return nearestIndex;
}

/** Returns a weight for each point that falls smoothly from 1 at peakIndex to 0. */
function getBendWeights(
  { distances, length }: Polyline,
  peakIndex: number,
  bendLength: number,
): number[] {
  const peak = distances[peakIndex];
  return distances.map(distance => {
    const availableLength = distance < peak ? peak : length - peak;
    const fraction =
      Math.abs(distance - peak) / Math.min(availableLength, bendLength);
    if (!(fraction < 1)) {
      return 0;
    }
    // A bend that reaches an endpoint need not level out before it.
    const weight = 1 - fraction * fraction;
    return availableLength <= bendLength ? weight : weight * weight;
  });
}

function hasSharpTurn({ points, distances }: Polyline): boolean {
  for (let index = 2; index < points.length; index++) {
    const chord = getDistance(points[index - 2], points[index]);
    if (chord < MIN_CHORD_RATIO * (distances[index] - distances[index - 2])) {
      return true;
    }
  }
  return false;
}

/** Returns line bent to each side of obstacle, at each of CLEARANCES. */
function listBends(line: Polyline, obstacle: Circle): Polyline[] {
  const { points } = line;
  const peakIndex = findNearestInnerIndex(points, obstacle);
  const direction = getDirection(points[peakIndex - 1], points[peakIndex + 1]);
  const weights = getBendWeights(
    line,
    peakIndex,
    BEND_LENGTH_RATIO * (obstacle.radius + CLEARANCES[0]),
  );
  const bendLine = (side: number, radius: number): Polyline => {
    let amplitude = 0;
    points.forEach(({ x, y }, index) => {
      const dx = obstacle.x - x;
      const dy = obstacle.y - y;
      const forward = dx * direction.x + dy * direction.y;
      if (weights[index] > 0.2 && Math.abs(forward) < radius) {
        const sideways = side * (dy * direction.x - dx * direction.y);
        const shift = sideways + Math.sqrt(radius * radius - forward * forward);
        amplitude = Math.max(amplitude, shift / weights[index]);
      }
    });
    return createPolyline(
      points.map((point, index) =>
        weights[index] === 0
          ? point
          : offsetPoint(point, direction, 0, side * amplitude * weights[index]),
      ),
    );
  };
  return CLEARANCES.flatMap(clearance =>
    [1, -1].map(side => bendLine(side, obstacle.radius + clearance)),
  ).filter(bend => !hasSharpTurn(bend));
}

/** Removes the start of points that lies within END_GAP of node. */
function clipStart(points: Point[], node: Circle): Point[] {
  const radius = node.radius + END_GAP;
  const index = points.findIndex(point => getDistance(point, node) > radius);
  if (index < 1) {
    return points;
  }
  const inside = getDistance(points[index - 1], node);
  const outside = getDistance(points[index], node);
  const fraction = (radius - inside) / (outside - inside);
  return [
    interpolatePoint(points[index - 1], points[index], fraction),
    ...points.slice(index),
  ];
}

/**
 * Returns route bent around obstacles, or route itself if it is clear. The
 * search is best-first and bends at most maxStepCount candidates; where it
 * finds no room, it returns the one that overlaps least.
 */
export function avoidObstacles(
  route: Polyline,
  { from, to }: Link,
  obstacles: Circle[],
  maxStepCount: number,
): Polyline {
  if (maxStepCount === 0 || isRouteClear(route, obstacles)) {
    return route;
  }
  // Extending the route to the middles lets its ends slide around the circles.
  const fullLine = createPolyline([from, ...route.points, to]);
  const segmentCount = clampNumber(
    Math.round(fullLine.length / SEGMENT_LENGTH),
    MIN_SEGMENT_COUNT,
    MAX_SEGMENT_COUNT,
  );
  let best = evaluateLine(
    createPolyline(resamplePolyline(fullLine, segmentCount)),
    obstacles,
  );
  const queue = [best];
  for (let step = 0; step < maxStepCount && best.obstacle; step++) {
    const next = queue.shift();
    if (!next?.obstacle) {
      break;
    }
    for (const bend of listBends(next.line, next.obstacle)) {
      const candidate = evaluateLine(bend, obstacles);
      queue.push(candidate);
      best = candidate.cost < best.cost ? candidate : best;
    }
    queue.sort((a, b) => a.cost - b.cost);
  }
  const points = clipStart(best.line.points, from);
  return createPolyline(clipStart([...points].reverse(), to).reverse());
}
