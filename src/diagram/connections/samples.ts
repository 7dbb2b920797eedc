import { colors, strengthColors } from '../../constants/theme';
import type { Direction, Frequency, Strength } from '../../domain/ecomap';
import type { Shape } from '../scene';
import type { TextMeasurer } from '../text/TextMeasurer';
import { createBadgeShapes } from './badgeShapes';
import { createLineShapes } from './lineShapes';
import { createPolyline, type Polyline } from './polyline';

export const SAMPLE_WIDTH = 48;
export const SAMPLE_HEIGHT = 24;

function createSampleLine(left: number): Polyline {
  const y = SAMPLE_HEIGHT / 2;
  return createPolyline([
    { x: left, y },
    { x: SAMPLE_WIDTH - 1, y },
  ]);
}

export function createStrengthSample(
  strength: Strength,
  color: string = strengthColors[strength],
): Shape[] {
  return createLineShapes(createSampleLine(1), {
    strength,
    color,
    hasStartArrow: false,
    hasEndArrow: false,
  });
}

/** Returns a small centre circle, and a line from it with the arrowheads of direction. */
export function createDirectionSample(
  direction: Direction,
  color: string = colors.TEXT,
): Shape[] {
  const strokeWidth = 2;
  const radius = 4.5;
  const x = radius + strokeWidth / 2;
  return [
    {
      kind: 'circle',
      x,
      y: SAMPLE_HEIGHT / 2,
      radius,
      stroke: color,
      strokeWidth,
    },
    ...createLineShapes(createSampleLine(2 * x + 2), {
      strength: 'strong',
      strokeWidth,
      color,
      hasStartArrow: direction === 'toward' || direction === 'mutual',
      hasEndArrow: direction === 'away' || direction === 'mutual',
    }),
  ];
}

export function createFrequencySample(
  frequency: Frequency,
  measurer: TextMeasurer,
): Shape[] {
  const position = { x: SAMPLE_WIDTH / 2, y: SAMPLE_HEIGHT / 2 };
  return createBadgeShapes(frequency, position, colors.TEXT, measurer);
}
