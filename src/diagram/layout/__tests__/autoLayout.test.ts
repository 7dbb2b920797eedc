/** @jest-environment node */
import {
  createRandomMap,
  pinRandomly,
} from '../../../../dev/samples/randomMaps';
import { createFamilyMap } from '../../../../dev/samples/sampleMaps';
import { fixedWidthMeasurer as measurer } from '../../../../dev/testing/fixedWidthMeasurer';
import { countCrossings } from '../../../../dev/testing/readability';
import { CATEGORIES, type Category, type Ecomap } from '../../../domain/ecomap';
import { addConnection } from '../../../domain/edits/connectionEdits';
import { addNode, moveNode, updateNode } from '../../../domain/edits/nodeEdits';
import { buildScene } from '../../buildScene';
import { getDistance, getPolarAngle, ORIGIN } from '../../geometry';
import { getCenterRadius } from '../../nodes/centerElement';
import { applyAutoLayout, arrangeMap } from '../autoLayout';
import { getNodeRadius } from '../nodeRadius';

const emptyMap = createRandomMap({ seed: 1, nodeCount: 0 });

function addSystems(map: Ecomap, systems: Record<string, Category>) {
  return Object.entries(systems).reduce(
    (result, [id, category]) =>
      applyAutoLayout(addNode(result, { id, category }), measurer),
    map,
  );
}

function createFamilyRing(ids: string) {
  return addSystems(
    emptyMap,
    Object.fromEntries([...ids].map(id => [id, 'family'])),
  );
}

function connectPairs(map: Ecomap, pairs: string[]) {
  return pairs.reduce(
    (result, id) => addConnection(result, { id, fromId: id[0], toId: id[1] }),
    map,
  );
}

function listClockwise(map: Ecomap) {
  return [...map.nodes].sort((a, b) => getPolarAngle(a) - getPolarAngle(b));
}

const listClockwiseIds = (map: Ecomap) =>
  listClockwise(map).map(({ id }) => id);
const getNode = (map: Ecomap, id: string) =>
  map.nodes.find(node => node.id === id)!;

describe('getNodeRadius', () => {
  test.each([
    [0, 60],
    [1, 60],
    [20, 60],
    [50, 45],
  ])('%i systems have the radius %i', (nodeCount, expected) => {
    expect(getNodeRadius(nodeCount)).toBe(expected);
  });
});

describe('applyAutoLayout', () => {
  test('spaces four systems on a ring of 220 + 12n, clockwise from the top', () => {
    expect(createFamilyRing('abcd').nodes).toMatchObject([
      { x: 0, y: -268 },
      { x: 268, y: 0 },
      { x: 0, y: 268 },
      { x: -268, y: 0 },
    ]);
  });

  test('orders systems by category, and a new one last in its category', () => {
    const map = addSystems(emptyMap, {
      club: 'recreation',
      mum: 'family',
      doctor: 'healthcare',
      dad: 'family',
      aunt: 'family',
    });
    expect(listClockwiseIds(map)).toEqual([
      'mum',
      'dad',
      'aunt',
      'doctor',
      'club',
    ]);
  });

  test('keeps the order that Arrange chose when a system is added', () => {
    const original = createRandomMap({
      seed: 2,
      nodeCount: 30,
      systemConnectionCount: 20,
    });
    const arranged = arrangeMap(original, measurer);
    const extended = addSystems(arranged, { added: 'friends' });
    expect(listClockwiseIds(arranged)).not.toEqual(listClockwiseIds(original));
    expect(listClockwiseIds(extended).filter(id => id !== 'added')).toEqual(
      listClockwiseIds(arranged),
    );
  });

  test('leaves a pinned system in position and out of the ring', () => {
    const map = moveNode(createFamilyRing('abc'), 'b', { x: 700, y: 10 });
    expect(applyAutoLayout(map, measurer).nodes).toMatchObject([
      { x: 0, y: -244 },
      { x: 700, y: 10 },
      { x: 0, y: 244 },
    ]);
  });

  test('returns an unpinned system to the ring', () => {
    const map = createFamilyRing('abc');
    const moved = moveNode(map, 'b', { x: 700, y: 10 });
    const unpinned = updateNode(moved, 'b', { pinned: false });
    expect(applyAutoLayout(unpinned, measurer).nodes).toEqual(map.nodes);
  });

  test('nudges a system outward until it is clear of a pinned one', () => {
    const map = moveNode(createFamilyRing('ab'), 'b', { x: 0, y: -240 });
    expect(getNode(applyAutoLayout(map, measurer), 'a')).toMatchObject({
      x: 0,
      y: -372,
    });
  });

  test('grows the whole ring around a large centre', () => {
    const map: Ecomap = {
      ...createFamilyRing('abc'),
      centerType: 'family',
      centerMembers: Array(12).fill('A household member with a very long name'),
    };
    const gaps = applyAutoLayout(map, measurer).nodes.map(node =>
      Math.round(
        getDistance(ORIGIN, node) - getCenterRadius(map, measurer) - 60,
      ),
    );
    expect(gaps).toEqual([60, 60, 60]);
  });

  test('moves an anchored annotation with its system', () => {
    const family = createFamilyMap();
    const map = {
      ...family,
      annotations: [{ ...family.annotations[0], anchorNodeId: 'father' }],
    };
    const result = addSystems(map, { aunt: 'family' });
    const getOffset = (state: Ecomap) =>
      state.annotations[0].x - getNode(state, 'father').x;
    expect(getNode(result, 'father').x).not.toBe(getNode(map, 'father').x);
    expect(getOffset(result)).toBeCloseTo(getOffset(map));
  });

  test('returns the map itself if nothing moves', () => {
    const map = createFamilyMap();
    expect(applyAutoLayout(map, measurer)).toBe(map);
  });
});

describe('arrangeMap', () => {
  test('removes a crossing within a category', () => {
    const map = connectPairs(createFamilyRing('abcd'), ['ac', 'bd']);
    expect(countCrossings(buildScene(map, measurer))).toBe(1);
    expect(
      countCrossings(buildScene(arrangeMap(map, measurer), measurer)),
    ).toBe(0);
  });

  test('moves a system toward the pinned system that it is connected to', () => {
    const map = moveNode(connectPairs(createFamilyRing('abcde'), ['ae']), 'e', {
      x: -100,
      y: 700,
    });
    expect(getNode(arrangeMap(map, measurer), 'a').y).toBeGreaterThanOrEqual(0);
  });

  test('keeps the category order', () => {
    const map = createRandomMap({
      seed: 3,
      nodeCount: 50,
      systemConnectionCount: 20,
    });
    const indices = listClockwise(arrangeMap(map, measurer)).map(node =>
      CATEGORIES.indexOf(node.category),
    );
    expect(indices).toEqual([...indices].sort());
  });

  test('keeps the order of systems without system-to-system connections', () => {
    const map = createRandomMap({ seed: 4, nodeCount: 20 });
    expect(arrangeMap(map, measurer)).toBe(map);
  });

  test.each([0, 1, 5, 20])(
    'changes nothing the second time, with %i pinned systems',
    pinnedCount => {
      for (let seed = 1; seed <= 20; seed++) {
        const map = pinRandomly(
          createRandomMap({ seed, nodeCount: 20, systemConnectionCount: 20 }),
          { seed, pinnedCount, extent: 600 },
        );
        const arranged = arrangeMap(map, measurer);
        expect(arrangeMap(arranged, measurer)).toBe(arranged);
      }
    },
  );
});
