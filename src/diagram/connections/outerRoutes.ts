import type { Point } from '../../domain/ecomap';
import {
  clampNumber,
  getDirection,
  getDistance,
  getPolarAngle,
  getPolarPoint,
  getSegmentDistance,
  offsetPoint,
  ORIGIN,
  type Circle,
} from '../geometry';
import { createLaneProfile } from './laneProfile';
import { assignLanes, createArc, type Arc } from './lanes';
import { END_GAP, type Link } from './link';
import { sampleCubic } from './polyline';
import { assignPorts, type PortAngles } from './ports';
import type { Ring } from './ring';

/** The curve between an endpoint and its lane. */
interface Ramp {
  node: Circle;
  /** Radians from straight outward, toward the lane, at which it leaves node. */
  portAngle: number;
  /** Radians around the ring from node to where it joins the lane. */
  span: number;
}

const LANE_WIDTH = 24;
/** Lanes narrow to stay within this, so that they never dwarf the ring. */
const MAX_LANES_WIDTH = 300;
const MAX_INNER_RAMP_LENGTH = 240;
/** Shorter, so that a ramp crosses the inner lanes at a legible angle. */
const MAX_OUTER_RAMP_LENGTH = 150;
/** Less than 1, so that the ports of a node far from the ring stay apart. */
const MAX_TURN_FRACTION = 0.6;
const RAMP_SEGMENT_COUNT = 24;
/** Radians between the points of a lane. */
const LANE_STEP = 0.05;
/** Radians over which the direction of a lane is measured. */
const TANGENT_STEP = 0.001;

/** Whether both endpoints face the outside of ring, and the ring lies between them. */
export function canRouteOutside(link: Link, ring: Ring): boolean {
  const { from, to } = link;
  const minRadius = Math.min(
    getDistance(ORIGIN, from),
    getDistance(ORIGIN, to),
  );
  return (
    minRadius > ring.radius - 1.5 * ring.nodeRadius &&
    getSegmentDistance(ORIGIN, from, to) < ring.radius + ring.nodeRadius / 2 &&
    createArc(link).span * ring.radius > 2 * ring.nodeRadius
  );
}

/** Turns ramp toward the tangent to the lane as its node stands out from the ring. */
function adaptRamp(ramp: Ramp, laneRadius: number, ring: Ring): Ramp {
  const { node, portAngle, span } = ramp;
  const radius = getDistance(ORIGIN, node);
  const tangentSpan = Math.acos(Math.min(laneRadius / radius, 1));
  const turnFraction = clampNumber(
    (radius - ring.radius) / (laneRadius - ring.radius),
    0,
    MAX_TURN_FRACTION,
  );
  return {
    node,
    portAngle:
      portAngle + turnFraction * (Math.PI / 2 - portAngle) + tangentSpan,
    span: span + tangentSpan,
  };
}

/**
 * Returns the curve from node to lanePoint, where it heads for nextLanePoint.
 * portAngle is clockwise from straight outward.
 */
function sampleRamp(
  node: Circle,
  portAngle: number,
  lanePoint: Point,
  nextLanePoint: Point,
): Point[] {
  const direction = getPolarPoint(getPolarAngle(node) + portAngle, 1);
  const port = offsetPoint(node, direction, node.radius + END_GAP);
  const laneDirection = getDirection(lanePoint, nextLanePoint);
  const turn =
    2 * Math.asin(Math.min(getDistance(direction, laneDirection) / 2, 1));
  // This handle length makes a cubic approximate a circular arc through turn.
  const handleLength =
    getDistance(port, lanePoint) / (3 * Math.cos(turn / 4) ** 2);
  const rise = getDistance(ORIGIN, lanePoint) - getDistance(ORIGIN, port);
  // A longer first handle would carry the curve beyond its lane.
  const maxHandleLength = Math.abs((0.8 * rise) / Math.cos(portAngle));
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
  portAngles: PortAngles,
  ring: Ring,
): Point[] {
  const getLaneRadius = createLaneProfile(arc, laneHeight, ring);
  const getLanePoint = (offset: number): Point =>
    getPolarPoint(arc.startAngle + offset, getLaneRadius(offset));
  // A ramp reaches its lane by the next system, and lengthens with its height.
  const maxRampLength =
    arc.lane === 0 ? MAX_INNER_RAMP_LENGTH : MAX_OUTER_RAMP_LENGTH;
  const span =
    (Math.min(ring.spacing, maxRampLength) + 0.7 * laneHeight) / ring.radius;
  const start = adaptRamp(
    { node: arc.start, portAngle: portAngles.start, span },
    getLaneRadius(span),
    ring,
  );
  const end = adaptRamp(
    { node: arc.end, portAngle: portAngles.end, span },
    getLaneRadius(arc.span - span),
    ring,
  );
  const scale = Math.min(arc.span / (start.span + end.span), 1);
  const laneStart = start.span * scale;
  const laneEnd = arc.span - end.span * scale;

  const points = sampleRamp(
    arc.start,
    start.portAngle,
    getLanePoint(laneStart),
    getLanePoint(laneStart + TANGENT_STEP),
  );
  const stepCount = Math.round((laneEnd - laneStart) / LANE_STEP);
  for (let index = 1; index <= stepCount; index++) {
    points.push(
      getLanePoint(laneStart + ((laneEnd - laneStart) * index) / stepCount),
    );
  }
  const endPoints = sampleRamp(
    arc.end,
    -end.portAngle,
    getLanePoint(laneEnd),
    getLanePoint(laneEnd - TANGENT_STEP),
  );
  points.push(...endPoints.reverse().slice(1));
  return arc.start === arc.link.from ? points : points.reverse();
}

/** Routes links around the outside of ring, nested so that two cross where their endpoints alternate. */
export function createOuterRoutes(
  links: Link[],
  ring: Ring,
): Map<Link, Point[]> {
  const arcs = assignLanes(links.map(createArc));
  const maxLane = Math.max(1, ...arcs.map(({ lane }) => lane));
  const laneWidth = Math.min(LANE_WIDTH, MAX_LANES_WIDTH / maxLane);
  const routes = new Map<Link, Point[]>();
  assignPorts(arcs, ring).forEach((portAngles, arc) => {
    routes.set(
      arc.link,
      createArcRoute(arc, arc.lane * laneWidth, portAngles, ring),
    );
  });
  return routes;
}
