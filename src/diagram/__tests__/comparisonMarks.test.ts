/** @jest-environment node */
import { createRandomMap } from '../../../dev/samples/randomMaps';
import { createFamilyMap } from '../../../dev/samples/sampleMaps';
import { fixedWidthMeasurer } from '../../../dev/testing/fixedWidthMeasurer';
import { compareStates } from '../../domain/comparison';
import {
  addTextAnnotation,
  deleteAnnotations,
} from '../../domain/edits/annotationEdits';
import { updateConnection } from '../../domain/edits/connectionEdits';
import { addNode, deleteNode, updateNode } from '../../domain/edits/nodeEdits';
import { buildScene } from '../buildScene';
import { createChangeSample } from '../comparisonMarks';
import { containsPoint, getBoundsCenter, getDistance } from '../geometry';
import { applyAutoLayout } from '../layout/autoLayout';

const EARLIER_MAP = createFamilyMap();

function buildComparison(map, earlierMap = EARLIER_MAP) {
  return buildScene(map, fixedWidthMeasurer, compareStates(earlierMap, map));
}

function findMark(scene, id) {
  return scene.marks.find(mark => mark.id === id);
}

test('an unchanged map has no marks', () => {
  expect(buildComparison(EARLIER_MAP).marks).toEqual([]);
});

test('each change has one mark', () => {
  let map = deleteAnnotations(deleteNode(EARLIER_MAP, 'housing'), [
    'shift-note',
  ]);
  map = addNode(map, { id: 'pantry', category: 'community' });
  map = updateNode(map, 'carmen', { label: 'Carmen R.' });
  map = updateConnection(map, 'center-work', { strength: 'tenuous' });
  map = applyAutoLayout({ ...map, centerLabel: 'Alvarez' }, fixedWidthMeasurer);
  expect(
    buildComparison(map)
      .marks.map(mark => mark.id)
      .sort(),
  ).toEqual([
    'added-node-pantry',
    'changed-connection-center-work',
    'changed-node-carmen',
    'changed-node-center',
    'removed-connection-center-housing',
    'removed-node-housing',
    'removed-note-shift-note',
  ]);
});

test('a ghost keeps its label', () => {
  const scene = buildComparison(deleteNode(EARLIER_MAP, 'carmen'));
  expect(findMark(scene, 'removed-node-carmen').shapes).toContainEqual(
    expect.objectContaining({ text: 'Carmen' }),
  );
});

test('a ghost stays at its position while that is clear', () => {
  const { x, y } = EARLIER_MAP.nodes.find(node => node.id === 'housing');
  const scene = buildComparison(deleteNode(EARLIER_MAP, 'housing'));
  expect(findMark(scene, 'removed-node-housing').shapes[0]).toMatchObject({
    x,
    y,
  });
});

test.each([2, 8, 20, 50])(
  'ghosts overlap no other node after auto-layout of %d systems',
  nodeCount => {
    const earlierMap = createRandomMap({ seed: nodeCount, nodeCount });
    const removedIds = earlierMap.nodes
      .slice(0, nodeCount / 2)
      .map(node => node.id);
    const map = applyAutoLayout(
      removedIds.reduce(deleteNode, earlierMap),
      fixedWidthMeasurer,
    );
    const scene = buildComparison(map, earlierMap);
    const ghosts = removedIds.map(
      id => findMark(scene, `removed-node-${id}`).shapes[0],
    );
    const overlappingGhosts = ghosts.filter(ghost =>
      [...scene.nodes, ...ghosts].some(
        other =>
          other !== ghost &&
          getDistance(ghost, other) < ghost.radius + other.radius,
      ),
    );
    expect(overlappingGhosts).toEqual([]);
  },
);

test('a removed note moves off the note that replaced it', () => {
  const [note] = EARLIER_MAP.annotations;
  const map = addTextAnnotation(
    deleteAnnotations(EARLIER_MAP, [note.id]),
    'new',
    note.text,
    note,
  );
  const scene = buildComparison(map);
  const ghostCenter = getBoundsCenter(
    findMark(scene, `removed-note-${note.id}`).bounds,
  );
  expect(containsPoint(scene.notes[0].bounds, ghostCenter, 30)).toBe(false);
});

test('the scene bounds include a ghost beyond the diagram', () => {
  const earlierMap = addTextAnnotation(EARLIER_MAP, 'far', 'Call', {
    x: -900,
    y: 0,
  });
  expect(buildComparison(EARLIER_MAP, earlierMap).bounds.left).toBeLessThan(
    -900,
  );
});

test('the kinds of change differ in outline pattern, plate and glyph', () => {
  const samples = ['added', 'changed', 'removed'].map(createChangeSample);
  const countDistinct = getFeature => new Set(samples.map(getFeature)).size;
  expect(countDistinct(([outline]) => String(outline.dash))).toBe(3);
  expect(countDistinct(([, plate]) => plate.data)).toBe(3);
  expect(countDistinct(([, , glyph]) => glyph.data)).toBe(3);
});
