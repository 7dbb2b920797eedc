import type { CircleShape, PathShape, ShapeStyle } from '../../diagram/scene';
import type { SkiaApi } from '../../diagram/skia/graphics';
import type { Point } from '../../domain/ecomap';
import { formatNumbers } from '../formatNumber';
import { formatPath, listCircleCommands, parsePathData } from './pdfPath';

// Operators are written as text (ISO 32000-1, sections 8 and 9). pdf-lib's
// drawSvgPath distorts quadratic curves, and allocates an object per number,
// which is too slow on Hermes for a page of ink.

const PDF_LINE_CAPS = { butt: 0, round: 1 };

/** color is #RRGGBB. */
export function formatColor(color: string): string {
  return formatNumbers(
    [1, 3, 5].map(index => parseInt(color.slice(index, index + 2), 16) / 255),
  );
}

export function formatTransform({
  x,
  y,
  scale,
}: Point & { scale: number }): string {
  return `${formatNumbers([scale, 0, 0, scale, x, y])} cm`;
}

function formatStyle({
  fill,
  stroke,
  strokeWidth = 1,
  lineCap,
  dash,
}: ShapeStyle): string[] {
  const fillOperators = fill ? [`${formatColor(fill)} rg`] : [];
  if (!stroke) {
    return fillOperators;
  }
  return [
    ...fillOperators,
    `${formatColor(stroke)} RG`,
    `${formatNumbers([strokeWidth])} w`,
    `${PDF_LINE_CAPS[lineCap ?? 'round']} J 1 j`,
    `[${formatNumbers(dash ?? [])}] 0 d`,
  ];
}

function getPaintOperator({ fill, stroke }: ShapeStyle): string {
  if (fill) {
    return stroke ? 'B' : 'f';
  }
  return stroke ? 'S' : 'n';
}

export function formatVectorShape(
  shape: PathShape | CircleShape,
  skia: SkiaApi,
): string {
  const isPath = shape.kind === 'path';
  const transform = isPath ? shape.transform : undefined;
  const commands = isPath
    ? parsePathData(shape.data, skia)
    : listCircleCommands(shape);
  return [
    'q',
    ...(transform ? [formatTransform(transform)] : []),
    ...formatStyle(shape),
    formatPath(commands, transform?.scale ?? 1),
    getPaintOperator(shape),
    'Q',
  ].join('\n');
}
