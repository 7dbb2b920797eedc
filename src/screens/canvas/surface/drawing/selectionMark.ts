import { colors } from '../../../../constants/theme';
import { expandBounds, formatPolyline } from '../../../../diagram/geometry';
import { formatRoundedRectangle } from '../../../../diagram/roundedRectangle';
import type {
  ElementReference,
  Scene,
  SceneElement,
  Shape,
} from '../../../../diagram/scene';

export const RING_GAP = 6;
export const RING_WIDTH = 2.5;
const NOTE_GAP = 4;
const NOTE_RING_RADIUS = 12;
const BAND_WIDTH = 26;

export interface SelectionMark extends SceneElement {
  /** The mark moves and hides with this element. */
  owner: SceneElement;
}

function createMarks<Element extends SceneElement>(
  elements: Element[],
  id: string,
  createShape: (element: Element) => Shape,
): SelectionMark[] {
  return elements
    .filter(element => element.id === id)
    .map(owner => ({
      id,
      owner,
      shapes: [createShape(owner)],
      bounds: expandBounds(owner.bounds, BAND_WIDTH / 2),
    }));
}

/** Returns one mark, or none if the scene has no selected element. */
export function createSelectionMarks(
  scene: Scene,
  selection: ElementReference | null,
): SelectionMark[] {
  const ring = { stroke: colors.PRIMARY, strokeWidth: RING_WIDTH };
  switch (selection?.kind) {
    case 'node':
      return createMarks(scene.nodes, selection.id, ({ x, y, radius }) => ({
        kind: 'circle',
        x,
        y,
        radius: radius + RING_GAP,
        ...ring,
      }));
    case 'note':
      return createMarks(scene.notes, selection.id, ({ bounds }) => ({
        kind: 'path',
        data: formatRoundedRectangle(
          expandBounds(bounds, NOTE_GAP),
          NOTE_RING_RADIUS,
        ),
        ...ring,
      }));
    case 'connection':
      return createMarks(scene.connections, selection.id, ({ route }) => ({
        kind: 'path',
        data: formatPolyline(route),
        stroke: colors.PRIMARY_TINT_PRESSED,
        strokeWidth: BAND_WIDTH,
      }));
    default:
      return [];
  }
}
