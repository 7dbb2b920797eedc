import { CENTER_ID, type Connection, type Ecomap } from '../ecomap';
import { findConnection } from '../endpoints';
import { connectionSchema } from '../schema';
import { EditError } from './EditError';
import { applyChanges, removeEntities, updateEntity } from './entities';

export type ConnectionChanges = Partial<
  Pick<Connection, 'strength' | 'direction' | 'frequency' | 'label'>
>;
export type NewConnection = Pick<Connection, 'id' | 'fromId' | 'toId'> &
  Partial<Pick<Connection, 'strength' | 'direction' | 'frequency'>>;

export function addConnection(
  map: Ecomap,
  newConnection: NewConnection,
): Ecomap {
  const { fromId, toId } = newConnection;
  for (const id of [fromId, toId]) {
    if (id !== CENTER_ID && !map.nodes.some(node => node.id === id)) {
      throw new Error(`Endpoint "${id}" is not a node of the map`);
    }
  }
  if (fromId === toId) {
    throw new EditError('selfLoop');
  }
  if (findConnection(map, fromId, toId)) {
    throw new EditError('duplicateConnection');
  }
  const connection: Connection = {
    mapId: map.id,
    strength: 'strong',
    direction: 'mutual',
    frequency: 'weekly',
    label: null,
    ...newConnection,
  };
  return { ...map, connections: [...map.connections, connection] };
}

export function updateConnection(
  map: Ecomap,
  id: string,
  changes: ConnectionChanges,
): Ecomap {
  return applyChanges(map, {
    connections: updateEntity<Connection>(
      map.connections,
      id,
      changes,
      connectionSchema,
    ),
  });
}

export function deleteConnection(map: Ecomap, id: string): Ecomap {
  return applyChanges(map, {
    connections: removeEntities(
      map.connections,
      connection => connection.id === id,
    ),
  });
}
