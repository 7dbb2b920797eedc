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

/** The latest layer that starts with each element. */
const latestLayers = new WeakMap<SceneElement, SceneElement[]>();

/** Returns an earlier array with the same elements, if there is one. */
function internLayer<T extends SceneElement>(elements: T[]): T[] {
  if (elements.length === 0) {
    return EMPTY_LAYER;
  }
  const latestLayer = latestLayers.get(elements[0]);
  if (latestLayer && hasSameItems(latestLayer, elements)) {
    return latestLayer as T[];
  }
  latestLayers.set(elements[0], elements);
  return elements;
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

const assembleScene = memoizeByKey(
  (
    nodes: NodeElement[],
    connections: ConnectionElement[],
    ink: SceneElement[],
    notes: SceneElement[],
    marks: SceneElement[],
  ): Scene => {
    const layerBounds = [connections, nodes, ink, notes, marks]
      .filter(layer => layer.length > 0)
      .map(layer => getLayerBounds(layer));
    const bounds = unionBounds(layerBounds);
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
  return assembleScene(nodes, connections, ink, notes, marks);
}

/** Returns every element in drawing order. */
export function listSceneElements(scene: Scene): SceneElement[] {
  const { connections, nodes, ink, notes, marks } = scene;
  return [connections, nodes, ink, notes, marks].flat();
}
