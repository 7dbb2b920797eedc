/**
 * Writes build/screenshots/<state>.<window>.png. To capture fewer:
 *   WINDOWS=phone,tablet STATES=editor npm run screenshots -- --grep canvas
 * WINDOWS lists window names, STATES matches state names and --grep matches tour names.
 */
import { expect, test } from '../../e2e/support/app';
import { waitForFrame } from '../../e2e/support/pointer';
import { TourDriver, WINDOWS } from '../../e2e/tours/TourDriver';
import { TOURS } from '../../e2e/tours/tours';
import { applyTextScale, getScreenshotStyle } from './simulateDevice';

const OUTPUT_DIRECTORY = 'build/screenshots';
const SETTLE_MS = 200;
const STATE_PATTERN = new RegExp(process.env.STATES ?? '');
const ALL_WINDOWS = {
  ...WINDOWS,
  tabletLargeText: { ...WINDOWS.tablet, textScale: 2 },
  phoneLargeText: { ...WINDOWS.phone, textScale: 2 },
};
const selectedWindows = Object.fromEntries(
  (process.env.WINDOWS?.split(',') ?? Object.keys(ALL_WINDOWS)).map(name => {
    const { textScale = 1, ...definition } = ALL_WINDOWS[name];
    const prepare = page => applyTextScale(page, textScale);
    return [name, { ...definition, prepare }];
  }),
);

async function captureState(page, { stateName, windowName, keyboardHeight }) {
  if (!STATE_PATTERN.test(stateName)) {
    return;
  }
  await selectedWindows[windowName].prepare(page);
  await page.waitForTimeout(SETTLE_MS);
  await waitForFrame(page);
  await page.screenshot({
    path: `${OUTPUT_DIRECTORY}/${stateName}.${windowName}.png`,
    style: getScreenshotStyle(keyboardHeight),
  });
}

for (const [tourName, runTour] of Object.entries(TOURS)) {
  test(tourName, async ({ page }) => {
    const consoleErrors = [];
    page.on('console', message => {
      if (
        message.type() === 'error' &&
        !message.text().includes('Simulated failure')
      ) {
        consoleErrors.push(message.text());
      }
    });
    await runTour(
      new TourDriver(page, selectedWindows, state => captureState(page, state)),
    );
    expect(consoleErrors).toEqual([]);
  });
}
