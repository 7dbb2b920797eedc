import sharp from 'sharp';
import { createFamilyMap } from '../../dev/samples/sampleMaps';
import { getButton, launchCanvas, readSavedMap } from './app';
import { getElementBox, waitForFrame } from './pointer';

export const ZOOM = 0.8;
const NODE_DIAMETER = 120;
/** Clear of the sample map and of the bars, on a tablet. */
export const EMPTY_POINT = { x: 1020, y: 600 };

/** Opens the sample family at ZOOM, and returns it as it was saved. */
export async function launchFamilyCanvas(page, changes = {}, parameters = {}) {
  const viewport = { x: 0, y: 0, zoom: ZOOM };
  const map = { ...createFamilyMap(), viewport, ...changes };
  await launchCanvas(page, map, parameters);
  return JSON.parse(JSON.stringify(map));
}

/** Measures the zoom by the size of one of the sample family's systems. */
export async function measureZoom(page, name = 'Carmen') {
  const { width } = await getElementBox(page, name);
  return width / NODE_DIAMETER;
}

export async function readStrokes(page) {
  await getButton(page, 'Undo')
    .and(page.locator(':not([aria-disabled="true"])'))
    .waitFor();
  const { annotations } = await readSavedMap(page);
  return annotations.filter(({ kind }) => kind === 'ink');
}

/** Whether anything darker than the grid is drawn within 6 px of point. */
export async function isPaintedAt(page, { x, y }) {
  await waitForFrame(page);
  const clip = { x: x - 6, y: y - 6, width: 12, height: 12 };
  const { channels } = await sharp(await page.screenshot({ clip })).stats();
  return channels.some(({ min }) => min < 160);
}

/** Call before the page loads. Counts the commits of every React renderer in window.commitCount. */
export function installCommitCounter(page) {
  return page.addInitScript(() => {
    window.commitCount = 0;
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      renderers: new Map(),
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: () => window.commitCount++,
      onCommitFiberUnmount: () => {},
    };
  });
}

/** Returns how many times React commits while action runs. */
export async function countCommits(page, action) {
  await page.evaluate(() => (window.commitCount = 0));
  await action();
  await waitForFrame(page);
  return page.evaluate(() => window.commitCount);
}
