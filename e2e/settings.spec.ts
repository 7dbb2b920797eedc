import { unzipSync } from 'fflate';
import { readFile } from 'node:fs/promises';
import packageJson from '../package.json';
import {
  expect,
  getButton,
  launchApp,
  readMaps,
  relaunchApp,
  test,
} from './support/app';
import {
  configureBilling,
  getHeading,
  getVisibleText,
  openSettings,
} from './support/billing';

async function launchSettings(page, parameters) {
  await launchApp(page, parameters);
  await openSettings(page);
}

function getStorageSwitch(page) {
  return page.getByRole('switch', { name: 'Keep ecomaps in my cloud drive' });
}

async function switchStorage(page) {
  await getStorageSwitch(page).tap();
  await getButton(page, 'Move').tap();
}

async function moveToCloud(page) {
  await switchStorage(page);
  await page.getByText('now keeps ecomaps in your cloud drive').waitFor();
}

function setCloudStatus(page, status) {
  return page.evaluate(
    value => window.preview.services.cloudDrive.setStatus(value),
    status,
  );
}

function listCloudDocuments(page) {
  return page.evaluate(() =>
    window.preview.services.cloudDrive.listDocuments(),
  );
}

test.describe('storage', () => {
  test('turning the cloud drive on moves the maps there', async ({ page }) => {
    await launchSettings(page, { mapCount: 3 });

    await moveToCloud(page);

    await expect(getStorageSwitch(page)).toBeChecked();
    expect(await listCloudDocuments(page)).toHaveLength(3);
    expect(await readMaps(page)).toEqual([]);
  });

  test('turning it off moves the same maps back', async ({ page }) => {
    await launchSettings(page, { mapCount: 3 });
    const maps = await readMaps(page);
    await moveToCloud(page);

    await switchStorage(page);
    await page.getByText('now keeps ecomaps on this device').waitFor();

    expect(await readMaps(page)).toEqual(expect.arrayContaining(maps));
    expect(await listCloudDocuments(page)).toEqual([]);
  });

  test('cancelling the confirmation moves nothing', async ({ page }) => {
    await launchSettings(page, { mapCount: 3 });

    await getStorageSwitch(page).tap();
    await getButton(page, 'Cancel').tap();

    await expect(getStorageSwitch(page)).not.toBeChecked();
    expect(await readMaps(page)).toHaveLength(3);
  });

  test('a move shows its progress and locks the switch', async ({ page }) => {
    await launchSettings(page, { mapCount: 3 });
    await page.evaluate(() => {
      window.preview.services.cloudDrive.createDocument = () =>
        new Promise(() => {});
    });

    await switchStorage(page);

    await expect(page.getByText('Moving ecomaps: 0 of 3')).toBeVisible();
    await expect(getStorageSwitch(page)).toBeDisabled();
  });

  test('a full drive is reported and loses no map', async ({ page }) => {
    await launchSettings(page, { mapCount: 3 });
    await page.evaluate(() => {
      window.preview.services.cloudDrive.isFull = true;
    });

    await switchStorage(page);

    await expect(page.getByText("Couldn't move every ecomap")).toBeVisible();
    expect(await readMaps(page)).toHaveLength(3);
  });

  test('an unavailable drive disables the switch, with the reason', async ({
    page,
  }) => {
    await launchSettings(page);

    await setCloudStatus(page, 'unavailable');

    await expect(getStorageSwitch(page)).toBeDisabled();
    await expect(getStorageSwitch(page)).toContainText('Sign in to iCloud');
  });

  test('with no directory selected, the move follows the picker', async ({
    page,
  }) => {
    await launchSettings(page, { mapCount: 2 });
    await setCloudStatus(page, 'notSelected');
    await expect(getStorageSwitch(page)).toContainText('You choose a folder');

    await moveToCloud(page);

    expect(await listCloudDocuments(page)).toHaveLength(2);
  });

  test('a revoked directory can be chosen again', async ({ page }) => {
    await launchSettings(page, { mapCount: 2 });
    await moveToCloud(page);
    await setCloudStatus(page, 'revoked');

    await getButton(page, 'Choose the cloud folder').tap();

    await expect(getVisibleText(page, '2 ecomaps · until')).toBeVisible();
    await expect(getStorageSwitch(page)).toBeEnabled();
  });

  test('leaving a lost drive keeps the maps that are in it', async ({
    page,
  }) => {
    await launchSettings(page, { mapCount: 2 });
    await moveToCloud(page);
    await setCloudStatus(page, 'unavailable');

    await getButton(page, 'Stop using the cloud drive').tap();
    await getButton(page, 'Stop using it').tap();

    await expect(getStorageSwitch(page)).not.toBeChecked();
    await setCloudStatus(page, 'available');
    expect(await listCloudDocuments(page)).toHaveLength(2);
  });

  test('"Share all ecomaps" shares every map, also with no plan', async ({
    page,
  }) => {
    await launchSettings(page, { tier: 'none', mapCount: 3 });

    const download = page.waitForEvent('download');
    await getButton(page, 'Share all ecomaps').tap();

    const entries = unzipSync(await readFile(await (await download).path()));
    expect(Object.keys(entries)).toEqual(
      Array(3).fill(expect.stringMatching(/\.ecomap$/)),
    );
  });
});

test('the export defaults survive a relaunch', async ({ page }) => {
  await launchSettings(page);
  await page.getByRole('radio', { name: 'SVG' }).tap();
  await page.getByRole('switch', { name: 'Include the legend' }).tap();

  await relaunchApp(page);
  await openSettings(page);

  await expect(page.getByRole('radio', { name: 'SVG' })).toBeChecked();
  await expect(
    page.getByRole('switch', { name: 'Include the legend' }),
  ).not.toBeChecked();
});

test('Restore shows the plan and its expiry', async ({ page }) => {
  await launchSettings(page, { mapCount: 4 });
  await configureBilling(page, { restorableTier: 'standard' });

  await getButton(page, 'Restore purchases').tap();

  await expect(
    page.getByText(/^4 of 10 ecomaps · until \d+ \w+ \d{4}$/),
  ).toBeVisible();
});

test('"Manage subscription" opens the store', async ({ page }) => {
  await launchSettings(page, { tier: 'standard' });

  await getButton(page, 'Manage subscription').tap();

  await expect
    .poll(() =>
      page.evaluate(() => window.preview.services.billing.managementOpenCount),
    )
    .toBe(1);
});

test('About shows the version and the privacy statement', async ({ page }) => {
  await launchSettings(page);

  await getButton(page, 'About and privacy').tap();

  await expect(page.getByText(`Version ${packageJson.version}`)).toBeVisible();
  await expect(getHeading(page, 'Nothing is sent to us')).toBeVisible();
});

test('a licence can be read offline', async ({ page }) => {
  await launchSettings(page);
  await page.context().setOffline(true);
  await getButton(page, 'About and privacy').tap();
  await getButton(page, 'Open-source licences').tap();

  await getButton(page, 'Inter').tap();

  await expect(page.getByText('The Inter Project Authors')).toBeVisible();
});
