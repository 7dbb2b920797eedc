import { readFile } from 'node:fs/promises';
import { createFamilyMap } from '../dev/samples/sampleMaps';
import {
  expect,
  getButton,
  launchApp,
  launchCanvas,
  readMaps,
  readSavedMap,
  test,
} from './support/app';
import {
  configureBilling,
  getHeading,
  getVisibleText,
  launchPaywall,
  resumeAfterDays,
  setClockOffset,
  setStoreTier,
} from './support/billing';

async function addHealthcare(page) {
  await getButton(page, 'Add').tap();
  await getButton(page, 'Healthcare').tap();
}

/** Returns the exported file's bytes. */
async function createEditAndExport(page) {
  await getButton(page, 'Create your first ecomap').tap();
  await page
    .getByRole('textbox', { name: 'Name or initials' })
    .fill('Client A');
  await getButton(page, 'Create').tap();
  await addHealthcare(page);
  await expect
    .poll(async () => (await readMaps(page))[0].nodes)
    .toHaveLength(1);
  await getButton(page, 'Export').tap();
  const download = page.waitForEvent('download');
  await getButton(page, 'Share PDF').tap();
  return readFile(await (await download).path());
}

async function deleteFirstMap(page) {
  await page
    .getByRole('button', { name: /^Actions for/ })
    .first()
    .tap();
  await getButton(page, 'Delete').tap();
  await getHeading(page, 'Delete this ecomap?').waitFor();
  await getButton(page, 'Delete').tap();
  await getHeading(page, 'Delete this ecomap?').waitFor({ state: 'hidden' });
}

test('acceptance check 1: a fresh install is empty and starts the trial', async ({
  page,
}) => {
  await launchApp(page);

  await expect(getButton(page, 'Create your first ecomap')).toBeVisible();
  await expect(page.getByText('Free trial · 7 days left')).toBeVisible();
  await expect(page.getByTestId('map-count')).toHaveText('0');
});

test('acceptance check 7: New opens the Paywall on Standard with 10 maps', async ({
  page,
}) => {
  await launchApp(page, { tier: 'standard', mapCount: 10 });
  await expect(page.getByTestId('map-count')).toHaveText('10 of 10');

  await getButton(page, 'New ecomap').tap();

  await expect(getHeading(page, "You've reached 10 ecomaps")).toBeVisible();
  expect(await readMaps(page)).toHaveLength(10);
});

test('acceptance check 11: a subscriber creates and exports offline', async ({
  page,
}) => {
  await launchApp(page, { tier: 'standard' });
  await page.context().setOffline(true);
  await configureBilling(page, { outcome: 'unreachable' });
  await resumeAfterDays(page, 3);

  const bytes = await createEditAndExport(page);

  expect(bytes.toString('latin1')).toMatch(/^%PDF-/);
});

test('acceptance check 12: Restore brings back the tier and its limit', async ({
  page,
}) => {
  await launchPaywall(page, { restorableTier: 'standard' });

  await getButton(page, 'Restore purchases').tap();

  await expect(page.getByText('Standard restored')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Standard' })).toContainText(
    'Your current plan',
  );
  await getButton(page, 'Done').tap();
  await expect(getVisibleText(page, '0 of 10 ecomaps')).toBeVisible();
});

test('creating, editing and exporting make no network request', async ({
  page,
}) => {
  const requests = [];
  page.on('websocket', socket =>
    requests.push({ url: socket.url(), type: 'websocket' }),
  );
  page.on('request', request =>
    requests.push({ url: request.url(), type: request.resourceType() }),
  );
  await launchApp(page, { tier: 'unlimited' });
  const launchRequests = requests.splice(0);

  await createEditAndExport(page);

  // The preview serves what a device has on disk: its files at launch, and the
  // page's @font-face files, which Chromium reads again when a dialog opens.
  const previewUrl = new URL('/', page.url()).href;
  const isFromPreview = ({ url }) => url.startsWith(previewUrl);
  const isPageFont = request =>
    request.type === 'font' && isFromPreview(request);
  expect(launchRequests.filter(request => !isFromPreview(request))).toEqual([]);
  expect(requests.filter(request => !isPageFont(request))).toEqual([]);
});

test.describe('a downgrade from Unlimited with 14 maps', () => {
  test.beforeEach(async ({ page }) => {
    await launchApp(page, { tier: 'unlimited', mapCount: 14 });
    await setStoreTier(page, 'standard');
    await expect(page.getByTestId('map-count')).toHaveText('14 of 10');
  });

  test('blocks creating', async ({ page }) => {
    await getButton(page, 'New ecomap').tap();

    await expect(
      getHeading(page, "You're over the Standard limit"),
    ).toBeVisible();
    expect(await readMaps(page)).toHaveLength(14);
  });

  test('leaves a map readable and exportable', async ({ page }) => {
    await page
      .getByRole('button', { name: /^Open / })
      .first()
      .tap();
    await getButton(page, 'Export').tap();
    const download = page.waitForEvent('download');
    await getButton(page, 'Share PDF').tap();

    expect((await download).suggestedFilename()).toMatch(/\.pdf$/);
  });

  test('restores editing once 4 maps are deleted', async ({ page }) => {
    await expect(page.getByText('delete 4 ecomaps')).toBeVisible();
    for (const expectedCount of [13, 12, 11, 10]) {
      await deleteFirstMap(page);
      await expect(page.getByTestId('map-count')).toHaveText(
        `${expectedCount} of 10`,
      );
    }

    await expect(page.getByText(/^Read-only/)).toBeHidden();
    await page
      .getByRole('button', { name: /^Open / })
      .first()
      .tap();
    await expect(getButton(page, 'Add')).toBeEnabled();
  });
});

test.describe('the Canvas', () => {
  const map = createFamilyMap();

  test('warns before the trial ends, until the warning is dismissed', async ({
    page,
  }) => {
    await launchCanvas(page, map);
    await resumeAfterDays(page, 6);
    await expect(getVisibleText(page, 'Trial ends')).toBeVisible();

    await getButton(page, 'Dismiss warning').tap();

    await expect(getVisibleText(page, 'Trial ends')).toBeHidden();
  });

  test('turns read-only by itself when the trial ends', async ({ page }) => {
    await launchCanvas(page, map);

    await setClockOffset(page, 8);

    await expect(
      getVisibleText(page, 'Read-only: your trial has ended'),
    ).toBeVisible();
  });

  test('saves a pending edit when the plan lapses', async ({ page }) => {
    await launchCanvas(page, map, { tier: 'standard' });
    await addHealthcare(page);

    await page.evaluate(() => window.preview.services.billing.expireTier());

    await expect(
      getVisibleText(page, 'Read-only: your plan has ended'),
    ).toBeVisible();
    await expect
      .poll(async () => (await readMaps(page))[0].nodes)
      .toHaveLength(map.nodes.length + 1);
  });

  test('warns before the offline deadline', async ({ page }) => {
    await launchCanvas(page, map, { tier: 'standard' });
    await configureBilling(page, { outcome: 'unreachable' });

    await resumeAfterDays(page, 6);

    await expect(getVisibleText(page, 'Go online by')).toBeVisible();
  });

  test('is editable again after a reconnect', async ({ page }) => {
    await launchCanvas(page, map, { tier: 'standard' });
    await configureBilling(page, { outcome: 'unreachable' });
    await resumeAfterDays(page, 8);
    await expect(
      getVisibleText(page, 'Read-only: reconnect to edit'),
    ).toBeVisible();

    await configureBilling(page, { outcome: 'success' });
    await getButton(page, 'Try again').tap();

    await expect(getButton(page, 'Add')).toBeEnabled();
  });

  test('is returned to, and editable, after a purchase', async ({ page }) => {
    await launchCanvas(page, map, { tier: 'none' });
    await getButton(page, 'See plans').tap();
    await expect(getHeading(page, 'Your free trial has ended')).toBeVisible();

    await getButton(page, 'Choose Standard').tap();
    await addHealthcare(page);

    expect((await readSavedMap(page)).nodes).toHaveLength(map.nodes.length + 1);
  });
});
