import { strengthColors } from '../../constants/theme';
import type { Connection, Point } from '../../domain/ecomap';
import {
  expandBounds,
  getCircleBounds,
  getPointsBounds,
  unionBounds,
} from '../geometry';
import { hasSameItems, memoizeByKey } from '../memoizeByKey';
import type { ConnectionElement, NodeElement } from '../scene';
import type { TextMeasurer } from '../text/TextMeasurer';
import type { Badge } from './badgePlacement';
import { createBadgeShapes } from './badgeShapes';
import {
  getConnectionLayout,
  getLabelText,
  type ConnectionLayout,
} from './connectionLayout';
import { createLabelShapes, getLabelCorners, type Label } from './labelBlocks';
import { placeLabels } from './labelPlacement';
import { createLineShapes, getArrowEnds, LINE_HALF_WIDTH } from './lineShapes';
import type { Polyline } from './polyline';

/** Everything besides the connection itself that its element depends on. */
interface Placement {
  line: Polyline;
  badge: Badge;
  label: Label | null;
  measurer: TextMeasurer;
}

interface CacheEntry {
  connection: Connection;
  placement: Placement;
  element: ConnectionElement;
}

/**
 * Keyed by line, which finds an element again after undo, and by connection,
 * which finds it when routing gives an equal line.
 */
const elementCache = new WeakMap<Polyline | Connection, CacheEntry>();

const getLabels = memoizeByKey(
  (layout: ConnectionLayout, measurer: TextMeasurer, ...texts: string[]) =>
    placeLabels(texts, layout, measurer),
);

function isSamePoint(a: Point, b: Point): boolean {
  return a.x === b.x && a.y === b.y;
}

function isSameLine({ points: a }: Polyline, { points: b }: Polyline): boolean {
  return (
    a === b ||
    (a.length === b.length &&
      a.every((point, index) => isSamePoint(point, b[index])))
  );
}

function isSameLabel(a: Label | null, b: Label | null): boolean {
  return a && b
    ? isSamePoint(a, b) &&
        a.block.fontSize === b.block.fontSize &&
        hasSameItems(a.block.lines, b.block.lines)
    : a === b;
}

function isSamePlacement(a: Placement, b: Placement): boolean {
  return (
    a.measurer === b.measurer &&
    isSameLine(a.line, b.line) &&
    isSamePoint(a.badge, b.badge) &&
    isSameLabel(a.label, b.label)
  );
}

function createElement(
  connection: Connection,
  { line, badge, label, measurer }: Placement,
): ConnectionElement {
  const { id, fromId, toId, strength, frequency } = connection;
  const color = strengthColors[strength];
  const lineShapes = createLineShapes(line, {
    strength,
    color,
    ...getArrowEnds(connection),
    badgeDistance: badge.isOnLine ? badge.distance : undefined,
  });
  return {
    id,
    fromId,
    toId,
    route: line.points,
    badgePosition: { x: badge.x, y: badge.y },
    shapes: [
      ...lineShapes,
      ...createBadgeShapes(frequency, badge, color, measurer),
      ...(label ? createLabelShapes(label, measurer) : []),
    ],
    bounds: unionBounds([
      expandBounds(line.bounds, LINE_HALF_WIDTH),
      getCircleBounds(badge),
      ...(label ? [getPointsBounds(getLabelCorners(label))] : []),
    ]),
  };
}

function getElement(
  connection: Connection,
  placement: Placement,
): ConnectionElement {
  const keys = [placement.line, connection];
  const cachedEntry = keys
    .map(key => elementCache.get(key))
    .find(
      entry =>
        entry?.connection === connection &&
        isSamePlacement(entry.placement, placement),
    );
  const element = cachedEntry?.element ?? createElement(connection, placement);
  keys.forEach(key =>
    elementCache.set(key, { connection, placement, element }),
  );
  return element;
}

/**
 * Returns an element for each connection. nodes is the centre, then the
 * systems. An element keeps its identity until its connection or its route changes.
 */
export const buildConnectionElements = memoizeByKey(
  (
    connections: Connection[],
    nodes: NodeElement[],
    measurer: TextMeasurer,
  ): ConnectionElement[] => {
    if (connections.length === 0) {
      return [];
    }
    const layout = getConnectionLayout(connections, nodes);
    const labels = getLabels(
      layout,
      measurer,
      ...connections.map(getLabelText),
    );
    return connections.map((connection, index) =>
      getElement(connection, {
        line: layout.lines[index],
        badge: layout.badges[index],
        label: labels[index],
        measurer,
      }),
    );
  },
);
