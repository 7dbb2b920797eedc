import type { Annotation, InkAnnotation, Point } from '../../domain/ecomap';
import { buildInkElement } from '../annotations/inkElement';
import {
  containsPoint,
  getDistance,
  getPolylineDistance,
  interpolatePoint,
} from '../geometry';

/** The area that a circle covers when it moves from start to end. */
export interface Sweep {
  start: Point;
  end: Point;
  radius: number;
}

function listSamplePoints({ start, end, radius }: Sweep): Point[] {
  const stepCount = Math.max(Math.ceil(getDistance(start, end) / radius), 1);
  return Array.from({ length: stepCount + 1 }, (_, step) =>
    interpolatePoint(start, end, step / stepCount),
  );
}

function touchesStroke(
  ink: InkAnnotation,
  samplePoints: Point[],
  radius: number,
): boolean {
  const { bounds } = buildInkElement(ink);
  return samplePoints.some(
    point =>
      containsPoint(bounds, point, radius) &&
      getPolylineDistance(
        { x: point.x - ink.x, y: point.y - ink.y },
        ink.points,
      ) <=
        radius + ink.strokeWidth / 2,
  );
}

/** Returns the ids of the ink strokes that sweep touches. */
export function findStrokeIds(
  annotations: Annotation[],
  sweep: Sweep,
): string[] {
  const samplePoints = listSamplePoints(sweep);
  return annotations
    .filter(
      annotation =>
        annotation.kind === 'ink' &&
        touchesStroke(annotation, samplePoints, sweep.radius),
    )
    .map(({ id }) => id);
}
