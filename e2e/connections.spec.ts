import { createFamilyMap } from '../dev/samples/sampleMaps';
import {
  expect,
  getButton,
  launchCanvas,
  readSavedMap,
  test,
} from './support/app';
import {
  editConnection,
  findById,
  getChip,
  getEditor,
  getField,
} from './support/canvas';
import {
  getElementPoint,
  longPressAndDrag,
  tapElement,
} from './support/pointer';

const map = createFamilyMap();

test.beforeEach(({ page }) => launchCanvas(page, map));

test('acceptance check 4: chips restyle a connection and move no system', async ({
  page,
}) => {
  await editConnection(page, 'Grandma Inés', ['Conflicted', 'Toward']);
  const savedMap = await readSavedMap(page);
  expect(findById(savedMap.connections, 'center-grandma')).toMatchObject({
    strength: 'conflicted',
    direction: 'toward',
  });
  expect(savedMap.nodes).toEqual(map.nodes);
});

test('acceptance check 5: a duplicate connection selects the existing one', async ({
  page,
}) => {
  await longPressAndDrag(
    page,
    await getElementPoint(page, 'Children’s father'),
    await getElementPoint(page, 'Alvarez family'),
  );
  await expect(page.getByRole('alert')).toContainText('already connected');
  await expect(getEditor(page).getByRole('heading')).toHaveText(
    'Children’s father',
  );
  await expect(getChip(page, 'Conflicted')).toBeChecked();
  expect((await readSavedMap(page)).connections).toEqual(map.connections);
});

test('two systems connect from the list, without a drag', async ({ page }) => {
  await tapElement(page, 'Asthma clinic');
  await getButton(page, 'Connect to another system').tap();
  await getButton(page, 'Connect to Mateo’s school').tap();
  expect((await readSavedMap(page)).connections.at(-1)).toMatchObject({
    fromId: 'clinic',
    toId: 'school',
  });
});

test('two systems connect by a tap on the second one', async ({ page }) => {
  await tapElement(page, 'Asthma clinic');
  await getButton(page, 'Connect to another system').tap();
  await tapElement(page, 'Housing office');
  expect((await readSavedMap(page)).connections.at(-1)).toMatchObject({
    fromId: 'clinic',
    toId: 'housing',
  });
});

test('between two systems the direction chips name them', async ({ page }) => {
  await editConnection(page, 'Carmen and St Anne’s parish', [
    'To St Anne’s parish',
  ]);
  expect(
    findById((await readSavedMap(page)).connections, 'carmen-parish').direction,
  ).toBe('away');
});

test('the chip bar sets a line label', async ({ page }) => {
  await tapElement(page, 'Connection: Football club');
  await getField(page, 'Line label').fill('Saturdays');
  expect(
    findById((await readSavedMap(page)).connections, 'center-football').label,
  ).toBe('Saturdays');
});

test('the chip bar deletes a connection', async ({ page }) => {
  await tapElement(page, 'Connection: Football club');
  await getButton(page, 'Delete connection').tap();
  expect((await readSavedMap(page)).connections).toEqual(
    map.connections.filter(({ id }) => id !== 'center-football'),
  );
});
