import { CENTER_ID, type Connection } from '../../domain/ecomap';
import { hasEndpoint } from '../../domain/endpoints';
import { BoundedCache } from '../BoundedCache';
import type { Circle } from '../geometry';
import type { NodeElement } from '../scene';
import { placeBadges, type Badge } from './badgePlacement';
import type { Link } from './link';
import type { Polyline } from './polyline';
import { routeLinks } from './routing';

/** lines and badges are in the order of the connections. */
export interface ConnectionLayout {
  nodes: Circle[];
  lines: Polyline[];
  badges: Badge[];
}

/** Holds the open map, its recent undo steps and a review that it is compared with. */
const layoutCache = new BoundedCache<ConnectionLayout>(6);

export function getLabelText({ label }: Connection): string {
  return label?.trim() ?? '';
}

/**
 * Returns the routes and badge positions. They are cached by the geometry that
 * they depend on, so a change of style, colour or wording routes nothing again.
 */
export function getConnectionLayout(
  connections: Connection[],
  nodes: NodeElement[],
): ConnectionLayout {
  const indexById = new Map(nodes.map(({ id }, index) => [id, index]));
  const getNodeIndex = (id: string): number => {
    const index = indexById.get(id);
    if (index === undefined) {
      throw new Error(`Endpoint "${id}" is not one of nodes`);
    }
    return index;
  };
  const nodeKeys = nodes.map(({ x, y, radius }) => `${x},${y},${radius}`);
  const connectionKeys = connections.map(
    connection =>
      `${getNodeIndex(connection.fromId)},${getNodeIndex(connection.toId)},${
        getLabelText(connection) !== ''
      }`,
  );
  return layoutCache.getOrCreate(
    `${nodeKeys.join(' ')};${connectionKeys.join(' ')}`,
    () => {
      const circles = nodes.map(({ x, y, radius }) => ({ x, y, radius }));
      const links = connections.map(
        (connection): Link => ({
          from: circles[getNodeIndex(connection.fromId)],
          to: circles[getNodeIndex(connection.toId)],
          isSpoke: hasEndpoint(connection, CENTER_ID),
          hasLabel: getLabelText(connection) !== '',
        }),
      );
      const lines = routeLinks(links, circles);
      return { nodes: circles, lines, badges: placeBadges(lines, circles) };
    },
  );
}
