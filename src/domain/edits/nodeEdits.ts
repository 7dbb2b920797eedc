import { categoryColors } from '../../constants/theme';
import type {
  Annotation,
  Category,
  Ecomap,
  Point,
  SystemNode,
} from '../ecomap';
import { hasEndpoint } from '../endpoints';
import { LIMITS } from '../limits';
import { nodeSchema } from '../schema';
import { CATEGORY_NAMES } from '../vocabulary';
import { EditError } from './EditError';
import {
  applyChanges,
  assertValid,
  mapEntities,
  normalizeCoordinate,
  removeEntities,
  updateEntity,
} from './entities';

export type NewNode = Pick<SystemNode, 'id' | 'category'> &
  Partial<Pick<SystemNode, 'customName' | 'label' | 'notes'>>;
export type NodeChanges = Partial<
  Pick<SystemNode, 'label' | 'customName' | 'notes' | 'color' | 'pinned'>
>;

/** Appends an unpinned node at (0, 0); auto-layout gives it its position. */
export function addNode(map: Ecomap, newNode: NewNode): Ecomap {
  if (map.nodes.length >= LIMITS.nodeCount) {
    throw new EditError('nodeCount');
  }
  const { id, category, customName = null, notes = '' } = newNode;
  const node: SystemNode = {
    id,
    mapId: map.id,
    category,
    customName,
    label: newNode.label ?? customName ?? CATEGORY_NAMES[category],
    notes,
    color: categoryColors[category],
    x: 0,
    y: 0,
    pinned: false,
  };
  assertValid(node, nodeSchema);
  return { ...map, nodes: [...map.nodes, node] };
}

/** A label that repeats the old customName follows the new one. */
export function updateNode(
  map: Ecomap,
  id: string,
  changes: NodeChanges,
): Ecomap {
  const node = map.nodes.find(candidate => candidate.id === id);
  const allChanges =
    changes.customName && node?.label === node?.customName
      ? { label: changes.customName, ...changes }
      : changes;
  return applyChanges(map, {
    nodes: updateEntity<SystemNode>(map.nodes, id, allChanges, nodeSchema),
  });
}

/** A label or colour that is still the old category's default follows the new category. */
export function setNodeCategory(
  map: Ecomap,
  id: string,
  category: Category,
): Ecomap {
  const node = map.nodes.find(candidate => candidate.id === id);
  if (!node || node.category === category) {
    return map;
  }
  const changes = {
    category,
    customName: category === 'custom' ? CATEGORY_NAMES.custom : null,
    label:
      node.label === CATEGORY_NAMES[node.category]
        ? CATEGORY_NAMES[category]
        : node.label,
    color:
      node.color === categoryColors[node.category]
        ? categoryColors[category]
        : node.color,
  };
  return {
    ...map,
    nodes: updateEntity<SystemNode>(map.nodes, id, changes, nodeSchema),
  };
}

/** Moves the nodes that positions names, and the annotations anchored to them. */
export function setNodePositions(
  map: Ecomap,
  positions: ReadonlyMap<string, Point>,
): Ecomap {
  const offsets = new Map<string | undefined, Point>();
  const nodes = mapEntities(map.nodes, node => {
    const position = positions.get(node.id);
    const movedNode = position
      ? applyChanges(node, {
          x: normalizeCoordinate(position.x),
          y: normalizeCoordinate(position.y),
        })
      : node;
    if (movedNode !== node) {
      offsets.set(node.id, {
        x: movedNode.x - node.x,
        y: movedNode.y - node.y,
      });
    }
    return movedNode;
  });
  const annotations = mapEntities(map.annotations, annotation => {
    const offset = offsets.get(annotation.anchorNodeId);
    return offset
      ? {
          ...annotation,
          x: normalizeCoordinate(annotation.x + offset.x),
          y: normalizeCoordinate(annotation.y + offset.y),
        }
      : annotation;
  });
  return applyChanges(map, { nodes, annotations });
}

/** Moves a node as a drag does, which pins it. */
export function moveNode(map: Ecomap, id: string, position: Point): Ecomap {
  return updateNode(setNodePositions(map, new Map([[id, position]])), id, {
    pinned: true,
  });
}

/**
 * Deletes the node with its connections and anchored annotations: left behind,
 * an annotation would describe whichever system takes the position.
 */
export function deleteNode(map: Ecomap, id: string): Ecomap {
  return applyChanges(map, {
    nodes: removeEntities(map.nodes, node => node.id === id),
    connections: removeEntities(map.connections, connection =>
      hasEndpoint(connection, id),
    ),
    annotations: removeEntities<Annotation>(
      map.annotations,
      annotation => annotation.anchorNodeId === id,
    ),
  });
}
