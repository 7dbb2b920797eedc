import { expect, test as baseTest } from '@playwright/test';

export const TABLET = { width: 1180, height: 820 };
export const PHONE = { width: 390, height: 844 };

/** Fails any test in which the page throws. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const errors = [];
    page.on('pageerror', error => errors.push(error.stack));
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

export { expect };

function waitForLibrary(page) {
  return page
    .getByRole('heading', { name: 'My ecomaps' })
    .waitFor({ timeout: 90000 });
}

/** Starts a fresh install. Options: tier, mapCount, and maps (Ecomap objects). */
export async function launchApp(page, { maps, ...parameters } = {}) {
  if (maps) {
    // The query string is present only on the first load, not on a reload.
    await page.addInitScript(json => {
      window.initialMaps = location.search ? JSON.parse(json) : undefined;
    }, JSON.stringify(maps));
  }
  await page.goto(`/?${new URLSearchParams({ mapCount: 0, ...parameters })}`);
  await waitForLibrary(page);
}

export async function relaunchApp(page) {
  await page.reload();
  await waitForLibrary(page);
}

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export async function openMap(page, title) {
  await page
    .getByRole('button', { name: `Open ${title}` })
    .first()
    .tap();
  await getButton(page, 'Zoom to fit').waitFor();
  await expect(page.getByRole('heading', { name: 'My ecomaps' })).toBeHidden();
}

/** Starts a fresh install that holds only map, and opens it. */
export async function launchCanvas(page, map, parameters = {}) {
  await launchApp(page, { maps: [map], ...parameters });
  await openMap(page, map.title);
}

export function readMaps(page) {
  return page.evaluate(() => window.preview.readMaps());
}

/** Waits until the Canvas says "Saved", and returns the library's only file. */
export async function readSavedMap(page) {
  await page.getByText('Saved', { exact: true }).waitFor();
  const maps = await readMaps(page);
  expect(maps).toHaveLength(1);
  return maps[0];
}

/** Sends the app to the background (false) or brings it back (true). */
export function setForeground(page, isForeground) {
  return page.evaluate(
    state => {
      Object.defineProperty(document, 'visibilityState', {
        value: state,
        configurable: true,
      });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    isForeground ? 'visible' : 'hidden',
  );
}
