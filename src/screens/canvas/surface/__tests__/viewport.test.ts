import {
  IDENTITY_VIEWPORT,
  VIEW_SIZE,
} from '../../../../../dev/testing/GestureDriver';
import { LIMITS } from '../../../../domain/limits';
import { getFittingViewport, getRevealingViewport } from '../viewport';

// The free area is 600 × 600, with its middle at (400, 400).
const INSETS = { top: 100, right: 300, bottom: 100, left: 100 };

function createSquare(left: number, top: number, length: number) {
  return { left, top, right: left + length, bottom: top + length };
}

describe('getFittingViewport', () => {
  test('centres the bounds between the insets', () => {
    expect(
      getFittingViewport(createSquare(-600, -600, 1200), INSETS, VIEW_SIZE),
    ).toEqual({ x: 200, y: 0, zoom: 0.5 });
  });

  test.each([
    [100, 1],
    [50_000, LIMITS.minZoom],
  ])('shows a map of %p pt at zoom %p', (length, zoom) => {
    expect(
      getFittingViewport(createSquare(0, 0, length), INSETS, VIEW_SIZE).zoom,
    ).toBe(zoom);
  });
});

describe('getRevealingViewport', () => {
  function revealSquare(
    left: number,
    top: number,
    length: number,
    insets = INSETS,
  ) {
    return getRevealingViewport(
      IDENTITY_VIEWPORT,
      createSquare(left, top, length),
      insets,
      VIEW_SIZE,
    );
  }

  test('returns the same viewport for visible bounds', () => {
    expect(revealSquare(200, 200, 100)).toBe(IDENTITY_VIEWPORT);
  });

  test('pans only as far as needed', () => {
    expect(revealSquare(650, 200, 100)).toEqual({ x: 550, y: 400, zoom: 1 });
  });

  test('zooms out for bounds that are larger than the free area', () => {
    expect(revealSquare(0, 0, 1200).zoom).toBe(0.5);
  });

  test('stays finite when the insets cover the view', () => {
    const viewport = revealSquare(200, 200, 100, { ...INSETS, bottom: 900 });
    expect(Object.values(viewport).every(Number.isFinite)).toBe(true);
  });
});
