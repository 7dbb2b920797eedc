import { colors } from '../../constants/theme';
import type { Frequency, Point } from '../../domain/ecomap';
import type { Shape } from '../scene';
import type { TextMeasurer } from '../text/TextMeasurer';
import { createTextShape, getBaseline } from '../text/textShapes';
import { BADGE_RADIUS } from './lineShapes';

const FREQUENCY_LETTERS: Record<Frequency, string> = {
  daily: 'D',
  weekly: 'W',
  monthly: 'M',
  rare: 'R',
};
const FONT_SIZE = 12;

export function createBadgeShapes(
  frequency: Frequency,
  { x, y }: Point,
  color: string,
  measurer: TextMeasurer,
): Shape[] {
  return [
    {
      kind: 'circle',
      x,
      y,
      radius: BADGE_RADIUS,
      fill: colors.SURFACE,
      stroke: color,
      strokeWidth: 1.5,
    },
    createTextShape(
      FREQUENCY_LETTERS[frequency],
      {
        x,
        y: getBaseline(y, FONT_SIZE),
        fontSize: FONT_SIZE,
        fontWeight: 600,
        color,
      },
      measurer,
    ),
  ];
}
