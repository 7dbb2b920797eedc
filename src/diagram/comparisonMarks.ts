import type { Change, ChangeKind, Comparison } from '../domain/comparison';
import type { Point } from '../domain/ecomap';
import {
  CHANGE_OUTLINES,
  createChangeSymbol,
  SYMBOL_RADIUS,
} from './comparison/changeSymbols';
import {
  buildGhostConnections,
  buildGhostNodes,
  buildGhostNotes,
  type Layers,
} from './comparison/ghostElements';
import { findSymbolPosition } from './comparison/symbolPositions';
import { BADGE_RADIUS } from './connections/lineShapes';
import { SAMPLE_HEIGHT, SAMPLE_WIDTH } from './connections/samples';
import { expandBounds, getCircleBounds, unionBounds } from './geometry';
import { memoizeByKey } from './memoizeByKey';
import { formatRoundedRectangle } from './roundedRectangle';
import type {
  ConnectionElement,
  NodeElement,
  SceneElement,
  Shape,
} from './scene';
import type { TextMeasurer } from './text/TextMeasurer';

/** The distance from an element to the outline that marks it. */
const OUTLINE_GAP = 5;
const OUTLINE_MARGIN = OUTLINE_GAP + 2;
const NOTE_OUTLINE_RADIUS = 13;
const BADGE_SYMBOL_DISTANCE = BADGE_RADIUS + SYMBOL_RADIUS + 1;

/** Returns the mark of a change. It draws the ghost of a removed element, and outline for any other. */
function createMark(
  { kind, target, id }: Change,
  element: SceneElement,
  outline: Shape[],
  symbolPosition: Point,
): SceneElement {
  return {
    id: `${kind}-${target}-${id}`,
    shapes: [
      ...(kind === 'removed' ? element.shapes : outline),
      ...createChangeSymbol(kind, symbolPosition),
    ],
    bounds: unionBounds([
      expandBounds(element.bounds, OUTLINE_MARGIN),
      getCircleBounds({ ...symbolPosition, radius: SYMBOL_RADIUS }),
    ]),
  };
}

function createNodeMark(
  change: Change,
  node: NodeElement,
  layers: Layers,
): SceneElement {
  const circle = { x: node.x, y: node.y, radius: node.radius + OUTLINE_GAP };
  return createMark(
    change,
    node,
    [{ kind: 'circle', ...circle, ...CHANGE_OUTLINES[change.kind] }],
    findSymbolPosition(circle, layers, node),
  );
}

/** The line keeps its own style, which carries meaning; the symbol sits against its badge. */
function createConnectionMark(
  change: Change,
  connection: ConnectionElement,
  layers: Layers,
): SceneElement {
  const circle = { ...connection.badgePosition, radius: BADGE_SYMBOL_DISTANCE };
  return createMark(change, connection, [], findSymbolPosition(circle, layers));
}

function createNoteMark(change: Change, note: SceneElement): SceneElement {
  const frame = expandBounds(note.bounds, OUTLINE_GAP);
  const data = formatRoundedRectangle(frame, NOTE_OUTLINE_RADIUS);
  return createMark(
    change,
    note,
    [{ kind: 'path', data, ...CHANGE_OUTLINES[change.kind] }],
    { x: note.bounds.right, y: note.bounds.top },
  );
}

function buildGhosts(
  { earlierState, changes }: Comparison,
  current: Layers,
  measurer: TextMeasurer,
): Layers {
  const listRemoved = <T extends { id: string }>(
    target: Change['target'],
    entities: T[],
  ): T[] =>
    entities.filter(({ id }) =>
      changes.some(
        change =>
          change.kind === 'removed' &&
          change.target === target &&
          change.id === id,
      ),
    );
  const nodes = buildGhostNodes(
    listRemoved('node', earlierState.nodes),
    current,
    measurer,
  );
  const allNodes = [...current.nodes, ...nodes];
  const connections = buildGhostConnections(
    listRemoved('connection', earlierState.connections),
    allNodes,
    measurer,
  );
  const notes = buildGhostNotes(
    listRemoved(
      'note',
      earlierState.annotations.filter(annotation => annotation.kind === 'text'),
    ),
    { ...current, nodes: allNodes },
    measurer,
  );
  return { nodes, connections, notes };
}

/** Returns one element for each change: connections first, then nodes, then notes. */
export const buildComparisonMarks = memoizeByKey(
  (
    comparison: Comparison,
    nodes: NodeElement[],
    connections: ConnectionElement[],
    notes: SceneElement[],
    measurer: TextMeasurer,
  ): SceneElement[] => {
    const current = { nodes, connections, notes };
    const ghosts = buildGhosts(comparison, current, measurer);
    const obstacles = {
      nodes: [...nodes, ...ghosts.nodes],
      connections: [...connections, ...ghosts.connections],
      notes,
    };
    const listMarks = <T extends SceneElement>(
      target: Change['target'],
      getLayer: (layers: Layers) => T[],
      createTargetMark: (
        change: Change,
        element: T,
        layers: Layers,
      ) => SceneElement,
    ): SceneElement[] =>
      comparison.changes
        .filter(change => change.target === target)
        .flatMap(change =>
          getLayer(change.kind === 'removed' ? ghosts : current)
            .filter(element => element.id === change.id)
            .map(element => createTargetMark(change, element, obstacles)),
        );
    return [
      ...listMarks(
        'connection',
        layers => layers.connections,
        createConnectionMark,
      ),
      ...listMarks('node', layers => layers.nodes, createNodeMark),
      ...listMarks('note', layers => layers.notes, createNoteMark),
    ];
  },
);

/** Returns the symbol of a kind of change on a piece of its outline, for a legend. */
export function createChangeSample(kind: ChangeKind): Shape[] {
  const y = SAMPLE_HEIGHT / 2;
  return [
    {
      kind: 'path',
      data: `M2 ${y}L${SAMPLE_WIDTH - SYMBOL_RADIUS} ${y}`,
      ...CHANGE_OUTLINES[kind],
    },
    ...createChangeSymbol(kind, { x: SAMPLE_WIDTH - SYMBOL_RADIUS, y }),
  ];
}
