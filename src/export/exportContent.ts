import { compareStates, type Comparison } from '../domain/comparison';
import { formatLongDate } from '../domain/dates';
import type { Ecomap, MapState } from '../domain/ecomap';
import { getStateDate } from '../domain/edits/reviewEdits';

export interface ExportSource {
  map: Ecomap;
  comparison?: Comparison;
  /** The date of comparison.earlierState, as YYYY-MM-DD. */
  comparisonDate?: string;
}

/** All that an export may show. No writer sees the Ecomap, so none can leak what anonymizeContent removed. */
export interface ExportContent {
  title: string;
  /** The date and the case details, as lines to print under the title. */
  detailLines: string[];
  state: MapState;
  comparison?: Comparison;
  changesHeading: string;
}

export const UNDATED_CHANGES_HEADING = 'Changes since the earlier review';
export const NO_CHANGES_TEXT = 'No changes to show.';

export function createExportContent({
  map,
  comparison,
  comparisonDate,
}: ExportSource): ExportContent {
  return {
    title: map.title,
    detailLines: [
      `Ecomap · ${formatLongDate(getStateDate(map))}`,
      ...(map.caseReference ? [`Case reference: ${map.caseReference}`] : []),
      ...(map.author ? [`Author: ${map.author}`] : []),
    ],
    state: map,
    comparison,
    changesHeading: comparisonDate
      ? `Changes since ${formatLongDate(comparisonDate)}`
      : UNDATED_CHANGES_HEADING,
  };
}

/** Returns source compared with the map's last review, unless it has a comparison or no review. */
export function addLastReviewComparison(source: ExportSource): ExportSource {
  const { map, comparison } = source;
  const lastReview = map.reviews?.[map.reviews.length - 1];
  if (comparison || !lastReview) {
    return source;
  }
  return {
    map,
    comparison: compareStates(lastReview.state, map),
    comparisonDate: lastReview.date,
  };
}
