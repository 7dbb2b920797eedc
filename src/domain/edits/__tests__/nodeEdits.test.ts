/** @jest-environment node */
import { createRandomMap } from '../../../../dev/samples/randomMaps';
import { createFamilyMap } from '../../../../dev/samples/sampleMaps';
import { addTextAnnotation } from '../annotationEdits';
import { EditError } from '../EditError';
import {
  addNode,
  deleteNode,
  moveNode,
  setNodeCategory,
  updateNode,
} from '../nodeEdits';

const map = createFamilyMap();
const annotatedMap = addTextAnnotation(map, 'beside', 'Has a key', {
  x: 70,
  y: -340,
  anchorNodeId: 'grandma',
});

function findById(entities, id) {
  return entities.find(entity => entity.id === id);
}

test('a new system takes its label and colour from its category', () => {
  expect(
    addNode(map, { id: 'new', category: 'healthcare' }).nodes.at(-1),
  ).toMatchObject({ label: 'Healthcare', color: '#0F9483' });
});

test('a new system has no connection', () => {
  expect(addNode(map, { id: 'new', category: 'family' }).connections).toBe(
    map.connections,
  );
});

test('a custom system needs a name', () => {
  expect(() =>
    addNode(map, { id: 'new', category: 'custom', customName: ' ' }),
  ).toThrow(/customName/);
});

test('the 51st system is refused', () => {
  const fullMap = createRandomMap({ seed: 1, nodeCount: 50 });
  expect(() => addNode(fullMap, { id: 'new', category: 'family' })).toThrow(
    new EditError('nodeCount'),
  );
});

test('a label of 41 characters is refused', () => {
  expect(() => updateNode(map, 'carmen', { label: 'W'.repeat(41) })).toThrow(
    /label/,
  );
});

test('an update that changes nothing returns the same map', () => {
  expect(updateNode(map, 'carmen', { label: 'Carmen' })).toBe(map);
});

test('an update keeps unknown fields', () => {
  const extendedMap = {
    ...map,
    nodes: map.nodes.map(node => ({ ...node, extra: 1 })),
  };
  expect(
    updateNode(extendedMap, 'grandma', { label: 'Nana' }).nodes[0].extra,
  ).toBe(1);
});

describe('a new custom name', () => {
  function renameCustomNode(label) {
    const node = { id: 'new', category: 'custom', customName: 'Court', label };
    return updateNode(addNode(map, node), 'new', {
      customName: 'Probation',
    }).nodes.at(-1);
  }

  test('replaces a label that repeats the old one', () => {
    expect(renameCustomNode('Court').label).toBe('Probation');
  });

  test('leaves a chosen label', () => {
    expect(renameCustomNode('Ms Okafor').label).toBe('Ms Okafor');
  });
});

test('a default label and colour follow a new category', () => {
  const result = setNodeCategory(
    addNode(map, { id: 'new', category: 'family' }),
    'new',
    'friends',
  );
  expect(result.nodes.at(-1)).toMatchObject({
    label: 'Friends',
    color: '#B97F00',
  });
});

test('a chosen label and colour survive a new category', () => {
  const result = setNodeCategory(
    updateNode(map, 'carmen', { color: '#123456' }),
    'carmen',
    'custom',
  );
  expect(findById(result.nodes, 'carmen')).toMatchObject({
    label: 'Carmen',
    color: '#123456',
  });
});

test('moving a system pins it', () => {
  expect(moveNode(map, 'grandma', { x: 10, y: -400 }).nodes[0]).toMatchObject({
    x: 10,
    y: -400,
    pinned: true,
  });
});

test('a position past the coordinate limit is clamped', () => {
  expect(moveNode(map, 'grandma', { x: 1e9, y: 0 }).nodes[0].x).toBe(100000);
});

test('an anchored annotation moves with its system', () => {
  const result = moveNode(annotatedMap, 'grandma', { x: 100, y: -428 });
  expect(findById(result.annotations, 'beside')).toMatchObject({
    x: 170,
    y: -440,
  });
});

test('a free annotation stays when a system moves', () => {
  expect(moveNode(map, 'grandma', { x: 100, y: -428 }).annotations).toBe(
    map.annotations,
  );
});

test('deleting a system deletes its connections', () => {
  const remainingConnections = deleteNode(map, 'carmen').connections;
  const deletedIds = map.connections
    .filter(connection => !remainingConnections.includes(connection))
    .map(({ id }) => id);
  expect(deletedIds).toEqual(['center-carmen', 'carmen-parish']);
});

test('deleting a system deletes its anchored annotations', () => {
  expect(deleteNode(annotatedMap, 'grandma').annotations).toEqual(
    map.annotations,
  );
});
