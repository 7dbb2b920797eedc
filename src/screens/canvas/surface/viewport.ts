import { clamp } from 'react-native-reanimated';
import { getBoundsCenter, getBoundsSize } from '../../../diagram/geometry';
import type { Bounds } from '../../../diagram/scene';
import type { Point, Viewport } from '../../../domain/ecomap';
import { LIMITS } from '../../../domain/limits';
import type { ViewInsets } from './surfaceTypes';

export interface ViewSize {
  width: number;
  height: number;
}

/** The free area that remains when the insets cover the whole view, as a keyboard can. */
const MIN_FREE_LENGTH = 44;

export function getViewCenter({ width, height }: ViewSize): Point {
  'worklet';
  return { x: width / 2, y: height / 2 };
}

export function convertToMap(
  point: Point,
  viewport: Viewport,
  size: ViewSize,
): Point {
  'worklet';
  return {
    x: viewport.x + (point.x - size.width / 2) / viewport.zoom,
    y: viewport.y + (point.y - size.height / 2) / viewport.zoom,
  };
}

export function convertToScreen(
  point: Point,
  viewport: Viewport,
  size: ViewSize,
): Point {
  'worklet';
  return {
    x: size.width / 2 + (point.x - viewport.x) * viewport.zoom,
    y: size.height / 2 + (point.y - viewport.y) * viewport.zoom,
  };
}

/** Returns the viewport, within the schema's limits, that shows mapPoint at screenPoint. */
export function alignViewport(
  mapPoint: Point,
  screenPoint: Point,
  requestedZoom: number,
  size: ViewSize,
): Viewport {
  'worklet';
  const zoom = clamp(requestedZoom, LIMITS.minZoom, LIMITS.maxZoom);
  const offset = convertToMap(screenPoint, { x: 0, y: 0, zoom }, size);
  return {
    x: clamp(mapPoint.x - offset.x, -LIMITS.coordinate, LIMITS.coordinate),
    y: clamp(mapPoint.y - offset.y, -LIMITS.coordinate, LIMITS.coordinate),
    zoom,
  };
}

function getFreeArea(insets: ViewInsets, { width, height }: ViewSize): Bounds {
  return {
    left: insets.left,
    top: insets.top,
    right: Math.max(width - insets.right, insets.left + MIN_FREE_LENGTH),
    bottom: Math.max(height - insets.bottom, insets.top + MIN_FREE_LENGTH),
  };
}

function getFittingZoom(bounds: Bounds, area: Bounds, maxZoom: number): number {
  const boundsSize = getBoundsSize(bounds);
  const areaSize = getBoundsSize(area);
  const zoom = Math.min(
    areaSize.width / boundsSize.width,
    areaSize.height / boundsSize.height,
  );
  return clamp(zoom, LIMITS.minZoom, maxZoom);
}

/** Returns the viewport that centres bounds between the insets, at a zoom of at most 1. */
export function getFittingViewport(
  bounds: Bounds,
  insets: ViewInsets,
  size: ViewSize,
): Viewport {
  const area = getFreeArea(insets, size);
  return alignViewport(
    getBoundsCenter(bounds),
    getBoundsCenter(area),
    getFittingZoom(bounds, area, 1),
    size,
  );
}

/** Returns the middle of an interval of this length, moved into [min, max], or centred on it if too long. */
function moveIntoRange(
  middle: number,
  length: number,
  min: number,
  max: number,
): number {
  const halfLength = Math.min(length, max - min) / 2;
  return clamp(middle, min + halfLength, max - halfLength);
}

/** Returns the nearest viewport that shows bounds between the insets: viewport itself, if it does. */
export function getRevealingViewport(
  viewport: Viewport,
  bounds: Bounds,
  insets: ViewInsets,
  size: ViewSize,
): Viewport {
  const area = getFreeArea(insets, size);
  const zoom = getFittingZoom(bounds, area, viewport.zoom);
  const { width, height } = getBoundsSize(bounds);
  const middle = getBoundsCenter(bounds);
  const current = convertToScreen(middle, viewport, size);
  const target = {
    x: moveIntoRange(current.x, width * zoom, area.left, area.right),
    y: moveIntoRange(current.y, height * zoom, area.top, area.bottom),
  };
  const isVisible =
    zoom === viewport.zoom && target.x === current.x && target.y === current.y;
  return isVisible ? viewport : alignViewport(middle, target, zoom, size);
}
