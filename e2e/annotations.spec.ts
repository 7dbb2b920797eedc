import { createRandomMap } from '../dev/samples/randomMaps';
import { createFamilyMap } from '../dev/samples/sampleMaps';
import {
  expect,
  getButton,
  launchCanvas,
  readSavedMap,
  test,
} from './support/app';
import {
  addSystem,
  closeEditor,
  findById,
  getChip,
  getField,
} from './support/canvas';
import {
  dragTouch,
  getElementPoint,
  tapAt,
  tapElement,
} from './support/pointer';

const EMPTY_POINT = { x: 200, y: 640 };
const NOTE_NAME = 'Note: Rosa wants day shifts before September';
const map = createFamilyMap();

test('the text tool adds a note where it is tapped', async ({ page }) => {
  await launchCanvas(page, map);
  await getButton(page, 'Text').tap();
  await tapAt(page, EMPTY_POINT);
  await getField(page, 'Note text').fill('Ask about transport');
  const note = (await readSavedMap(page)).annotations.at(-1);
  expect([note.text, Math.sign(note.x), Math.sign(note.y)]).toEqual([
    'Ask about transport',
    -1,
    1,
  ]);
});

test('a note that is left empty is not kept', async ({ page }) => {
  await launchCanvas(page, map);
  await getButton(page, 'Text').tap();
  await tapAt(page, EMPTY_POINT);
  await closeEditor(page);
  await expect(getButton(page, 'Undo')).toBeDisabled();
});

test('a tapped note can be edited', async ({ page }) => {
  await launchCanvas(page, map);
  await tapElement(page, NOTE_NAME);
  await getField(page, 'Note text').fill('On day shifts now.');
  expect((await readSavedMap(page)).annotations).toMatchObject([
    { text: 'On day shifts now.' },
  ]);
});

test('a note that is dragged, cleared and retyped stays where it was dragged', async ({
  page,
}) => {
  await launchCanvas(page, map);
  await tapElement(page, NOTE_NAME);
  await dragTouch(page, await getElementPoint(page, NOTE_NAME), EMPTY_POINT);
  await expect(getButton(page, 'Undo')).toBeEnabled();
  const [{ x, y }] = (await readSavedMap(page)).annotations;
  await getField(page, 'Note text').fill('');
  await getField(page, 'Note text').fill('Retyped');
  expect((await readSavedMap(page)).annotations).toMatchObject([
    { text: 'Retyped', x, y },
  ]);
});

test('a tapped note can be deleted', async ({ page }) => {
  await launchCanvas(page, map);
  await tapElement(page, NOTE_NAME);
  await getButton(page, 'Delete note').tap();
  expect((await readSavedMap(page)).annotations).toEqual([]);
});

test('a note beside a system moves with it in auto-layout', async ({
  page,
}) => {
  function getNoteOffset({ nodes, annotations }) {
    const node = findById(nodes, 'clinic');
    return [
      Math.round(annotations.at(-1).x - node.x),
      Math.round(annotations.at(-1).y - node.y),
    ];
  }
  await launchCanvas(page, map);
  await getButton(page, 'Text').tap();
  await tapElement(page, 'Asthma clinic');
  await getField(page, 'Note text').fill('Review in March');
  const expectedOffset = getNoteOffset(await readSavedMap(page));
  await addSystem(page, 'Community');
  expect(getNoteOffset(await readSavedMap(page))).toEqual(expectedOffset);
});

test('the pen uses the chosen colour and width', async ({ page }) => {
  await launchCanvas(page, map);
  await getButton(page, 'Pen').tap();
  await getChip(page, 'Red').tap();
  await getChip(page, 'Broad').tap();
  await dragTouch(page, EMPTY_POINT, { x: 300, y: 700 });
  await expect(getButton(page, 'Undo')).toBeEnabled();
  expect((await readSavedMap(page)).annotations.at(-1)).toMatchObject({
    kind: 'ink',
    color: '#C93434',
    strokeWidth: 8,
  });
});

test('a stroke past the ink limit is refused with a message', async ({
  page,
}) => {
  await launchCanvas(
    page,
    createRandomMap({
      seed: 1,
      nodeCount: 3,
      strokeCount: 50,
      strokePointCount: 5000,
    }),
  );
  await getButton(page, 'Pen').tap();
  await dragTouch(page, EMPTY_POINT, { x: 300, y: 700 });
  await expect(page.getByRole('alert')).toContainText(
    'no room for more drawing',
  );
});
