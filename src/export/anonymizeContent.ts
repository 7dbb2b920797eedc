import { compareStates } from '../domain/comparison';
import { CENTER_ID, type MapState } from '../domain/ecomap';
import { CATEGORY_NAMES } from '../domain/vocabulary';
import { UNDATED_CHANGES_HEADING, type ExportContent } from './exportContent';

const NEUTRAL_MAP_ID = 'map';
const NEUTRAL_CENTER_LABELS = { person: 'Client', family: 'Client family' };

/** Returns `${prefix}${n}`, with n counted per prefix. A key keeps the first alias that it got. */
type AliasGenerator = (key: string, prefix: string) => string;

function createAliasGenerator(): AliasGenerator {
  const aliases = new Map<string, string>();
  const counts = new Map<string, number>();
  return (key, prefix) => {
    let alias = aliases.get(key);
    if (alias === undefined) {
      const count = (counts.get(prefix) ?? 0) + 1;
      alias = `${prefix}${count}`;
      counts.set(prefix, count);
      aliases.set(key, alias);
    }
    return alias;
  };
}

/** Copies fields by name, never by spread, so that a file's unknown fields are dropped too. */
function anonymizeState(state: MapState, getAlias: AliasGenerator): MapState {
  const getNodeId = (id: string): string =>
    id === CENTER_ID ? id : getAlias(`node:${id}`, 'system-');
  return {
    centerType: state.centerType,
    centerLabel: NEUTRAL_CENTER_LABELS[state.centerType],
    centerMembers: state.centerMembers.map((member, index, members) => {
      const duplicateIndex = members
        .slice(0, index)
        .filter(other => other === member).length;
      return getAlias(`member:${duplicateIndex}:${member}`, 'Member ');
    }),
    nodes: state.nodes.map(node => ({
      id: getNodeId(node.id),
      mapId: NEUTRAL_MAP_ID,
      category: node.category,
      customName: null,
      label: getAlias(`label:${node.id}`, `${CATEGORY_NAMES[node.category]} `),
      notes: '',
      color: node.color,
      x: node.x,
      y: node.y,
      pinned: node.pinned,
    })),
    connections: state.connections.map(connection => ({
      id: getAlias(`connection:${connection.id}`, 'connection-'),
      mapId: NEUTRAL_MAP_ID,
      fromId: getNodeId(connection.fromId),
      toId: getNodeId(connection.toId),
      strength: connection.strength,
      direction: connection.direction,
      frequency: connection.frequency,
      label: null,
    })),
    annotations: [],
  };
}

/** Returns content without typed text, original ids or dates. Dates are case details and can identify a client. */
export function anonymizeContent(content: ExportContent): ExportContent {
  // One generator serves both states, so that a system has the same label in each.
  const getAlias = createAliasGenerator();
  const state = anonymizeState(content.state, getAlias);
  return {
    title: 'Client ecomap',
    detailLines: ['Names hidden'],
    state,
    comparison:
      content.comparison &&
      compareStates(
        anonymizeState(content.comparison.earlierState, getAlias),
        state,
      ),
    changesHeading: UNDATED_CHANGES_HEADING,
  };
}
