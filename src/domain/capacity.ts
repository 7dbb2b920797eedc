import type { Annotation, Ecomap } from './ecomap';
import { LIMITS } from './limits';

export type CapacityName =
  | 'inkPointCount'
  | 'inkStrokeCount'
  | 'textAnnotationCount';

function countAnnotations(
  annotations: Annotation[],
): Record<CapacityName, number> {
  const counts = {
    inkPointCount: 0,
    inkStrokeCount: 0,
    textAnnotationCount: 0,
  };
  for (const annotation of annotations) {
    if (annotation.kind === 'ink') {
      counts.inkStrokeCount += 1;
      counts.inkPointCount += annotation.points.length;
    } else {
      counts.textAnnotationCount += 1;
    }
  }
  return counts;
}

/** Returns the first limit that the map and its reviews together exceed. */
export function findExceededCapacity(map: Ecomap): CapacityName | undefined {
  const reviewAnnotations = (map.reviews ?? []).map(
    review => review.state.annotations,
  );
  const counts = countAnnotations(map.annotations.concat(...reviewAnnotations));
  return (Object.keys(counts) as CapacityName[]).find(
    name => counts[name] > LIMITS[name],
  );
}
