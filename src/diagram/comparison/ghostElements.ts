import { colors } from '../../constants/theme';
import type {
  Connection,
  Point,
  SystemNode,
  TextAnnotation,
} from '../../domain/ecomap';
import { buildNoteElement } from '../annotations/noteElement';
import { buildConnectionElements } from '../connections/connectionElements';
import {
  clampNumber,
  containsPoint,
  FULL_TURN,
  getBoundsCenter,
  getDistance,
  getPolarAngle,
  getPolarPoint,
  getPolylineDistance,
  normalizeAngle,
  ORIGIN,
  type Circle,
} from '../geometry';
import { getNodeRadius } from '../layout/nodeRadius';
import { buildNodeElement } from '../nodes/nodeElement';
import type {
  ConnectionElement,
  NodeElement,
  Scene,
  SceneElement,
  Shape,
} from '../scene';
import type { TextMeasurer } from '../text/TextMeasurer';
import { CHANGE_OUTLINES } from './changeSymbols';

const GHOST_COLOR = '#A6ABB3';
/** Leaves room for the outlines and symbols of other marks. */
const CLEARANCE = 16;
const SEARCH_STEP = 16;
const MAX_TURN_ANGLE = FULL_TURN / 8;

export type Layers = Pick<Scene, 'nodes' | 'connections' | 'notes'>;

function fadeShape(shape: Shape): Shape {
  if (shape.kind === 'text') {
    return { ...shape, color: colors.TEXT_MUTED };
  }
  const { fill, stroke } = shape;
  return {
    ...shape,
    fill: fill && fill !== colors.SURFACE ? GHOST_COLOR : fill,
    stroke: stroke && stroke !== colors.SURFACE ? GHOST_COLOR : stroke,
  };
}

/** Fades a node or a note, whose first shape is its outline. */
function fadeOutlinedElement<T extends SceneElement>(element: T): T {
  const [outline, ...content] = element.shapes;
  const dottedOutline = {
    ...outline,
    ...CHANGE_OUTLINES.removed,
    fill: colors.SURFACE,
  };
  return { ...element, shapes: [dottedOutline, ...content.map(fadeShape)] };
}

function isClear(circle: Circle, obstacles: Layers): boolean {
  const reach = circle.radius + CLEARANCE;
  return (
    obstacles.nodes.every(
      node => getDistance(circle, node) >= node.radius + reach,
    ) &&
    obstacles.notes.every(note => !containsPoint(note.bounds, circle, reach)) &&
    obstacles.connections.every(
      ({ bounds, route }) =>
        !containsPoint(bounds, circle, reach) ||
        getPolylineDistance(circle, route) >= reach,
    )
  );
}

/** Turns angle toward the middle of the gap between the systems on either side. */
function getGapAngle(angle: number, [, ...systems]: NodeElement[]): number {
  const offsets = systems.map(system =>
    normalizeAngle(getPolarAngle(system) - angle),
  );
  const clockwiseGap = Math.min(FULL_TURN, ...offsets);
  const anticlockwiseGap = FULL_TURN - Math.max(0, ...offsets);
  const turn = (clockwiseGap - anticlockwiseGap) / 2;
  return angle + clampNumber(turn, -MAX_TURN_ANGLE, MAX_TURN_ANGLE);
}

/** Returns the circle's position if it is clear, or else the first clear one outward along angle. */
function findClearPosition(
  circle: Circle,
  angle: number,
  obstacles: Layers,
): Point {
  let position: Point = { x: circle.x, y: circle.y };
  let distance = getDistance(ORIGIN, circle);
  while (!isClear({ ...position, radius: circle.radius }, obstacles)) {
    position = getPolarPoint(angle, distance);
    distance += SEARCH_STEP;
  }
  return position;
}

/** A ghost whose position is taken moves between two systems, where its line to the centre is visible. */
export function buildGhostNodes(
  removedNodes: SystemNode[],
  layers: Layers,
  measurer: TextMeasurer,
): NodeElement[] {
  const radius = getNodeRadius(layers.nodes.length - 1);
  const nodes = [...layers.nodes];
  return removedNodes.map(node => {
    const position = findClearPosition(
      { x: node.x, y: node.y, radius },
      getGapAngle(getPolarAngle(node), nodes),
      { ...layers, nodes },
    );
    const ghost = fadeOutlinedElement(
      buildNodeElement({ ...node, ...position }, radius, measurer),
    );
    nodes.push(ghost);
    return ghost;
  });
}

/** nodes must include the ghost nodes. */
export function buildGhostConnections(
  removedConnections: Connection[],
  nodes: NodeElement[],
  measurer: TextMeasurer,
): ConnectionElement[] {
  return buildConnectionElements(removedConnections, nodes, measurer).map(
    element => ({ ...element, shapes: element.shapes.map(fadeShape) }),
  );
}

export function buildGhostNotes(
  removedNotes: TextAnnotation[],
  layers: Layers,
  measurer: TextMeasurer,
): SceneElement[] {
  const notes = [...layers.notes];
  return removedNotes.map(note => {
    const center = getBoundsCenter(buildNoteElement(note, measurer).bounds);
    const position = findClearPosition(
      { ...center, radius: getDistance(center, note) },
      getPolarAngle(center),
      { ...layers, notes },
    );
    const movedNote = {
      ...note,
      x: note.x + position.x - center.x,
      y: note.y + position.y - center.y,
    };
    const ghost = fadeOutlinedElement(buildNoteElement(movedNote, measurer));
    notes.push(ghost);
    return ghost;
  });
}
