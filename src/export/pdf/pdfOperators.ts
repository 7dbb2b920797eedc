import parsePath from 'svgpath';
import type { CircleShape, PathShape, ShapeStyle } from '../../diagram/scene';
import type { Point } from '../../domain/ecomap';
import { formatNumbers } from '../formatNumber';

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

function formatCoordinates(x: number, y: number): string {
  return `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;
}

function formatCurve(
  x1: number,
  y1: number,
  x2: number,
  y2: number,
  x: number,
  y: number,
): string {
  const controlPoints = `${formatCoordinates(x1, y1)} ${formatCoordinates(
    x2,
    y2,
  )}`;
  return `${controlPoints} ${formatCoordinates(x, y)} c`;
}

/** Converts SVG path data. PDF has only absolute lines and cubic curves. */
export function formatPathData(data: string): string {
  const operators: string[] = [];
  parsePath(data)
    .abs()
    .unshort()
    .unarc()
    .iterate((segment, _index, startX, startY) => {
      switch (segment[0]) {
        case 'M':
          operators.push(`${formatCoordinates(segment[1], segment[2])} m`);
          break;
        case 'L':
          operators.push(`${formatCoordinates(segment[1], segment[2])} l`);
          break;
        case 'H':
          operators.push(`${formatCoordinates(segment[1], startY)} l`);
          break;
        case 'V':
          operators.push(`${formatCoordinates(startX, segment[1])} l`);
          break;
        case 'C': {
          const [, ...coordinates] = segment;
          operators.push(formatCurve(...coordinates));
          break;
        }
        case 'Q': {
          const [, controlX, controlY, endX, endY] = segment;
          operators.push(
            formatCurve(
              (startX + 2 * controlX) / 3,
              (startY + 2 * controlY) / 3,
              (endX + 2 * controlX) / 3,
              (endY + 2 * controlY) / 3,
              endX,
              endY,
            ),
          );
          break;
        }
        case 'Z':
        case 'z':
          operators.push('h');
          break;
        default:
          throw new Error(`Unexpected path command "${segment[0]}"`);
      }
    });
  return operators.join('\n');
}

function getCircleData({ x, y, radius }: CircleShape): string {
  const arc = `a${radius} ${radius} 0 0 1`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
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

export function formatVectorShape(shape: PathShape | CircleShape): string {
  const isPath = shape.kind === 'path';
  return [
    'q',
    ...(isPath && shape.transform ? [formatTransform(shape.transform)] : []),
    ...formatStyle(shape),
    formatPathData(isPath ? shape.data : getCircleData(shape)),
    getPaintOperator(shape),
    'Q',
  ].join('\n');
}
