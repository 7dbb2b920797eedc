import type { Point, Viewport } from '../../../../domain/ecomap';
import { alignViewport, convertToMap, getViewCenter } from '../viewport';
import type {
  GestureContext,
  NavigatingMode,
  TrackpadChange,
} from './gestureTypes';

export function isFinitePoint({ x, y }: Point): boolean {
  'worklet';
  return Number.isFinite(x) && Number.isFinite(y);
}

function getCentroid(points: Point[]): Point {
  'worklet';
  return {
    x: points.reduce((sum, { x }) => sum + x, 0) / points.length,
    y: points.reduce((sum, { y }) => sum + y, 0) / points.length,
  };
}

/** Returns the summed distance from the centroid, at least 1 so that it can divide. */
function getSpread(points: Point[]): number {
  'worklet';
  const centroid = getCentroid(points);
  const spread = points.reduce(
    (sum, { x, y }) => sum + Math.hypot(x - centroid.x, y - centroid.y),
    0,
  );
  return Math.max(spread, 1);
}

/** Anchors the map to points. Anchoring again whenever their number changes prevents a jump. */
export function anchorNavigation(
  points: Point[],
  initialViewport: Viewport,
  { viewport, size }: GestureContext,
): NavigatingMode {
  'worklet';
  return {
    kind: 'navigating',
    initialViewport,
    anchor: convertToMap(getCentroid(points), viewport, size),
    baseZoom: viewport.zoom,
    baseSpread: getSpread(points),
  };
}

export function getNavigatedViewport(
  { anchor, baseZoom, baseSpread }: NavigatingMode,
  points: Point[],
  { size }: GestureContext,
): Viewport {
  'worklet';
  const zoom = (baseZoom * getSpread(points)) / baseSpread;
  return alignViewport(anchor, getCentroid(points), zoom, size);
}

/** An iPad trackpad has no touches, so its pinch can report a NaN focus and scale. */
export function getTrackpadViewport(
  change: TrackpadChange,
  { viewport, size }: GestureContext,
): Viewport {
  'worklet';
  const focus = isFinitePoint(change.focus)
    ? change.focus
    : getViewCenter(size);
  const scale = Number.isFinite(change.scale) ? change.scale : 1;
  const { x, y } = change.translation;
  return alignViewport(
    convertToMap(focus, viewport, size),
    isFinitePoint({ x, y }) ? { x: focus.x + x, y: focus.y + y } : focus,
    viewport.zoom * scale,
    size,
  );
}
