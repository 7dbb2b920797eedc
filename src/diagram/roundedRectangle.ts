import { formatPoint } from './geometry';
import type { Bounds } from './scene';

/** Returns the SVG path data of a closed rectangle with rounded corners. */
export function formatRoundedRectangle(
  { left, top, right, bottom }: Bounds,
  radius: number,
): string {
  const formatCorner = (x: number, y: number): string =>
    `A${radius} ${radius} 0 0 1 ${formatPoint({ x, y })}`;
  return [
    `M${formatPoint({ x: right - radius, y: top })}`,
    formatCorner(right, top + radius),
    `L${formatPoint({ x: right, y: bottom - radius })}`,
    formatCorner(right - radius, bottom),
    `L${formatPoint({ x: left + radius, y: bottom })}`,
    formatCorner(left, bottom - radius),
    `L${formatPoint({ x: left, y: top + radius })}`,
    formatCorner(left + radius, top),
    'Z',
  ].join('');
}
