import { createFamilyMap } from '../dev/samples/sampleMaps';
import { findByName, parseSvg } from '../dev/testing/parseSvg';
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
import { chooseFormat, shareFile } from './support/exportSheet';
import {
  getElementPoint,
  longPressAndDrag,
  tapElement,
} from './support/pointer';

const map = createFamilyMap();

test.beforeEach(({ page }) => launchCanvas(page, map));

/** Returns the paths of a connection in the SVG export, which draws the canvas's scene. */
async function exportConnectionPaths(page, id) {
  await getButton(page, 'Export').tap();
  await chooseFormat(page, 'SVG');
  const svg = parseSvg((await shareFile(page)).bytes.toString());
  const group = svg.descendants.find(
    ({ attributes }) => attributes['data-connection-id'] === id,
  );
  return findByName(group, 'path').map(({ attributes }) =>
    attributes.d
      .split('M')
      .slice(1)
      .map(subpath => subpath.match(/-?[\d.]+/g).map(Number)),
  );
}

test('acceptance check 4: chips give a line cross-bars and one arrow at the centre, and move no system', async ({
  page,
}) => {
  await editConnection(page, 'Grandma Inés', ['Conflicted', 'Toward']);
  expect((await readSavedMap(page)).nodes).toEqual(map.nodes);

  // The line is vertical: from the centre at y = 0 to the system at y = -328.
  const [line, ...arrowheadPaths] = await exportConnectionPaths(
    page,
    'center-grandma',
  );
  const crossBars = line.filter(([, startY, , endY]) => startY === endY);
  expect(crossBars.length).toBeGreaterThanOrEqual(4);
  expect(
    arrowheadPaths.flat().map(([, y]) => (y > -164 ? 'centre' : 'system')),
  ).toEqual(['centre']);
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
