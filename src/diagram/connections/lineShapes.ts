import type { Connection, Point, Strength } from '../../domain/ecomap';
import { getArrowTargetIds } from '../../domain/endpoints';
import { formatPolyline, getDirection, offsetPoint } from '../geometry';
import type { PathShape } from '../scene';
import { getPointAt, slicePolyline, type Polyline } from './polyline';

export interface LineStyle {
  strength: Strength;
  color: string;
  hasStartArrow: boolean;
  hasEndArrow: boolean;
  /** Replaces the strength's stroke width. */
  strokeWidth?: number;
  /** The distance along the line of a badge that covers it. */
  badgeDistance?: number;
}

type Range = [start: number, end: number];

export const BADGE_RADIUS = 11;
/** How far any pattern or arrowhead reaches from the centre line, with its stroke. */
export const LINE_HALF_WIDTH = 8;
export const MAX_ARROW_LENGTH = 14;

const THICK_STROKE = 4.5;
const THIN_STROKE = 2;
const THIN_ARROW_LENGTH = 12;
const DASH: [number, number] = [7, 6];
const ZIGZAG_AMPLITUDE = 5;
const ZIGZAG_STEP = 7;
const CROSS_BAR_LENGTH = 14;
const CROSS_BAR_SPACING = 16;
/** Caps the path size of a line to a node that is very far away. */
const MAX_PATTERN_COUNT = 600;

function getStrokeWidth({ strength, strokeWidth }: LineStyle): number {
  return strokeWidth ?? (strength === 'strong' ? THICK_STROKE : THIN_STROKE);
}

/** Returns which ends of a line from fromId to toId have an arrowhead. */
export function getArrowEnds(
  connection: Connection,
): Pick<LineStyle, 'hasStartArrow' | 'hasEndArrow'> {
  const targetIds = getArrowTargetIds(connection);
  return {
    hasStartArrow: targetIds.includes(connection.fromId),
    hasEndArrow: targetIds.includes(connection.toId),
  };
}

function countRepeats(length: number, period: number, min: number): number {
  return Math.min(
    Math.max(Math.round(length / period), min),
    MAX_PATTERN_COUNT,
  );
}

function formatZigzag(line: Polyline, [start, end]: Range): string {
  const peakCount = countRepeats(end - start, ZIGZAG_STEP, 2);
  const step = (end - start) / peakCount;
  const points: Point[] = [getPointAt(line, start)];
  for (let index = 0; index < peakCount; index++) {
    const point = getPointAt(line, start + (index + 0.5) * step);
    const offset = index % 2 === 0 ? -ZIGZAG_AMPLITUDE : ZIGZAG_AMPLITUDE;
    points.push(offsetPoint(point, point.direction, 0, offset));
  }
  points.push(getPointAt(line, end));
  return formatPolyline(points);
}

function formatCrossBars(line: Polyline, [start, end]: Range): string {
  const barCount = countRepeats(
    end - start - CROSS_BAR_SPACING / 4,
    CROSS_BAR_SPACING,
    1,
  );
  const spacing = (end - start) / (barCount + 1);
  let data = '';
  for (let index = 1; index <= barCount; index++) {
    const point = getPointAt(line, start + index * spacing);
    data += formatPolyline([
      offsetPoint(point, point.direction, 0, -CROSS_BAR_LENGTH / 2),
      offsetPoint(point, point.direction, 0, CROSS_BAR_LENGTH / 2),
    ]);
  }
  return data;
}

/** Splits range around the badge, so that the badge cuts no cross-bar in half. */
function listVisibleRanges(range: Range, badgeDistance?: number): Range[] {
  return badgeDistance === undefined
    ? [range]
    : [
        [range[0], badgeDistance - BADGE_RADIUS],
        [badgeDistance + BADGE_RADIUS, range[1]],
      ];
}

function createStroke(
  line: Polyline,
  range: Range,
  style: LineStyle,
): PathShape {
  const { strength, color, badgeDistance } = style;
  const path = {
    kind: 'path',
    stroke: color,
    strokeWidth: getStrokeWidth(style),
  } as const;
  if (strength === 'stressful') {
    return { ...path, data: formatZigzag(line, range) };
  }
  const data = formatPolyline(slicePolyline(line, range[0], range[1]));
  switch (strength) {
    case 'strong':
      return { ...path, data, lineCap: 'butt' };
    case 'tenuous':
      return { ...path, data, dash: DASH, lineCap: 'butt' };
    case 'conflicted': {
      const crossBars = listVisibleRanges(range, badgeDistance).map(
        visibleRange => formatCrossBars(line, visibleRange),
      );
      return { ...path, data: data + crossBars.join('') };
    }
  }
}

function formatArrowhead(base: Point, tip: Point, length: number): string {
  const direction = getDirection(base, tip);
  const halfWidth = length * 0.52;
  return `${formatPolyline([
    tip,
    offsetPoint(base, direction, 0, halfWidth),
    offsetPoint(base, direction, 0, -halfWidth),
  ])}Z`;
}

/** Returns the line in its strength's pattern, then its arrowheads if it has any. */
export function createLineShapes(
  line: Polyline,
  style: LineStyle,
): PathShape[] {
  const { color, hasStartArrow, hasEndArrow } = style;
  // On a very short line the arrowheads shrink and leave half of it to the pattern.
  const arrowLength = Math.min(
    getStrokeWidth(style) > THIN_STROKE ? MAX_ARROW_LENGTH : THIN_ARROW_LENGTH,
    line.length / 4,
  );
  // The line runs under the arrowhead, so that anti-aliasing leaves no seam.
  const inset = arrowLength * 0.9;
  const stroke = createStroke(
    line,
    [hasStartArrow ? inset : 0, line.length - (hasEndArrow ? inset : 0)],
    style,
  );
  const formatArrowheadAt = (base: number, tip: number): string =>
    formatArrowhead(getPointAt(line, base), getPointAt(line, tip), arrowLength);
  const data =
    (hasStartArrow ? formatArrowheadAt(arrowLength, 0) : '') +
    (hasEndArrow
      ? formatArrowheadAt(line.length - arrowLength, line.length)
      : '');
  return data ? [stroke, { kind: 'path', data, fill: color }] : [stroke];
}
