import type { SkCanvas } from '@shopify/react-native-skia';
import { colors } from '../../../../constants/theme';
import type { Circle } from '../../../../diagram/geometry';
import type { Point } from '../../../../domain/ecomap';
import type { ConnectingMode, GestureState } from '../gestures/gestureTypes';
import { ERASER_RADIUS } from '../gestures/modeTransitions';
import type { Preview, SceneLayers } from '../surfaceValues';
import { drawMotion } from './drawMotion';
import { drawLiveStroke, type LiveStroke } from './liveStroke';
import { drawWithPaint } from './recordPicture';
import { RING_GAP, RING_WIDTH } from './selectionMark';

// In screen points, so that they are as clear at any zoom.
const CONNECTION_WIDTH = 3;
const HANDLE_RADIUS = 7;
const HALO_WIDTH = 14;

const HALO_OPACITY = 0.2;

export interface LiveContent {
  layers: SceneLayers;
  gesture: GestureState;
  previews: Preview[];
  layoutProgress: number;
  zoom: number;
}

function drawHighlight(canvas: SkCanvas, node: Circle, zoom: number): void {
  'worklet';
  const radius = node.radius + RING_GAP;
  const haloWidth = HALO_WIDTH / zoom;
  drawWithPaint(colors.PRIMARY, haloWidth, paint => {
    paint.setAlphaf(HALO_OPACITY);
    canvas.drawCircle(node.x, node.y, radius + haloWidth / 2, paint);
  });
  drawWithPaint(colors.PRIMARY, RING_WIDTH / Math.min(zoom, 1), paint =>
    canvas.drawCircle(node.x, node.y, radius, paint),
  );
}

function drawConnecting(
  canvas: SkCanvas,
  { source, target, position }: ConnectingMode,
  zoom: number,
): void {
  'worklet';
  drawHighlight(canvas, source, zoom);
  if (target) {
    drawHighlight(canvas, target, zoom);
  }
  const { x, y } = target ?? position;
  const distance = Math.hypot(x - source.x, y - source.y);
  const startDistance = source.radius + RING_GAP;
  const endDistance = target ? distance - target.radius - RING_GAP : distance;
  if (endDistance <= startDistance) {
    return;
  }
  const [start, end] = [startDistance, endDistance].map(
    (along): Point => ({
      x: source.x + ((x - source.x) * along) / distance,
      y: source.y + ((y - source.y) * along) / distance,
    }),
  );
  drawWithPaint(colors.PRIMARY, CONNECTION_WIDTH / zoom, paint =>
    canvas.drawLine(start.x, start.y, end.x, end.y, paint),
  );
  drawWithPaint(colors.PRIMARY, null, paint =>
    canvas.drawCircle(end.x, end.y, HANDLE_RADIUS / zoom, paint),
  );
}

function drawEraser(canvas: SkCanvas, { x, y }: Point, zoom: number): void {
  'worklet';
  drawWithPaint(colors.TEXT_MUTED, 1.5 / zoom, paint =>
    canvas.drawCircle(x, y, ERASER_RADIUS / zoom, paint),
  );
}

function drawMovingElements(
  canvas: SkCanvas,
  { layers: { motion }, previews, layoutProgress }: LiveContent,
): void {
  'worklet';
  if (!motion) {
    return;
  }
  const { driver } = motion;
  if (driver.kind === 'drag') {
    const preview = previews.find(
      ({ gestureId }) => gestureId === driver.gestureId,
    );
    drawMotion(canvas, motion, [preview?.dragOffset ?? { x: 0, y: 0 }], 1);
  } else {
    const offsets = driver.startOffsets.map(({ x, y }) => ({
      x: x * (1 - layoutProgress),
      y: y * (1 - layoutProgress),
    }));
    drawMotion(canvas, motion, offsets, layoutProgress ** 4);
  }
}

/** Returns the strokes that the still picture does not hold yet. A possible stylus tap shows no ink. */
function listLiveStrokes({
  layers,
  gesture,
  previews,
}: LiveContent): LiveStroke[] {
  'worklet';
  const isTap = gesture.mode.kind === 'drawing' && gesture.mode.isTap;
  return previews
    .filter(({ gestureId }) => gestureId > layers.finishedGestureId)
    .filter(({ gestureId }) => !(isTap && gestureId === gesture.id))
    .flatMap(({ stroke }) => (stroke ? [stroke] : []));
}

export function hasLiveContent(content: LiveContent): boolean {
  'worklet';
  const { kind } = content.gesture.mode;
  return (
    content.layers.motion !== null ||
    kind === 'connecting' ||
    kind === 'erasing' ||
    listLiveStrokes(content).length > 0
  );
}

/** Draws, in map coordinates, everything that changes while a pointer moves. */
export function drawLiveLayer(canvas: SkCanvas, content: LiveContent): void {
  'worklet';
  drawMovingElements(canvas, content);
  listLiveStrokes(content).forEach(stroke => drawLiveStroke(canvas, stroke));
  const { mode } = content.gesture;
  if (mode.kind === 'connecting') {
    drawConnecting(canvas, mode, content.zoom);
  } else if (mode.kind === 'erasing') {
    drawEraser(canvas, mode.position, content.zoom);
  }
}
