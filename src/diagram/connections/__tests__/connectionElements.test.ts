/** @jest-environment node */
import { createRandomMap } from '../../../../dev/samples/randomMaps';
import { createFamilyMap } from '../../../../dev/samples/sampleMaps';
import { fixedWidthMeasurer as measurer } from '../../../../dev/testing/fixedWidthMeasurer';
import {
  findLabelOverlaps,
  getBadge,
  getTextOutline,
  listLabelLines,
} from '../../../../dev/testing/readability';
import {
  DIRECTIONS,
  FREQUENCIES,
  STRENGTHS,
  type Ecomap,
  type Point,
} from '../../../domain/ecomap';
import {
  updateConnection,
  type ConnectionChanges,
} from '../../../domain/edits/connectionEdits';
import { moveNode } from '../../../domain/edits/nodeEdits';
import { buildScene } from '../../buildScene';
import {
  containsPoint,
  getDistance,
  getPolylineDistance,
} from '../../geometry';
import type { ConnectionElement, PathShape, Shape } from '../../scene';
import {
  createDirectionSample,
  createFrequencySample,
  createStrengthSample,
  SAMPLE_HEIGHT,
  SAMPLE_WIDTH,
} from '../samples';

/** A vertical spoke. */
const SPOKE_ID = 'center-grandma';
const familyMap = createFamilyMap();
/** Its SPOKE_ID is as short as a straight line gets. */
const shortSpokeMap = moveNode(familyMap, 'grandma', {
  x: 0,
  y: -buildScene(familyMap, measurer).nodes[0].radius - 120,
});

function getElement(map: Ecomap, changes: ConnectionChanges, id = SPOKE_ID) {
  const { connections } = buildScene(
    updateConnection(map, id, changes),
    measurer,
  );
  return connections.find(connection => connection.id === id)!;
}

function parseSubpaths({ data }: PathShape): Point[][] {
  return data
    .split('M')
    .slice(1)
    .map(subpath =>
      subpath.split('L').map(pair => {
        const [x, y] = pair.split(' ').map(parseFloat);
        return { x, y };
      }),
    );
}

function listPaths({ shapes }: Pick<ConnectionElement, 'shapes'>) {
  return shapes.filter(shape => shape.kind === 'path');
}

function listArrowTips(element: Pick<ConnectionElement, 'shapes'>) {
  return listPaths(element)
    .slice(1)
    .flatMap(parseSubpaths)
    .map(([tip]) => tip);
}

function listOutlinePoints(shape: Shape): Point[] {
  switch (shape.kind) {
    case 'path':
      return parseSubpaths(shape).flat();
    case 'text':
      return getTextOutline(shape);
    case 'circle':
      return [-shape.radius, shape.radius].map(offset => ({
        x: shape.x + offset,
        y: shape.y + offset,
      }));
  }
}

describe.each([
  ['a long line', familyMap],
  ['the shortest line, with two arrowheads,', shortSpokeMap],
])('%s', (_name, map) => {
  const getLine = (strength: (typeof STRENGTHS)[number]) =>
    listPaths(getElement(map, { strength, direction: 'mutual' }))[0];

  test('is thick and solid when strong', () => {
    expect(getLine('strong').strokeWidth).toBe(4.5);
    expect(getLine('strong').dash).toBeUndefined();
  });

  test('has room for two dashes when tenuous', () => {
    const [[start, end]] = parseSubpaths(getLine('tenuous'));
    expect(getLine('tenuous')).toMatchObject({ strokeWidth: 2, dash: [7, 6] });
    expect(getDistance(start, end)).toBeGreaterThanOrEqual(20);
  });

  test('zigzags by 5 pt to each side when stressful', () => {
    const [points] = parseSubpaths(getLine('stressful'));
    expect(points.slice(0, 5).map(({ x }) => x)).toEqual([0, -5, 5, -5, 5]);
  });

  test('has 14 pt cross-bars when conflicted', () => {
    const crossBars = parseSubpaths(getLine('conflicted')).slice(1);
    expect(crossBars.length).toBeGreaterThanOrEqual(2);
    expect(new Set(crossBars.map(([a, b]) => getDistance(a, b)))).toEqual(
      new Set([14]),
    );
  });
});

test.each([
  [SPOKE_ID, 'toward', ['center']],
  [SPOKE_ID, 'away', ['grandma']],
  [SPOKE_ID, 'mutual', ['center', 'grandma']],
  [SPOKE_ID, 'none', []],
  ['carmen-parish', 'toward', ['carmen']],
  ['carmen-parish', 'away', ['parish']],
] as const)(
  'the arrowheads of %s, %s, point at %j',
  (id, direction, expected) => {
    const { nodes } = buildScene(familyMap, measurer);
    const targetIds = listArrowTips(
      getElement(familyMap, { direction }, id),
    ).map(
      tip => nodes.find(node => getDistance(tip, node) < node.radius + 6)?.id,
    );
    expect(targetIds).toEqual(expected);
  },
);

describe('a badge', () => {
  test('shows the letter of its frequency', () => {
    const letters = FREQUENCIES.map(
      frequency =>
        getElement(familyMap, { frequency }).shapes.find(
          shape => shape.kind === 'text',
        )?.text,
    );
    expect(letters).toEqual(['D', 'W', 'M', 'R']);
  });

  test('is in the middle of a long line', () => {
    const { route, badgePosition } = getElement(familyMap, {});
    expect(badgePosition).toEqual({ x: 0, y: (route[0].y + route[1].y) / 2 });
  });

  test('is beside the pattern of a short line', () => {
    const element = getElement(shortSpokeMap, {});
    const badge = getBadge(element);
    expect(getPolylineDistance(badge, element.route)).toBeGreaterThan(
      badge.radius + 7,
    );
  });
});

describe('a label', () => {
  const label = 'dispute over who collects the children';
  const scene = buildScene(
    createRandomMap({
      seed: 1,
      nodeCount: 12,
      systemConnectionCount: 8,
      labelProbability: 1,
    }),
    measurer,
  );

  test('runs along its line', () => {
    expect(listLabelLines(getElement(familyMap, {}))).toMatchObject([
      { text: 'childcare', rotation: -90 },
    ]);
  });

  test('is never upside down', () => {
    const rotations = scene.connections
      .flatMap(listLabelLines)
      .map(({ rotation }) => Math.abs(rotation!));
    expect(Math.max(...rotations)).toBeLessThan(91);
  });

  test('wraps and shrinks on a short line, and loses no word', () => {
    const lines = listLabelLines(getElement(shortSpokeMap, { label }));
    expect(lines.map(({ text }) => text).join(' ')).toBe(label);
    expect(lines[0].fontSize).toBeLessThan(13);
  });

  test('of 40 wide letters stays off the nodes of a short line', () => {
    const map = updateConnection(shortSpokeMap, SPOKE_ID, {
      label: 'W'.repeat(40),
    });
    expect(findLabelOverlaps(buildScene(map, measurer))).toEqual([]);
  });

  test('keeps one base direction over its lines', () => {
    const lines = listLabelLines(
      getElement(shortSpokeMap, { label: 'مدرسة (2) Saturday mornings' }),
    );
    expect(new Set(lines.map(({ direction }) => direction))).toEqual(
      new Set(['rtl']),
    );
  });

  test('of only spaces draws nothing', () => {
    expect(listLabelLines(getElement(familyMap, { label: '  ' }))).toEqual([]);
  });

  test('is inside the bounds of its element, as is every other shape', () => {
    const outsidePoints = scene.connections.flatMap(({ shapes, bounds }) =>
      shapes
        .flatMap(listOutlinePoints)
        .filter(point => !containsPoint(bounds, point)),
    );
    expect(outsidePoints).toEqual([]);
  });
});

describe('samples', () => {
  test('stay inside the sample box', () => {
    const box = { left: 0, top: 0, right: SAMPLE_WIDTH, bottom: SAMPLE_HEIGHT };
    const points = [
      ...STRENGTHS.flatMap(strength => createStrengthSample(strength)),
      ...DIRECTIONS.flatMap(direction => createDirectionSample(direction)),
      ...FREQUENCIES.flatMap(frequency =>
        createFrequencySample(frequency, measurer),
      ),
    ].flatMap(listOutlinePoints);
    expect(points.filter(point => !containsPoint(box, point))).toEqual([]);
  });

  test('of the four strengths differ in one colour', () => {
    const samples = STRENGTHS.map(strength =>
      JSON.stringify(createStrengthSample(strength, '#000000')),
    );
    expect(new Set(samples).size).toBe(4);
  });

  test.each([
    ['toward', ['left']],
    ['away', ['right']],
    ['mutual', ['left', 'right']],
    ['none', []],
  ] as const)(
    'of %s have arrowheads at %j, with the centre on the left',
    (direction, expected) => {
      const tips = listArrowTips({ shapes: createDirectionSample(direction) });
      expect(
        tips.map(({ x }) => (x < SAMPLE_WIDTH / 2 ? 'left' : 'right')),
      ).toEqual(expected);
    },
  );
});
