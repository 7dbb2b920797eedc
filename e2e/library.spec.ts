import { createFamilyMap } from '../dev/samples/sampleMaps';
import { startReview } from '../src/domain/edits/reviewEdits';
import {
  expect,
  getButton,
  launchApp,
  PHONE,
  readMaps,
  relaunchApp,
  test,
} from './support/app';
import {
  CORRUPT_BYTES,
  createArchive,
  getCards,
  getMapCount,
  listDeviceFiles,
  readDownloadedMap,
  runInBackground,
  selectAction,
  setDiskFull,
  writeDeviceFile,
} from './support/library';

const FAMILY_MAP = createFamilyMap();
const TITLE = FAMILY_MAP.title;

async function renameMap(page, title, newTitle) {
  await selectAction(page, title, 'Rename');
  await page.getByRole('textbox', { name: 'Title' }).fill(newTitle);
  await getButton(page, 'Save').tap();
}

test.describe('card actions', () => {
  test('awkward titles display unchanged and get their own visible files', async ({
    page,
  }) => {
    const titles = [
      'Smith 3/4: intake?',
      '..',
      '家'.repeat(80),
      'Client A',
      'client a',
    ];
    const maps = titles.map((_, index) => ({
      ...FAMILY_MAP,
      title: `Map ${index}`,
    }));
    await launchApp(page, { maps });
    for (const [index, title] of titles.entries()) {
      await renameMap(page, `Map ${index}`, title);
      await expect(page.getByRole('dialog')).toBeHidden();
    }
    await relaunchApp(page);
    for (const title of titles) {
      await expect(page.getByText(title, { exact: true })).toBeVisible();
    }
    expect(await listDeviceFiles(page, '/documents')).toEqual(
      titles.map(() => expect.stringMatching(/^[^.].*\.ecomap$/)),
    );
  });

  test('a failed rename is shown and keeps the old title', async ({ page }) => {
    await launchApp(page, { maps: [FAMILY_MAP] });
    await page.getByTestId('map-thumbnail').waitFor();
    await setDiskFull(page, true);
    await renameMap(page, TITLE, 'New title');
    await expect(page.getByText("Couldn't rename the ecomap")).toBeVisible();
    await getButton(page, 'Cancel').tap();
    await expect(getCards(page, TITLE)).toBeVisible();
  });

  test('Duplicate adds a card', async ({ page }) => {
    await launchApp(page, { maps: [FAMILY_MAP] });
    await selectAction(page, TITLE, 'Duplicate');
    await expect(getCards(page, TITLE)).toHaveCount(2);
  });

  for (const action of ['Rename', 'Duplicate']) {
    test(`${action} opens the Paywall without a plan`, async ({ page }) => {
      await launchApp(page, { maps: [FAMILY_MAP], tier: 'none' });
      await selectAction(page, TITLE, action);
      await expect(getButton(page, 'Restore purchases')).toBeVisible();
      expect(await readMaps(page)).toHaveLength(1);
    });
  }

  test('Delete removes the file only after the confirmation', async ({
    page,
  }) => {
    await launchApp(page, { maps: [FAMILY_MAP], tier: 'none' });
    await selectAction(page, TITLE, 'Delete');
    await expect(page.getByText('Delete this ecomap?')).toBeVisible();
    expect(await readMaps(page)).toHaveLength(1);
    await getButton(page, 'Delete').tap();
    await expect(getMapCount(page)).toHaveText('0');
    expect(await readMaps(page)).toEqual([]);
  });

  test('a double tap on Delete does not confirm the deletion', async ({
    page,
  }) => {
    await launchApp(page, { maps: [FAMILY_MAP] });
    await getButton(page, `Actions for ${TITLE}`).tap();
    await getButton(page, 'Delete').evaluate(async menuButton => {
      menuButton.click();
      // React renders the confirmation in a microtask.
      await Promise.resolve();
      document.querySelector('[aria-label="Delete"]').click();
    });
    await getButton(page, 'Cancel').tap();
    expect(await readMaps(page)).toHaveLength(1);
  });

  for (const expectedCount of [0, 1]) {
    test(`a shared file has ${expectedCount} reviews with the switch ${
      expectedCount ? 'on' : 'at its default'
    }`, async ({ page }) => {
      await launchApp(page, {
        maps: [startReview(FAMILY_MAP, 'review', '2027-02-01')],
      });
      await page.getByTestId('map-thumbnail').waitFor();
      await selectAction(page, TITLE, 'Share file');
      if (expectedCount > 0) {
        await page
          .getByRole('switch', { name: 'Include earlier reviews' })
          .tap();
      }
      const download = page.waitForEvent('download');
      await getButton(page, 'Share').tap();
      const { reviews = [] } = await readDownloadedMap(await download);
      expect(reviews).toHaveLength(expectedCount);
    });
  }
});

test.describe('listing', () => {
  test('search finds a member, whatever the case and accents', async ({
    page,
  }) => {
    await launchApp(page, { mapCount: 4 });
    await page.getByRole('searchbox').fill('LUCIA');
    await expect(getCards(page)).toHaveText([new RegExp(TITLE)]);
  });

  test('a search without results offers to show all maps', async ({ page }) => {
    await page.setViewportSize(PHONE);
    await launchApp(page, { mapCount: 2 });
    await getButton(page, 'Search').tap();
    await page.getByRole('searchbox').fill('zzz');
    await getButton(page, 'Show all ecomaps').tap();
    await expect(getCards(page)).toHaveCount(2);
  });

  test('files changed in the file browser show on return to the app', async ({
    page,
  }) => {
    await launchApp(page, { maps: [FAMILY_MAP] });
    await page.getByTestId('map-thumbnail').waitFor();
    await runInBackground(page, async () => {
      await page.evaluate(
        path => window.preview.services.fileSystem.deletePath(path),
        `/documents/${TITLE}.ecomap`,
      );
      await writeDeviceFile(
        page,
        '/documents/Added.ecomap',
        createArchive({ ...FAMILY_MAP, title: 'Client B' }),
      );
    });
    await expect(getCards(page)).toHaveText([/Client B/]);
  });

  test('an unreadable file has a card beside the others and can be shared', async ({
    page,
  }) => {
    await launchApp(page, { maps: [FAMILY_MAP] });
    await runInBackground(page, () =>
      writeDeviceFile(page, '/documents/Broken.ecomap', CORRUPT_BYTES),
    );
    await expect(getCards(page)).toHaveCount(2);
    await getButton(page, "Open Broken, Can't be opened").tap();
    await expect(page.getByText('It is damaged')).toBeVisible();
    const download = page.waitForEvent('download');
    await getButton(page, 'Share file').tap();
    expect((await download).suggestedFilename()).toBe('Broken.ecomap');
  });

  test('a library of 500 maps mounts only the first cards', async ({
    page,
  }) => {
    await launchApp(page, { mapCount: 500 });
    await expect(getMapCount(page)).toHaveText('500');
    await page.getByTestId('map-thumbnail').first().waitFor();
    expect(await getCards(page).count()).toBeLessThan(60);
  });
});

test.describe('privacy switch', () => {
  async function launchWithHiddenDetails(page) {
    await launchApp(page, { maps: [FAMILY_MAP] });
    await page.getByRole('searchbox').fill('Alvarez');
    await page.getByTestId('map-thumbnail').waitFor();
    await getButton(page, 'Hide titles and previews').tap();
  }

  /** The markup includes accessible names and field values. */
  async function expectNoDetails(page) {
    expect(await page.content()).not.toContain('Alvarez');
    await expect(page.getByTestId('map-thumbnail')).toHaveCount(0);
  }

  test('titles and thumbnails stay hidden after a relaunch', async ({
    page,
  }) => {
    await launchWithHiddenDetails(page);
    await relaunchApp(page);
    await getCards(page, 'Ecomap 1').waitFor();
    await expectNoDetails(page);
    await getButton(page, 'Show titles and previews').tap();
    await expect(getCards(page, TITLE)).toBeVisible();
  });

  test('no dialog shows the title', async ({ page }) => {
    await launchWithHiddenDetails(page);
    for (const action of ['Rename', 'Delete']) {
      await getButton(page, 'Actions for Ecomap 1').tap();
      await getButton(page, action).waitFor();
      await expectNoDetails(page);
      await getButton(page, action).tap();
      await getButton(page, 'Cancel').waitFor();
      await expectNoDetails(page);
      await getButton(page, 'Cancel').tap();
    }
  });
});
