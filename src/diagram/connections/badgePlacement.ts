import { getOutwardSide, offsetPoint, type Circle } from '../geometry';
import { CircleGrid } from './CircleGrid';
import { BADGE_RADIUS, LINE_HALF_WIDTH, MAX_ARROW_LENGTH } from './lineShapes';
import {
  CIRCLE_OVERLAP_COST,
  findCheapest,
  getCircleOverlap,
  getLineOverlap,
  MAX_AVOIDED_LINE_COUNT,
} from './overlap';
import { getPointAt, type Polyline } from './polyline';

/** radius includes the badge's outline and a margin. */
export interface Badge extends Circle {
  /** The arc length along its line. */
  distance: number;
  isOnLine: boolean;
}

interface Position {
  /** Of the free length on either side of the line's middle. */
  shiftFraction: number;
  /** The distance from the line; positive is away from the centre. */
  offset: number;
  /** In points of overlap with another line. */
  penalty: number;
}

const OUTER_RADIUS = BADGE_RADIUS + 1.5;
/** One dash and gap, one zigzag or one cross-bar. */
const MIN_PATTERN_LENGTH = 14;
/** Room for an arrowhead is always kept, so that a change of direction moves nothing. */
const END_MARGIN = MAX_ARROW_LENGTH + MIN_PATTERN_LENGTH + BADGE_RADIUS;
const SIDE_OFFSET = BADGE_RADIUS + LINE_HALF_WIDTH + 1;

function listPositions(
  offsets: number[],
  shiftFractions: number[],
): Position[] {
  return offsets
    .flatMap(offset =>
      shiftFractions.map(shiftFraction => ({
        shiftFraction,
        offset,
        penalty:
          Math.abs(offset) +
          2 * Math.abs(shiftFraction) +
          (offset < 0 ? 0.5 : 0) +
          (shiftFraction < 0 ? 0.1 : 0),
      })),
    )
    .sort((a, b) => a.penalty - b.penalty);
}

const SIDE_POSITIONS = listPositions(
  [1, -1, 1.6, -1.6, 2.4, -2.4, 3.4, -3.4].map(scale => scale * SIDE_OFFSET),
  [0, 1, -1],
);
const ALL_POSITIONS = listPositions(
  [0],
  [0, 0.1, -0.1, 0.25, -0.25, 0.4, -0.4, 0.6, -0.6, 0.8, -0.8, 1, -1],
).concat(SIDE_POSITIONS);

function createBadge(line: Polyline, position: Position): Badge {
  const { shiftFraction, offset } = position;
  const isOnLine = offset === 0;
  const middle = line.length / 2;
  const freeLength = isOnLine ? middle - END_MARGIN : middle / 2;
  const distance = middle + shiftFraction * freeLength;
  const point = getPointAt(line, distance);
  const side = getOutwardSide(point, point.direction);
  const { x, y } = offsetPoint(point, point.direction, 0, side * offset);
  return { x, y, radius: OUTER_RADIUS, distance, isOnLine };
}

/** Returns a badge for each line: off nodes and other badges, and off other lines where possible. */
export function placeBadges(lines: Polyline[], nodes: Circle[]): Badge[] {
  const grid = new CircleGrid(OUTER_RADIUS, nodes);
  const badges = new Array<Badge>(lines.length);
  const avoidedLines = lines.length <= MAX_AVOIDED_LINE_COUNT ? lines : [];
  // Short lines have the fewest positions, so they choose first.
  const shortestFirst = lines
    .map((line, index) => ({ line, index }))
    .sort((a, b) => a.line.length - b.line.length || a.index - b.index);
  for (const { line, index } of shortestFirst) {
    const otherLines = avoidedLines.filter(other => other !== line);
    badges[index] = findCheapest(
      line.length < 2 * END_MARGIN ? SIDE_POSITIONS : ALL_POSITIONS,
      position => createBadge(line, position),
      badge =>
        CIRCLE_OVERLAP_COST *
          Math.ceil(getCircleOverlap(badge, grid.listNearCircles(badge))) +
        getLineOverlap(badge, otherLines),
    ).value;
    grid.addCircle(badges[index]);
  }
  return badges;
}
