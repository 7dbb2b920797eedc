import { colors } from '../../constants/theme';
import type { Point } from '../../domain/ecomap';
import { clampNumber, offsetPoint } from '../geometry';
import type { TextShape } from '../scene';
import { splitParagraphs } from '../text/sanitizeText';
import { getTextDirection } from '../text/textDirection';
import type { TextMeasurer } from '../text/TextMeasurer';
import { createTextShape, getBaseline } from '../text/textShapes';
import { wrapText } from '../text/wrapText';
import type { Polyline } from './polyline';

/** A connection's label, wrapped at one font size. */
export interface LabelBlock {
  lines: string[];
  fontSize: number;
  width: number;
  height: number;
}

/** A block whose middle is at (x, y), and whose text runs along the unit vector direction. */
export interface Label extends Point {
  block: LabelBlock;
  direction: Point;
}

const FONT_WEIGHT = 400;
const LINE_HEIGHT = 1.2;
const END_MARGIN = 4;
const MIN_WIDTH = 64;
const MAX_WIDTH = 240;
/** A wider label would part visibly from a curved line. */
const MAX_CURVE_WIDTH = 150;
/** In order of preference. */
const FORMATS = [
  { fontSize: 13, maxLineCount: 2 },
  { fontSize: 11, maxLineCount: 3 },
  { fontSize: 10, maxLineCount: Infinity },
];
export const LABEL_FORMAT_COUNT = FORMATS.length;
/** Half the diagonal of the largest block. */
export const MAX_LABEL_RADIUS = 122;

/** Returns text wrapped to fit line in the format at formatIndex, or null if that takes too many lines. */
export function createLabelBlock(
  text: string,
  line: Polyline,
  formatIndex: number,
  measurer: TextMeasurer,
): LabelBlock | null {
  const { fontSize, maxLineCount } = FORMATS[formatIndex];
  const maxWidth = line.points.length === 2 ? MAX_WIDTH : MAX_CURVE_WIDTH;
  const lines = wrapText(
    splitParagraphs(text).join(' '),
    {
      maxWidth: clampNumber(line.length - 2 * END_MARGIN, MIN_WIDTH, maxWidth),
      fontSize,
      fontWeight: FONT_WEIGHT,
      isBalanced: true,
    },
    measurer,
  );
  if (lines.length > maxLineCount) {
    return null;
  }
  const widths = lines.map(lineText =>
    measurer.measureWidth(lineText, fontSize, FONT_WEIGHT),
  );
  return {
    lines,
    fontSize,
    width: Math.max(...widths),
    height: lines.length * fontSize * LINE_HEIGHT,
  };
}

export function getLabelCorners(label: Label): Point[] {
  const { width, height } = label.block;
  return [-width / 2, width / 2].flatMap(forward =>
    [-height / 2, height / 2].map(sideways =>
      offsetPoint(label, label.direction, forward, sideways),
    ),
  );
}

export function createLabelShapes(
  label: Label,
  measurer: TextMeasurer,
): TextShape[] {
  const { block, direction } = label;
  const { lines, fontSize } = block;
  const rotation = (Math.atan2(direction.y, direction.x) * 180) / Math.PI;
  const textDirection = getTextDirection(lines.join(' '));
  return lines.map((line, index) => {
    const middle = (index - (lines.length - 1) / 2) * fontSize * LINE_HEIGHT;
    return createTextShape(
      line,
      {
        ...offsetPoint(label, direction, 0, getBaseline(middle, fontSize)),
        fontSize,
        fontWeight: FONT_WEIGHT,
        color: colors.TEXT_SECONDARY,
        rotation: Math.round(rotation * 10) / 10,
        direction: textDirection,
      },
      measurer,
    );
  });
}
