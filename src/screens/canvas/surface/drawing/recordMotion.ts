import type { SkPicture } from '@shopify/react-native-skia';
import { strengthColors } from '../../../../constants/theme';
import { createBadgeShapes } from '../../../../diagram/connections/badgeShapes';
import { createLineShapes } from '../../../../diagram/connections/lineShapes';
import { createPolyline } from '../../../../diagram/connections/polyline';
import { ORIGIN } from '../../../../diagram/geometry';
import { memoizeByKey } from '../../../../diagram/memoizeByKey';
import type {
  ElementReference,
  NodeElement,
  Scene,
  SceneElement,
  Shape,
} from '../../../../diagram/scene';
import { drawShapes } from '../../../../diagram/skia/drawScene';
import type { Graphics } from '../../../../diagram/skia/graphics';
import type { Connection, MapState } from '../../../../domain/ecomap';
import { getArrowTargetIds } from '../../../../domain/endpoints';
import {
  PATTERN_LENGTH,
  type Motion,
  type MovingLine,
  type MovingLineEnd,
} from './drawMotion';
import { recordPicture } from './recordPicture';
import type { SelectionMark } from './selectionMark';
import { recordElements } from './stillPicture';

export interface MotionSource {
  state: MapState;
  scene: Scene;
  selectionMarks: SelectionMark[];
  /** Nodes and notes. Each becomes the group of the same index. */
  movers: ElementReference[];
  shouldFadeCurves: boolean;
}

const getSamplePictures = memoizeByKey(
  (_graphics: Graphics) => new Map<string, SkPicture>(),
);

/** There are only 8 patterns and 16 badges, so the cache needs no limit. */
function recordSample(
  key: string,
  createShapes: () => Shape[],
  graphics: Graphics,
): SkPicture {
  const pictures = getSamplePictures(graphics);
  const picture =
    pictures.get(key) ??
    recordPicture(canvas => drawShapes(canvas, createShapes(), graphics));
  pictures.set(key, picture);
  return picture;
}

function createMovingLine(
  connection: Connection,
  nodesById: Map<string, NodeElement>,
  movers: ElementReference[],
  graphics: Graphics,
): MovingLine {
  const { strength, frequency } = connection;
  const color = strengthColors[strength];

  function createEnd(nodeId: string): MovingLineEnd {
    const { x, y, radius } = nodesById.get(nodeId)!;
    const hasStartArrow = getArrowTargetIds(connection).includes(nodeId);
    const pattern = recordSample(
      `pattern ${strength} ${hasStartArrow}`,
      () =>
        createLineShapes(
          createPolyline([ORIGIN, { x: PATTERN_LENGTH, y: 0 }]),
          {
            strength,
            color,
            hasStartArrow,
            hasEndArrow: false,
          },
        ),
      graphics,
    );
    const groupIndex = movers.findIndex(
      ({ kind, id }) => kind === 'node' && id === nodeId,
    );
    return { x, y, radius, groupIndex, pattern };
  }

  return {
    from: createEnd(connection.fromId),
    to: createEnd(connection.toId),
    badge: recordSample(
      `badge ${strength} ${frequency}`,
      () => createBadgeShapes(frequency, ORIGIN, color, graphics),
      graphics,
    ),
  };
}

/** Returns the elements that move with mover, in drawing order. */
function listGroupElements(
  { kind, id }: ElementReference,
  { state, scene, selectionMarks }: MotionSource,
): SceneElement[] {
  const layer: SceneElement[] = kind === 'node' ? scene.nodes : scene.notes;
  const anchoredIds = new Set(
    state.annotations
      .filter(({ anchorNodeId }) => kind === 'node' && anchorNodeId === id)
      .map(annotation => annotation.id),
  );
  const annotations =
    anchoredIds.size > 0 ? [...scene.ink, ...scene.notes] : [];
  const elements = [
    ...layer.filter(element => element.id === id),
    ...annotations.filter(element => anchoredIds.has(element.id)),
  ];
  return [
    ...selectionMarks.filter(({ owner }) => elements.includes(owner)),
    ...elements,
  ];
}

/** Records what moves, and lists the elements that the still picture must leave out. */
export function recordMotion(
  source: MotionSource,
  graphics: Graphics,
): { motion: Motion; movingElements: SceneElement[] } {
  const { state, scene, selectionMarks, movers, shouldFadeCurves } = source;
  const groups = movers.map(mover => listGroupElements(mover, source));
  const nodeIds = new Set(
    movers.filter(({ kind }) => kind === 'node').map(({ id }) => id),
  );
  const connections = scene.connections.filter(
    ({ fromId, toId }) => nodeIds.has(fromId) || nodeIds.has(toId),
  );
  const curves = connections.filter(
    ({ route }) => shouldFadeCurves && route.length > 2,
  );
  const lineIds = new Set(
    connections
      .filter(element => !curves.includes(element))
      .map(({ id }) => id),
  );
  const nodesById = new Map(scene.nodes.map(node => [node.id, node]));
  return {
    motion: {
      groups: groups.map(elements => recordElements(elements, graphics)),
      lines: state.connections
        .filter(({ id }) => lineIds.has(id))
        .map(connection =>
          createMovingLine(connection, nodesById, movers, graphics),
        ),
      curves: curves.length > 0 ? recordElements(curves, graphics) : null,
    },
    movingElements: [
      ...groups.flat(),
      ...connections,
      ...selectionMarks.filter(({ owner }) =>
        connections.some(element => element === owner),
      ),
      // Comparison marks would be left behind, so they wait for the release.
      ...scene.marks,
    ],
  };
}
