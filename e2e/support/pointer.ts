import { expect } from '@playwright/test';

const MOVE_STEP_COUNT = 8;
/** Longer than the app's long-press delay. */
const LONG_PRESS_MS = 700;
/** Longer than the app's viewport and layout animations. */
const ANIMATION_MS = 350;

/** Chromium takes a release at speed for a fling, and drops the tap that stops it. */
const REST_MS = 150;

const sessions = new WeakMap();

async function sendInput(page, method, parameters) {
  if (!sessions.has(page)) {
    sessions.set(page, page.context().newCDPSession(page));
  }
  const session = await sessions.get(page);
  await session.send(`Input.${method}`, parameters);
}

/**
 * type is touchStart, touchMove, touchEnd or touchCancel. touchEnd lifts the
 * listed touches, or all of them. A touch's id defaults to its index.
 */
export function sendTouches(page, type, touches = []) {
  return sendInput(page, 'dispatchTouchEvent', {
    type,
    touchPoints: touches.map(({ x, y, id }, index) => ({
      x,
      y,
      id: id ?? index,
    })),
  });
}

/** type is mousePressed, mouseMoved or mouseReleased. */
export function sendStylus(page, type, { x, y, pressure = 0.5 }) {
  const isReleased = type === 'mouseReleased';
  return sendInput(page, 'dispatchMouseEvent', {
    type,
    x,
    y,
    pointerType: 'pen',
    force: isReleased ? 0 : pressure,
    button: 'left',
    buttons: isReleased ? 0 : 1,
    clickCount: type === 'mouseMoved' ? 0 : 1,
  });
}

export function offsetBy({ x, y }, dx, dy) {
  return { x: x + dx, y: y + dy };
}

/** Returns evenly spaced points, from first and to last. */
export function interpolatePoints(from, to, stepCount = MOVE_STEP_COUNT) {
  return Array.from({ length: stepCount + 1 }, (_, step) =>
    offsetBy(
      from,
      ((to.x - from.x) * step) / stepCount,
      ((to.y - from.y) * step) / stepCount,
    ),
  );
}

/** Moves touches that are already down from fromPoints to toPoints. */
export async function moveTouches(page, fromPoints, toPoints) {
  const paths = fromPoints.map((from, index) =>
    interpolatePoints(from, toPoints[index]),
  );
  for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
    await sendTouches(
      page,
      'touchMove',
      paths.map(path => path[step]),
    );
  }
}

/** Brings every touch to rest, then lifts it. */
export async function releaseTouches(page) {
  await page.waitForTimeout(REST_MS);
  await sendTouches(page, 'touchEnd');
}

export function tapAt(page, { x, y }) {
  return page.touchscreen.tap(x, y);
}

/** Lands a finger and moves it at once, so that a slow machine cannot turn the drag into a long-press. */
export async function startDrag(page, from, to) {
  const [, firstPoint] = interpolatePoints(from, to, 2);
  await Promise.all([
    sendTouches(page, 'touchStart', [from]),
    sendTouches(page, 'touchMove', [firstPoint]),
  ]);
  await moveTouches(page, [firstPoint], [to]);
}

export async function dragTouch(page, from, to) {
  await startDrag(page, from, to);
  await releaseTouches(page);
}

export async function startLongPress(page, point) {
  await sendTouches(page, 'touchStart', [point]);
  // The page's own timer, which cannot fire before the app's shorter one.
  await page.evaluate(
    delay => new Promise(resolve => setTimeout(resolve, delay)),
    LONG_PRESS_MS,
  );
}

export async function longPressAndDrag(page, from, to) {
  await startLongPress(page, from);
  await moveTouches(page, [from], [to]);
  await releaseTouches(page);
}

/** Returns two points on a horizontal line about center. */
export function getPinchPoints(center, distance) {
  return [
    offsetBy(center, -distance / 2, 0),
    offsetBy(center, distance / 2, 0),
  ];
}

export async function pinchAt(page, center, fromDistance, toDistance) {
  const fromPoints = getPinchPoints(center, fromDistance);
  await sendTouches(page, 'touchStart', fromPoints);
  await moveTouches(page, fromPoints, getPinchPoints(center, toDistance));
  await releaseTouches(page);
}

/** Each point may have a pressure from 0 to 1. */
export async function drawWithStylus(page, points) {
  await sendStylus(page, 'mousePressed', points[0]);
  for (const point of points.slice(1)) {
    await sendStylus(page, 'mouseMoved', point);
  }
  await sendStylus(page, 'mouseReleased', points.at(-1));
}

/**
 * Locates the accessibility element of a system, the centre, a connection or a note.
 * name is a label, "Connection: <name>" or "Note: <text>", optionally with more of the description.
 */
export function getElement(page, name) {
  const pattern = name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
  return page
    .getByTestId('canvas-surface')
    .getByRole('button', { name: new RegExp(`^${pattern}([,.]|$)`) });
}

/** Waits until the page has drawn a whole frame. */
export function waitForFrame(page) {
  return page.evaluate(
    () =>
      new Promise(resolve =>
        requestAnimationFrame(() => requestAnimationFrame(resolve)),
      ),
  );
}

/** Returns the element's box on screen, once no animation is moving it. */
export async function getElementBox(page, name) {
  const element = getElement(page, name);
  let box;
  await expect(async () => {
    box = await element.boundingBox();
    await page.waitForTimeout(ANIMATION_MS);
    await waitForFrame(page);
    expect(await element.boundingBox()).toEqual(box);
  }).toPass({ intervals: [0], timeout: 30000 });
  return box;
}

/** Returns the middle of the element on screen; for a connection, its badge. */
export async function getElementPoint(page, name) {
  const { x, y, width, height } = await getElementBox(page, name);
  return { x: x + width / 2, y: y + height / 2 };
}

export async function tapElement(page, name) {
  await tapAt(page, await getElementPoint(page, name));
}
