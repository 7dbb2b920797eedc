import { expect, getButton, readSavedMap, test } from './support/app';
import {
  drawWithStylus,
  getElementPoint,
  getPinchPoints,
  interpolatePoints,
  moveTouches,
  offsetBy,
  sendStylus,
  releaseTouches,
  sendTouches,
  startDrag,
} from './support/pointer';
import {
  EMPTY_POINT,
  isPaintedAt,
  launchFamilyCanvas,
  measureZoom,
  readStrokes,
  ZOOM,
} from './support/surface';

const STROKE = interpolatePoints(EMPTY_POINT, offsetBy(EMPTY_POINT, 100, 60));

async function drawBesidePalm(page, palm) {
  const jitterPalm = index =>
    sendTouches(page, 'touchMove', [offsetBy(palm, index % 2 ? 14 : -12, 5)]);
  await sendTouches(page, 'touchStart', [palm]);
  await jitterPalm(0);
  for (const [index, point] of STROKE.entries()) {
    await sendStylus(page, index === 0 ? 'mousePressed' : 'mouseMoved', point);
    await jitterPalm(index + 1);
  }
  await sendStylus(page, 'mouseReleased', STROKE.at(-1));
  await jitterPalm(0);
  await releaseTouches(page);
}

for (const location of ['a system', 'the empty canvas']) {
  test(`a palm on ${location}, then the stylus, gives one stroke and nothing else`, async ({
    page,
  }) => {
    const map = await launchFamilyCanvas(page);
    const node = await getElementPoint(page, 'Carmen');
    await drawBesidePalm(
      page,
      location === 'a system' ? node : offsetBy(node, 160, 60),
    );

    const strokes = await readStrokes(page);
    expect(strokes.map(({ points }) => points.length)).toEqual([STROKE.length]);
    expect((await readSavedMap(page)).nodes).toEqual(map.nodes);
    expect(await getElementPoint(page, 'Carmen')).toEqual(node);
    await getButton(page, 'Undo').tap();
    await expect(getButton(page, 'Undo')).toBeDisabled();
  });
}

test('in the pen tool, a second finger 40 ms late pinches and leaves no ink', async ({
  page,
}) => {
  await launchFamilyCanvas(page);
  await getButton(page, 'Pen').tap();
  const center = await getElementPoint(page, 'Carmen');
  const [first, second] = getPinchPoints(center, 100);
  await sendTouches(page, 'touchStart', [offsetBy(first, 15, 0)]);
  await sendTouches(page, 'touchMove', [first]);
  await page.waitForTimeout(40);
  await sendTouches(page, 'touchStart', [first, second]);
  await moveTouches(page, [first, second], getPinchPoints(center, 150));
  await releaseTouches(page);

  expect(await measureZoom(page)).toBeCloseTo(1.5 * ZOOM);
  await expect(getButton(page, 'Undo')).toBeDisabled();
});

test('the viewport does not jump when one finger of a pinch lifts', async ({
  page,
}) => {
  await launchFamilyCanvas(page);
  const center = await getElementPoint(page, 'Carmen');
  const [first, second] = getPinchPoints(center, 200);
  await sendTouches(page, 'touchStart', getPinchPoints(center, 160));
  await moveTouches(page, getPinchPoints(center, 160), [first, second]);
  await sendTouches(page, 'touchEnd', [{ ...second, id: 1 }]);
  await sendTouches(page, 'touchMove', [offsetBy(first, 2, 0)]);
  await releaseTouches(page);

  const { x, y } = await getElementPoint(page, 'Carmen');
  expect(x).toBeCloseTo(center.x + 2, 0);
  expect(y).toBeCloseTo(center.y, 0);
});

test('a stylus without pressure draws at the default pressure', async ({
  page,
}) => {
  await launchFamilyCanvas(page);
  await drawWithStylus(
    page,
    STROKE.map(point => ({ ...point, pressure: 0 })),
  );
  const [{ points }] = await readStrokes(page);
  expect(points.map(({ p }) => p)).toEqual(STROKE.map(() => 0.5));
});

test('a drag that the system cancels puts the system back', async ({
  page,
}) => {
  await launchFamilyCanvas(page);
  const from = await getElementPoint(page, 'Mateo’s school');
  await startDrag(page, from, EMPTY_POINT);
  await expect.poll(() => isPaintedAt(page, EMPTY_POINT)).toBe(true);
  await sendTouches(page, 'touchCancel');

  await expect.poll(() => isPaintedAt(page, EMPTY_POINT)).toBe(false);
  expect(await isPaintedAt(page, from)).toBe(true);
  await expect(getButton(page, 'Undo')).toBeDisabled();
});

test('rotation during a drag leaves the map unchanged', async ({ page }) => {
  await launchFamilyCanvas(page);
  const from = await getElementPoint(page, 'Carmen');
  const to = offsetBy(from, 60, -80);
  await startDrag(page, from, to);
  await page.setViewportSize({ width: 820, height: 1180 });
  await getElementPoint(page, 'Carmen');
  await moveTouches(page, [to], [offsetBy(to, 20, 20)]);
  await releaseTouches(page);

  await getElementPoint(page, 'Carmen');
  await expect(getButton(page, 'Undo')).toBeDisabled();
});
