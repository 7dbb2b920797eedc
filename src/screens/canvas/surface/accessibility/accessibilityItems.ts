import { sizes } from '../../../../constants/theme';
import {
  clampNumber,
  getBoundsCenter,
  getBoundsSize,
  getCircleBounds,
} from '../../../../diagram/geometry';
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
  type Connection,
  type MapState,
  type SystemNode,
  type Viewport,
} from '../../../../domain/ecomap';
import { hasEndpoint } from '../../../../domain/endpoints';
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

function describeConnectionCount(state: MapState, id: string): string {
  const count = state.connections.filter(connection =>
    hasEndpoint(connection, id),
  ).length;
  return count === 1 ? '1 connection' : `${count || 'No'} connections`;
}

function describeCenter(state: MapState): string {
  const { centerLabel, centerType, centerMembers } = state;
  const hasMembers = centerType === 'family' && centerMembers.length > 0;
  return [
    `${centerLabel}, centre`,
    ...(hasMembers ? [`Members: ${centerMembers.join('; ')}`] : []),
    describeConnectionCount(state, CENTER_ID),
  ].join('. ');
}

function describeNode(state: MapState, node: SystemNode): string {
  return [
    `${node.label}, ${getCategoryName(node)}`,
    describeConnectionCount(state, node.id),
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

/** Returns the centre, the systems, the connections and the notes of scene, which state must match. */
export function listAccessibilityItems(
  state: MapState,
  scene: Scene,
): AccessibilityItem[] {
  const nodeLabels = new Map([
    [CENTER_ID, describeCenter(state)],
    ...state.nodes.map(node => [node.id, describeNode(state, node)] as const),
  ]);
  const connectionLabels = new Map(
    state.connections.map(connection => [
      connection.id,
      describeConnection(state, connection),
    ]),
  );
  const noteLabels = new Map(
    state.annotations
      .filter(({ kind }) => kind === 'text')
      .map(({ id, text }) => [id, `Note: ${text}`]),
  );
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
