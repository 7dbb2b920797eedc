/** Writes the README's pictures to docs/images. */
import sharp from 'sharp';
import {
  getButton,
  launchApp,
  launchCanvas,
  PHONE,
  test,
} from '../../e2e/support/app';
import { getCards } from '../../e2e/support/library';
import { getElement, waitForFrame } from '../../e2e/support/pointer';
import { activateButtons, activateControl } from '../../e2e/tours/screenReader';
import { createFamilyMap } from '../samples/sampleMaps';
import { getScreenshotStyle } from './simulateDevice';

const OUTPUT_DIRECTORY = 'docs/images';
const SETTLE_MS = 1000;
const FRAME_COLOR = '#D5D8DE';
const FRAME_WIDTH = 2;
const GAP = 32;

test.use({ deviceScaleFactor: 1.5 });

/** The frame separates a white screen from a white page. */
async function captureScreen(page) {
  await page.waitForTimeout(SETTLE_MS);
  await waitForFrame(page);
  return sharp(await page.screenshot({ style: getScreenshotStyle(0) }))
    .extend({
      top: FRAME_WIDTH,
      right: FRAME_WIDTH,
      bottom: FRAME_WIDTH,
      left: FRAME_WIDTH,
      background: FRAME_COLOR,
    })
    .toBuffer();
}

function writeImage(image, name) {
  return image
    .png({ palette: true, dither: 0 })
    .toFile(`${OUTPUT_DIRECTORY}/${name}.png`);
}

async function launchSampleLibrary(page, mapCount) {
  await launchApp(page, { mapCount, tier: 'unlimited' });
  await getCards(page)
    .locator('img')
    .nth(mapCount - 1)
    .waitFor();
}

test('README canvas and export', async ({ page }) => {
  await launchCanvas(page, createFamilyMap());
  await activateControl(
    getElement(page, 'Connection: Night shift at warehouse'),
  );
  await writeImage(sharp(await captureScreen(page)), 'canvas');
  await activateButtons(page, 'Close', 'Zoom to fit', 'Export');
  await getButton(page, 'Share PDF').waitFor();
  await writeImage(sharp(await captureScreen(page)), 'export');
});

test('README library', async ({ page }) => {
  await launchSampleLibrary(page, 4);
  await writeImage(sharp(await captureScreen(page)), 'library');
});

test('README phone', async ({ page }) => {
  await page.setViewportSize(PHONE);
  await launchSampleLibrary(page, 4);
  const library = await captureScreen(page);
  await activateControl(getCards(page, 'Alvarez family'));
  await getElement(page, 'Carmen').waitFor();
  const canvas = await captureScreen(page);
  await activateControl(
    getElement(page, 'Connection: Night shift at warehouse'),
  );
  const editor = await captureScreen(page);
  const row = sharp([library, canvas, editor], {
    join: { across: 3, shim: GAP, background: '#FFFFFF' },
  });
  await writeImage(row, 'phone');
});
