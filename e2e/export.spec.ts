import AxeBuilder from '@axe-core/playwright';
import {
  ARABIC_LABEL,
  createMultilingualMap,
  createOversizedMap,
} from '../dev/samples/exportMaps';
import { createFamilyMap } from '../dev/samples/sampleMaps';
import { readPdf } from '../dev/testing/readPdf';
import { updateNode } from '../src/domain/edits/nodeEdits';
import {
  expect,
  getButton,
  launchCanvas,
  relaunchApp,
  test,
} from './support/app';
import {
  chooseFormat,
  getSheet,
  getSwitch,
  shareFile,
} from './support/exportSheet';
import { setDiskFull } from './support/library';

const MAP = createFamilyMap();

async function openSheet(page, map = MAP, parameters = {}) {
  await launchCanvas(page, map, parameters);
  await getButton(page, 'Export').tap();
  await getSheet(page)
    .getByRole('img', { name: /^Preview/ })
    .waitFor();
}

/** Exports an SVG and opens it in a new tab, which does not have the app's fonts. */
async function openExportedSvg(page) {
  await chooseFormat(page, 'SVG');
  const { bytes } = await shareFile(page);
  const viewer = await page.context().newPage();
  await viewer.goto(`data:image/svg+xml;base64,${bytes.toString('base64')}`);
  return viewer;
}

test('acceptance check 8: an SVG with the legend opens in a browser and shows everything', async ({
  page,
}) => {
  await openSheet(page);
  await expect(getSwitch(page, 'Include the legend')).toBeChecked();
  const viewer = await openExportedSvg(page);

  const getVisible = selector =>
    viewer.locator(selector).filter({ visible: true });
  await expect(getVisible('[data-node-id]')).toHaveCount(MAP.nodes.length + 1);
  await expect(getVisible('[data-connection-id]')).toHaveCount(
    MAP.connections.length,
  );
  await expect(getVisible('[data-annotation-id]')).toContainText('Rosa wants');
  await expect(getVisible('[data-legend]')).toContainText('Conflicted');
});

test('labels fit their circles in a viewer without Inter', async ({ page }) => {
  await openSheet(
    page,
    updateNode(createMultilingualMap(), 'work', { label: 'W'.repeat(40) }),
  );
  const viewer = await openExportedSvg(page);
  const overflowingLines = await viewer
    .locator('[data-node-id] text')
    .evaluateAll(lines =>
      lines
        .filter(line => {
          const { cx, cy, r } = line.parentNode.querySelector('circle');
          const { x, width } = line.getBBox();
          const dy = line.y.baseVal[0].value - cy.baseVal.value;
          return [x, x + width].some(
            edge => Math.hypot(edge - cx.baseVal.value, dy) > r.baseVal.value,
          );
        })
        .map(line => line.textContent),
    );
  expect(overflowingLines).toEqual([]);
});

test('a browser draws the number of an Arabic label to the left of its word', async ({
  page,
}) => {
  await openSheet(page, createMultilingualMap());
  const viewer = await openExportedSvg(page);
  const [letterX, digitX] = await viewer
    .getByText(ARABIC_LABEL)
    .evaluate(line =>
      [0, line.textContent.indexOf('2')].map(
        index => line.getExtentOfChar(index).x,
      ),
    );
  expect(digitX).toBeLessThan(letterX);
});

test('the default export is a PDF named after the title', async ({ page }) => {
  await openSheet(page);
  const { name, bytes } = await shareFile(page);
  expect(name).toBe('Alvarez family.pdf');
  expect((await readPdf(bytes)).text).toContain('Mateo, 14');
});

for (const [locale, expectedWidth] of [
  ['en-US', 792],
  ['en-GB', 841.89],
]) {
  test.describe(locale, () => {
    test.use({ locale });
    test(`a PDF is ${expectedWidth} pt wide`, async ({ page }) => {
      await openSheet(page);
      const { bytes } = await shareFile(page);
      expect((await readPdf(bytes)).width).toBeCloseTo(expectedWidth);
    });
  });
}

test('a PNG has the size that the preview states', async ({ page }) => {
  await openSheet(page);
  await chooseFormat(page, 'PNG');
  const { bytes } = await shareFile(page);
  await expect(getSheet(page)).toContainText(
    `${bytes.readUInt32BE(16)} × ${bytes.readUInt32BE(20)} pixels`,
  );
});

test('the sheet says when a PNG is reduced to the pixel limit', async ({
  page,
}) => {
  await openSheet(page, createOversizedMap());
  await chooseFormat(page, 'PNG');
  await expect(getSheet(page).getByRole('alert')).toContainText(
    '25 megapixels',
  );
});

test('the legend switch changes the preview and the file', async ({ page }) => {
  await openSheet(page);
  const image = getSheet(page).locator('img');
  const initialSource = await image.getAttribute('src');
  await getSwitch(page, 'Include the legend').tap();
  await expect(image).not.toHaveAttribute('src', initialSource);
  expect((await readPdf((await shareFile(page)).bytes)).text).not.toContain(
    'Strength',
  );
});

test('hiding names removes them from the file and its name', async ({
  page,
}) => {
  await openSheet(page);
  await getSwitch(page, 'Hide names').tap();
  const { name, bytes } = await shareFile(page);
  expect(name).toBe('Client ecomap.pdf');
  expect((await readPdf(bytes)).text).not.toMatch(/Alvarez|Rosa|childcare/);
});

test('the shared summary is the text of its preview', async ({ page }) => {
  await openSheet(page);
  await chooseFormat(page, 'Summary');
  const { bytes } = await shareFile(page);
  const preview = getSheet(page).getByRole('region', { name: /^Preview/ });
  await expect(preview).toHaveText(bytes.toString(), { useInnerText: true });
});

test('a read-only map can be exported', async ({ page }) => {
  await openSheet(page, MAP, { tier: 'none' });
  expect((await shareFile(page)).name).toBe('Alvarez family.pdf');
});

test('an export that fails on a full disk succeeds on retry', async ({
  page,
}) => {
  await openSheet(page);
  await setDiskFull(page, true);
  await getButton(page, 'Share PDF').tap();
  await expect(getSheet(page).getByRole('alert')).toContainText(
    'Free up some space',
  );
  await setDiskFull(page, false);
  expect((await shareFile(page, 'Try again')).name).toBe('Alvarez family.pdf');
});

test('the next launch deletes old exports', async ({ page }) => {
  const hasExports = () =>
    page.evaluate(() => {
      const { fileSystem } = window.preview.services;
      return fileSystem.exists(`${fileSystem.cacheDirectory}/exports`);
    });
  await openSheet(page);
  await shareFile(page);
  expect(await hasExports()).toBe(true);
  await relaunchApp(page);
  await expect.poll(hasExports).toBe(false);
});

test('the close button closes the sheet', async ({ page }) => {
  await openSheet(page);
  await getButton(page, 'Close export').tap();
  await expect(getSheet(page)).toBeHidden();
});

for (const [width, height] of [
  [320, 700],
  [844, 390],
]) {
  test(`the sheet fits and is accessible at ${width}×${height}`, async ({
    page,
  }) => {
    await page.setViewportSize({ width, height });
    await openSheet(page);
    for (const name of ['Close export', 'Share PDF']) {
      await expect(getButton(page, name)).toBeInViewport({ ratio: 1 });
    }
    const { violations } = await new AxeBuilder({ page })
      .include('[role=dialog]')
      .analyze();
    expect(violations).toEqual([]);
  });
}
