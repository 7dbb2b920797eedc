import {
  ClipOp,
  type SkCanvas,
  type SkPicture,
} from '@shopify/react-native-skia';
import { LINE_HALF_WIDTH } from '../../../../diagram/connections/lineShapes';
import { END_GAP } from '../../../../diagram/connections/link';
import type { Circle } from '../../../../diagram/geometry';
import type { Point } from '../../../../domain/ecomap';
import { colors } from '../../../../constants/theme';
import { drawWithPaint } from './recordPicture';

/** The length at which a line's pattern is recorded. A longer half-line stretches it. */
export const PATTERN_LENGTH = 400;

export interface MovingLineEnd extends Circle {
  /** The index of the group that holds this node, or -1 if it stands still. */
  groupIndex: number;
  /** The line's pattern along the x axis, with this end's arrowhead at the origin. */
  pattern: SkPicture;
}

export interface MovingLine {
  from: MovingLineEnd;
  to: MovingLineEnd;
  /** Centred on the origin. */
  badge: SkPicture;
}

/** The parts of the scene that the UI thread moves. Holds pictures and numbers only. */
export interface Motion {
  /** Each is a note, or a node with its anchored annotations. */
  groups: SkPicture[];
  lines: MovingLine[];
  /** The final curves of a layout animation, which cannot follow their nodes and fade in. */
  curves: SkPicture | null;
}

function getEndPosition(end: MovingLineEnd, offsets: Point[]): Point {
  'worklet';
  const offset = offsets[end.groupIndex] ?? { x: 0, y: 0 };
  return { x: end.x + offset.x, y: end.y + offset.y };
}

function drawHalfLine(
  canvas: SkCanvas,
  { pattern, radius }: MovingLineEnd,
  position: Point,
  angle: number,
  length: number,
): void {
  'worklet';
  const margin = 2 * LINE_HALF_WIDTH;
  canvas.save();
  canvas.translate(position.x, position.y);
  canvas.rotate((angle * 180) / Math.PI, 0, 0);
  canvas.translate(radius + END_GAP, 0);
  canvas.clipRect(
    { x: -margin, y: -margin, width: length + margin, height: 2 * margin },
    ClipOp.Intersect,
    true,
  );
  canvas.scale(Math.max(length / PATTERN_LENGTH, 1), 1);
  canvas.drawPicture(pattern);
  canvas.restore();
}

function drawPictureAt(
  canvas: SkCanvas,
  picture: SkPicture,
  { x, y }: Point,
): void {
  'worklet';
  canvas.save();
  canvas.translate(x, y);
  canvas.drawPicture(picture);
  canvas.restore();
}

/** Draws the recorded pattern from both ends. The badge covers the joint. */
function drawLine(
  canvas: SkCanvas,
  { from, to, badge }: MovingLine,
  offsets: Point[],
): void {
  'worklet';
  const start = getEndPosition(from, offsets);
  const end = getEndPosition(to, offsets);
  const distance = Math.hypot(end.x - start.x, end.y - start.y);
  const halfLength = (distance - from.radius - to.radius) / 2 - END_GAP;
  if (halfLength <= 0) {
    return;
  }
  const angle = Math.atan2(end.y - start.y, end.x - start.x);
  drawHalfLine(canvas, from, start, angle, halfLength);
  drawHalfLine(canvas, to, end, angle + Math.PI, halfLength);
  const badgeDistance = from.radius + END_GAP + halfLength;
  drawPictureAt(canvas, badge, {
    x: start.x + Math.cos(angle) * badgeDistance,
    y: start.y + Math.sin(angle) * badgeDistance,
  });
}

/** offsets has one entry for each group. */
export function drawMotion(
  canvas: SkCanvas,
  { groups, lines, curves }: Motion,
  offsets: Point[],
  curveOpacity: number,
): void {
  'worklet';
  if (curves) {
    drawWithPaint(colors.TEXT, null, paint => {
      paint.setAlphaf(curveOpacity);
      canvas.saveLayer(paint);
    });
    canvas.drawPicture(curves);
    canvas.restore();
  }
  lines.forEach(line => drawLine(canvas, line, offsets));
  groups.forEach((group, index) =>
    drawPictureAt(canvas, group, offsets[index]),
  );
}
