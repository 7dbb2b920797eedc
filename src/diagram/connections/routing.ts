import type { Point } from '../../domain/ecomap';
import { getDistance, getSegmentDistance, type Circle } from '../geometry';
import { avoidObstacles, isRouteClear } from './avoidObstacles';
import { createDirectRoute } from './directRoute';
import { getEndpointGap, MIN_STRAIGHT_GAP, type Link } from './link';
import { canRouteOutside, createOuterRoutes } from './outerRoutes';
import { createPolyline, type Polyline } from './polyline';
import { estimateRing, type Ring } from './ring';

/** A chord that passes nearer to a node than this goes outside the ring instead. */
const CHORD_CLEARANCE = 24;
const MAX_SEARCH_STEP_COUNT = 12;
/** Shared by all links, which bounds the time on a map with very many. */
const TOTAL_SEARCH_STEP_COUNT = 600;

/** Positive if point is to the right of the line from start to end. */
function getSide(start: Point, end: Point, point: Point): number {
  return (
    (end.x - start.x) * (point.y - start.y) -
    (end.y - start.y) * (point.x - start.x)
  );
}

function doChordsCross(a: Link, b: Link): boolean {
  return (
    getSide(a.from, a.to, b.from) * getSide(a.from, a.to, b.to) < 0 &&
    getSide(b.from, b.to, a.from) * getSide(b.from, b.to, a.to) < 0
  );
}

/** Leaves out the endpoints, and any circle whose middle is inside one: no bend avoids it. */
function listObstacles({ from, to }: Link, circles: Circle[]): Circle[] {
  return circles.filter(
    circle =>
      getDistance(circle, from) > from.radius &&
      getDistance(circle, to) > to.radius,
  );
}

function isChordClear(link: Link, chords: Link[], circles: Circle[]): boolean {
  return (
    getEndpointGap(link) >= MIN_STRAIGHT_GAP &&
    !chords.some(chord => doChordsCross(link, chord)) &&
    listObstacles(link, circles).every(
      circle =>
        getSegmentDistance(circle, link.from, link.to) >=
        circle.radius + CHORD_CLEARANCE,
    )
  );
}

/** Returns the system-to-system links whose direct line would cross a line or a node. */
function selectOuterLinks(
  links: Link[],
  circles: Circle[],
  ring: Ring,
): Link[] {
  const chords = links.filter(link => link.isSpoke);
  const outerLinks: Link[] = [];
  const shortestFirst = links
    .filter(link => !link.isSpoke)
    .sort((a, b) => getEndpointGap(a) - getEndpointGap(b));
  for (const link of shortestFirst) {
    if (!canRouteOutside(link, ring) || isChordClear(link, chords, circles)) {
      chords.push(link);
    } else {
      outerLinks.push(link);
    }
  }
  return outerLinks;
}

/**
 * Bends the link's route around obstacles. An outer route that has to bend
 * gives way to a direct one that is far shorter, or is the only clear one.
 */
function completeRoute(
  link: Link,
  outerPoints: Point[] | undefined,
  obstacles: Circle[],
  maxStepCount: number,
): Polyline {
  const bendRoute = (route: Polyline): Polyline =>
    avoidObstacles(route, link, obstacles, maxStepCount);
  if (!outerPoints) {
    return bendRoute(createDirectRoute(link, obstacles));
  }
  const outerRoute = createPolyline(outerPoints);
  const bentRoute = bendRoute(outerRoute);
  if (bentRoute === outerRoute) {
    return outerRoute;
  }
  const directRoute = bendRoute(createDirectRoute(link, obstacles));
  const isDirectBetter =
    isRouteClear(directRoute, obstacles) &&
    (directRoute.length < bentRoute.length / 2 ||
      !isRouteClear(bentRoute, obstacles));
  return isDirectBetter ? directRoute : bentRoute;
}

/** Returns the centre line of each link. circles is the centre, then at least one system. */
export function routeLinks(links: Link[], circles: Circle[]): Polyline[] {
  const ring = estimateRing(circles.slice(1));
  const outerRoutes = createOuterRoutes(
    selectOuterLinks(links, circles, ring),
    ring,
  );
  const maxStepCount = Math.min(
    MAX_SEARCH_STEP_COUNT,
    Math.floor(TOTAL_SEARCH_STEP_COUNT / links.length),
  );
  return links.map(link =>
    completeRoute(
      link,
      outerRoutes.get(link),
      listObstacles(link, circles),
      maxStepCount,
    ),
  );
}
