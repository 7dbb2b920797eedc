import { colors } from '../../constants/theme';
import type { Annotation, Ecomap, InkPoint, Point } from '../ecomap';
import { annotationSchema } from '../schema';
import {
  applyChanges,
  assertCapacity,
  assertValid,
  normalizeCoordinate,
  removeEntities,
  updateEntity,
} from './entities';

export const DEFAULT_PRESSURE = 0.5;

export interface AnnotationPlacement extends Point {
  anchorNodeId?: string;
}

export interface NewInkStroke {
  id: string;
  /** In map coordinates. */
  points: InkPoint[];
  strokeWidth: number;
  color: string;
  anchorNodeId?: string;
}

function normalizePressure(pressure: number): number {
  return Number.isFinite(pressure)
    ? Math.round(Math.min(Math.max(pressure, 0), 1) * 100) / 100
    : DEFAULT_PRESSURE;
}

function normalizePlacement({
  x,
  y,
  anchorNodeId,
}: AnnotationPlacement): AnnotationPlacement {
  return { x: normalizeCoordinate(x), y: normalizeCoordinate(y), anchorNodeId };
}

function appendAnnotation(map: Ecomap, annotation: Annotation): Ecomap {
  assertValid(annotation, annotationSchema);
  const result = { ...map, annotations: [...map.annotations, annotation] };
  assertCapacity(result);
  return result;
}

export function addTextAnnotation(
  map: Ecomap,
  id: string,
  text: string,
  placement: AnnotationPlacement,
): Ecomap {
  return appendAnnotation(map, {
    id,
    mapId: map.id,
    kind: 'text',
    ...normalizePlacement(placement),
    text,
    points: null,
    strokeWidth: 1,
    color: colors.TEXT,
  });
}

/** Drops points with a non-finite position, and gives a non-finite pressure the default. */
export function addInkStroke(map: Ecomap, stroke: NewInkStroke): Ecomap {
  const points = stroke.points.filter(
    ({ x, y }) => Number.isFinite(x) && Number.isFinite(y),
  );
  if (points.length === 0) {
    return map;
  }
  const origin = normalizePlacement({
    ...points[0],
    anchorNodeId: stroke.anchorNodeId,
  });
  return appendAnnotation(map, {
    id: stroke.id,
    mapId: map.id,
    kind: 'ink',
    ...origin,
    text: null,
    points: points.map(({ x, y, p }) => ({
      x: normalizeCoordinate(x - origin.x),
      y: normalizeCoordinate(y - origin.y),
      p: normalizePressure(p),
    })),
    strokeWidth: stroke.strokeWidth,
    color: stroke.color,
  });
}

function updateAnnotation(
  map: Ecomap,
  id: string,
  changes: Partial<Annotation>,
): Ecomap {
  return applyChanges(map, {
    annotations: updateEntity(map.annotations, id, changes, annotationSchema),
  });
}

export function setAnnotationText(
  map: Ecomap,
  id: string,
  text: string,
): Ecomap {
  return updateAnnotation(map, id, { text });
}

export function moveAnnotation(
  map: Ecomap,
  id: string,
  placement: AnnotationPlacement,
): Ecomap {
  return updateAnnotation(map, id, normalizePlacement(placement));
}

export function deleteAnnotations(map: Ecomap, ids: string[]): Ecomap {
  const deletedIds = new Set(ids);
  return applyChanges(map, {
    annotations: removeEntities(map.annotations, ({ id }) =>
      deletedIds.has(id),
    ),
  });
}
