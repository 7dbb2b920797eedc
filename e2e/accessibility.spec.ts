import AxeBuilder from '@axe-core/playwright';
import { createFamilyMap } from '../dev/samples/sampleMaps';
import { sizes } from '../src/constants/theme';
import {
  expect,
  getButton,
  launchApp,
  launchCanvas,
  readSavedMap,
  test,
} from './support/app';
import { getChip, getField } from './support/canvas';
import { setDiskFull } from './support/library';
import { getElement, getElementBox } from './support/pointer';
import {
  activateButtons,
  activateControl,
  closeDialog,
} from './tours/screenReader';
import { TourDriver, WINDOWS } from './tours/TourDriver';
import { TOURS } from './tours/tours';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
const CONTROL_SELECTOR =
  '[role=button], [role=radio], [role=switch], input, textarea';
const TOUR_TIMEOUT_MS = 360000;

async function listAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(WCAG_TAGS)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html}`),
  );
}

function listSmallControls(page) {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls, minLength) =>
        controls
          .filter(
            ({ offsetWidth, offsetHeight }) =>
              Math.min(offsetWidth, offsetHeight) < minLength,
          )
          .map(control => control.ariaLabel ?? control.textContent),
      sizes.TOUCH_TARGET,
    );
}

test.describe('each state passes axe and has 44 pt controls', () => {
  // A fading dialog would be measured at a lower contrast.
  test.use({ contextOptions: { reducedMotion: 'reduce' } });
  const windows = { tablet: WINDOWS.tablet, splitView: WINDOWS.splitView };

  for (const [tourName, runTour] of Object.entries(TOURS)) {
    test(tourName, async ({ page }) => {
      test.setTimeout(TOUR_TIMEOUT_MS);
      async function checkState({ stateName, windowName }) {
        const message = `${stateName} in ${windowName}`;
        expect.soft(await listAxeViolations(page), message).toEqual([]);
        expect.soft(await listSmallControls(page), message).toEqual([]);
      }
      await runTour(new TourDriver(page, windows, checkState));
    });
  }
});

test('a screen-reader user builds and exports a map without a pointer', async ({
  page,
}) => {
  await launchApp(page);
  await activateButtons(page, 'Create your first ecomap');
  await getField(page, 'Name or initials').fill('Client A');
  await closeDialog(page, 'Create');
  for (const [category, label] of [
    ['Family', 'Mum'],
    ['Healthcare', 'Clinic'],
  ]) {
    await activateButtons(page, 'Add');
    await closeDialog(page, category);
    await getField(page, 'Label').fill(label);
  }
  await activateControl(getChip(page, 'Stressful'));
  await activateControl(getChip(page, 'Monthly'));
  await activateControl(getElement(page, 'Mum'));
  await activateButtons(page, 'Connect to another system', 'Connect to Clinic');
  await activateControl(getChip(page, 'Tenuous'));
  await activateButtons(page, 'Text');
  await activateControl(getElement(page, 'Mum'));
  await getField(page, 'Note text').fill('Visits on Sundays');
  await activateButtons(page, 'Close');

  expect(await readSavedMap(page)).toMatchObject({
    nodes: [{ label: 'Mum' }, { label: 'Clinic' }],
    connections: [
      { strength: 'stressful', frequency: 'monthly' },
      { strength: 'tenuous' },
    ],
    annotations: [{ text: 'Visits on Sundays' }],
  });
  const download = page.waitForEvent('download');
  await activateButtons(page, 'Export', 'Share PDF');
  expect((await download).suggestedFilename()).toBe('Client A.pdf');
});

for (const buttonName of ['Add', 'Export']) {
  test(`the focus stays in the dialog that ${buttonName} opens`, async ({
    page,
  }) => {
    await launchCanvas(page, createFamilyMap());
    await activateButtons(page, buttonName);
    const dialog = page.getByRole('dialog');
    const controlCount = await dialog.locator(CONTROL_SELECTOR).count();
    for (let index = 0; index <= controlCount + 1; index++) {
      await page.keyboard.press('Tab');
      await expect(dialog.locator(':focus')).toHaveCount(1);
    }
  });
}

test('"Not saved" comes with an alert', async ({ page }) => {
  await launchCanvas(page, createFamilyMap());
  await setDiskFull(page, true);
  await activateControl(getElement(page, 'Carmen'));
  await activateButtons(page, 'Pin in place');

  await expect(page.getByRole('alert')).toContainText("Couldn't save");
  await expect(getButton(page, /^Case details.*Not saved$/)).toBeVisible();
});

test.describe('with Reduce Motion', () => {
  test.use({ contextOptions: { reducedMotion: 'reduce' } });

  test('the export sheet appears without sliding', async ({ page }) => {
    await launchCanvas(page, createFamilyMap());
    await page.evaluate(() => {
      window.visibleTops = new Set();
      function recordTop() {
        const button = document.querySelector('[aria-label="Close export"]');
        const top = button?.getBoundingClientRect().top;
        if (top > 0 && top < innerHeight) {
          window.visibleTops.add(Math.round(top));
        }
        requestAnimationFrame(recordTop);
      }
      recordTop();
    });
    await activateButtons(page, 'Export');
    await getButton(page, 'Share PDF').tap({ trial: true });

    expect(await page.evaluate(() => window.visibleTops.size)).toBe(1);
  });
});

// The preview's Escape key is Android's back button.
test.describe('dismissing a form', () => {
  test.beforeEach(async ({ page }) => {
    await launchApp(page);
    await activateButtons(page, 'Create your first ecomap');
    await expect(getField(page, 'Name or initials')).toBeFocused();
  });

  test('closes it when nothing is typed', async ({ page }) => {
    await page.touchscreen.tap(10, 10);

    await expect(page.getByRole('dialog')).toBeHidden();
  });

  test('keeps typed text after Keep editing', async ({ page }) => {
    await getField(page, 'Name or initials').fill('Client A');
    await page.keyboard.press('Escape');
    await getButton(page, 'Keep editing').tap();

    await expect(getField(page, 'Name or initials')).toHaveValue('Client A');
  });

  test('closes it after Discard', async ({ page }) => {
    await getField(page, 'Name or initials').fill('Client A');
    await page.keyboard.press('Escape');
    await getButton(page, 'Discard').tap();

    await expect(page.getByRole('dialog')).toBeHidden();
  });
});

test('a map that is wholly in view stays clear of the tools after a rotation', async ({
  page,
}) => {
  await launchCanvas(page, createFamilyMap());
  await page.setViewportSize(WINDOWS.tabletPortrait.size);

  const { x } = await getElementBox(page, 'Housing office');
  const railBox = await page.getByRole('toolbar').boundingBox();
  expect(x).toBeGreaterThan(railBox.x + railBox.width);
});
