import { findAnchorNodeId } from '../../diagram/hitTesting/anchors';
import type { Bounds, ElementReference, Scene } from '../../diagram/scene';
import { CENTER_ID, type Point } from '../../domain/ecomap';
import type { AnnotationPlacement } from '../../domain/edits/annotationEdits';

/** The size of a typical note, used before the note has text. */
const NOTE_SIZE = { width: 160, height: 48 };
const NODE_GAP = 8;

export function getNewNoteBounds({ x, y }: Point): Bounds {
  return {
    left: x,
    top: y,
    right: x + NOTE_SIZE.width,
    bottom: y + NOTE_SIZE.height,
  };
}

/** A tap on a system puts the note on its outer side, clear of its label and of the ring. */
export function getNewNotePlacement(
  scene: Scene,
  element: ElementReference | null,
  tapPosition: Point,
): AnnotationPlacement {
  const node =
    element?.kind === 'node' && scene.nodes.find(({ id }) => id === element.id);
  if (!node) {
    return {
      ...tapPosition,
      anchorNodeId: findAnchorNodeId(scene, getNewNoteBounds(tapPosition)),
    };
  }
  const distance = node.radius + NODE_GAP;
  const position =
    Math.abs(node.x) >= Math.abs(node.y)
      ? {
          x:
            node.x >= 0
              ? node.x + distance
              : node.x - distance - NOTE_SIZE.width,
          y: node.y - NOTE_SIZE.height / 2,
        }
      : {
          x: node.x - NOTE_SIZE.width / 2,
          y:
            node.y >= 0
              ? node.y + distance
              : node.y - distance - NOTE_SIZE.height,
        };
  return {
    ...position,
    anchorNodeId: node.id === CENTER_ID ? undefined : node.id,
  };
}
