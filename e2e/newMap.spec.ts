import {
  expect,
  getButton,
  launchApp,
  PHONE,
  readMaps,
  test,
} from './support/app';
import { getCards, getMapCount, setDiskFull } from './support/library';

async function submitNewMap(page, name) {
  await page.getByLabel('Name or initials').fill(name);
  await getButton(page, 'Create').tap();
  await getButton(page, 'Zoom to fit').waitFor();
}

test.describe('new ecomap', () => {
  test('acceptance check 2: a new person map opens and then has a card', async ({
    page,
  }) => {
    await launchApp(page);
    await getButton(page, 'Create your first ecomap').tap();
    await submitNewMap(page, 'Client A');
    expect(await readMaps(page)).toMatchObject([
      { centerType: 'person', centerLabel: 'Client A' },
    ]);
    await expect(
      page.getByRole('button', { name: 'Client A, centre' }),
    ).toBeVisible();
    await getButton(page, 'Back').tap();
    await expect(getCards(page, 'Client A')).toBeVisible();
    await expect(page.getByTestId('map-thumbnail')).toBeVisible();
    await expect(getMapCount(page)).toHaveText('1');
  });

  test('a family map keeps its trimmed name and members', async ({ page }) => {
    await launchApp(page);
    await getButton(page, 'Create your first ecomap').tap();
    await page.getByRole('radio', { name: 'Family' }).tap();
    await page.getByLabel('Family name').fill(' Okafor family ');
    await getButton(page, 'Add a member').tap();
    await page.getByRole('textbox', { name: 'Member 1' }).fill('Ada, 34');
    await getButton(page, 'Add a member').tap();
    await getButton(page, 'Create').tap();
    await getButton(page, 'Zoom to fit').waitFor();
    expect(await readMaps(page)).toMatchObject([
      { centerLabel: 'Okafor family', centerMembers: ['Ada, 34'] },
    ]);
  });

  test('a blank name disables Create and shows the error', async ({ page }) => {
    await launchApp(page);
    await getButton(page, 'Create your first ecomap').tap();
    await page.getByLabel('Name or initials').fill('   ');
    await expect(page.getByText('Enter a name or initials.')).toBeVisible();
    await expect(getButton(page, 'Create')).toBeDisabled();
  });

  test('a double tap on Create creates one map', async ({ page }) => {
    await launchApp(page);
    await getButton(page, 'Create your first ecomap').tap();
    await page.getByLabel('Name or initials').fill('Client A');
    await expect(getButton(page, 'Create')).toBeEnabled();
    // Both clicks arrive before React can render the busy state.
    await getButton(page, 'Create').evaluate(button => {
      button.click();
      button.click();
    });
    await getButton(page, 'Back').tap();
    await expect(getMapCount(page)).toHaveText('1');
  });

  test('a failed creation keeps the form for a retry', async ({ page }) => {
    await launchApp(page);
    await getButton(page, 'Create your first ecomap').tap();
    await page.getByLabel('Name or initials').fill('Client A');
    await setDiskFull(page, true);
    await getButton(page, 'Create').tap();
    await expect(page.getByText("Couldn't create the ecomap")).toBeVisible();
    await setDiskFull(page, false);
    await getButton(page, 'Create').tap();
    await getButton(page, 'Zoom to fit').waitFor();
    expect(await readMaps(page)).toMatchObject([{ title: 'Client A' }]);
  });
});

test.describe('templates', () => {
  test('a free template gives positioned systems and no connections', async ({
    page,
  }) => {
    await launchApp(page);
    await getButton(page, 'Eight systems template').tap();
    await submitNewMap(page, 'Client A');
    const [map] = await readMaps(page);
    expect(new Set(map.nodes.map(({ x, y }) => `${x},${y}`)).size).toBe(8);
    expect(map.connections).toEqual([]);
  });

  test('a locked template opens the Paywall', async ({ page }) => {
    await launchApp(page);
    await getButton(page, 'Child welfare template, needs Unlimited').tap();
    await expect(getButton(page, 'Restore purchases')).toBeVisible();
  });

  test('a phone with many maps reaches a premium template from the bottom bar', async ({
    page,
  }) => {
    await page.setViewportSize(PHONE);
    await launchApp(page, { tier: 'unlimited', mapCount: 20 });
    await getButton(page, 'Templates').tap();
    await page.getByRole('dialog').getByText('Hospital discharge').tap();
    await submitNewMap(page, 'Patient B');
    expect(await readMaps(page)).toContainEqual(
      expect.objectContaining({ templateId: 'hospital-discharge' }),
    );
  });
});
