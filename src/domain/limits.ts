const MEGABYTE = 1024 * 1024;

/** Maximum text lengths, in Unicode code points. */
export const TEXT_LIMITS = {
  title: 80,
  centerLabel: 60,
  centerMember: 60,
  nodeLabel: 40,
  customName: 30,
  notes: 2000,
  connectionLabel: 40,
  annotationText: 500,
  caseReference: 40,
  author: 60,
} as const;

export const LIMITS = {
  centerMemberCount: 12,
  nodeCount: 50,
  reviewCount: 10,
  // The next three are totals over the current state and its reviews, which
  // keeps the largest possible map.json within mapJsonBytes.
  inkPointCount: 250_000,
  inkStrokeCount: 5_000,
  textAnnotationCount: 500,
  coordinate: 100_000,
  strokeWidth: 100,
  minZoom: 0.25,
  maxZoom: 4,
  undoStepCount: 100,
  archiveBytes: 10 * MEGABYTE,
  mapJsonBytes: 20 * MEGABYTE,
} as const;
