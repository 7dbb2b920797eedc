import { CENTER_ID, type Connection, type MapState } from './ecomap';

type Endpoints = Pick<Connection, 'fromId' | 'toId'>;

/** Returns a key that is equal for both orders of the endpoints. */
export function getPairKey({ fromId, toId }: Endpoints): string {
  return JSON.stringify(fromId < toId ? [fromId, toId] : [toId, fromId]);
}

export function hasEndpoint(connection: Endpoints, id: string): boolean {
  return connection.fromId === id || connection.toId === id;
}

export function findConnection(
  state: MapState,
  firstId: string,
  secondId: string,
): Connection | undefined {
  return state.connections.find(
    ({ fromId, toId }) =>
      (fromId === firstId && toId === secondId) ||
      (fromId === secondId && toId === firstId),
  );
}

/** Returns the endpoints that the directions 'toward' and 'away' point at. */
export function getDirectionTargets({ fromId, toId }: Endpoints): {
  towardId: string;
  awayId: string;
} {
  return toId === CENTER_ID
    ? { towardId: toId, awayId: fromId }
    : { towardId: fromId, awayId: toId };
}

/** Returns the endpoints that have an arrowhead. */
export function getArrowTargetIds(connection: Connection): string[] {
  const { towardId, awayId } = getDirectionTargets(connection);
  const targetIds = {
    toward: [towardId],
    away: [awayId],
    mutual: [towardId, awayId],
    none: [],
  };
  return targetIds[connection.direction];
}

export function getEndpointLabel(state: MapState, id: string): string {
  if (id === CENTER_ID) {
    return state.centerLabel;
  }
  const node = state.nodes.find(candidate => candidate.id === id);
  if (!node) {
    throw new Error(`No node has the id "${id}"`);
  }
  return node.label;
}
