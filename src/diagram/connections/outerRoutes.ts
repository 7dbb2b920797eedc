import type { Point } from '../../domain/ecomap';
import {
  clampNumber,
  FULL_TURN,
  getDistance,
  getPolarAngle,
  getPolarPoint,
  offsetPoint,
  ORIGIN,
  type Circle,
} from '../geometry';
import { assignLanes, createArc, type Arc } from './lanes';
import { END_GAP, type Link } from './link';
import { sampleCubic } from './polyline';

/** The circle that most systems lie on, whether laid out or positioned by hand. */
export interface Ring {
  radius: number;
  nodeRadius: number;
  /** The mean distance along the ring from one system to the next. */
  spacing: number;
}

/** From the outer edge of the systems to lane 0. */
const LANE_OFFSET = 12;
const LANE_WIDTH = 22;
/** Lanes narrow to stay within this, so that they never dwarf the ring. */
const MAX_LANES_WIDTH = 330;
const MAX_RAMP_LENGTH = 240;
const RAMP_SEGMENT_COUNT = 12;
/** Radians between the points of a lane. */
const LANE_STEP = 0.05;
/** The distance along a node's outline between two lines, which fits two arrowheads. */
const PORT_SPACING = 20;

/** systems must not be empty. */
export function estimateRing(systems: Circle[]): Ring {
  const radii = systems
    .map(system => getDistance(ORIGIN, system))
    .sort((a, b) => a - b);
  const radius = radii[Math.floor(radii.length / 2)];
  const nodeRadius = systems[0].radius;
  const ringNodeCount = radii.filter(
    other => Math.abs(other - radius) < 2 * nodeRadius,
  ).length;
  return { radius, nodeRadius, spacing: (FULL_TURN * radius) / ringNodeCount };
}

/** Whether both endpoints face the outside of ring, and are side by side rather than in line. */
export function canRouteOutside(link: Link, ring: Ring): boolean {
  const fromRadius = getDistance(ORIGIN, link.from);
  const toRadius = getDistance(ORIGIN, link.to);
  const arcLength = createArc(link).span * ring.radius;
  return (
    Math.min(fromRadius, toRadius) > ring.radius - 1.5 * ring.nodeRadius &&
    arcLength > Math.max(Math.abs(fromRadius - toRadius), 2 * ring.nodeRadius)
  );
}

/**
 * Returns the angle, clockwise from straight outward, at which arc leaves
 * node. Lower lanes leave nearer to the ring, so arcs that share node nest.
 */
function getPortAngle(
  arc: Arc,
  node: Circle,
  nodeArcs: Arc[],
  ring: Ring,
): number {
  // Close neighbours leave only a narrow sector free.
  const gap = ring.spacing - 2 * node.radius;
  const maxAngle = clampNumber(0.55 + gap / 200, 0.55, 1.1);
  const step = Math.min(
    PORT_SPACING / (node.radius + END_GAP),
    (2 * maxAngle) / Math.max(nodeArcs.length - 1, 1),
  );
  const isStart = arc.start === node;
  const lowerArcCount = nodeArcs.filter(
    other => (other.start === node) === isStart && other.lane < arc.lane,
  ).length;
  return (maxAngle - lowerArcCount * step) * (isStart ? 1 : -1);
}

/** Returns the curve from node to lanePoint, which it meets in the direction laneDirection. */
function createRamp(
  node: Circle,
  portAngle: number,
  lanePoint: Point,
  laneDirection: Point,
): Point[] {
  const direction = getPolarPoint(getPolarAngle(node) + portAngle, 1);
  const port = offsetPoint(node, direction, node.radius + END_GAP);
  const handleLength = 0.4 * getDistance(port, lanePoint);
  const rise = getDistance(ORIGIN, lanePoint) - getDistance(ORIGIN, port);
  // A longer first handle would carry the curve beyond its lane.
  const maxHandleLength = (0.8 * Math.abs(rise)) / Math.cos(portAngle);
  return sampleCubic(
    [
      port,
      offsetPoint(port, direction, Math.min(handleLength, maxHandleLength)),
      offsetPoint(lanePoint, laneDirection, -handleLength),
      lanePoint,
    ],
    RAMP_SEGMENT_COUNT,
  );
}

function createArcRoute(
  arc: Arc,
  laneHeight: number,
  [startPortAngle, endPortAngle]: number[],
  ring: Ring,
): Point[] {
  const { start, end, startAngle, span } = arc;
  const startRadius = Math.max(getDistance(ORIGIN, start), ring.radius);
  const endRadius = Math.max(getDistance(ORIGIN, end), ring.radius);
  const slope = (endRadius - startRadius) / span;
  const getLaneRadius = (offset: number): number =>
    startRadius + slope * offset + ring.nodeRadius + LANE_OFFSET + laneHeight;
  const getLanePoint = (offset: number): Point =>
    getPolarPoint(startAngle + offset, getLaneRadius(offset));
  const getLaneDirection = (offset: number, sign: number): Point => {
    const tilt = Math.atan2(slope, getLaneRadius(offset));
    return getPolarPoint(startAngle + offset + Math.PI / 2 - tilt, sign);
  };

  // A ramp reaches its lane by the next system, and lengthens with its height.
  const rampLength = Math.min(ring.spacing, MAX_RAMP_LENGTH) + laneHeight / 2;
  const rampSpan = Math.min(rampLength / ring.radius, span / 2);
  const laneSpan = span - 2 * rampSpan;
  const stepCount = Math.ceil(laneSpan / LANE_STEP);
  const points = createRamp(
    start,
    startPortAngle,
    getLanePoint(rampSpan),
    getLaneDirection(rampSpan, 1),
  );
  for (let index = 1; index <= stepCount; index++) {
    points.push(getLanePoint(rampSpan + (laneSpan * index) / stepCount));
  }
  const endRamp = createRamp(
    end,
    endPortAngle,
    getLanePoint(span - rampSpan),
    getLaneDirection(span - rampSpan, -1),
  );
  points.push(...endRamp.reverse().slice(1));
  return start === arc.link.from ? points : points.reverse();
}

/** Routes links around the outside of ring. Two routes cross only if their endpoints alternate. */
export function createOuterRoutes(
  links: Link[],
  ring: Ring,
): Map<Link, Point[]> {
  const arcs = assignLanes(
    links.map(createArc),
    (1.2 * ring.spacing) / ring.radius,
  );
  const maxLane = Math.max(1, ...arcs.map(({ lane }) => lane));
  const laneWidth = Math.min(LANE_WIDTH, MAX_LANES_WIDTH / maxLane);
  const arcsByNode = new Map<Circle, Arc[]>();
  const getNodeArcs = (node: Circle): Arc[] => {
    const nodeArcs =
      arcsByNode.get(node) ??
      arcs.filter(({ start, end }) => start === node || end === node);
    arcsByNode.set(node, nodeArcs);
    return nodeArcs;
  };
  return new Map(
    arcs.map(arc => {
      const portAngles = [arc.start, arc.end].map(node =>
        getPortAngle(arc, node, getNodeArcs(node), ring),
      );
      // Lane 1 keeps its height, which it needs to pass the systems.
      const laneHeight =
        arc.lane === 0 ? 0 : LANE_WIDTH + (arc.lane - 1) * laneWidth;
      return [arc.link, createArcRoute(arc, laneHeight, portAngles, ring)];
    }),
  );
}
