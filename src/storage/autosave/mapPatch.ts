import type { Ecomap } from '../../domain/ecomap';

const LIST_NAMES = ['nodes', 'connections', 'annotations', 'reviews'] as const;

type ListName = (typeof LIST_NAMES)[number];
type Fields = Record<string, unknown>;

interface Entity {
  id: string;
}

interface FieldPatch {
  changedFields: Fields;
  removedFields: string[];
}

/** Replaces removedCount entities from startIndex. */
interface ListPatch {
  startIndex: number;
  removedCount: number;
  /** An id alone stands for an unchanged entity. */
  items: (string | (Entity & FieldPatch))[];
}

export interface MapPatch extends FieldPatch {
  lists: Partial<Record<ListName, ListPatch>>;
}

/** Compares by identity, which edits preserve, so moving a stroke does not repeat its points. */
export function diffFields(previous: object, next: object): FieldPatch {
  const previousFields = previous as Fields;
  const nextFields = next as Fields;
  return {
    changedFields: Object.fromEntries(
      Object.entries(next).filter(
        ([name, value]) =>
          value !== undefined && value !== previousFields[name],
      ),
    ),
    removedFields: Object.keys(previous).filter(
      name =>
        previousFields[name] !== undefined && nextFields[name] === undefined,
    ),
  };
}

function applyFieldPatch<T extends object>(target: T, patch: FieldPatch): T {
  const result = { ...target, ...patch.changedFields } as Fields;
  patch.removedFields.forEach(name => delete result[name]);
  return result as T;
}

function indexEntities(entities: Entity[]): Map<string, Entity> {
  return new Map(entities.map(entity => [entity.id, entity]));
}

function diffList(previous: Entity[], next: Entity[]): ListPatch {
  const sharedCount = Math.min(previous.length, next.length);
  let startIndex = 0;
  while (
    startIndex < sharedCount &&
    previous[startIndex] === next[startIndex]
  ) {
    startIndex += 1;
  }
  let previousEnd = previous.length;
  let nextEnd = next.length;
  while (
    Math.min(previousEnd, nextEnd) > startIndex &&
    previous[previousEnd - 1] === next[nextEnd - 1]
  ) {
    previousEnd -= 1;
    nextEnd -= 1;
  }
  const previousEntities = indexEntities(
    previous.slice(startIndex, previousEnd),
  );
  const items = next.slice(startIndex, nextEnd).map(entity => {
    const previousEntity = previousEntities.get(entity.id);
    return previousEntity === entity
      ? entity.id
      : { id: entity.id, ...diffFields(previousEntity ?? {}, entity) };
  });
  return { startIndex, removedCount: previousEnd - startIndex, items };
}

function applyListPatch(entities: Entity[], patch: ListPatch): Entity[] {
  const endIndex = patch.startIndex + patch.removedCount;
  const previousEntities = indexEntities(
    entities.slice(patch.startIndex, endIndex),
  );
  const items = patch.items.map(item =>
    typeof item === 'string'
      ? (previousEntities.get(item) as Entity)
      : applyFieldPatch(previousEntities.get(item.id) ?? { id: item.id }, item),
  );
  return entities
    .slice(0, patch.startIndex)
    .concat(items, entities.slice(endIndex));
}

/** Returns the changes from previous to next, in a form that survives JSON. */
export function diffMaps(previous: Ecomap, next: Ecomap): MapPatch {
  const patch: MapPatch = { ...diffFields(previous, next), lists: {} };
  for (const name of LIST_NAMES) {
    if (name in patch.changedFields) {
      delete patch.changedFields[name];
      patch.lists[name] = diffList(previous[name] ?? [], next[name] ?? []);
    }
  }
  return patch;
}

export function applyMapPatch(map: Ecomap, patch: MapPatch): Ecomap {
  const lists = Object.entries(patch.lists).map(([name, listPatch]) => [
    name,
    applyListPatch(map[name as ListName] ?? [], listPatch),
  ]);
  return { ...applyFieldPatch(map, patch), ...Object.fromEntries(lists) };
}
