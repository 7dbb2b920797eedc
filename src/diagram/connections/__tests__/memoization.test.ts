/** @jest-environment node */
import { createFamilyMap } from '../../../../dev/samples/sampleMaps';
import { fixedWidthMeasurer as measurer } from '../../../../dev/testing/fixedWidthMeasurer';
import type { Ecomap } from '../../../domain/ecomap';
import {
  updateConnection,
  type ConnectionChanges,
} from '../../../domain/edits/connectionEdits';
import { moveNode, updateNode } from '../../../domain/edits/nodeEdits';
import { buildScene } from '../../buildScene';

const SPOKE_ID = 'center-grandma';
const familyMap = createFamilyMap();

function getSpokeRoute(map: Ecomap) {
  return buildScene(map, measurer).connections.find(
    ({ id }) => id === SPOKE_ID,
  )!.route;
}

function listChangedIds(editedMap: Ecomap) {
  const before = buildScene(familyMap, measurer).connections;
  return buildScene(editedMap, measurer)
    .connections.filter(element => !before.includes(element))
    .map(({ id }) => id);
}

test.each<ConnectionChanges>([
  { strength: 'conflicted' },
  { direction: 'none' },
  { frequency: 'rare' },
  { label: 'school run' },
])('%j replaces one element and routes nothing again', changes => {
  const editedMap = updateConnection(familyMap, SPOKE_ID, changes);
  expect(listChangedIds(editedMap)).toEqual([SPOKE_ID]);
  expect(getSpokeRoute(editedMap)).toBe(getSpokeRoute(familyMap));
});

test('renaming a system replaces no element', () => {
  expect(
    listChangedIds(updateNode(familyMap, 'work', { label: 'Day shift' })),
  ).toEqual([]);
});

test('moving a system replaces its spoke and no other', () => {
  const changedIds = listChangedIds(
    moveNode(familyMap, 'work', { x: 400, y: -50 }),
  );
  expect(changedIds.filter(id => id.startsWith('center'))).toEqual([
    'center-work',
  ]);
});

test('a chip tap after undoing a move replaces one element', () => {
  buildScene(familyMap, measurer);
  const movedMap = moveNode(familyMap, 'father', { x: 400, y: -400 });
  buildScene(
    updateConnection(movedMap, SPOKE_ID, { frequency: 'rare' }),
    measurer,
  );
  const editedMap = updateConnection(familyMap, SPOKE_ID, {
    direction: 'none',
  });
  expect(listChangedIds(editedMap)).toEqual([SPOKE_ID]);
});
