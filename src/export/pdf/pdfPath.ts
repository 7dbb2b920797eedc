import type { PathCommand } from '@shopify/react-native-skia';
import { getSegmentDistance } from '../../diagram/geometry';
import type { CircleShape } from '../../diagram/scene';
import type { SkiaApi } from '../../diagram/skia/graphics';
import type { Point } from '../../domain/ecomap';

/** The values of Skia's PathVerb, which this layer cannot import. */
export const PATH_VERBS = {
  move: 0,
  line: 1,
  quad: 2,
  conic: 3,
  cubic: 4,
  close: 5,
};

/** The largest error that rounding or flattening may add, in map points: one dot at 1,440 dpi. */
const TOLERANCE = 0.05;

/** Skia parses natively, and resolves relative commands and arcs exactly as the canvas does. */
export function parsePathData(data: string, skia: SkiaApi): PathCommand[] {
  const path = skia.Path.MakeFromSVGString(data);
  if (!path) {
    throw new Error(`Skia cannot parse the path data "${data.slice(0, 80)}"`);
  }
  const commands = path.toCmds();
  path.dispose();
  return commands;
}

export function listCircleCommands({
  x,
  y,
  radius,
}: CircleShape): PathCommand[] {
  const { move, conic, close } = PATH_VERBS;
  const [left, top] = [x - radius, y - radius];
  const [right, bottom] = [x + radius, y + radius];
  return [
    [move, right, y],
    [conic, right, bottom, x, bottom, Math.SQRT1_2],
    [conic, left, bottom, left, y, Math.SQRT1_2],
    [conic, left, top, x, top, Math.SQRT1_2],
    [conic, right, top, right, y, Math.SQRT1_2],
    [close],
  ];
}

/** Returns PDF's path operators, which are lines and cubic curves only. scale is in map points per path unit. */
export function formatPath(commands: PathCommand[], scale: number): string {
  const tolerance = TOLERANCE / scale;
  // Integers are much faster to format, and suffice for the fine units of ink.
  const precision = tolerance >= 1 ? 1 : 100;
  const formatPoint = (x: number, y: number): string =>
    `${Math.round(x * precision) / precision} ${
      Math.round(y * precision) / precision
    }`;

  /** A conic of weight 1 is a quadratic curve, for which the cubic is exact. */
  function formatConic(
    start: Point,
    control: Point,
    end: Point,
    weight: number,
  ): string {
    const endText = formatPoint(end.x, end.y);
    // Most of the curves of an ink stroke are flat, and a line is a third of the size.
    if (getSegmentDistance(control, start, end) / 2 <= tolerance) {
      return `${endText} l`;
    }
    const fraction = (4 * weight) / (3 * (1 + weight));
    const formatHandle = ({ x, y }: Point): string =>
      formatPoint(
        x + (control.x - x) * fraction,
        y + (control.y - y) * fraction,
      );
    return `${formatHandle(start)} ${formatHandle(end)} ${endText} c`;
  }

  let position: Point = { x: 0, y: 0 };
  const operators = commands.map(command => {
    const start = position;
    const first = { x: command[1], y: command[2] };
    switch (command[0]) {
      case PATH_VERBS.move:
        position = first;
        return `${formatPoint(first.x, first.y)} m`;
      case PATH_VERBS.line:
        position = first;
        return `${formatPoint(first.x, first.y)} l`;
      case PATH_VERBS.quad:
      case PATH_VERBS.conic:
        position = { x: command[3], y: command[4] };
        return formatConic(start, first, position, command[5] ?? 1);
      case PATH_VERBS.cubic:
        position = { x: command[5], y: command[6] };
        return [
          formatPoint(first.x, first.y),
          formatPoint(command[3], command[4]),
          formatPoint(position.x, position.y),
          'c',
        ].join(' ');
      default:
        return 'h';
    }
  });
  return operators.join('\n');
}
