import { getCalendarDate } from '../dates';
import type { Ecomap, Review } from '../ecomap';
import { LIMITS } from '../limits';
import { EditError } from './EditError';
import { applyChanges, assertCapacity, removeEntities } from './entities';

/** Returns the date of the map's current state: its assessment date, or the day of its last edit. */
export function getStateDate(map: Ecomap): string {
  return map.assessmentDate ?? getCalendarDate(map.updatedAt);
}

/** Keeps the current state as a review with its own date, and dates the map currentDate (YYYY-MM-DD). */
export function startReview(
  map: Ecomap,
  id: string,
  currentDate: string,
): Ecomap {
  const reviews = map.reviews ?? [];
  if (reviews.length >= LIMITS.reviewCount) {
    throw new EditError('reviewCount');
  }
  const review: Review = {
    id,
    date: getStateDate(map),
    author: map.author,
    state: {
      centerType: map.centerType,
      centerLabel: map.centerLabel,
      centerMembers: map.centerMembers,
      nodes: map.nodes,
      connections: map.connections,
      annotations: map.annotations,
    },
  };
  const result = {
    ...map,
    assessmentDate: currentDate,
    reviews: [...reviews, review],
  };
  assertCapacity(result);
  return result;
}

export function deleteReview(map: Ecomap, id: string): Ecomap {
  return applyChanges(map, {
    reviews:
      map.reviews && removeEntities(map.reviews, review => review.id === id),
  });
}

/** Returns the map as it was at a review, with the reviews that precede it. */
export function getMapAtReview(map: Ecomap, review: Review): Ecomap {
  return {
    ...map,
    ...review.state,
    assessmentDate: review.date,
    author: review.author,
    reviews: map.reviews?.slice(0, map.reviews.indexOf(review)),
  };
}
