/** @jest-environment node */
import { createRandomMap } from '../../../dev/samples/randomMaps';
import { fixedWidthMeasurer } from '../../../dev/testing/fixedWidthMeasurer';
import {
  addTextAnnotation,
  deleteAnnotations,
} from '../../domain/edits/annotationEdits';
import { updateConnection } from '../../domain/edits/connectionEdits';
import { updateNode } from '../../domain/edits/nodeEdits';
import { buildScene, listSceneElements } from '../buildScene';

const MAP = addTextAnnotation(
  createRandomMap({ seed: 3, nodeCount: 6, strokeCount: 3 }),
  'note',
  'Call',
  { x: -900, y: -900 },
);

function buildTestScene(map) {
  return buildScene(map, fixedWidthMeasurer);
}

/** Returns the names of the layers and the ids of the elements that editedMap replaces. */
function listReplacements(editedMap) {
  const before = buildTestScene(MAP);
  const after = buildTestScene(editedMap);
  const earlierElements = listSceneElements(before);
  return {
    layers: ['connections', 'nodes', 'ink', 'notes', 'marks'].filter(
      name => before[name] !== after[name],
    ),
    ids: listSceneElements(after)
      .filter(element => !earlierElements.includes(element))
      .map(element => element.id),
  };
}

test('a change outside the diagram keeps the scene', () => {
  expect(buildTestScene({ ...MAP, title: 'Renamed' })).toBe(
    buildTestScene(MAP),
  );
});

test('a new strength replaces one connection', () => {
  const [{ id, strength }] = MAP.connections;
  const editedMap = updateConnection(MAP, id, {
    strength: strength === 'strong' ? 'tenuous' : 'strong',
  });
  expect(listReplacements(editedMap)).toEqual({
    layers: ['connections'],
    ids: [id],
  });
});

test('a new label replaces one node', () => {
  expect(listReplacements(updateNode(MAP, 'node-1', { label: 'Dad' }))).toEqual(
    {
      layers: ['nodes'],
      ids: ['node-1'],
    },
  );
});

test('a new centre label replaces the centre', () => {
  expect(listReplacements({ ...MAP, centerLabel: 'Jo' }).ids).toEqual([
    'center',
  ]);
});

test('a new note keeps the ink layer', () => {
  const editedMap = addTextAnnotation(MAP, 'second', 'Visit', { x: 0, y: 0 });
  expect(listReplacements(editedMap)).toEqual({
    layers: ['notes'],
    ids: ['second'],
  });
});

test('erasing a stroke keeps the other strokes', () => {
  expect(listReplacements(deleteAnnotations(MAP, ['stroke-0']))).toEqual({
    layers: ['ink'],
    ids: [],
  });
});

test('a connection edit reads no annotation', () => {
  const readProperty = jest.fn(Reflect.get);
  const map = {
    ...MAP,
    annotations: new Proxy(MAP.annotations, { get: readProperty }),
  };
  buildTestScene(map);
  readProperty.mockClear();
  buildTestScene(
    updateConnection(map, map.connections[0].id, { label: 'new' }),
  );
  expect(readProperty).not.toHaveBeenCalled();
});

test('the bounds include a distant note', () => {
  expect(buildTestScene(MAP).bounds).toMatchObject({
    left: -900.5,
    top: -900.5,
  });
});

test('a map with only its centre has the bounds of the centre', () => {
  const scene = buildTestScene({
    ...MAP,
    nodes: [],
    connections: [],
    annotations: [],
  });
  expect(scene.bounds).toEqual(scene.nodes[0].bounds);
});
