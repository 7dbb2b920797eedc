import { createRandomMap } from '../dev/samples/randomMaps';
import { createFamilyMap } from '../dev/samples/sampleMaps';
import { createEcomap } from '../src/domain/createEcomap';
import {
  expect,
  getButton,
  launchCanvas,
  PHONE,
  readSavedMap,
  TABLET,
  test,
} from './support/app';
import {
  addSystem,
  closeEditor,
  findById,
  getChip,
  getEditor,
  getField,
} from './support/canvas';
import {
  dragTouch,
  getElementBox,
  getElementPoint,
  offsetBy,
  tapElement,
} from './support/pointer';

const emptyMap = createEcomap(
  { centerType: 'person', centerLabel: 'Client A', centerMembers: [] },
  Date.now(),
);

test('acceptance check 3: adding a fourth system spaces all four evenly on the ring', async ({
  page,
}) => {
  await launchCanvas(page, emptyMap);
  for (const categoryName of ['Family', 'Recreation', 'Friends']) {
    await addSystem(page, categoryName);
  }
  await addSystem(page, 'Healthcare');
  const { nodes } = await readSavedMap(page);
  expect(
    Object.fromEntries(nodes.map(({ label, x, y }) => [label, [x, y]])),
  ).toEqual({
    Family: [0, -268],
    Friends: [268, 0],
    Healthcare: [0, 268],
    Recreation: [-268, 0],
  });
});

test('acceptance check 6: a custom system needs a name', async ({ page }) => {
  await launchCanvas(page, emptyMap);
  await getButton(page, 'Add').tap();
  await getButton(page, 'Custom…').tap();
  await expect(getButton(page, 'Save')).toBeDisabled();
  await getField(page, 'Name').fill('Probation Officer');
  await getButton(page, 'Save').tap();
  await getField(page, 'Label').waitFor();
  expect((await readSavedMap(page)).nodes).toMatchObject([
    {
      category: 'custom',
      customName: 'Probation Officer',
      label: 'Probation Officer',
    },
  ]);
});

test('an empty map says how to start', async ({ page }) => {
  await launchCanvas(page, emptyMap);
  await expect(page.getByText(/^Tap Add/)).toBeVisible();
});

test('a system with its strength takes three taps', async ({ page }) => {
  await launchCanvas(page, emptyMap);
  await getButton(page, 'Add').tap();
  await getButton(page, 'Friends').tap();
  await getChip(page, 'Tenuous').tap();
  expect((await readSavedMap(page)).connections).toMatchObject([
    { fromId: 'center', strength: 'tenuous' },
  ]);
});

test('the 51st system is refused with a message', async ({ page }) => {
  await launchCanvas(page, createRandomMap({ seed: 1, nodeCount: 50 }));
  await getButton(page, 'Add').tap();
  await expect(page.getByRole('alert')).toContainText('up to 50 systems');
});

test('the editor changes a label, category, colour and notes', async ({
  page,
}) => {
  await launchCanvas(page, createFamilyMap());
  await tapElement(page, 'Carmen');
  await getField(page, 'Label').fill('Carmen next door');
  await getChip(page, 'Community').tap();
  await getChip(page, 'Pink').tap();
  await getField(page, 'Notes').fill('Has a spare key.');
  expect(findById((await readSavedMap(page)).nodes, 'carmen')).toMatchObject({
    label: 'Carmen next door',
    category: 'community',
    color: '#D6409F',
    notes: 'Has a spare key.',
  });
});

test('an emptied label keeps its earlier text', async ({ page }) => {
  await launchCanvas(page, createFamilyMap());
  await tapElement(page, 'Carmen');
  await getField(page, 'Label').fill('C');
  await getField(page, 'Label').fill('');
  await expect(page.getByRole('alert')).toHaveText(
    'Enter a label for this system.',
  );
  expect(findById((await readSavedMap(page)).nodes, 'carmen').label).toBe(
    'Carmen',
  );
});

test('a label stops at its limit and shows the count', async ({ page }) => {
  await launchCanvas(page, createFamilyMap());
  await tapElement(page, 'Carmen');
  await getField(page, 'Label').fill('W'.repeat(45));
  await expect(page.getByText('40/40')).toBeVisible();
});

test('unpinning returns a dragged system to the ring', async ({ page }) => {
  const map = createFamilyMap();
  await launchCanvas(page, map);
  const point = await getElementPoint(page, 'Football club');
  await dragTouch(page, point, offsetBy(point, -120, -20));
  await tapElement(page, 'Football club');
  await getButton(page, 'Unpin').tap();
  expect((await readSavedMap(page)).nodes).toEqual(map.nodes);
});

test('a connected system stays when its deletion is cancelled', async ({
  page,
}) => {
  await launchCanvas(page, createFamilyMap());
  await tapElement(page, 'Carmen');
  await getButton(page, 'Delete system').tap();
  await expect(page.getByRole('dialog')).toContainText('its 2 connections');
  await getButton(page, 'Cancel').tap();
  expect((await readSavedMap(page)).nodes).toHaveLength(9);
});

test('the centre editor changes the type, label and members', async ({
  page,
}) => {
  await launchCanvas(page, emptyMap);
  await tapElement(page, 'Client A');
  await getChip(page, 'Family').tap();
  await getField(page, 'Name or initials').fill('A family');
  await getButton(page, 'Add a member').tap();
  await getField(page, 'Member 1').fill('Ada, 9');
  expect(await readSavedMap(page)).toMatchObject({
    centerType: 'family',
    centerLabel: 'A family',
    centerMembers: ['Ada, 9'],
  });
});

for (const [name, viewport] of Object.entries({
  tablet: TABLET,
  phone: PHONE,
})) {
  test.describe(`on a ${name}`, () => {
    test.use({ viewport });

    test('a new system is in view beside its editor', async ({ page }) => {
      await launchCanvas(page, {
        ...createFamilyMap(),
        viewport: { x: 3000, y: 0, zoom: 2 },
      });
      await addSystem(page, 'Community');
      const node = await getElementBox(page, 'Community');
      const editor = await getEditor(page).boundingBox();
      const freeArea =
        name === 'phone'
          ? { width: viewport.width, height: editor.y }
          : { width: editor.x, height: viewport.height };
      expect(
        Math.min(
          node.x,
          node.y,
          freeArea.width - node.x - node.width,
          freeArea.height - node.y - node.height,
        ),
      ).toBeGreaterThanOrEqual(0);
    });

    test('the keyboard covers neither the focused field nor its system', async ({
      page,
    }) => {
      const keyboardHeight = 340;
      await launchCanvas(page, createFamilyMap());
      await tapElement(page, 'Asthma clinic');
      await getField(page, 'Notes').focus();
      await page.evaluate(
        height => window.preview.services.softKeyboard.height.setValue(height),
        keyboardHeight,
      );
      const node = await getElementBox(page, 'Asthma clinic');
      const field = await getField(page, 'Notes').boundingBox();
      await expect(getField(page, 'Notes')).toBeInViewport({ ratio: 0.99 });
      expect(
        Math.max(node.y + node.height, field.y + field.height),
      ).toBeLessThanOrEqual(viewport.height - keyboardHeight);
    });
  });
}

test('the keyboard moves no system', async ({ page }) => {
  const map = createFamilyMap();
  await launchCanvas(page, map);
  await tapElement(page, 'Asthma clinic');
  await page.evaluate(() =>
    window.preview.services.softKeyboard.height.setValue(340),
  );
  await closeEditor(page);
  expect((await readSavedMap(page)).nodes).toEqual(map.nodes);
});
