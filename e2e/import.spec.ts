import { createFamilyMap } from '../dev/samples/sampleMaps';
import {
  expect,
  getButton,
  launchApp,
  launchCanvas,
  readMaps,
  test,
} from './support/app';
import {
  CORRUPT_BYTES,
  createArchive,
  getCards,
  getMapCount,
  listDeviceFiles,
  writeDeviceFile,
} from './support/library';

const FAMILY_MAP = createFamilyMap();
const RECEIVED_BYTES = createArchive({ ...FAMILY_MAP, title: 'Referral' });
const INCOMING_DIRECTORY = '/cache/incoming';

async function pickFile(page, name, bytes) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Import').tap();
  await (
    await fileChooser
  ).setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(bytes),
  });
}

function receiveFile(page, file) {
  return page.evaluate(
    incomingFile =>
      window.preview.services.incomingFiles.receiveFile(incomingFile),
    file,
  );
}

async function receiveCopy(page, bytes) {
  const path = `${INCOMING_DIRECTORY}/copy`;
  await writeDeviceFile(page, path, bytes);
  await receiveFile(page, { kind: 'copy', path, name: 'Referral.ecomap' });
}

async function expectCanvas(page, title) {
  await expect(page.getByRole('heading', { name: 'My ecomaps' })).toBeHidden();
  await expect(
    page.getByText(title, { exact: true }).filter({ visible: true }),
  ).toBeVisible();
  await expect(getButton(page, 'Zoom to fit')).toBeVisible();
}

async function expectRefusal(page, cause) {
  await expect(page.getByRole('dialog')).toContainText(
    `This file can't be opened${cause}`,
  );
}

function expectNoIncomingCopies(page) {
  return expect
    .poll(() => listDeviceFiles(page, INCOMING_DIRECTORY))
    .toEqual([]);
}

test.describe('from the picker', () => {
  test('acceptance check 10: Import opens the Paywall on Standard', async ({
    page,
  }) => {
    await launchApp(page, { tier: 'standard' });
    await getButton(page, 'Import').tap();
    await expect(getButton(page, 'Restore purchases')).toBeVisible();
  });

  test('acceptance check 10: a valid file adds the map on Unlimited', async ({
    page,
  }) => {
    await launchApp(page, { tier: 'unlimited' });
    await pickFile(page, 'Referral.ecomap', RECEIVED_BYTES);
    await expectCanvas(page, 'Referral');
    await getButton(page, 'Back').tap();
    await expect(getCards(page, 'Referral')).toBeVisible();
    await expect(getMapCount(page)).toHaveText('1');
  });

  test('acceptance check 10: a corrupt file shows the error and creates nothing', async ({
    page,
  }) => {
    await launchApp(page, { tier: 'unlimited' });
    await pickFile(page, 'Referral.ecomap', CORRUPT_BYTES);
    await expectRefusal(page, 'It is damaged');
    expect(await readMaps(page)).toEqual([]);
    await expectNoIncomingCopies(page);
  });

  test('a picker failure is shown', async ({ page }) => {
    await launchApp(page, { tier: 'unlimited' });
    await page.evaluate(() => {
      window.preview.services.filePicker.pickFile = () =>
        Promise.reject(new Error('keepLocalCopy failed'));
    });
    await getButton(page, 'Import').tap();
    await expectRefusal(page, "Kithmap couldn't read it");
  });
});

test.describe('from another app', () => {
  test('a file queued before launch is imported and opened', async ({
    page,
  }) => {
    // The preview assigns window.preview just before it renders the app.
    await page.addInitScript(
      bytes => {
        Object.defineProperty(window, 'preview', {
          set({ services }) {
            const path = '/cache/incoming/copy';
            services.fileSystem.writeBytes(path, new Uint8Array(bytes));
            services.incomingFiles.receiveFile({
              kind: 'copy',
              path,
              name: 'Referral.ecomap',
            });
          },
        });
      },
      [...RECEIVED_BYTES],
    );
    await page.goto('/?tier=unlimited');
    await getButton(page, 'Zoom to fit').waitFor({ timeout: 90000 });
    await expectCanvas(page, 'Referral');
  });

  test('a file replaces the open Canvas, and Back leads to the Library', async ({
    page,
  }) => {
    await launchCanvas(page, FAMILY_MAP, { tier: 'unlimited' });
    await receiveCopy(page, RECEIVED_BYTES);
    await expectCanvas(page, 'Referral');
    await getButton(page, 'Back').tap();
    await expect(getCards(page)).toHaveCount(2);
  });

  test('a corrupt file shows the error while another screen is on top', async ({
    page,
  }) => {
    await launchCanvas(page, FAMILY_MAP, { tier: 'unlimited' });
    await receiveCopy(page, CORRUPT_BYTES);
    await expectRefusal(page, 'It is damaged');
  });

  test("the app's own file opens without a plan and is not imported", async ({
    page,
  }) => {
    await launchApp(page, { maps: [FAMILY_MAP], tier: 'none' });
    await receiveFile(page, {
      kind: 'library',
      name: `${FAMILY_MAP.title}.ecomap`,
    });
    await expectCanvas(page, FAMILY_MAP.title);
    expect(await readMaps(page)).toHaveLength(1);
  });

  test('a gated file is imported after an upgrade', async ({ page }) => {
    await launchCanvas(page, FAMILY_MAP, { tier: 'standard' });
    await receiveCopy(page, RECEIVED_BYTES);
    await page.getByRole('button', { name: /Unlimited$/ }).tap();
    await expectCanvas(page, 'Referral');
  });

  test('a gated file is deleted if the user leaves the Paywall', async ({
    page,
  }) => {
    await launchApp(page, { tier: 'standard' });
    await receiveCopy(page, RECEIVED_BYTES);
    await getButton(page, 'Back').tap();
    await expect(page.getByText('Nothing was imported')).toBeVisible();
    await expectNoIncomingCopies(page);
    expect(await readMaps(page)).toEqual([]);
  });

  test('a file waits until an open form is closed', async ({ page }) => {
    await launchApp(page, { tier: 'unlimited' });
    await getButton(page, 'Create your first ecomap').tap();
    await receiveCopy(page, RECEIVED_BYTES);
    await page.getByLabel('Name or initials').pressSequentially('Client A');
    expect(await readMaps(page)).toEqual([]);
    await getButton(page, 'Cancel').tap();
    await expectCanvas(page, 'Referral');
  });
});
