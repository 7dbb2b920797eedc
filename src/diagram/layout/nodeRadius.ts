const MAX_NODE_RADIUS = 60;
/** The least distance between the outlines of two nodes after auto-layout. */
export const NODE_GAP = 12;

export function getRingRadius(nodeCount: number): number {
  return 220 + 12 * nodeCount;
}

/** Returns the radius of every system: the largest at which the ring holds nodeCount of them. */
export function getNodeRadius(nodeCount: number): number {
  if (nodeCount < 2) {
    return MAX_NODE_RADIUS;
  }
  const spacing = 2 * getRingRadius(nodeCount) * Math.sin(Math.PI / nodeCount);
  return Math.min(MAX_NODE_RADIUS, Math.floor((spacing - NODE_GAP) / 2));
}
