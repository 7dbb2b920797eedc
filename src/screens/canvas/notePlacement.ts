import { findAnchorNodeId } from '../../diagram/hitTesting/anchors';
import type { Bounds, ElementReference, Scene } from '../../diagram/scene';
import type { Point } from '../../domain/ecomap';
import type { AnnotationPlacement } from '../../domain/edits/annotationEdits';

const NEW_NOTE_SIZE = { width: 120, height: 40 };
const NODE_GAP = 8;

/** Returns the area that a note at position takes before it has text. */
export function getNewNoteBounds({ x, y }: Point): Bounds {
  return {
    left: x,
    top: y,
    right: x + NEW_NOTE_SIZE.width,
    bottom: y + NEW_NOTE_SIZE.height,
  };
}

/** A tap on a node puts the note beside it, where it does not hide the label. */
export function getNewNotePosition(
  scene: Scene,
  element: ElementReference | null,
  tapPosition: Point,
): Point {
  const node =
    element?.kind === 'node' && scene.nodes.find(({ id }) => id === element.id);
  return node
    ? { x: node.x + node.radius + NODE_GAP, y: node.y - node.radius }
    : tapPosition;
}

export function getNewNotePlacement(
  scene: Scene,
  position: Point,
): AnnotationPlacement {
  return {
    ...position,
    anchorNodeId: findAnchorNodeId(scene, getNewNoteBounds(position)),
  };
}
