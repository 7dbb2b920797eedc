import { createSampleLibrary } from '../../dev/samples/sampleLibrary';
import { getButton, launchApp } from '../support/app';
import { resumeAfterDays } from '../support/billing';
import { getChip, getField } from '../support/canvas';
import {
  CORRUPT_BYTES,
  createArchive,
  getCards,
  runInBackground,
  setDiskFull,
  writeDeviceFile,
} from '../support/library';
import { createReviewedMap, LONG_TEXT } from './longTextMap';
import { activateButtons, activateControl, closeDialog } from './screenReader';

async function tourEmptyLibrary(driver) {
  const { page } = driver;
  await launchApp(page, { tier: 'trial' });
  await activateButtons(page, 'Create your first ecomap');
  await driver.visitState('new-map-keyboard', { hasKeyboard: true });
  await getField(page, 'Name or initials').fill(LONG_TEXT.centerLabel);
  await activateControl(getChip(page, 'Family'));
  await activateButtons(page, 'Add a member', 'Add a member');
  await getField(page, 'Member 2').fill(LONG_TEXT.centerLabel);
  await driver.visitState('new-map-family-keyboard', { hasKeyboard: true });
  await setDiskFull(page, true);
  await activateButtons(page, 'Create');
  await page.getByRole('alert').waitFor();
  await driver.visitState('new-map-failed');
  await page.keyboard.press('Escape');
  await driver.visitState('new-map-discard');
  await closeDialog(page, 'Discard');
  await setDiskFull(page, false);
  await driver.visitState('library-empty');

  await runInBackground(page, () =>
    page.evaluate(() => {
      window.preview.services.fileSystem.listDirectory = () =>
        Promise.reject(new Error('Simulated failure'));
    }),
  );
  await page.getByText("Couldn't load your ecomaps").waitFor();
  await driver.visitState('library-failed');
}

async function launchFullLibrary(page) {
  const maps = [
    createReviewedMap(),
    ...createSampleLibrary(4, Date.now() - 7200000),
  ];
  await launchApp(page, { tier: 'standard', maps });
  await runInBackground(page, async () => {
    await writeDeviceFile(page, '/documents/Damaged.ecomap', CORRUPT_BYTES);
    await writeDeviceFile(
      page,
      '/documents/Alvarez family (conflict).ecomap',
      createArchive(maps[1]),
    );
  });
  await getCards(page, 'Damaged').waitFor();
  await getCards(page, LONG_TEXT.title).waitFor();
}

async function tourLibraryDialogs(driver) {
  const { page } = driver;
  const actionsName = `Actions for ${LONG_TEXT.title}`;
  await launchFullLibrary(page);
  await activateButtons(page, actionsName);
  await driver.visitState('map-actions');
  await activateButtons(page, 'Rename');
  await driver.visitState('rename-keyboard', { hasKeyboard: true });
  await closeDialog(page, 'Cancel');
  await activateButtons(page, actionsName, 'Share file');
  await driver.visitState('share-file');
  await closeDialog(page, 'Cancel');
  await activateButtons(page, actionsName, 'Delete');
  await driver.visitState('delete-map');
  await closeDialog(page, 'Cancel');
  await activateControl(getCards(page, 'Damaged'));
  await driver.visitState('unreadable-file');
  await closeDialog(page, 'Close');
  await page.evaluate(() =>
    window.preview.services.incomingFiles.receiveFile({
      kind: 'tooLarge',
      name: 'Case archive.ecomap',
    }),
  );
  await getButton(page, 'OK').waitFor();
  await driver.visitState('import-failed');
  await closeDialog(page, 'OK');
  await activateButtons(page, 'Templates');
  await driver.visitState('templates-locked');
}

async function tourLibrary(driver) {
  const { page } = driver;
  await launchFullLibrary(page);
  await driver.visitState('library');
  await activateButtons(page, 'Hide titles and previews');
  await driver.visitState('library-hidden');
  await activateButtons(page, 'Show titles and previews');
  await page.evaluate(() => window.preview.services.billing.expireTier());
  await resumeAfterDays(page, 1);
  await page.getByText(/^Read-only/).waitFor();
  await driver.visitState('library-read-only');
  if (!(await page.getByRole('searchbox').isVisible())) {
    await activateButtons(page, 'Search');
  }
  await page.getByRole('searchbox').fill('No such name');
  await driver.visitState('search-empty-keyboard', { hasKeyboard: true });
}

async function tourLoading(driver) {
  const { page } = driver;
  // The preview publishes its services just before the app's first render.
  await page.addInitScript(() => {
    Object.defineProperty(window, 'preview', {
      configurable: true,
      set(value) {
        value.services.fileSystem.listDirectory = () => new Promise(() => {});
        Object.defineProperty(window, 'preview', { value });
      },
    });
  });
  await launchApp(page);
  await page.getByText('Loading your ecomaps…').waitFor();
  await driver.visitState('library-loading');
}

export const LIBRARY_TOURS = {
  'empty library': tourEmptyLibrary,
  'library dialogs': tourLibraryDialogs,
  'library grid': tourLibrary,
  'library loading': tourLoading,
};
