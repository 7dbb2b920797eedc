import {
  breakBalancedLines,
  breakLines,
  isWithinLimits,
  type LineWidthLimit,
} from '../text/breakLines';
import { sanitizeLine } from '../text/sanitizeText';
import { segmentText, type Segment } from '../text/segmentText';
import type { TextMeasurer } from '../text/TextMeasurer';

export const LABEL_FONT_WEIGHT = 600;

/** Sizes are for a node of this radius; a smaller node scales them. */
const FULL_RADIUS = 60;
const MAX_FONT_SIZE = 14;
const ICON_SIZE = 22;
const ICON_GAP = 6;
/** An icon is lighter than text, so the pair looks centred when raised by this much. */
const ICON_LIFT = 4;
const EDGE_PADDING = 5;

const MIN_FONT_SIZE_WITH_ICON = 10;
const MIN_FONT_SIZE_WITH_WHOLE_WORDS = 8;
/** The factor from one attempted font size to the next. */
const SHRINK_FACTOR = 0.94;
/** In font sizes. */
const LINE_HEIGHT = 1.22;
const GLYPH_HEIGHT = 1.1;
/** In radii. A wider label of several words looks better on two lines. */
const MAX_SINGLE_LINE_WIDTH = 1.35;
/** A shorter word, such as a number, would look lost on a line of its own. */
const MIN_WORD_LENGTH = 3;
/** In radii. Once words must break, any wider word may. */
const MAX_UNBROKEN_WORD_WIDTH = 1.5;

/** Positions are relative to the node's centre. */
export interface LabelLayout {
  fontSize: number;
  lines: { text: string; middleY: number }[];
  icon: { size: number; middleY: number } | null;
}

function getChordWidth(radius: number, distance: number): number {
  return 2 * Math.sqrt(Math.max(radius * radius - distance * distance, 0));
}

/** Returns the layout with the fewest lines that stays inside the circle, or null. */
function fitSegments(
  segments: Segment[],
  fontSize: number,
  radius: number,
  hasIcon: boolean,
): LabelLayout | null {
  const scale = radius / FULL_RADIUS;
  const innerRadius = radius - EDGE_PADDING * scale;
  const lineHeight = fontSize * LINE_HEIGHT;
  const iconSize = ICON_SIZE * scale;
  const headerHeight = hasIcon ? iconSize + ICON_GAP * scale : 0;
  const lift = hasIcon ? ICON_LIFT * scale : 0;
  const wordCount = segments.filter(
    ({ text, spaceWidth }) => spaceWidth > 0 && text.length >= MIN_WORD_LENGTH,
  ).length;

  for (let lineCount = 1; lineCount <= segments.length; lineCount++) {
    const top = -(headerHeight + lineCount * lineHeight) / 2 - lift;
    if (getChordWidth(innerRadius, top) <= (hasIcon ? iconSize : 0)) {
      return null;
    }
    const getMiddleY = (index: number): number =>
      top + headerHeight + (index + 0.5) * lineHeight;
    const getMaxWidth: LineWidthLimit = index =>
      Math.min(
        getChordWidth(
          innerRadius,
          Math.abs(getMiddleY(index)) + (fontSize * GLYPH_HEIGHT) / 2,
        ),
        lineCount === 1 && wordCount > 1
          ? MAX_SINGLE_LINE_WIDTH * radius
          : Infinity,
      );
    const lines = breakLines(segments, getMaxWidth);
    if (lines.length <= lineCount && isWithinLimits(lines, getMaxWidth)) {
      return {
        fontSize,
        lines: breakBalancedLines(segments, getMaxWidth, lineCount).map(
          ({ text }, index) => ({ text, middleY: getMiddleY(index) }),
        ),
        icon: hasIcon ? { size: iconSize, middleY: top + iconSize / 2 } : null,
      };
    }
  }
  return null;
}

function scaleSegments(segments: Segment[], factor: number): Segment[] {
  return segments.map(({ text, width, spaceWidth }) => ({
    text,
    width: width * factor,
    spaceWidth: spaceWidth * factor,
  }));
}

/**
 * Fits a label inside a circle. It wraps, then shrinks, then displaces the
 * icon, and last breaks inside words; it is never cut off.
 */
export function fitLabel(
  label: string,
  radius: number,
  measurer: TextMeasurer,
): LabelLayout {
  const text = sanitizeLine(label);
  // Text shrinks more slowly than its node, to stay legible on a crowded map.
  const maxFontSize = Math.round(
    MAX_FONT_SIZE * Math.sqrt(radius / FULL_RADIUS),
  );
  const unitFont = { fontSize: 1, fontWeight: LABEL_FONT_WEIGHT } as const;
  const words = segmentText(text, unitFont, measurer);
  if (words.length === 0) {
    return { fontSize: maxFontSize, lines: [], icon: null };
  }

  const findLayout = (
    minFontSize: number,
    hasIcon: boolean,
    getUnitSegments: (fontSize: number) => Segment[],
  ): LabelLayout | null => {
    let fontSize = maxFontSize;
    while (fontSize >= minFontSize) {
      const segments = scaleSegments(getUnitSegments(fontSize), fontSize);
      const layout = fitSegments(segments, fontSize, radius, hasIcon);
      if (layout) {
        return layout;
      }
      fontSize = Math.floor(fontSize * SHRINK_FACTOR * 10) / 10;
    }
    return null;
  };

  const layout =
    findLayout(MIN_FONT_SIZE_WITH_ICON, true, () => words) ??
    findLayout(MIN_FONT_SIZE_WITH_WHOLE_WORDS, false, () => words) ??
    findLayout(0, false, fontSize =>
      segmentText(
        text,
        unitFont,
        measurer,
        (MAX_UNBROKEN_WORD_WIDTH * radius) / fontSize,
      ),
    );
  if (!layout) {
    throw new Error(`No label fits in a circle of radius ${radius}`);
  }
  return layout;
}
