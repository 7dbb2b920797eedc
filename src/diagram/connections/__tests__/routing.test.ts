/** @jest-environment node */
import {
  createRandomMap,
  pinRandomly,
} from '../../../../dev/samples/randomMaps';
import { createFamilyMap } from '../../../../dev/samples/sampleMaps';
import { fixedWidthMeasurer as measurer } from '../../../../dev/testing/fixedWidthMeasurer';
import {
  countCrossings,
  findLinesThroughNodes,
} from '../../../../dev/testing/readability';
import type { Ecomap, Point } from '../../../domain/ecomap';
import { addConnection } from '../../../domain/edits/connectionEdits';
import { moveNode } from '../../../domain/edits/nodeEdits';
import { buildScene } from '../../buildScene';
import { getDirection, getDistance, ORIGIN } from '../../geometry';
import { createPolyline } from '../polyline';

function getRoute(map: Ecomap, id: string) {
  return buildScene(map, measurer).connections.find(
    connection => connection.id === id,
  )!.route;
}

function createRingMap(nodeCount: number, pairs: number[][]) {
  return pairs.reduce(
    (map, [from, to]) =>
      addConnection(map, {
        id: `${from}-${to}`,
        fromId: `node-${from}`,
        toId: `node-${to}`,
      }),
    createRandomMap({ seed: 1, nodeCount }),
  );
}

/** In degrees. */
function getMaxTurn(route: Point[]) {
  const turns = route.slice(2).map((point, index) => {
    const a = getDirection(route[index], route[index + 1]);
    const b = getDirection(route[index + 1], point);
    return Math.abs(Math.atan2(a.x * b.y - a.y * b.x, a.x * b.x + a.y * b.y));
  });
  return (Math.max(0, ...turns) * 180) / Math.PI;
}

test('a spoke is straight and stops 5 pt short of both circles', () => {
  const map = createRingMap(1, []);
  const centerRadius = buildScene(map, measurer).nodes[0].radius;
  expect(getRoute(map, 'center-node-0')).toEqual([
    { x: 0, y: -centerRadius - 5 },
    { x: 0, y: -232 + 65 },
  ]);
});

test.each([
  [1, 4],
  [4, 1],
])('the route from system %i to system %i starts at the first', (from, to) => {
  const map = createRingMap(12, [[from, to]]);
  const [start] = getRoute(map, `${from}-${to}`);
  expect(getDistance(start, map.nodes[from])).toBeCloseTo(65);
});

test('neighbours with room between them are joined directly', () => {
  const route = getRoute(createFamilyMap(), 'grandma-father');
  expect(createPolyline(route).length).toBeLessThan(100);
});

test('a curve between distant systems stays outside the ring', () => {
  const route = getRoute(createRingMap(12, [[10, 3]]), '10-3');
  expect(
    Math.min(...route.map(point => getDistance(ORIGIN, point))),
  ).toBeGreaterThan(364);
});

test.each([8, 14, 20, 50])(
  'nested curves on a ring of %i do not cross',
  nodeCount => {
    const last = nodeCount - 1;
    const pairs = [
      [0, 1],
      [0, 2],
      [0, 3],
      [1, 2],
      [last, 3],
      [last, 0],
      [3, 5],
      [3, 4],
    ];
    expect(
      countCrossings(buildScene(createRingMap(nodeCount, pairs), measurer)),
    ).toBe(0);
  },
);

test.each([8, 20, 50])('curves on a ring of %i have no corner', nodeCount => {
  const map = createRandomMap({
    seed: 2,
    nodeCount,
    systemConnectionCount: 20,
  });
  const turns = buildScene(map, measurer).connections.map(({ route }) =>
    getMaxTurn(route),
  );
  expect(Math.max(...turns)).toBeLessThan(15);
});

test.each([
  ['a spoke', { x: 0, y: -180 }],
  ['a curve outside the ring', { x: 0, y: 470 }],
])('%s bends around a pinned system', (_name, position) => {
  const map = moveNode(createFamilyMap(), 'housing', position);
  expect(findLinesThroughNodes(buildScene(map, measurer))).toEqual([]);
});

test('a line between touching systems is long enough to show its pattern', () => {
  const map = moveNode(createFamilyMap(), 'father', { x: 120, y: -328 });
  expect(
    createPolyline(getRoute(map, 'grandma-father')).length,
  ).toBeGreaterThan(48);
});

describe.each([
  ['all on the centre', 0],
  ['overlapping', 100],
  ['scattered', 900],
  ['at the coordinate limit', 100_000],
])('with systems %s', (_name, extent) => {
  test.each([
    [1, 1],
    [12, 30],
    [50, 1275],
  ])(
    '%i systems and %i connections give finite shapes',
    (nodeCount, connectionCount) => {
      const map = createRandomMap({
        seed: 3,
        nodeCount,
        systemConnectionCount: connectionCount - nodeCount,
        labelProbability: 0.3,
      });
      const { connections } = buildScene(
        pinRandomly(map, { seed: 3, pinnedCount: nodeCount, extent }),
        measurer,
      );
      // JSON writes a non-finite number as null.
      const invalidIds = connections
        .filter(connection =>
          /NaN|Infinity|null/.test(JSON.stringify(connection)),
        )
        .map(({ id }) => id);
      expect(connections).toHaveLength(connectionCount);
      expect(invalidIds).toEqual([]);
    },
  );
});
