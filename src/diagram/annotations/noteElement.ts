import { colors } from '../../constants/theme';
import type { TextAnnotation } from '../../domain/ecomap';
import { normalizeColor } from '../colors';
import { expandBounds } from '../geometry';
import { memoizeByKey } from '../memoizeByKey';
import { formatRoundedRectangle } from '../roundedRectangle';
import type { SceneElement, Shape } from '../scene';
import { splitParagraphs } from '../text/sanitizeText';
import { getTextDirection } from '../text/textDirection';
import type { Font, TextMeasurer } from '../text/TextMeasurer';
import { createTextShape, getBaseline } from '../text/textShapes';
import { wrapText } from '../text/wrapText';

const FONT: Font = { fontSize: 14, fontWeight: 500 };
const LINE_HEIGHT = 19;
const PADDING = 12;
const CORNER_RADIUS = 8;
const BORDER_WIDTH = 1;
const MIN_TEXT_WIDTH = 20;
const MAX_TEXT_WIDTH = 180;
/** A note with more characters gets a wider card, so that it is not a tall strip. */
const LONG_NOTE_LENGTH = 140;
const MAX_LONG_TEXT_WIDTH = 260;

export const buildNoteElement = memoizeByKey(
  (note: TextAnnotation, measurer: TextMeasurer): SceneElement => {
    const maxWidth =
      note.text.length > LONG_NOTE_LENGTH
        ? MAX_LONG_TEXT_WIDTH
        : MAX_TEXT_WIDTH;
    const lines = splitParagraphs(note.text.trim()).flatMap(paragraph => {
      const direction = getTextDirection(paragraph);
      return wrapText(paragraph, { ...FONT, maxWidth }, measurer).map(text => ({
        text,
        direction,
      }));
    });
    const textWidth = Math.max(
      MIN_TEXT_WIDTH,
      ...lines.map(({ text }) =>
        measurer.measureWidth(text, FONT.fontSize, FONT.fontWeight),
      ),
    );
    const card = {
      left: note.x,
      top: note.y,
      right: note.x + Math.ceil(textWidth) + 2 * PADDING,
      bottom: note.y + lines.length * LINE_HEIGHT + 2 * PADDING,
    };
    const cardShape: Shape = {
      kind: 'path',
      data: formatRoundedRectangle(card, CORNER_RADIUS),
      fill: colors.NOTE,
      stroke: colors.NOTE_BORDER,
      strokeWidth: BORDER_WIDTH,
    };
    const textShapes = lines.map(({ text, direction }, index) => {
      const middleY = card.top + PADDING + (index + 0.5) * LINE_HEIGHT;
      const isRightToLeft = direction === 'rtl';
      return createTextShape(
        text,
        {
          ...FONT,
          x: isRightToLeft ? card.right - PADDING : card.left + PADDING,
          y: getBaseline(middleY, FONT.fontSize),
          align: isRightToLeft ? 'right' : 'left',
          color: normalizeColor(note.color),
          direction,
        },
        measurer,
      );
    });
    return {
      id: note.id,
      shapes: [cardShape, ...textShapes.filter(({ text }) => text !== '')],
      bounds: expandBounds(card, BORDER_WIDTH / 2),
    };
  },
);
