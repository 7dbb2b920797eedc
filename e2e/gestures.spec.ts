import { expect, getButton, openMap, readSavedMap, test } from './support/app';
import { findById } from './support/canvas';
import {
  dragTouch,
  drawWithStylus,
  getElement,
  getElementPoint,
  getPinchPoints,
  interpolatePoints,
  longPressAndDrag,
  moveTouches,
  offsetBy,
  pinchAt,
  sendTouches,
  startDrag,
  startLongPress,
  tapAt,
} from './support/pointer';
import {
  countCommits,
  EMPTY_POINT,
  installCommitCounter,
  isPaintedAt,
  launchFamilyCanvas,
  measureZoom,
  readStrokes,
  ZOOM,
} from './support/surface';

const STROKE_END = offsetBy(EMPTY_POINT, 100, 0);
const STROKE_MIDDLE = offsetBy(EMPTY_POINT, 50, 0);
const STROKE = interpolatePoints(EMPTY_POINT, STROKE_END);

function expectNear(point, expected) {
  expect(Math.hypot(point.x - expected.x, point.y - expected.y)).toBeLessThan(
    1,
  );
}

test.describe('navigation', () => {
  test('one finger pans the empty canvas', async ({ page }) => {
    await launchFamilyCanvas(page);
    const before = await getElementPoint(page, 'Carmen');
    await dragTouch(page, EMPTY_POINT, offsetBy(EMPTY_POINT, -80, 40));
    expectNear(
      await getElementPoint(page, 'Carmen'),
      offsetBy(before, -80, 40),
    );
  });

  test('a map reopens with the view that it was left in', async ({ page }) => {
    const { title } = await launchFamilyCanvas(page);
    await dragTouch(page, EMPTY_POINT, offsetBy(EMPTY_POINT, -80, 40));
    const expected = await getElementPoint(page, 'Carmen');
    await getButton(page, 'Back').tap();
    await openMap(page, title);
    expectNear(await getElementPoint(page, 'Carmen'), expected);
  });

  test('a pinch zooms about the fingers', async ({ page }) => {
    await launchFamilyCanvas(page);
    const focus = await getElementPoint(page, 'Carmen');
    await pinchAt(page, focus, 100, 200);
    expect(await measureZoom(page)).toBeCloseTo(2 * ZOOM);
    expectNear(await getElementPoint(page, 'Carmen'), focus);
  });

  test('a trackpad scroll pans', async ({ page }) => {
    await launchFamilyCanvas(page);
    const before = await getElementPoint(page, 'Carmen');
    await page.mouse.move(EMPTY_POINT.x, EMPTY_POINT.y);
    await page.evaluate(() => {
      const surface = document.querySelector('[data-testid="canvas-surface"]');
      for (let count = 0; count < 4; count++) {
        surface.dispatchEvent(
          new WheelEvent('wheel', { deltaY: 7, wheelDeltaY: -21 }),
        );
      }
    });
    expect((await getElementPoint(page, 'Carmen')).y).not.toBe(before.y);
  });

  test('a thin line is easy to tap at the smallest zoom', async ({ page }) => {
    await launchFamilyCanvas(page, { viewport: { x: 0, y: 0, zoom: 0.25 } });
    const badge = await getElementPoint(
      page,
      'Connection: Carmen and St Anne’s parish',
    );
    await tapAt(page, offsetBy(badge, -10, 16));
    await expect(
      getElement(page, 'Connection: Carmen and St Anne’s parish'),
    ).toHaveAttribute('aria-expanded', 'true');
  });
});

test.describe('dragging', () => {
  test('a dragged system moves and is pinned', async ({ page }) => {
    const map = await launchFamilyCanvas(page);
    const from = await getElementPoint(page, 'Carmen');
    await dragTouch(page, from, offsetBy(from, 160, 40));
    await expect(getButton(page, 'Undo')).toBeEnabled();
    const node = findById((await readSavedMap(page)).nodes, 'carmen');
    expectNear(
      node,
      offsetBy(findById(map.nodes, 'carmen'), 160 / ZOOM, 40 / ZOOM),
    );
    expect(node.pinned).toBe(true);
  });

  test('a system carries its ink while it is dragged', async ({ page }) => {
    await launchFamilyCanvas(page);
    const from = await getElementPoint(page, 'Mateo’s school');
    const mark = offsetBy(from, 62, 0);
    await drawWithStylus(
      page,
      interpolatePoints(offsetBy(mark, 0, -20), offsetBy(mark, 0, 20)),
    );
    await startDrag(page, from, offsetBy(from, 200, 0));
    await expect
      .poll(() => isPaintedAt(page, offsetBy(mark, 200, 0)))
      .toBe(true);
  });

  test('a note dropped beside a system is anchored to it', async ({ page }) => {
    await launchFamilyCanvas(page);
    const from = await getElementPoint(
      page,
      'Note: Rosa wants day shifts before September',
    );
    const school = await getElementPoint(page, 'Mateo’s school');
    await dragTouch(page, from, offsetBy(school, 130, 0));
    await expect(getButton(page, 'Undo')).toBeEnabled();
    const { annotations } = await readSavedMap(page);
    expect(annotations[0].anchorNodeId).toBe('school');
  });

  test('a drag on a read-only map pans', async ({ page }) => {
    await launchFamilyCanvas(page, {}, { tier: 'none' });
    const center = await getElementPoint(page, 'Alvarez family');
    const from = await getElementPoint(page, 'Carmen');
    await dragTouch(page, from, offsetBy(from, 100, 0));
    expectNear(
      await getElementPoint(page, 'Alvarez family'),
      offsetBy(center, 100, 0),
    );
  });
});

test.describe('connecting', () => {
  test('a long-press and drag connects two systems', async ({ page }) => {
    await launchFamilyCanvas(page);
    await longPressAndDrag(
      page,
      await getElementPoint(page, 'Carmen'),
      await getElementPoint(page, 'Mateo’s school'),
    );
    await expect(
      getElement(page, 'Connection: Carmen and Mateo’s school'),
    ).toBeAttached();
  });

  test('the line follows the finger', async ({ page }) => {
    await launchFamilyCanvas(page);
    const from = await getElementPoint(page, 'Mateo’s school');
    await startLongPress(page, from);
    await moveTouches(page, [from], [offsetBy(from, 240, 0)]);
    await expect
      .poll(() => isPaintedAt(page, offsetBy(from, 160, 0)))
      .toBe(true);
  });
});

test.describe('ink', () => {
  test('a stylus draws with pressure outside the pen tool', async ({
    page,
  }) => {
    await launchFamilyCanvas(page);
    await drawWithStylus(
      page,
      STROKE.map((point, index) => ({ ...point, pressure: 0.1 + index / 10 })),
    );
    const [{ points }] = await readStrokes(page);
    expect(points.map(({ p }) => p)).toEqual([
      0.1, 0.2, 0.3, 0.4, 0.5, 0.6, 0.7, 0.8, 0.9,
    ]);
  });

  test('a stylus tap selects', async ({ page }) => {
    await launchFamilyCanvas(page);
    await drawWithStylus(page, [await getElementPoint(page, 'Carmen')]);
    await expect(getElement(page, 'Carmen')).toHaveAttribute(
      'aria-expanded',
      'true',
    );
  });

  test('a finger’s stroke shows before its release', async ({ page }) => {
    await launchFamilyCanvas(page);
    await getButton(page, 'Pen').tap();
    await startDrag(page, EMPTY_POINT, STROKE_END);
    await expect.poll(() => isPaintedAt(page, STROKE_MIDDLE)).toBe(true);
  });

  test('a tap with the pen tool leaves a dot', async ({ page }) => {
    await launchFamilyCanvas(page);
    await getButton(page, 'Pen').tap();
    await tapAt(page, EMPTY_POINT);
    expect(await readStrokes(page)).toMatchObject([
      { points: [{ x: 0, y: 0 }] },
    ]);
  });

  test('one undo restores every stroke of one eraser pass', async ({
    page,
  }) => {
    await launchFamilyCanvas(page);
    await drawWithStylus(page, STROKE);
    await drawWithStylus(
      page,
      STROKE.map(point => offsetBy(point, 0, 40)),
    );
    await getButton(page, 'Pen').tap();
    await page.getByLabel('Eraser', { exact: true }).tap();
    await dragTouch(
      page,
      offsetBy(STROKE_MIDDLE, 0, -40),
      offsetBy(STROKE_MIDDLE, 0, 80),
    );
    await expect.poll(() => readStrokes(page)).toHaveLength(0);
    await getButton(page, 'Undo').tap();
    await expect.poll(() => readStrokes(page)).toHaveLength(2);
  });
});

test.describe('React renders nothing until the release', () => {
  const gestures = {
    pan: page => startDrag(page, EMPTY_POINT, STROKE_END),
    drag: (page, node) => startDrag(page, node, offsetBy(node, 160, 0)),
    pinch: async (page, node) => {
      await sendTouches(page, 'touchStart', getPinchPoints(node, 80));
      await moveTouches(
        page,
        getPinchPoints(node, 80),
        getPinchPoints(node, 200),
      );
    },
    ink: page => startDrag(page, EMPTY_POINT, STROKE_END),
  };

  for (const [name, startGesture] of Object.entries(gestures)) {
    test(name, async ({ page }) => {
      await installCommitCounter(page);
      await launchFamilyCanvas(page);
      if (name === 'ink') {
        await getButton(page, 'Pen').tap();
      }
      const node = await getElementPoint(page, 'Carmen');
      expect(await countCommits(page, () => startGesture(page, node))).toBe(0);
      expect(
        await countCommits(page, () => sendTouches(page, 'touchEnd')),
      ).toBeGreaterThan(0);
    });
  }
});
