import type { Point } from '../../domain/ecomap';
import type { Circle } from '../geometry';

const CELL_SIZE = 96;
/** More than the number of cells across the largest map. */
const ROW_STRIDE = 10_000;
const NO_CIRCLES: Circle[] = [];

function getCellIndex(coordinate: number): number {
  return Math.floor(coordinate / CELL_SIZE);
}

/** A spatial index that finds the circles near a point in one lookup. */
export class CircleGrid {
  private readonly cells = new Map<number, Circle[]>();

  constructor(private readonly searchRadius: number, circles: Circle[]) {
    circles.forEach(circle => this.addCircle(circle));
  }

  addCircle(circle: Circle): void {
    const { x, y } = circle;
    const reach = circle.radius + this.searchRadius;
    const [left, right, top, bottom] = [
      x - reach,
      x + reach,
      y - reach,
      y + reach,
    ].map(getCellIndex);
    for (let row = top; row <= bottom; row++) {
      for (let column = left; column <= right; column++) {
        const key = row * ROW_STRIDE + column;
        const cell = this.cells.get(key) ?? [];
        cell.push(circle);
        this.cells.set(key, cell);
      }
    }
  }

  /** Returns every circle within searchRadius of point, and possibly others. */
  listNearCircles({ x, y }: Point): Circle[] {
    return (
      this.cells.get(getCellIndex(y) * ROW_STRIDE + getCellIndex(x)) ??
      NO_CIRCLES
    );
  }
}
