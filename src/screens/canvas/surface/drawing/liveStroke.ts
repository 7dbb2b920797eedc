import {
  Skia,
  StrokeCap,
  StrokeJoin,
  type SkCanvas,
  type SkPath,
  type SkPicture,
} from '@shopify/react-native-skia';
import type { InkPoint, Point } from '../../../../domain/ecomap';
import { DEFAULT_PRESSURE } from '../../../../domain/edits/annotationEdits';
import type { PenStyle } from '../surfaceTypes';
import { drawWithPaint, recordPicture } from './recordPicture';

/** A frame builds paths for at most this many segments, however long the stroke is. */
export const SEGMENTS_PER_PICTURE = 32;
/** Segments of the same rounded pressure share a path. */
const PRESSURE_LEVEL_COUNT = 10;

export interface LivePen extends PenStyle {
  /** The widths at pressures 0 and 1. */
  minWidth: number;
  maxWidth: number;
}

/** The stroke in progress. It is created and mutated on the UI runtime. */
export interface LiveStroke {
  pen: LivePen;
  points: InkPoint[];
  /** Whether the stylus has reported a usable pressure yet. */
  hasPressure: boolean;
  /** Each holds SEGMENTS_PER_PICTURE segments, from the start of the stroke. */
  pictures: SkPicture[];
}

export function createLiveStroke(pen: LivePen): LiveStroke {
  'worklet';
  return { pen, points: [], hasPressure: false, pictures: [] };
}

function getPressureLevel({ p }: InkPoint): number {
  'worklet';
  return Math.round(p * PRESSURE_LEVEL_COUNT) / PRESSURE_LEVEL_COUNT;
}

/** Visits the segments that no picture holds yet, as one temporary path for each width. */
function forEachTailPath(
  { pen, points, pictures }: LiveStroke,
  visitPath: (path: SkPath, width: number) => void,
): void {
  'worklet';
  const tail = points.slice(pictures.length * SEGMENTS_PER_PICTURE);
  new Set(tail.map(getPressureLevel)).forEach(level => {
    const builder = Skia.PathBuilder.Make();
    tail.forEach((point, index) => {
      if (getPressureLevel(point) !== level) {
        return;
      }
      const previous = tail[Math.max(index - 1, 0)];
      if (index === 0 || getPressureLevel(previous) !== level) {
        builder.moveTo(previous.x, previous.y);
      }
      builder.lineTo(point.x, point.y);
    });
    const path = builder.build();
    const width = pen.minWidth + (pen.maxWidth - pen.minWidth) * level;
    visitPath(path, width);
    path.dispose();
    builder.dispose();
  });
}

/** Every later frame draws the picture, and the cost of that is per path, so it holds a single outline. */
function recordTail(stroke: LiveStroke): SkPicture {
  'worklet';
  const builder = Skia.PathBuilder.Make();
  forEachTailPath(stroke, (path, width) => {
    const options = { width, cap: StrokeCap.Round, join: StrokeJoin.Round };
    const part = Skia.Path.Stroke(path, options);
    if (part) {
      builder.addPath(part);
      part.dispose();
    }
  });
  const outline = builder.build();
  const picture = recordPicture(canvas =>
    drawWithPaint(stroke.pen.color, null, paint =>
      canvas.drawPath(outline, paint),
    ),
  );
  outline.dispose();
  builder.dispose();
  return picture;
}

/** A missing, zero or non-finite pressure repeats the nearest usable one, or is the default. */
export function appendInkPoint(
  stroke: LiveStroke,
  { x, y }: Point,
  pressure: number | null,
): void {
  'worklet';
  const { points, pictures } = stroke;
  let p = points[points.length - 1]?.p ?? DEFAULT_PRESSURE;
  if (pressure !== null && Number.isFinite(pressure) && pressure > 0) {
    p = Math.min(pressure, 1);
    if (!stroke.hasPressure) {
      // iOS reports the first pressure after the first position.
      stroke.hasPressure = true;
      for (const point of points) {
        point.p = p;
      }
    }
  }
  points.push({ x, y, p });
  if (points.length > (pictures.length + 1) * SEGMENTS_PER_PICTURE) {
    pictures.push(recordTail(stroke));
  }
}

export function drawLiveStroke(canvas: SkCanvas, stroke: LiveStroke): void {
  'worklet';
  stroke.pictures.forEach(picture => canvas.drawPicture(picture));
  forEachTailPath(stroke, (path, width) =>
    drawWithPaint(stroke.pen.color, width, paint =>
      canvas.drawPath(path, paint),
    ),
  );
}
