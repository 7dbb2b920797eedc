import type { Segment } from './segmentText';

const BALANCE_ITERATION_COUNT = 7;

/** Returns the maximum width of the line at an index. */
export type LineWidthLimit = (lineIndex: number) => number;

export interface Line {
  text: string;
  width: number;
}

/** Fills each line in turn. Only a line of one segment can exceed its limit. */
export function breakLines(
  segments: Segment[],
  getMaxWidth: LineWidthLimit,
): Line[] {
  const lines: Line[] = [];
  let spaceWidth = 0;
  for (const segment of segments) {
    const line: Line | undefined = lines[lines.length - 1];
    const addedWidth = spaceWidth + segment.width;
    if (line && line.width + addedWidth <= getMaxWidth(lines.length - 1)) {
      line.text += spaceWidth > 0 ? ` ${segment.text}` : segment.text;
      line.width += addedWidth;
    } else {
      lines.push({ text: segment.text, width: segment.width });
    }
    spaceWidth = segment.spaceWidth;
  }
  return lines;
}

/**
 * Spreads the segments evenly over up to lineCount lines, which defaults to
 * the fewest that hold them.
 */
export function breakBalancedLines(
  segments: Segment[],
  getMaxWidth: LineWidthLimit,
  lineCount?: number,
): Line[] {
  let bestLines = breakLines(segments, getMaxWidth);
  const maxLineCount = lineCount ?? bestLines.length;
  if (maxLineCount < 2) {
    return bestLines;
  }
  // Bisects for the smallest scale of the limits that needs no further line.
  let lowerScale = 0;
  let upperScale = 1;
  for (let iteration = 0; iteration < BALANCE_ITERATION_COUNT; iteration++) {
    const scale = (lowerScale + upperScale) / 2;
    const getScaledWidth: LineWidthLimit = index => scale * getMaxWidth(index);
    const lines = breakLines(segments, getScaledWidth);
    if (lines.length <= maxLineCount && isWithinLimits(lines, getScaledWidth)) {
      bestLines = lines;
      upperScale = scale;
    } else {
      lowerScale = scale;
    }
  }
  return bestLines;
}

export function isWithinLimits(
  lines: Line[],
  getMaxWidth: LineWidthLimit,
): boolean {
  return lines.every((line, index) => line.width <= getMaxWidth(index));
}
