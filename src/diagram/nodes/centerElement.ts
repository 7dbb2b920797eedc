import { colors } from '../../constants/theme';
import { CENTER_ID, type Center } from '../../domain/ecomap';
import { expandBounds, getCircleBounds, ORIGIN } from '../geometry';
import { memoizeByKey } from '../memoizeByKey';
import type { CircleShape, NodeElement, TextShape } from '../scene';
import { sanitizeLine } from '../text/sanitizeText';
import { segmentText } from '../text/segmentText';
import { getTextDirection } from '../text/textDirection';
import type { Font, TextMeasurer } from '../text/TextMeasurer';
import { createTextShape, getBaseline } from '../text/textShapes';
import { wrapText } from '../text/wrapText';

const MIN_RADIUS = 76;
const MIN_HOUSEHOLD_RADIUS = 92;
const OUTLINE_WIDTH = 3;
const EDGE_PADDING = 12;
/** The text is wrapped at each of these widths, and the smallest circle wins. */
const WRAP_WIDTHS = [116, 150, 190, 240, 300, 380, 480];
/** A longer word is broken rather than left to widen the circle. */
const MAX_WORD_WIDTH = 190;
const LABEL_GAP = 5;
/** Keeps the members apart when one of them takes several lines. */
const WRAPPED_MEMBER_GAP = 6;

interface ParagraphStyle extends Font {
  lineHeight: number;
  color: string;
}

const LABEL_STYLE: ParagraphStyle = {
  fontSize: 18,
  fontWeight: 600,
  lineHeight: 21,
  color: colors.TEXT,
};
const MEMBER_STYLE: ParagraphStyle = {
  fontSize: 13,
  fontWeight: 500,
  lineHeight: 17,
  color: colors.TEXT_SECONDARY,
};

interface Paragraph {
  text: string;
  style: ParagraphStyle;
  longestWordWidth: number;
}

interface TextBlock {
  shapes: TextShape[];
  /** The distance from the origin to the farthest corner of a line. */
  radius: number;
}

function createParagraph(
  source: string,
  style: ParagraphStyle,
  measurer: TextMeasurer,
): Paragraph {
  const text = sanitizeLine(source);
  const widths = segmentText(text, style, measurer).map(({ width }) => width);
  return { text, style, longestWordWidth: Math.max(0, ...widths) };
}

/** Stacks the label, which is the first paragraph, and the members about the origin. */
function layOutBlock(
  paragraphs: Paragraph[],
  wrapWidth: number,
  measurer: TextMeasurer,
): TextBlock {
  const paragraphLines = paragraphs.map(({ text, style, longestWordWidth }) => {
    const maxWidth = Math.max(
      wrapWidth,
      Math.min(longestWordWidth, MAX_WORD_WIDTH),
    );
    return wrapText(text, { ...style, maxWidth, isBalanced: true }, measurer);
  });
  const hasWrappedMember = paragraphLines
    .slice(1)
    .some(lines => lines.length > 1);
  const memberGap = hasWrappedMember ? WRAPPED_MEMBER_GAP : 0;

  let height = 0;
  const rows = paragraphs.flatMap(({ text, style }, index) => {
    height += (index > 0 ? memberGap : 0) + (index === 1 ? LABEL_GAP : 0);
    const direction = getTextDirection(text);
    return paragraphLines[index].map(line => {
      height += style.lineHeight;
      return { line, style, direction, offset: height - style.lineHeight / 2 };
    });
  });

  let radius = 0;
  const shapes = rows.map(({ line, style, direction, offset }) => {
    const middleY = offset - height / 2;
    const shape = createTextShape(
      line,
      { ...style, x: 0, y: getBaseline(middleY, style.fontSize), direction },
      measurer,
    );
    radius = Math.max(
      radius,
      Math.hypot(shape.width / 2, Math.abs(middleY) + style.fontSize / 2),
    );
    return shape;
  });
  return { shapes, radius };
}

const buildElement = memoizeByKey(
  (members: string[], label: string, measurer: TextMeasurer): NodeElement => {
    const paragraphs = [
      createParagraph(label, LABEL_STYLE, measurer),
      ...members.map(member => createParagraph(member, MEMBER_STYLE, measurer)),
    ];
    const minRadius = members.length > 0 ? MIN_HOUSEHOLD_RADIUS : MIN_RADIUS;
    const getRadius = (block: TextBlock): number =>
      Math.max(minRadius, Math.ceil(block.radius + EDGE_PADDING));

    let bestBlock = layOutBlock(paragraphs, WRAP_WIDTHS[0], measurer);
    for (const wrapWidth of WRAP_WIDTHS.slice(1)) {
      if (getRadius(bestBlock) === minRadius) {
        break;
      }
      const block = layOutBlock(paragraphs, wrapWidth, measurer);
      bestBlock = block.radius < bestBlock.radius ? block : bestBlock;
    }

    const radius = getRadius(bestBlock);
    const outline: CircleShape = {
      kind: 'circle',
      ...ORIGIN,
      radius,
      fill: colors.PRIMARY_TINT,
      stroke: colors.PRIMARY,
      strokeWidth: OUTLINE_WIDTH,
    };
    return {
      id: CENTER_ID,
      ...ORIGIN,
      radius,
      shapes: [outline, ...bestBlock.shapes],
      bounds: expandBounds(getCircleBounds(outline), OUTLINE_WIDTH / 2),
    };
  },
);

/** The circle grows to hold the label and the members at their full size. */
export function buildCenterElement(
  center: Center,
  measurer: TextMeasurer,
): NodeElement {
  return buildElement(center.centerMembers, center.centerLabel, measurer);
}

export function getCenterRadius(
  center: Center,
  measurer: TextMeasurer,
): number {
  return buildCenterElement(center, measurer).radius;
}
