import type { ElementReference } from '../../diagram/scene';
import { CENTER_ID, type MapState } from '../../domain/ecomap';
import type { AnnotationPlacement } from '../../domain/edits/annotationEdits';

/** The one editor that is open over the canvas. */
export type Panel =
  | { kind: 'node'; id: string; isNew?: boolean }
  | { kind: 'connectTarget'; id: string }
  | { kind: 'connection'; id: string }
  /** A note exists only while it has text, so the panel keeps its placement. */
  | { kind: 'note'; id: string; placement: AnnotationPlacement }
  | { kind: 'center' }
  | { kind: 'details' }
  | { kind: 'reviews' };

export function getSelection(panel: Panel | null): ElementReference | null {
  switch (panel?.kind) {
    case 'node':
    case 'connectTarget':
      return { kind: 'node', id: panel.id };
    case 'center':
      return { kind: 'node', id: CENTER_ID };
    case 'connection':
    case 'note':
      return { kind: panel.kind, id: panel.id };
    default:
      return null;
  }
}

export function getElementPanel(
  state: MapState,
  { kind, id }: ElementReference,
): Panel | null {
  if (kind === 'node') {
    return id === CENTER_ID ? { kind: 'center' } : { kind, id };
  }
  if (kind === 'connection') {
    return { kind, id };
  }
  const note = state.annotations.find(annotation => annotation.id === id);
  return note ? { kind: 'note', id, placement: note } : null;
}

/** Returns false once undo or a deletion has removed the panel's system or connection. */
export function hasPanelTarget(state: MapState, panel: Panel): boolean {
  switch (panel.kind) {
    case 'node':
    case 'connectTarget':
      return state.nodes.some(({ id }) => id === panel.id);
    case 'connection':
      return state.connections.some(({ id }) => id === panel.id);
    default:
      return true;
  }
}
