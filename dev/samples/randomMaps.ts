import { categoryColors } from '../../src/constants/theme';
import { getPolarPoint } from '../../src/diagram/geometry';
import { getRingRadius } from '../../src/diagram/layout/nodeRadius';
import { createEcomap } from '../../src/domain/createEcomap';
import {
  CATEGORIES,
  CENTER_ID,
  DIRECTIONS,
  FREQUENCIES,
  STRENGTHS,
  type Connection,
  type Ecomap,
  type InkAnnotation,
  type SystemNode,
} from '../../src/domain/ecomap';
import { normalizeCoordinate } from '../../src/domain/edits/entities';
import { SAMPLE_TIME } from './sampleMaps';

/** Returns a number in the range [0, 1). */
export type Random = () => number;

export interface RandomMapOptions {
  seed: number;
  nodeCount: number;
  /** Connections between two systems; capped at the number of pairs. */
  systemConnectionCount?: number;
  /** The probability that a system is connected to the centre. */
  spokeProbability?: number;
  /** The probability that a connection has a label. */
  labelProbability?: number;
  strokeCount?: number;
  strokePointCount?: number;
}

const NODE_LABELS = [
  'Mum',
  'Uncle Tomasz',
  'Primary school',
  'Night shift at warehouse',
  'Dr Okafor',
  'Food bank',
  'Housing office',
  'Saturday swimming club',
];
const CONNECTION_LABELS = [
  'childcare',
  'rent arrears',
  'calls only',
  'contact is supervised',
  'dispute over who collects the children',
];

/** A Lehmer generator (MINSTD), so that a seed gives the same map on every engine. */
export function createRandom(seed: number): Random {
  const modulus = 2 ** 31 - 1;
  // Squaring keeps the sequences of consecutive seeds from being multiples of each other.
  let state = ((((seed * 7919) % 1_000_003) + 104_729) ** 2 % modulus) + 1;
  return () => {
    state = (state * 48_271) % modulus;
    return (state - 1) / (modulus - 1);
  };
}

export function pickItem<T>(random: Random, items: readonly T[]): T {
  return items[Math.floor(random() * items.length)];
}

function createNodes(
  random: Random,
  mapId: string,
  nodeCount: number,
): SystemNode[] {
  return Array.from({ length: nodeCount }, () => pickItem(random, CATEGORIES))
    .sort((a, b) => CATEGORIES.indexOf(a) - CATEGORIES.indexOf(b))
    .map((category, index) => {
      const { x, y } = getPolarPoint(
        (2 * Math.PI * index) / nodeCount,
        getRingRadius(nodeCount),
      );
      const label = pickItem(random, NODE_LABELS);
      return {
        id: `node-${index}`,
        mapId,
        category,
        customName: category === 'custom' ? label : null,
        label,
        notes: '',
        color: categoryColors[category],
        x: normalizeCoordinate(x),
        y: normalizeCoordinate(y),
        pinned: false,
      };
    });
}

function createConnections(
  random: Random,
  mapId: string,
  nodes: SystemNode[],
  options: RandomMapOptions,
): Connection[] {
  const {
    systemConnectionCount = 0,
    spokeProbability = 1,
    labelProbability = 0,
  } = options;
  const pairs = nodes
    .filter(() => random() < spokeProbability)
    .map(({ id }) => [CENTER_ID, id]);
  const unusedPairs = nodes.flatMap((first, index) =>
    nodes.slice(index + 1).map(second => [first.id, second.id]),
  );
  const count = Math.min(systemConnectionCount, unusedPairs.length);
  for (let index = 0; index < count; index++) {
    const [pair] = unusedPairs.splice(
      Math.floor(random() * unusedPairs.length),
      1,
    );
    pairs.push(random() < 0.5 ? pair : pair.reverse());
  }
  return pairs.map(([fromId, toId]) => ({
    id: `${fromId}-${toId}`,
    mapId,
    fromId,
    toId,
    strength: pickItem(random, STRENGTHS),
    direction: pickItem(random, DIRECTIONS),
    frequency: pickItem(random, FREQUENCIES),
    label:
      random() < labelProbability ? pickItem(random, CONNECTION_LABELS) : null,
  }));
}

/** Returns strokes that wander like handwriting, starting within extent of the origin. */
function createStrokes(
  random: Random,
  mapId: string,
  extent: number,
  { strokeCount = 0, strokePointCount = 100 }: RandomMapOptions,
): InkAnnotation[] {
  return Array.from({ length: strokeCount }, (_, strokeIndex) => {
    let heading = random() * 2 * Math.PI;
    let x = 0;
    let y = 0;
    return {
      id: `stroke-${strokeIndex}`,
      mapId,
      kind: 'ink',
      x: normalizeCoordinate((random() * 2 - 1) * extent),
      y: normalizeCoordinate((random() * 2 - 1) * extent),
      text: null,
      strokeWidth: 3,
      color: '#2E2E2E',
      points: Array.from({ length: strokePointCount }, () => {
        heading += (random() - 0.5) * 0.8;
        x += 2 * Math.cos(heading);
        y += 2 * Math.sin(heading);
        return {
          x: normalizeCoordinate(x),
          y: normalizeCoordinate(y),
          p: Math.round(40 + random() * 30) / 100,
        };
      }),
    };
  });
}

/** Returns a valid map whose systems, `node-0` onward, are on the ring in category order. */
export function createRandomMap(options: RandomMapOptions): Ecomap {
  const { seed, nodeCount } = options;
  const random = createRandom(seed);
  const id = `random-${seed}`;
  const nodes = createNodes(random, id, nodeCount);
  return {
    ...createEcomap(
      {
        centerType: 'person',
        centerLabel: `Client ${seed}`,
        centerMembers: [],
      },
      SAMPLE_TIME,
    ),
    id,
    nodes,
    connections: createConnections(random, id, nodes, options),
    annotations: createStrokes(random, id, getRingRadius(nodeCount), options),
  };
}

/** Pins the first pinnedCount systems at random positions within extent of the origin. */
export function pinRandomly(
  map: Ecomap,
  options: { seed: number; pinnedCount: number; extent: number },
): Ecomap {
  const { seed, pinnedCount, extent } = options;
  const random = createRandom(seed);
  return {
    ...map,
    nodes: map.nodes.map((node, index) =>
      index < pinnedCount
        ? {
            ...node,
            x: normalizeCoordinate((random() * 2 - 1) * extent),
            y: normalizeCoordinate((random() * 2 - 1) * extent),
            pinned: true,
          }
        : node,
    ),
  };
}
