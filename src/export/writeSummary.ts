import {
  describeDirection,
  describeFrequency,
  getCategoryName,
  getConnectionName,
} from '../domain/descriptions';
import {
  CENTER_ID,
  STRENGTHS,
  type Connection,
  type MapState,
  type SystemNode,
} from '../domain/ecomap';
import { findConnection, hasEndpoint } from '../domain/endpoints';
import { STRENGTH_NAMES } from '../domain/vocabulary';
import { NO_CHANGES_TEXT, type ExportContent } from './exportContent';

interface SummarySection {
  heading: string;
  items: string[];
}

function describeFlow(state: MapState, connection: Connection): string {
  return [
    describeDirection(state, connection),
    describeFrequency(connection),
    ...(connection.label ? [`line label “${connection.label}”`] : []),
  ].join('; ');
}

function describeSystem(node: SystemNode, flow?: string): string {
  const name = `${node.label} (${getCategoryName(node)})`;
  const notes = node.notes.trim();
  return [
    flow ? `${name}: ${flow}` : name,
    ...(notes ? [`Notes: ${notes}`] : []),
  ].join('\n');
}

function listStrengthSections(state: MapState): SummarySection[] {
  return STRENGTHS.map(strength => ({
    heading: `${STRENGTH_NAMES[strength]} connections`,
    items: state.nodes.flatMap(node => {
      const connection = findConnection(state, CENTER_ID, node.id);
      return connection?.strength === strength
        ? describeSystem(node, describeFlow(state, connection))
        : [];
    }),
  }));
}

function describeSystemConnection(
  state: MapState,
  connection: Connection,
): string {
  const name = getConnectionName(state, connection);
  return `${name}: ${connection.strength}; ${describeFlow(state, connection)}`;
}

function listIndirectSections(state: MapState): SummarySection[] {
  const systemConnections = state.connections.filter(
    connection => !hasEndpoint(connection, CENTER_ID),
  );
  const indirectNodes = state.nodes.filter(
    node => !findConnection(state, CENTER_ID, node.id),
  );
  const isConnected = (node: SystemNode): boolean =>
    systemConnections.some(connection => hasEndpoint(connection, node.id));
  return [
    {
      heading: 'Connections between systems',
      items: systemConnections.map(connection =>
        describeSystemConnection(state, connection),
      ),
    },
    {
      heading: 'Systems connected only to other systems',
      items: indirectNodes
        .filter(isConnected)
        .map(node => describeSystem(node)),
    },
    {
      heading: 'Systems with no connection',
      items: indirectNodes
        .filter(node => !isConnected(node))
        .map(node => describeSystem(node)),
    },
  ];
}

function listChangeItems({ comparison }: ExportContent): string[] {
  if (comparison?.changes.length === 0) {
    return [NO_CHANGES_TEXT];
  }
  return comparison?.changes.map(change => change.description) ?? [];
}

function formatSection({ heading, items }: SummarySection): string {
  const bullets = items.map(item => `- ${item.replace(/\r?\n/g, '\n  ')}`);
  return [heading, ...bullets].join('\n');
}

/** Returns plain text for case notes. It restates what was recorded and adds no judgement. */
export function writeSummary(content: ExportContent): string {
  const { state } = content;
  const header = [
    content.title,
    ...content.detailLines,
    `Centre: ${state.centerLabel} (${state.centerType})`,
  ];
  const sections: SummarySection[] = [
    { heading: 'Household', items: state.centerMembers },
    ...listStrengthSections(state),
    ...listIndirectSections(state),
    {
      heading: 'Notes on the ecomap',
      items: state.annotations.flatMap(({ text }) => text?.trim() || []),
    },
    { heading: content.changesHeading, items: listChangeItems(content) },
  ];
  return [
    header.join('\n'),
    ...sections.filter(({ items }) => items.length > 0).map(formatSection),
  ].join('\n\n');
}
