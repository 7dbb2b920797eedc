import {
  CENTER_ID,
  type Connection,
  type MapState,
  type SystemNode,
} from './ecomap';
import {
  getArrowTargetIds,
  getDirectionTargets,
  getEndpointLabel,
} from './endpoints';
import { CATEGORY_NAMES } from './vocabulary';

export function getCategoryName(node: SystemNode): string {
  return node.category === 'custom' && node.customName
    ? node.customName
    : CATEGORY_NAMES[node.category];
}

/** Returns the system's label for a connection to the centre, otherwise both labels. */
export function getConnectionName(
  state: MapState,
  connection: Connection,
): string {
  const { towardId, awayId } = getDirectionTargets(connection);
  const awayLabel = getEndpointLabel(state, awayId);
  return towardId === CENTER_ID
    ? awayLabel
    : `${getEndpointLabel(state, towardId)} and ${awayLabel}`;
}

export function describeDirection(
  state: MapState,
  connection: Connection,
): string {
  const targetIds = getArrowTargetIds(connection);
  if (targetIds.length === 0) {
    return 'no energy flow';
  }
  return targetIds.length === 1
    ? `energy flows toward ${getEndpointLabel(state, targetIds[0])}`
    : 'energy flows both ways';
}

export function describeFrequency(connection: Connection): string {
  return `${connection.frequency} contact`;
}
