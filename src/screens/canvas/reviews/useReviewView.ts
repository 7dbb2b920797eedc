import { useMemo, useState } from 'react';
import { compareStates, type Comparison } from '../../../domain/comparison';
import type { Ecomap, Review } from '../../../domain/ecomap';
import { getMapAtReview } from '../../../domain/edits/reviewEdits';

export interface ReviewView {
  /** The review that is shown or compared with; undefined for the current state. */
  review: Review | undefined;
  comparison: Comparison | undefined;
  /** The earlier state of review, or the current map, which a comparison also shows. */
  shownMap: Ecomap;
  /** A null id returns to the current state. */
  showReview: (id: string | null, isComparing?: boolean) => void;
}

export function useReviewView(map: Ecomap): ReviewView {
  const [view, setView] = useState({
    id: null as string | null,
    isComparing: false,
  });
  const review = map.reviews?.find(({ id }) => id === view.id);
  const { shownMap, comparison } = useMemo(() => {
    if (review && !view.isComparing) {
      return { shownMap: getMapAtReview(map, review) };
    }
    return {
      shownMap: map,
      comparison: review && compareStates(review.state, map),
    };
  }, [map, review, view.isComparing]);
  return {
    review,
    comparison,
    shownMap,
    showReview: (id, isComparing = false) => setView({ id, isComparing }),
  };
}
