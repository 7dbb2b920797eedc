import type { Point } from '../../domain/ecomap';
import { offsetPoint, type Circle } from '../geometry';
import type { TextMeasurer } from '../text/TextMeasurer';
import type { Badge } from './badgePlacement';
import { CircleGrid } from './CircleGrid';
import {
  createLabelBlock,
  LABEL_FORMAT_COUNT,
  MAX_LABEL_RADIUS,
  type Label,
  type LabelBlock,
} from './labelBlocks';
import { LINE_HALF_WIDTH } from './lineShapes';
import {
  CIRCLE_OVERLAP_COST,
  findCheapest,
  getLineOverlap,
  MAX_AVOIDED_LINE_COUNT,
  type Choice,
} from './overlap';
import { getPenetration, getPointAt, type Polyline } from './polyline';

interface Obstacles {
  /** Nodes, badges and the labels placed so far. */
  grid: CircleGrid;
  lines: Polyline[];
}

interface Position {
  /** Of the free length on either side of the badge. */
  shiftFraction: number;
  /** 1 is the preferred side of the line. */
  side: number;
  /** Added to the distance from the line. */
  extraOffset: number;
  penalty: number;
}

const MARGIN = 1;
/** Penalties are in points of overlap with a line. */
const FORMAT_PENALTY = 6;
const POSITIONS: Position[] = [0, 14, 30, 50, 75]
  .flatMap(extraOffset =>
    (extraOffset ? [0] : [0, 0.35, -0.35, 0.7, -0.7, 1, -1]).flatMap(
      shiftFraction =>
        [1, -1].map(side => ({
          shiftFraction,
          side,
          extraOffset,
          penalty: extraOffset + 2 * Math.abs(shiftFraction) + (1 - side) / 4,
        })),
    ),
  )
  .sort((a, b) => a.penalty - b.penalty);
/** Keeps a label on a near-vertical line reading upward, whichever way rounding tilts it. */
const VERTICAL_TOLERANCE = 0.01;

function getUprightDirection({ x, y }: Point): Point {
  const isUpright = Math.abs(x) < VERTICAL_TOLERANCE ? y < 0 : x > 0;
  return isUpright ? { x, y } : { x: -x, y: -y };
}

/** Returns how far circle reaches into label, or 0. */
function getLabelOverlap(label: Label, circle: Circle): number {
  const { block, direction } = label;
  const dx = circle.x - label.x;
  const dy = circle.y - label.y;
  const forward = Math.abs(dx * direction.x + dy * direction.y);
  const gapX = Math.max(forward - block.width / 2, 0);
  if (gapX >= circle.radius) {
    return 0;
  }
  const sideways = Math.abs(dy * direction.x - dx * direction.y);
  const gapY = Math.max(sideways - block.height / 2, 0);
  return Math.max(circle.radius - Math.sqrt(gapX * gapX + gapY * gapY), 0);
}

/** Returns a row of circles that approximates label. */
function listLabelCircles(label: Label): Circle[] {
  const { width, height } = label.block;
  const length = Math.max(width - height, 0);
  const stepCount = Math.ceil(length / height);
  const circles: Circle[] = [];
  for (let index = 0; index <= stepCount; index++) {
    const forward = stepCount ? (index / stepCount - 0.5) * length : 0;
    const { x, y } = offsetPoint(label, label.direction, forward);
    circles.push({ x, y, radius: height / 2 });
  }
  return circles;
}

function createLabel(
  block: LabelBlock,
  line: Polyline,
  badge: Badge,
  { shiftFraction, side, extraOffset }: Position,
): Label {
  const freeLength =
    (shiftFraction < 0 ? badge.distance : line.length - badge.distance) -
    block.width / 2;
  const shift = shiftFraction * Math.max(freeLength, 0);
  const anchor = getPointAt(line, badge.distance + shift);
  const direction = getUprightDirection(anchor.direction);
  // A label prefers the outside of a curve, and else the space above its line.
  const ahead = getPointAt(line, badge.distance + shift + block.width / 2);
  const deflection =
    (ahead.y - anchor.y) * direction.x - (ahead.x - anchor.x) * direction.y;
  const preferredSign = deflection < -0.5 ? 1 : -1;
  const isBesideBadge =
    badge.isOnLine && Math.abs(shift) < block.width / 2 + badge.radius;
  const offset =
    (isBesideBadge ? badge.radius : LINE_HALF_WIDTH) +
    MARGIN +
    extraOffset +
    block.height / 2;
  const { x, y } = offsetPoint(
    anchor,
    direction,
    0,
    side * preferredSign * offset,
  );
  return { x, y, block, direction };
}

/** Stops summing once the cost exceeds maxCost. */
function getLabelCost(
  label: Label,
  { grid, lines }: Obstacles,
  maxCost: number,
): number {
  const circles = grid.listNearCircles(label);
  let cost = 0;
  for (let index = 0; index < circles.length && cost < maxCost; index++) {
    const overlap = getLabelOverlap(label, circles[index]);
    cost += overlap && CIRCLE_OVERLAP_COST * Math.ceil(overlap);
  }
  if (cost >= maxCost) {
    return cost;
  }
  const { x, y, block } = label;
  const outerCircle = { x, y, radius: Math.max(block.width, block.height) / 2 };
  const nearLines = lines.filter(
    line => getPenetration(line, outerCircle, LINE_HALF_WIDTH) > 0,
  );
  const labelCircles = listLabelCircles(label);
  for (let index = 0; index < labelCircles.length && cost < maxCost; index++) {
    cost += getLineOverlap(labelCircles[index], nearLines);
  }
  return cost;
}

function placeLabel(
  text: string,
  line: Polyline,
  badge: Badge,
  obstacles: Obstacles,
  measurer: TextMeasurer,
): Label | null {
  let best: Choice<Label> | null = null;
  for (let index = 0; index < LABEL_FORMAT_COUNT; index++) {
    const formatPenalty = index * FORMAT_PENALTY;
    if (best && best.cost <= formatPenalty) {
      break;
    }
    const block = createLabelBlock(text, line, index, measurer);
    if (block) {
      const { value, cost } = findCheapest(
        POSITIONS,
        position => createLabel(block, line, badge, position),
        (label, maxCost) => getLabelCost(label, obstacles, maxCost),
      );
      if (!best || cost + formatPenalty < best.cost) {
        best = { value, cost: cost + formatPenalty };
      }
    }
  }
  return best && best.value;
}

/**
 * Returns a label for each line whose text is not empty: beside the line,
 * upright, and off nodes, badges, labels and lines as far as there is room.
 */
export function placeLabels(
  texts: string[],
  layout: { lines: Polyline[]; badges: Badge[]; nodes: Circle[] },
  measurer: TextMeasurer,
): (Label | null)[] {
  const { lines, badges, nodes } = layout;
  const obstacles: Obstacles = {
    grid: new CircleGrid(MAX_LABEL_RADIUS, [...nodes, ...badges]),
    lines: lines.length <= MAX_AVOIDED_LINE_COUNT ? lines : [],
  };
  return texts.map((text, index) => {
    const label = text
      ? placeLabel(text, lines[index], badges[index], obstacles, measurer)
      : null;
    for (const circle of label ? listLabelCircles(label) : []) {
      obstacles.grid.addCircle(circle);
    }
    return label;
  });
}
