/** @jest-environment node */
import {
  createRandomMap,
  pinRandomly,
} from '../../../../dev/samples/randomMaps';
import { fixedWidthMeasurer as measurer } from '../../../../dev/testing/fixedWidthMeasurer';
import {
  countCrossings,
  countStraightCrossings,
  findBadgeOverlaps,
  findLabelOverlaps,
  findLinesThroughNodes,
  findNodeOverlaps,
  getTextOutline,
} from '../../../../dev/testing/readability';
import type { Ecomap } from '../../../domain/ecomap';
import { buildScene } from '../../buildScene';
import { getBoundsSize, getDistance, unionBounds } from '../../geometry';
import type { Scene } from '../../scene';
import { applyAutoLayout, arrangeMap } from '../autoLayout';
import { getRingRadius } from '../nodeRadius';

const NODE_COUNTS = Array.from({ length: 50 }, (_, index) => index + 1);
const VARIANTS = [
  { systemConnectionCount: 20, labelProbability: 0.3 },
  { systemConnectionCount: 20, spokeProbability: 0.5 },
  { systemConnectionCount: 6, labelProbability: 1 },
];

/** Returns the violations in all scenes, each prefixed with its map's id, which names the seed. */
function listViolations(
  scenes: { id: string; scene: Scene }[],
  findViolations: (scene: Scene) => string[],
) {
  return scenes.flatMap(({ id, scene }) =>
    findViolations(scene).map(violation => `${id}: ${violation}`),
  );
}

function createScenes(maps: Ecomap[]) {
  return maps.map(map => ({ id: map.id, scene: buildScene(map, measurer) }));
}

function findTextOutsideNodes({ nodes }: Scene) {
  return nodes
    .filter(node =>
      node.shapes
        .filter(shape => shape.kind === 'text')
        .flatMap(getTextOutline)
        .some(point => getDistance(point, node) > node.radius),
    )
    .map(({ id }) => `the text of ${id} is outside its circle`);
}

describe.each([
  ['applyAutoLayout', applyAutoLayout],
  ['arrangeMap', arrangeMap],
])('after %s, at 1 to 50 systems', (_name, layOut) => {
  const scenes = createScenes(
    NODE_COUNTS.flatMap(nodeCount =>
      VARIANTS.map((variant, index) =>
        layOut(
          createRandomMap({
            seed: 100 * nodeCount + index,
            nodeCount,
            ...variant,
          }),
          measurer,
        ),
      ),
    ),
  );

  test.each([
    ['no nodes overlap', findNodeOverlaps],
    ['no line touches a node', findLinesThroughNodes],
    ['no badge is on a node or a badge', findBadgeOverlaps],
    ['no line label is on a node or a badge', findLabelOverlaps],
    ['no text is outside its circle', findTextOutsideNodes],
  ])('%s', (_rule, findViolations) => {
    expect(listViolations(scenes, findViolations)).toEqual([]);
  });
});

describe('with one system pinned anywhere off the centre', () => {
  const maps = NODE_COUNTS.flatMap(nodeCount =>
    [1, 2, 3].map(index => {
      const seed = 100 * nodeCount + index;
      const map = createRandomMap({
        seed,
        nodeCount,
        systemConnectionCount: Math.ceil(0.4 * nodeCount),
      });
      return pinRandomly(map, {
        seed,
        pinnedCount: 1,
        extent: 1.2 * getRingRadius(nodeCount),
      });
    }),
  ).filter(({ nodes: [pinned] }) => Math.hypot(pinned.x, pinned.y) > 150);
  const scenes = createScenes(maps.map(map => arrangeMap(map, measurer)));

  test.each([
    ['no nodes overlap', findNodeOverlaps],
    [
      'no line passes through a node',
      (scene: Scene) => findLinesThroughNodes(scene, 2),
    ],
    ['no badge is on a node or a badge', findBadgeOverlaps],
  ])('%s', (_rule, findViolations) => {
    expect(listViolations(scenes, findViolations)).toEqual([]);
  });
});

describe('over sets of twelve maps with 8, 12, 20 and 50 systems', () => {
  const SET_COUNT = 5;
  const maps = [
    [8, 3],
    [12, 6],
    [20, 10],
    [50, 20],
  ].flatMap(([nodeCount, systemConnectionCount]) =>
    Array.from({ length: 3 * SET_COUNT }, (_, index) =>
      createRandomMap({
        seed: 1000 * nodeCount + index,
        nodeCount,
        systemConnectionCount,
      }),
    ),
  );
  const arrangedScenes = maps.map(map =>
    buildScene(arrangeMap(map, measurer), measurer),
  );
  const sumCounts = (counts: number[]) => counts.reduce((a, b) => a + b);

  test('Arrange leaves at most 13% of the crossings that straight lines give', () => {
    const straightCount = sumCounts(
      maps.map(map => countStraightCrossings(buildScene(map, measurer))),
    );
    const crossingCount = sumCounts(arrangedScenes.map(countCrossings));
    expect(crossingCount / straightCount).toBeLessThanOrEqual(0.13);
  });

  test('curves widen a map by less than half', () => {
    const ratios = arrangedScenes.map(
      ({ bounds, nodes }) =>
        getBoundsSize(bounds).width /
        getBoundsSize(unionBounds(nodes.map(node => node.bounds))).width,
    );
    expect(Math.max(...ratios)).toBeLessThan(1.5);
  });
});
