import { createId } from './createId';
import {
  CATEGORIES,
  type Category,
  type CenterType,
  type Ecomap,
} from './ecomap';
import { addNode, type NewNode } from './edits/nodeEdits';

/** A template has no connections, because a line is a finding about one client. */
export interface Template {
  /** Stored in each map's templateId, so it never changes. */
  id: string;
  name: string;
  description: string;
  premium: boolean;
  /** The centre type that the form starts with. */
  centerType: CenterType;
  /** In ring order. */
  nodes: Omit<NewNode, 'id'>[];
}

/** Returns one node for each label, in ring order. */
export function createTemplateNodes(
  labelsByCategory: Partial<Record<Category, string[]>>,
): Template['nodes'] {
  return CATEGORIES.flatMap(category =>
    (labelsByCategory[category] ?? []).map(label => ({ category, label })),
  );
}

/** Appends the template's nodes at (0, 0); auto-layout gives them their positions. */
export function applyTemplate(map: Ecomap, template: Template): Ecomap {
  return template.nodes.reduce<Ecomap>(
    (result, node) => addNode(result, { ...node, id: createId() }),
    { ...map, templateId: template.id },
  );
}
