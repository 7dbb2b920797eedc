import { colors } from '../../constants/theme';
import { SAMPLE_HEIGHT, SAMPLE_WIDTH } from '../../diagram/connections/samples';
import type { Shape } from '../../diagram/scene';
import { getTextDirection } from '../../diagram/text/textDirection';
import type { Font, TextMeasurer } from '../../diagram/text/TextMeasurer';
import { createTextShape, getBaseline } from '../../diagram/text/textShapes';
import { wrapText } from '../../diagram/text/wrapText';

/** Shapes inside (0, 0)-(COLUMN_WIDTH, height). */
export interface Block {
  shapes: Shape[];
  height: number;
}

export interface BlockTextStyle extends Font {
  color: string;
}

export const COLUMN_WIDTH = 216;
export const SECTION_GAP = 18;

const LINE_HEIGHT_RATIO = 1.3;
const SAMPLE_GAP = 12;
const SAMPLE_ROW_HEIGHT = 28;

const HEADING_STYLE: BlockTextStyle = {
  fontSize: 14,
  fontWeight: 600,
  color: colors.TEXT,
};
// The diagram already uses weight 500. A third font would add a quarter to the time of a PDF.
const ROW_STYLE: BlockTextStyle = {
  fontSize: 14,
  fontWeight: 500,
  color: colors.TEXT_SECONDARY,
};

export function translateShapes(
  shapes: Shape[],
  dx: number,
  dy: number,
): Shape[] {
  return shapes.map(shape => {
    if (shape.kind !== 'path') {
      return { ...shape, x: shape.x + dx, y: shape.y + dy };
    }
    const { x, y, scale } = shape.transform ?? { x: 0, y: 0, scale: 1 };
    return { ...shape, transform: { x: x + dx, y: y + dy, scale } };
  });
}

/** Stacks blocks from the top, with gap between those that are not empty. */
export function stackBlocks(blocks: Block[], gap: number = 0): Block {
  const shapes: Shape[] = [];
  let height = 0;
  for (const block of blocks.filter(({ height: size }) => size > 0)) {
    const top = height === 0 ? 0 : height + gap;
    shapes.push(...translateShapes(block.shapes, 0, top));
    height = top + block.height;
  }
  return { shapes, height };
}

export function createTextBlock(
  text: string,
  style: BlockTextStyle,
  measurer: TextMeasurer,
): Block {
  const lineHeight = style.fontSize * LINE_HEIGHT_RATIO;
  const lines = wrapText(text, { ...style, maxWidth: COLUMN_WIDTH }, measurer);
  const direction = getTextDirection(text);
  return {
    shapes: lines.map((line, index) =>
      createTextShape(
        line,
        {
          ...style,
          x: 0,
          y: getBaseline((index + 0.5) * lineHeight, style.fontSize),
          align: 'left',
          direction,
        },
        measurer,
      ),
    ),
    height: lines.length * lineHeight,
  };
}

export function createSampleRow(
  sample: Shape[],
  label: string,
  measurer: TextMeasurer,
): Block {
  const text = createTextBlock(label, ROW_STYLE, measurer);
  return {
    shapes: [
      ...translateShapes(sample, 0, (SAMPLE_ROW_HEIGHT - SAMPLE_HEIGHT) / 2),
      ...translateShapes(
        text.shapes,
        SAMPLE_WIDTH + SAMPLE_GAP,
        (SAMPLE_ROW_HEIGHT - text.height) / 2,
      ),
    ],
    height: SAMPLE_ROW_HEIGHT,
  };
}

/** Returns rows under a heading, or an empty block if there are none. */
export function createSection(
  heading: string,
  rows: Block[],
  measurer: TextMeasurer,
): Block {
  const body = stackBlocks(rows);
  return rows.length === 0
    ? body
    : stackBlocks([createTextBlock(heading, HEADING_STYLE, measurer), body], 4);
}
