import {
  describeDirection,
  describeFrequency,
  getCategoryName,
  getConnectionName,
} from './descriptions';
import {
  CENTER_ID,
  type Connection,
  type MapState,
  type SystemNode,
} from './ecomap';
import { getArrowTargetIds, getPairKey } from './endpoints';

export type ChangeKind = 'added' | 'removed' | 'changed';

export interface Change {
  kind: ChangeKind;
  target: 'node' | 'connection' | 'note';
  /** An id in the earlier state if kind is 'removed', otherwise in the current state. */
  id: string;
  description: string;
}

export interface Comparison {
  earlierState: MapState;
  changes: Change[];
}

interface ChangeRules<T> {
  target: Change['target'];
  getKey(item: T): string;
  getName(state: MapState, item: T): string;
  describeAddition(item: T): string;
  removalDescription: string;
  listDifferences(earlierItem: T, currentItem: T): string[];
}

function describeDifference(
  earlierText: string,
  currentText: string,
  prefix = '',
): string[] {
  return earlierText === currentText
    ? []
    : [`${prefix}${earlierText} → ${currentText}`];
}

function quoteText(text: string | null): string {
  return text ? `“${text}”` : 'none';
}

/** Returns the members of source that other lacks. Two members can have the same text, such as "Son". */
function listMissingMembers(source: MapState, other: MapState): string[] {
  const missingMembers = [...source.centerMembers];
  for (const member of other.centerMembers) {
    const index = missingMembers.indexOf(member);
    if (index >= 0) {
      missingMembers.splice(index, 1);
    }
  }
  return missingMembers;
}

function listCenterChanges(earlier: MapState, current: MapState): Change[] {
  const differences = [
    ...describeDifference(
      quoteText(earlier.centerLabel),
      quoteText(current.centerLabel),
      'name ',
    ),
    ...describeDifference(earlier.centerType, current.centerType),
    ...listMissingMembers(current, earlier).map(member => `${member} added`),
    ...listMissingMembers(earlier, current).map(member => `${member} removed`),
  ];
  if (differences.length === 0) {
    return [];
  }
  const description = `${current.centerLabel}: ${differences.join('; ')}`;
  return [{ kind: 'changed', target: 'node', id: CENTER_ID, description }];
}

function listNodeDifferences(
  earlier: SystemNode,
  current: SystemNode,
): string[] {
  return [
    ...describeDifference(
      quoteText(earlier.label),
      quoteText(current.label),
      'label ',
    ),
    ...describeDifference(
      getCategoryName(earlier),
      getCategoryName(current),
      'category ',
    ),
    ...(earlier.notes === current.notes ? [] : ['notes edited']),
  ];
}

function hasSameArrows(earlier: Connection, current: Connection): boolean {
  const earlierIds = getArrowTargetIds(earlier);
  const currentIds = getArrowTargetIds(current);
  return (
    earlierIds.length === currentIds.length &&
    earlierIds.every(id => currentIds.includes(id))
  );
}

/** Lists what differs in content. Positions, colours and ink are presentation, not changes. */
export function compareStates(
  earlier: MapState,
  current: MapState,
): Comparison {
  function listChanges<T extends { id: string }>(
    getItems: (state: MapState) => T[],
    rules: ChangeRules<T>,
  ): Change[] {
    const unmatchedItems = new Map(
      getItems(earlier).map(item => [rules.getKey(item), item]),
    );
    const changes: Change[] = [];
    const addChange = (kind: ChangeKind, item: T, detail: string): void => {
      const name = rules.getName(kind === 'removed' ? earlier : current, item);
      changes.push({
        kind,
        target: rules.target,
        id: item.id,
        description: `${name}: ${detail}`,
      });
    };
    for (const item of getItems(current)) {
      const earlierItem = unmatchedItems.get(rules.getKey(item));
      unmatchedItems.delete(rules.getKey(item));
      if (!earlierItem) {
        addChange('added', item, rules.describeAddition(item));
        continue;
      }
      const differences = rules.listDifferences(earlierItem, item);
      if (differences.length > 0) {
        addChange('changed', item, differences.join('; '));
      }
    }
    unmatchedItems.forEach(item =>
      addChange('removed', item, rules.removalDescription),
    );
    return changes;
  }

  const nodeChanges = listChanges(state => state.nodes, {
    target: 'node',
    getKey: node => node.id,
    getName: (_state, node) => node.label,
    describeAddition: () => 'system added',
    removalDescription: 'system removed',
    listDifferences: listNodeDifferences,
  });
  // A connection that was deleted and drawn again is the same relationship.
  const connectionChanges = listChanges<Connection>(
    state => state.connections,
    {
      target: 'connection',
      getKey: getPairKey,
      getName: getConnectionName,
      describeAddition: connection => `${connection.strength} connection added`,
      removalDescription: 'connection removed',
      listDifferences: (earlierItem, currentItem) => [
        ...describeDifference(earlierItem.strength, currentItem.strength),
        ...(hasSameArrows(earlierItem, currentItem)
          ? []
          : [
              `${describeDirection(earlier, earlierItem)} → ${describeDirection(
                current,
                currentItem,
              )}`,
            ]),
        ...describeDifference(
          describeFrequency(earlierItem),
          describeFrequency(currentItem),
        ),
        ...describeDifference(
          quoteText(earlierItem.label),
          quoteText(currentItem.label),
          'line label ',
        ),
      ],
    },
  );
  const noteChanges = listChanges(
    state => state.annotations.filter(annotation => annotation.kind === 'text'),
    {
      target: 'note',
      getKey: note => note.id,
      getName: (_state, note) => `Note ${quoteText(note.text)}`,
      describeAddition: () => 'added',
      removalDescription: 'removed',
      listDifferences: (earlierItem, currentItem) =>
        earlierItem.text === currentItem.text
          ? []
          : [`was ${quoteText(earlierItem.text)}`],
    },
  );

  return {
    earlierState: earlier,
    changes: [
      ...listCenterChanges(earlier, current),
      ...nodeChanges,
      ...connectionChanges,
      ...noteChanges,
    ],
  };
}
