import type { MapState, SystemNode } from '../../domain/ecomap';
import { FULL_TURN, getPolarAngle } from '../geometry';

/**
 * A ring node at index i has the position 2i. A pinned node has the odd
 * position between the two ring nodes that its angle lies between.
 */
interface Vertex {
  node: SystemNode;
  position: number;
  edges: Edge[];
}

interface Edge {
  from: Vertex;
  to: Vertex;
}

interface Ring {
  vertices: Vertex[];
  /** For each index, the edges of the pinned nodes between it and the next. */
  pinnedEdges: Edge[][];
}

/** Exceeds any change in edge length that one move makes, so length only breaks ties. */
const CROSSING_COST = 10_000;
/** Above this, reordering takes long and no order is readable. */
const MAX_EDGE_COUNT = 100;

function createRing(ringNodes: SystemNode[], state: MapState): Ring {
  const vertices = ringNodes.map(
    (node, index): Vertex => ({ node, position: 2 * index, edges: [] }),
  );
  const pinnedEdges = ringNodes.map((): Edge[] => []);
  const pinnedVertices = state.nodes
    .filter(node => node.pinned)
    .map((node): Vertex => {
      const index =
        Math.floor((getPolarAngle(node) / FULL_TURN) * ringNodes.length) %
        ringNodes.length;
      return { node, position: 2 * index + 1, edges: pinnedEdges[index] };
    });
  const verticesById = new Map(
    [...vertices, ...pinnedVertices].map(vertex => [vertex.node.id, vertex]),
  );
  for (const { fromId, toId } of state.connections) {
    const from = verticesById.get(fromId);
    const to = verticesById.get(toId);
    if (from && to) {
      const edge = { from, to };
      from.edges.push(edge);
      to.edges.push(edge);
    }
  }
  return { vertices, pinnedEdges };
}

/** Two curves outside the ring cross exactly when their endpoints alternate. */
function getCost(edges: Edge[], circumference: number): number {
  let cost = 0;
  for (let index = 0; index < edges.length; index++) {
    const a = edges[index].from.position;
    const b = edges[index].to.position;
    const span = a < b ? b - a : a - b;
    cost += 2 * span < circumference ? span : circumference - span;
    for (let otherIndex = 0; otherIndex < index; otherIndex++) {
      const c = edges[otherIndex].from.position;
      const d = edges[otherIndex].to.position;
      if ((c - a) * (c - b) * (d - a) * (d - b) < 0) {
        cost += CROSSING_COST;
      }
    }
  }
  return cost;
}

/** Swaps the vertices at index and index + 1. */
function swapVertices({ vertices }: Ring, index: number): void {
  const first = vertices[index];
  vertices[index] = vertices[index + 1];
  vertices[index + 1] = first;
  vertices[index].position -= 2;
  first.position += 2;
}

/** Swaps as swapVertices does, and returns the change in cost. */
function measureSwap(ring: Ring, index: number): number {
  const { vertices, pinnedEdges } = ring;
  // Only these edges change their order around the ring.
  const edges = vertices[index].edges
    .concat(vertices[index + 1].edges, pinnedEdges[index])
    .filter((edge, edgeIndex, all) => all.indexOf(edge) === edgeIndex);
  const costBefore = getCost(edges, 2 * vertices.length);
  swapVertices(ring, index);
  return getCost(edges, 2 * vertices.length) - costBefore;
}

function moveVertex(ring: Ring, fromIndex: number, toIndex: number): void {
  for (let index = fromIndex; index < toIndex; index++) {
    swapVertices(ring, index);
  }
  for (let index = fromIndex; index > toIndex; index--) {
    swapVertices(ring, index - 1);
  }
}

/** Moves vertex to the index in its category with the least cost. Returns whether it moved. */
function siftVertex(ring: Ring, vertex: Vertex): boolean {
  const startIndex = vertex.position / 2;
  let bestIndex = startIndex;
  let bestCost = 0;
  for (const step of [-1, 1]) {
    let index = startIndex;
    let cost = 0;
    while (
      ring.vertices[index + step]?.node.category === vertex.node.category
    ) {
      cost += measureSwap(ring, Math.min(index, index + step));
      index += step;
      if (cost < bestCost) {
        bestCost = cost;
        bestIndex = index;
      }
    }
    moveVertex(ring, index, startIndex);
  }
  moveVertex(ring, startIndex, bestIndex);
  return bestIndex !== startIndex;
}

/**
 * Reorders ringNodes within each category until no move of one node reduces
 * the crossings between system-to-system connections, or their length. A
 * second call therefore changes nothing.
 */
export function reduceCrossings(
  ringNodes: SystemNode[],
  state: MapState,
): SystemNode[] {
  if (ringNodes.length < 2) {
    return ringNodes;
  }
  const ring = createRing(ringNodes, state);
  const connectedVertices = ring.vertices.filter(({ edges }) => edges.length);
  const edges = new Set(connectedVertices.flatMap(vertex => vertex.edges));
  let hasMoved = edges.size <= MAX_EDGE_COUNT;
  while (hasMoved) {
    hasMoved = connectedVertices
      .map(vertex => siftVertex(ring, vertex))
      .includes(true);
  }
  return ring.vertices.map(({ node }) => node);
}
