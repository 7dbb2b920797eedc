import { createFamilyMap } from '../dev/samples/sampleMaps';
import {
  expect,
  getButton,
  launchCanvas,
  openMap,
  readMaps,
  readSavedMap,
  relaunchApp,
  setForeground,
  test,
} from './support/app';
import { editConnection, findById, getChip, getField } from './support/canvas';
import { setDiskFull } from './support/library';
import { getElement, tapElement } from './support/pointer';

const map = createFamilyMap();

async function readStoredStrength(page) {
  const [storedMap] = await readMaps(page);
  return (
    storedMap && findById(storedMap.connections, 'center-grandma').strength
  );
}

/** Holds the autosave timer, as if the app were killed before it fires. */
async function pauseTimers(page) {
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60000);
}

test.beforeEach(({ page }) => launchCanvas(page, map));

test('acceptance check 9: an edit survives a kill 100 ms later', async ({
  page,
}) => {
  await tapElement(page, 'Connection: Grandma Inés');
  // A kill sends no background event, but a reload would.
  await page.evaluate(() =>
    window.addEventListener(
      'visibilitychange',
      event => event.stopImmediatePropagation(),
      true,
    ),
  );
  await getChip(page, 'Tenuous').tap();
  await page.waitForTimeout(100);
  await relaunchApp(page);
  await openMap(page, map.title);
  await expect(
    getElement(page, 'Connection: Grandma Inés'),
  ).toHaveAccessibleName(/tenuous/i);
});

test('text that is still being typed is saved when the app leaves the foreground', async ({
  page,
}) => {
  await tapElement(page, 'Carmen');
  await pauseTimers(page);
  await getField(page, 'Notes').fill('Half a sent');
  await setForeground(page, false);
  await expect
    .poll(
      async () =>
        findById((await readMaps(page))[0]?.nodes ?? [], 'carmen')?.notes,
    )
    .toBe('Half a sent');
});

test('a failed save shows the toast and does not say "Saved"', async ({
  page,
}) => {
  await setDiskFull(page, true);
  await tapElement(page, 'Connection: Grandma Inés');
  await getChip(page, 'Tenuous').tap();
  await expect(page.getByRole('alert')).toHaveText(
    "Couldn't save — free up space",
  );
  await expect(page.getByText('Not saved')).toBeVisible();
});

test('a failed save is retried after the user leaves the Canvas', async ({
  page,
}) => {
  await setDiskFull(page, true);
  await editConnection(page, 'Grandma Inés', ['Tenuous']);
  await page.getByText('Not saved').waitFor();
  await getButton(page, 'Back').tap();
  await page.getByRole('heading', { name: 'My ecomaps' }).waitFor();
  await setDiskFull(page, false);
  await expect
    .poll(() => readStoredStrength(page), { timeout: 60000 })
    .toBe('tenuous');
});

test('tapping the title edits the case details', async ({ page }) => {
  await page.getByRole('button', { name: /^Case details/ }).tap();
  const values = {
    Title: 'Alvarez, intake',
    'Case reference': 'CF-2041',
    Author: 'J. Okafor',
    Day: '4',
    Month: '1',
    Year: '2027',
  };
  for (const [name, value] of Object.entries(values)) {
    await getField(page, name).fill(value);
  }
  expect(await readSavedMap(page)).toMatchObject({
    title: 'Alvarez, intake',
    caseReference: 'CF-2041',
    author: 'J. Okafor',
    assessmentDate: '2027-01-04',
  });
});

test('an invalid assessment date leaves no half-typed date in the map', async ({
  page,
}) => {
  await page.getByRole('button', { name: /^Case details/ }).tap();
  const values = { Year: '2027', Month: '1', Day: '31' };
  for (const [name, value] of Object.entries(values)) {
    await getField(page, name).fill(value);
  }
  expect((await readSavedMap(page)).assessmentDate).toBe('2027-01-31');

  await getField(page, 'Month').fill('2');

  expect((await readSavedMap(page)).assessmentDate).toBeUndefined();
});

test('a render error shows the recovery screen after the pending edit is saved', async ({
  page,
}) => {
  await tapElement(page, 'Connection: Grandma Inés');
  await getChip(page, 'Tenuous').tap();
  await page.evaluate(() => {
    window.preview.services.screenReader.focusView = () => {
      throw new Error('Simulated failure');
    };
  });
  await page.getByRole('button', { name: /^Case details/ }).tap();
  await page.getByText('Something went wrong').waitFor();
  expect(await readStoredStrength(page)).toBe('tenuous');
});
