import { getStroke } from 'perfect-freehand';
import type { InkPoint } from '../../domain/ecomap';
import { getDistance } from '../geometry';

/**
 * Path data is in twentieths of a point. Vertices are even integers, 0.1 pt
 * apart as in the file, so that the midpoints between them are integers too.
 */
export const INK_UNITS_PER_POINT = 20;

/** How strongly pressure changes the width. */
const THINNING = 0.6;
/** Kept low, so that the outline stays on the line that was shown while drawing. */
const STREAMLINE = 0.2;
/** The distance within which a further vertex adds no visible detail, in stroke widths. */
const VERTEX_SPACING = 0.4;
/** The same for the centre line, whose turns the outer edge of the stroke magnifies. */
const SAMPLE_SPACING = 0.25;

/** Returns strokeWidth at pressure 0.5, as perfect-freehand does. */
export function getInkWidth(strokeWidth: number, pressure: number): number {
  return strokeWidth * (1 + THINNING * (2 * pressure - 1));
}

/** A minus sign separates numbers by itself. */
function formatOffset(dx: number, dy: number): string {
  return `${dx < 0 ? '' : ' '}${dx}${dy < 0 ? '' : ' '}${dy}`;
}

/**
 * Returns a quadratic spline from the first vertex to the last, through the
 * midpoints between them. Each "t" segment reflects the previous control point
 * onto the next vertex, so a vertex costs two short integers.
 */
function formatSpline(vertices: number[][], minSpacing: number): string {
  const lastIndex = vertices.length - 1;
  const minSquaredSpacing = minSpacing * minSpacing;
  const startX = 2 * Math.round(vertices[0][0] / 2);
  const startY = 2 * Math.round(vertices[0][1] / 2);
  let data = `M${startX} ${startY}t`;
  let x = startX;
  let y = startY;
  let previousDx = 0;
  let previousDy = 0;
  for (let index = 1; index <= lastIndex; index++) {
    const vertex = vertices[index];
    const dx = 2 * Math.round(vertex[0] / 2) - x;
    const dy = 2 * Math.round(vertex[1] / 2) - y;
    if (dx * dx + dy * dy >= minSquaredSpacing || index === lastIndex) {
      data += formatOffset((previousDx + dx) / 2, (previousDy + dy) / 2);
      x += dx;
      y += dy;
      previousDx = dx;
      previousDy = dy;
    }
  }
  return data + formatOffset(previousDx / 2, previousDy / 2);
}

/**
 * Returns [x, y, pressure] in path units. A stylus reports points far more
 * densely than a stroke can show, and each one kept costs time in the outline.
 */
function sampleVertices(points: InkPoint[], strokeWidth: number): number[][] {
  const minSpacing = SAMPLE_SPACING * strokeWidth;
  const vertices: number[][] = [];
  let previous: InkPoint | undefined;
  points.forEach((point, index) => {
    if (
      !previous ||
      index === points.length - 1 ||
      getDistance(previous, point) >= minSpacing
    ) {
      const { x, y, p } = point;
      vertices.push([x * INK_UNITS_PER_POINT, y * INK_UNITS_PER_POINT, p]);
      previous = point;
    }
  });
  return vertices;
}

/** Returns the path to stroke for points of one pressure. */
export function formatInkCenterLine(
  points: InkPoint[],
  strokeWidth: number,
): string {
  return formatSpline(sampleVertices(points, strokeWidth), 0);
}

/** Returns the path to fill for points of varying pressure. */
export function formatInkOutline(
  points: InkPoint[],
  strokeWidth: number,
): string {
  const size = strokeWidth * INK_UNITS_PER_POINT;
  const outline = getStroke(sampleVertices(points, strokeWidth), {
    size,
    thinning: THINNING,
    streamline: STREAMLINE,
    smoothing: VERTEX_SPACING,
    simulatePressure: false,
    last: true,
  });
  // Round caps come with many more vertices than a spline needs.
  return `${formatSpline(outline, (VERTEX_SPACING * size) / 2)}z`;
}
