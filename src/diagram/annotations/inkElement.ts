import type { InkAnnotation, InkPoint } from '../../domain/ecomap';
import { normalizeColor } from '../colors';
import { expandBounds, getPointsBounds } from '../geometry';
import { memoizeByKey } from '../memoizeByKey';
import type { Bounds, SceneElement, Shape } from '../scene';
import {
  formatInkCenterLine,
  formatInkOutline,
  getInkWidth,
  INK_UNITS_PER_POINT,
} from './inkPath';

/** A file may give a width of 0, which would hide the stroke. */
const MIN_STROKE_WIDTH = 0.25;

// These are keyed by the points, which a moved stroke keeps.
const getCenterLine = memoizeByKey(formatInkCenterLine);
const getOutline = memoizeByKey(formatInkOutline);
const getRelativeBounds = memoizeByKey(
  (points: InkPoint[]): Bounds => getPointsBounds(points),
);

function getStrokeWidth(ink: InkAnnotation): number {
  return Math.max(ink.strokeWidth, MIN_STROKE_WIDTH);
}

function createInkShape(ink: InkAnnotation): Shape {
  const { x, y, points } = ink;
  const color = normalizeColor(ink.color);
  const strokeWidth = getStrokeWidth(ink);
  const [start] = points;

  if (points.every(point => point.x === start.x && point.y === start.y)) {
    const pressure = points.reduce((max, { p }) => Math.max(max, p), 0);
    return {
      kind: 'circle',
      x: x + start.x,
      y: y + start.y,
      radius: getInkWidth(strokeWidth, pressure) / 2,
      fill: color,
    };
  }
  const transform = { x, y, scale: 1 / INK_UNITS_PER_POINT };
  // A finger has one pressure, and its centre line is half the size of an outline.
  // perfect-freehand ignores the pressure of a two-point stroke.
  if (points.length === 2 || points.every(({ p }) => p === start.p)) {
    return {
      kind: 'path',
      data: getCenterLine(points, strokeWidth),
      transform,
      stroke: color,
      strokeWidth: getInkWidth(strokeWidth, start.p) * INK_UNITS_PER_POINT,
    };
  }
  return {
    kind: 'path',
    data: getOutline(points, strokeWidth),
    transform,
    fill: color,
  };
}

/** The shape is computed on first use, so a stroke that is never drawn costs only its bounds. */
export const buildInkElement = memoizeByKey(
  (ink: InkAnnotation): SceneElement => {
    const { left, top, right, bottom } = getRelativeBounds(ink.points);
    let shapes: Shape[] | undefined;
    return {
      id: ink.id,
      get shapes() {
        shapes ??= [createInkShape(ink)];
        return shapes;
      },
      bounds: expandBounds(
        {
          left: ink.x + left,
          top: ink.y + top,
          right: ink.x + right,
          bottom: ink.y + bottom,
        },
        getInkWidth(getStrokeWidth(ink), 1) / 2,
      ),
    };
  },
);
