import type { Comparison } from '../domain/comparison';
import type { Annotation, MapState, SystemNode } from '../domain/ecomap';
import { buildInkElement } from './annotations/inkElement';
import { buildNoteElement } from './annotations/noteElement';
import { buildComparisonMarks } from './comparisonMarks';
import { buildConnectionElements } from './connections/connectionElements';
import { unionBounds } from './geometry';
import { getNodeRadius } from './layout/nodeRadius';
import { hasSameItems, memoizeByKey } from './memoizeByKey';
import { buildCenterElement } from './nodes/centerElement';
import { buildNodeElement } from './nodes/nodeElement';
import type {
  ConnectionElement,
  NodeElement,
  Scene,
  SceneElement,
} from './scene';
import type { TextMeasurer } from './text/TextMeasurer';

const EMPTY_LAYER: never[] = [];

/** For each first element, the layer that the latest scene had. */
const latestLayers = new WeakMap<SceneElement, SceneElement[]>();

/** Returns an earlier array with the same elements, if there is one. */
function internLayer<T extends SceneElement>(elements: T[]): T[] {
  if (elements.length === 0) {
    return EMPTY_LAYER;
  }
  const latestLayer = latestLayers.get(elements[0]);
  return latestLayer && hasSameItems(latestLayer, elements)
    ? (latestLayer as T[])
    : elements;
}

const buildNodeLayer = memoizeByKey(
  (nodes: SystemNode[], center: NodeElement, measurer: TextMeasurer) => {
    const radius = getNodeRadius(nodes.length);
    return internLayer([
      center,
      ...nodes.map(node => buildNodeElement(node, radius, measurer)),
    ]);
  },
);

const buildAnnotationLayers = memoizeByKey(
  (annotations: Annotation[], measurer: TextMeasurer) => {
    const ink: SceneElement[] = [];
    const notes: SceneElement[] = [];
    for (const annotation of annotations) {
      if (annotation.kind === 'ink') {
        ink.push(buildInkElement(annotation));
      } else {
        notes.push(buildNoteElement(annotation, measurer));
      }
    }
    return { ink: internLayer(ink), notes: internLayer(notes) };
  },
);

const getLayerBounds = memoizeByKey((layer: SceneElement[]) =>
  unionBounds(layer.map(element => element.bounds)),
);

// Keyed by the centre, which undo steps share, so the history retains no old scenes.
const assembleScene = memoizeByKey(
  (
    _center: NodeElement,
    nodes: NodeElement[],
    connections: ConnectionElement[],
    ink: SceneElement[],
    notes: SceneElement[],
    marks: SceneElement[],
  ): Scene => {
    const layers = [connections, nodes, ink, notes, marks].filter(
      layer => layer.length > 0,
    );
    layers.forEach(layer => latestLayers.set(layer[0], layer));
    const bounds = unionBounds(layers.map(layer => getLayerBounds(layer)));
    return { connections, nodes, ink, notes, marks, bounds };
  },
);

/**
 * Each step is memoised on the identity of its input, so the cost of an edit
 * depends on what it changed and not on the size of the other layers.
 */
export function buildScene(
  state: MapState,
  measurer: TextMeasurer,
  comparison?: Comparison,
): Scene {
  const center = buildCenterElement(state, measurer);
  const nodes = buildNodeLayer(state.nodes, center, measurer);
  const connections = internLayer(
    buildConnectionElements(state.connections, nodes, measurer),
  );
  const { ink, notes } = buildAnnotationLayers(state.annotations, measurer);
  const marks = comparison
    ? buildComparisonMarks(comparison, nodes, connections, notes, measurer)
    : EMPTY_LAYER;
  return assembleScene(center, nodes, connections, ink, notes, marks);
}

/** Returns every element in drawing order. */
export function listSceneElements(scene: Scene): SceneElement[] {
  const { connections, nodes, ink, notes, marks } = scene;
  return [connections, nodes, ink, notes, marks].flat();
}
