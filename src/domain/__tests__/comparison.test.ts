/** @jest-environment node */
import { createFamilyMap } from '../../../dev/samples/sampleMaps';
import { compareStates } from '../comparison';
import { setAnnotationText } from '../edits/annotationEdits';
import {
  addConnection,
  deleteConnection,
  updateConnection,
} from '../edits/connectionEdits';
import { updateCenter } from '../edits/mapEdits';
import { addNode, deleteNode, moveNode, updateNode } from '../edits/nodeEdits';

const map = createFamilyMap();

function describeChanges(current) {
  return compareStates(map, current).changes.map(change => change.description);
}

test.each([
  [
    'a new strength',
    updateConnection(map, 'center-housing', { strength: 'tenuous' }),
    ['Housing office: stressful → tenuous'],
  ],
  [
    'a new direction',
    updateConnection(map, 'center-carmen', { direction: 'away' }),
    ['Carmen: energy flows both ways → energy flows toward Carmen'],
  ],
  [
    'a new frequency between systems',
    updateConnection(map, 'carmen-parish', { frequency: 'rare' }),
    ['Carmen and St Anne’s parish: weekly contact → rare contact'],
  ],
  [
    'an added system',
    addNode(map, { id: 'new', category: 'community', label: 'Food bank' }),
    ['Food bank: system added'],
  ],
  [
    'a removed system with its connection',
    deleteNode(map, 'football'),
    ['Football club: system removed', 'Football club: connection removed'],
  ],
  [
    'a new label',
    updateNode(map, 'carmen', { label: 'Carmen R.' }),
    ['Carmen R.: label “Carmen” → “Carmen R.”'],
  ],
  [
    'a member who left',
    updateCenter(map, { centerMembers: ['Rosa, 41', 'Lucía, 8'] }),
    ['Alvarez family: Mateo, 14 removed'],
  ],
  [
    'a second member with the same text',
    updateCenter(map, { centerMembers: [...map.centerMembers, 'Lucía, 8'] }),
    ['Alvarez family: Lucía, 8 added'],
  ],
  [
    'an edited note',
    setAnnotationText(map, 'shift-note', 'On days now.'),
    ['Note “On days now.”: was “Rosa wants day shifts before September.”'],
  ],
])('describes %s', (_name, current, expected) => {
  expect(describeChanges(current)).toEqual(expected);
});

test('a moved system is no change', () => {
  expect(describeChanges(moveNode(map, 'carmen', { x: 500, y: 500 }))).toEqual(
    [],
  );
});

test('a connection drawn again from its other end is no change', () => {
  const current = addConnection(deleteConnection(map, 'center-football'), {
    id: 'again',
    fromId: 'football',
    toId: 'center',
    direction: 'toward',
  });
  expect(describeChanges(current)).toEqual([]);
});
