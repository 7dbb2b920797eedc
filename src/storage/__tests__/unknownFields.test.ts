/** @jest-environment node */
import { createFamilyMap } from '../../../dev/samples/sampleMaps';
import {
  LOCAL_PATH,
  logEdit,
  setNotes,
} from '../../../dev/testing/storageScenarios';
import { launchDevice, zipMap } from '../../../dev/testing/TestDevice';
import { addInkStroke } from '../../domain/edits/annotationEdits';
import { deleteNode } from '../../domain/edits/nodeEdits';
import { startReview } from '../../domain/edits/reviewEdits';

beforeEach(() => jest.useFakeTimers());

/** Returns a map with a review and a stroke, in which every object has an unknown field. */
function createExtendedMap() {
  const map = addInkStroke(createFamilyMap(), {
    id: 'ink',
    points: [{ x: 0, y: 0, p: 1 }],
    strokeWidth: 2,
    color: '#000000',
  });
  return JSON.parse(
    JSON.stringify(startReview(map, 'first', '2027-03-01')),
    (_name, value) =>
      value !== null && typeof value === 'object' && !Array.isArray(value)
        ? { ...value, extra: { tags: ['a', null] } }
        : value,
  );
}

test('unknown fields at every level survive an edit, a review, an undo and a log replay', async () => {
  const device = await launchDevice();
  const importedMap = createExtendedMap();
  const key = await device.importBytes(zipMap(importedMap));
  const session = await device.library.openMap(key);
  const editMap = map =>
    startReview(setNotes(map, 'edited'), 'second', '2027-06-01');
  const editedMap = editMap(session.initialMap);
  await logEdit(session, editedMap);
  await logEdit(session, deleteNode(editedMap, 'carmen'));
  await logEdit(session, editedMap);
  expect((await device.relaunch()).readMapFile(LOCAL_PATH)).toEqual({
    ...editMap(importedMap),
    updatedAt: expect.any(String),
  });
});
