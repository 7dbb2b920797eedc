import { colors } from '../../constants/theme';
import type { ChangeKind } from '../../domain/comparison';
import type { Point } from '../../domain/ecomap';
import { getCircleBounds, ORIGIN } from '../geometry';
import { formatRoundedRectangle } from '../roundedRectangle';
import type { Shape, ShapeStyle } from '../scene';

/** Every symbol lies within this distance of its position on both axes. */
export const SYMBOL_RADIUS = 12;

const CHANGE_COLORS: Record<ChangeKind, string> = {
  added: colors.SUCCESS,
  changed: colors.PRIMARY_TEXT,
  removed: colors.TEXT_MUTED,
};

/** Solid, dashed and dotted, so that a photocopy tells the kinds apart. */
export const CHANGE_OUTLINES: Record<ChangeKind, ShapeStyle> = {
  added: { stroke: CHANGE_COLORS.added, strokeWidth: 2.5 },
  changed: { stroke: CHANGE_COLORS.changed, strokeWidth: 2.5, dash: [9, 7] },
  removed: { stroke: CHANGE_COLORS.removed, strokeWidth: 2, dash: [0.5, 5] },
};

function formatSquare(halfSide: number, cornerRadius: number): string {
  return formatRoundedRectangle(
    getCircleBounds({ ...ORIGIN, radius: halfSide }),
    cornerRadius,
  );
}

/** A plus in a circle, a delta in a diamond, and a minus in a square. */
const SYMBOL_PATHS: Record<ChangeKind, { plate: string; glyph: string }> = {
  added: { plate: formatSquare(10, 10), glyph: 'M-4.5 0L4.5 0M0 -4.5L0 4.5' },
  changed: {
    plate: 'M0 -11.2L11.2 0L0 11.2L-11.2 0Z',
    glyph: 'M0 -4.4L3.8 2.4L-3.8 2.4Z',
  },
  removed: {
    plate: formatSquare(9.5, 3),
    glyph: 'M-4.5 0L4.5 0',
  },
};

export function createChangeSymbol(kind: ChangeKind, { x, y }: Point): Shape[] {
  const { plate, glyph } = SYMBOL_PATHS[kind];
  const transform = { x, y, scale: 1 };
  const stroke = colors.SURFACE;
  return [
    {
      kind: 'path',
      data: plate,
      transform,
      fill: CHANGE_COLORS[kind],
      stroke,
      strokeWidth: 1.5,
    },
    { kind: 'path', data: glyph, transform, stroke, strokeWidth: 1.8 },
  ];
}
