import { sizes } from '../../../../constants/theme';
import {
  clampNumber,
  getBoundsCenter,
  getBoundsSize,
  getCircleBounds,
} from '../../../../diagram/geometry';
import { memoizeByKey } from '../../../../diagram/memoizeByKey';
import type {
  Bounds,
  ElementReference,
  Scene,
} from '../../../../diagram/scene';
import {
  describeDirection,
  describeFrequency,
  getCategoryName,
  getConnectionName,
} from '../../../../domain/descriptions';
import {
  CENTER_ID,
  type Annotation,
  type Connection,
  type MapState,
  type SystemNode,
  type Viewport,
} from '../../../../domain/ecomap';
import { STRENGTH_NAMES } from '../../../../domain/vocabulary';
import { convertToScreen, type ViewSize } from '../viewport';

export interface AccessibilityItem {
  element: ElementReference;
  label: string;
  /** In map coordinates. */
  bounds: Bounds;
}

export interface ItemFrame extends ViewSize {
  left: number;
  top: number;
}

/** Returns the number of connections of each endpoint that has any. */
function countConnections({ connections }: MapState): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { fromId, toId } of connections) {
    for (const id of [fromId, toId]) {
      counts.set(id, (counts.get(id) ?? 0) + 1);
    }
  }
  return counts;
}

function describeConnectionCount(count = 0): string {
  return count === 1 ? '1 connection' : `${count || 'No'} connections`;
}

function describeCenter(state: MapState, connectionCount?: number): string {
  const { centerLabel, centerType, centerMembers } = state;
  const hasMembers = centerType === 'family' && centerMembers.length > 0;
  return [
    `${centerLabel}, centre`,
    ...(hasMembers ? [`Members: ${centerMembers.join('; ')}`] : []),
    describeConnectionCount(connectionCount),
  ].join('. ');
}

function describeNode(node: SystemNode, connectionCount?: number): string {
  return [
    `${node.label}, ${getCategoryName(node)}`,
    describeConnectionCount(connectionCount),
    ...(node.pinned ? ['Pinned'] : []),
    ...(node.notes ? ['Has notes'] : []),
  ].join('. ');
}

function describeConnection(state: MapState, connection: Connection): string {
  const details = [
    STRENGTH_NAMES[connection.strength],
    describeDirection(state, connection),
    describeFrequency(connection),
  ];
  return [
    `Connection: ${getConnectionName(state, connection)}`,
    details.join(', '),
    ...(connection.label ? [`Label: ${connection.label}`] : []),
  ].join('. ');
}

// Memoised, because the annotations can include thousands of strokes.
const getNoteLabels = memoizeByKey(
  (annotations: Annotation[]) =>
    new Map(
      annotations
        .filter(({ kind }) => kind === 'text')
        .map(({ id, text }) => [id, `Note: ${text}`]),
    ),
);

/** Returns the centre, the systems, the connections and the notes of scene, which state must match. */
export function listAccessibilityItems(
  state: MapState,
  scene: Scene,
): AccessibilityItem[] {
  const counts = countConnections(state);
  const nodeLabels = new Map([
    [CENTER_ID, describeCenter(state, counts.get(CENTER_ID))],
    ...state.nodes.map(
      node => [node.id, describeNode(node, counts.get(node.id))] as const,
    ),
  ]);
  const connectionLabels = new Map(
    state.connections.map(connection => [
      connection.id,
      describeConnection(state, connection),
    ]),
  );
  const noteLabels = getNoteLabels(state.annotations);
  return [
    ...scene.nodes.map(
      (node): AccessibilityItem => ({
        element: { kind: 'node', id: node.id },
        label: nodeLabels.get(node.id)!,
        bounds: getCircleBounds(node),
      }),
    ),
    ...scene.connections.map(
      ({ id, badgePosition }): AccessibilityItem => ({
        element: { kind: 'connection', id },
        label: connectionLabels.get(id)!,
        bounds: getCircleBounds({ ...badgePosition, radius: 0 }),
      }),
    ),
    ...scene.notes.map(
      ({ id, bounds }): AccessibilityItem => ({
        element: { kind: 'note', id },
        label: noteLabels.get(id)!,
        bounds,
      }),
    ),
  ];
}

/** Returns the start and length of an interval about middle that fits in the view. */
function fitInterval(
  middle: number,
  length: number,
  viewLength: number,
): [start: number, length: number] {
  const minHalf = sizes.TOUCH_TARGET / 2;
  const center = clampNumber(middle, minHalf, viewLength - minHalf);
  const half = Math.max(
    Math.min(length / 2, center, viewLength - center),
    minHalf,
  );
  return [center - half, 2 * half];
}

/** Screen readers skip views that are off screen, so such an item waits at the nearest edge. */
export function getItemFrame(
  bounds: Bounds,
  viewport: Viewport,
  size: ViewSize,
): ItemFrame {
  const { x, y } = convertToScreen(getBoundsCenter(bounds), viewport, size);
  const boundsSize = getBoundsSize(bounds);
  const [left, width] = fitInterval(
    x,
    boundsSize.width * viewport.zoom,
    size.width,
  );
  const [top, height] = fitInterval(
    y,
    boundsSize.height * viewport.zoom,
    size.height,
  );
  return { left, top, width, height };
}
