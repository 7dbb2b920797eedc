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
  deleteConnectedSystem,
  editConnection,
  getContent,
  getField,
} from './support/canvas';
import {
  dragTouch,
  getElementPoint,
  offsetBy,
  tapElement,
} from './support/pointer';

const map = createFamilyMap();

const ACTIONS = {
  'adding a system': page => addSystem(page, 'Community'),
  'a long drag': async page => {
    const point = await getElementPoint(page, 'Football club');
    await dragTouch(page, point, offsetBy(point, -200, 400));
  },
  'typing a label': async page => {
    await tapElement(page, 'Carmen');
    await getField(page, 'Label').pressSequentially('Dear ');
  },
  'deleting a connected system': page => deleteConnectedSystem(page, 'Carmen'),
};

test.beforeEach(({ page }) => launchCanvas(page, map));

for (const [name, performAction] of Object.entries(ACTIONS)) {
  test(`one undo restores the map after ${name}`, async ({ page }) => {
    await performAction(page);
    await getButton(page, 'Undo').tap();
    await expect(getButton(page, 'Undo')).toBeDisabled();
    expect(getContent(await readSavedMap(page))).toEqual(getContent(map));
  });
}

test('tapping the selected chip adds no step', async ({ page }) => {
  await editConnection(page, 'Grandma Inés', ['Strong', 'Mutual', 'Daily']);
  await expect(getButton(page, 'Undo')).toBeDisabled();
});

test('redo repeats an undone edit', async ({ page }) => {
  await addSystem(page, 'Community');
  await getButton(page, 'Undo').tap();
  await getButton(page, 'Redo').tap();
  expect((await readSavedMap(page)).nodes).toHaveLength(10);
});

test('undo resets the field that is being typed in', async ({ page }) => {
  await ACTIONS['typing a label'](page);
  await getButton(page, 'Undo').tap();
  await expect(getField(page, 'Label')).toHaveValue('Carmen');
});
