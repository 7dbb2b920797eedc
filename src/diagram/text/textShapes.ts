import type { Point } from '../../domain/ecomap';
import type { TextShape } from '../scene';
import { sanitizeLine } from './sanitizeText';
import { getTextDirection, type TextDirection } from './textDirection';
import type { Font, TextMeasurer } from './TextMeasurer';

/** Inter's cap height, as a fraction of the font size. */
const CAP_HEIGHT = 0.727;
/** The distance from the anchor to the middle of the line, in line widths. */
const ALIGNMENT_OFFSETS = { left: 0.5, center: 0, right: -0.5 };

/** (x, y) is the point of the baseline that align names. */
export interface TextOptions extends Point, Font {
  color: string;
  /** Defaults to 'center'. */
  align?: keyof typeof ALIGNMENT_OFFSETS;
  /** Degrees clockwise about (x, y). */
  rotation?: number;
  /** Defaults to the direction of the text itself. */
  direction?: TextDirection;
}

/** Returns the baseline that centres capital letters on middleY. */
export function getBaseline(middleY: number, fontSize: number): number {
  return middleY + (fontSize * CAP_HEIGHT) / 2;
}

export function createTextShape(
  text: string,
  options: TextOptions,
  measurer: TextMeasurer,
): TextShape {
  const { fontSize, fontWeight, color, align = 'center', rotation } = options;
  const line = sanitizeLine(text);
  const width = measurer.measureWidth(line, fontSize, fontWeight);
  const offset = ALIGNMENT_OFFSETS[align] * width;
  const angle = ((rotation ?? 0) * Math.PI) / 180;
  return {
    kind: 'text',
    text: line,
    x: options.x + offset * Math.cos(angle),
    y: options.y + offset * Math.sin(angle),
    width,
    fontSize,
    fontWeight,
    color,
    direction: options.direction ?? getTextDirection(line),
    rotation,
  };
}
