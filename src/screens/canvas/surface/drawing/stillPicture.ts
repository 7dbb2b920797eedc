import type { SkPicture } from '@shopify/react-native-skia';
import { memoizeByKey } from '../../../../diagram/memoizeByKey';
import type { Scene, SceneElement } from '../../../../diagram/scene';
import { drawElements } from '../../../../diagram/skia/drawScene';
import type { Graphics } from '../../../../diagram/skia/graphics';
import { joinPictures, recordPicture } from './recordPicture';

/** An edit records at most this many unchanged elements again. */
export const CHUNK_SIZE = 64;

export function recordElements(
  elements: SceneElement[],
  graphics: Graphics,
): SkPicture {
  return recordPicture(canvas => drawElements(canvas, elements, graphics));
}

const recordChunk = memoizeByKey(
  (first: SceneElement, graphics: Graphics, ...others: SceneElement[]) =>
    recordElements([first, ...others], graphics),
);

function recordVisibleElements(
  layer: SceneElement[],
  hiddenElements: Set<SceneElement>,
  graphics: Graphics,
): SkPicture {
  const pictures: SkPicture[] = [];
  for (let start = 0; start < layer.length; start += CHUNK_SIZE) {
    // Filtering after slicing keeps the boundaries of the other chunks.
    const [first, ...others] = layer
      .slice(start, start + CHUNK_SIZE)
      .filter(element => !hiddenElements.has(element));
    if (first) {
      pictures.push(recordChunk(first, graphics, ...others));
    }
  }
  return joinPictures(pictures);
}

const recordWholeLayer = memoizeByKey(
  (layer: SceneElement[], graphics: Graphics) =>
    recordVisibleElements(layer, new Set(), graphics),
);

/** Records the scene over its selection marks, without hiddenElements. */
export function recordStillPicture(
  { connections, nodes, ink, notes, marks }: Scene,
  selectionMarks: SceneElement[],
  hiddenElements: Set<SceneElement>,
  graphics: Graphics,
): SkPicture {
  return joinPictures(
    [selectionMarks, connections, nodes, ink, notes, marks].map(layer =>
      hiddenElements.size === 0
        ? recordWholeLayer(layer, graphics)
        : recordVisibleElements(layer, hiddenElements, graphics),
    ),
  );
}
