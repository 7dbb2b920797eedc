import { formatShortDate } from '../../../domain/dates';
import type { Review } from '../../../domain/ecomap';

/** Returns "4 Jan 2027", or "4 Jan 2027 (2)" for the second review of that day. */
export function getReviewLabel(review: Review, reviews: Review[]): string {
  const sameDayIndex = reviews
    .filter(({ date }) => date === review.date)
    .indexOf(review);
  const date = formatShortDate(review.date);
  return sameDayIndex > 0 ? `${date} (${sameDayIndex + 1})` : date;
}
