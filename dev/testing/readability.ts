import {
  getDistance,
  getPolylineDistance,
  offsetPoint,
} from '../../src/diagram/geometry';
import type {
  CircleShape,
  ConnectionElement,
  Scene,
  TextShape,
} from '../../src/diagram/scene';
import type { Point } from '../../src/domain/ecomap';
import { hasEndpoint } from '../../src/domain/endpoints';

/** Half the width of a cross-bar or an arrowhead. */
const PATTERN_HALF_WIDTH = 7;

function listPairs<T>(items: T[]): [T, T][] {
  return items.flatMap((first, index) =>
    items.slice(index + 1).map((second): [T, T] => [first, second]),
  );
}

/** The tolerance keeps rounding from making two collinear segments cross. */
function isOnRight(start: Point, end: Point, point: Point): boolean {
  return (
    (end.x - start.x) * (point.y - start.y) -
      (end.y - start.y) * (point.x - start.x) >
    1e-6
  );
}

function doPolylinesCross(a: Point[], b: Point[]): boolean {
  for (let i = 1; i < a.length; i++) {
    for (let j = 1; j < b.length; j++) {
      if (
        isOnRight(a[i - 1], a[i], b[j - 1]) !==
          isOnRight(a[i - 1], a[i], b[j]) &&
        isOnRight(b[j - 1], b[j], a[i - 1]) !== isOnRight(b[j - 1], b[j], a[i])
      ) {
        return true;
      }
    }
  }
  return false;
}

/** Returns the number of pairs of routes that cross. */
export function countCrossings(scene: Scene): number {
  return listPairs(scene.connections).filter(([a, b]) =>
    doPolylinesCross(a.route, b.route),
  ).length;
}

/** Returns the number of pairs that would cross as straight lines between the nodes' middles. */
export function countStraightCrossings({ connections, nodes }: Scene): number {
  const getChord = (connection: ConnectionElement): Point[] =>
    nodes.filter(node => hasEndpoint(connection, node.id));
  return listPairs(connections).filter(
    ([a, b]) =>
      !hasEndpoint(a, b.fromId) &&
      !hasEndpoint(a, b.toId) &&
      doPolylinesCross(getChord(a), getChord(b)),
  ).length;
}

export function getBadge({ shapes }: ConnectionElement): CircleShape {
  return shapes.filter(shape => shape.kind === 'circle')[0];
}

/** The first text of a connection is the letter in its badge. */
export function listLabelLines({ shapes }: ConnectionElement): TextShape[] {
  return shapes.filter(shape => shape.kind === 'text').slice(1);
}

/** Returns the closed outline of the letters of text, from cap height to descender. */
export function getTextOutline(text: TextShape): Point[] {
  const angle = ((text.rotation ?? 0) * Math.PI) / 180;
  const direction = { x: Math.cos(angle), y: Math.sin(angle) };
  const [top, bottom] = [-0.73 * text.fontSize, 0.2 * text.fontSize];
  return [
    [-0.5, top],
    [0.5, top],
    [0.5, bottom],
    [-0.5, bottom],
    [-0.5, top],
  ].map(([x, y]) => offsetPoint(text, direction, x * text.width, y));
}

// Each function below returns a description of every violation of its rule.

export function findNodeOverlaps({ nodes }: Scene): string[] {
  return listPairs(nodes)
    .filter(([a, b]) => getDistance(a, b) < Math.max(a.radius + b.radius, 90))
    .map(([a, b]) => `${a.id} overlaps ${b.id}`);
}

/** clearance is the least distance from a route to the outline of a node. */
export function findLinesThroughNodes(
  { connections, nodes }: Scene,
  clearance: number = PATTERN_HALF_WIDTH,
): string[] {
  return connections.flatMap(connection =>
    nodes
      .filter(
        node =>
          getPolylineDistance(node, connection.route) <
          node.radius + (hasEndpoint(connection, node.id) ? 0 : clearance),
      )
      .map(node => `${connection.id} passes through ${node.id}`),
  );
}

function listBadges({ connections }: Scene): (CircleShape & { id: string })[] {
  return connections.map(connection => ({
    ...getBadge(connection),
    id: `the badge of ${connection.id}`,
  }));
}

export function findBadgeOverlaps(scene: Scene): string[] {
  const badges = listBadges(scene);
  return badges.flatMap((badge, index) =>
    [...scene.nodes, ...badges.slice(index + 1)]
      .filter(other => getDistance(badge, other) < badge.radius + other.radius)
      .map(other => `${badge.id} overlaps ${other.id}`),
  );
}

export function findLabelOverlaps(scene: Scene): string[] {
  const circles = [...scene.nodes, ...listBadges(scene)];
  return scene.connections.flatMap(connection =>
    listLabelLines(connection).flatMap(text =>
      circles
        .filter(
          circle =>
            getPolylineDistance(circle, getTextOutline(text)) < circle.radius,
        )
        .map(circle => `the label of ${connection.id} overlaps ${circle.id}`),
    ),
  );
}
