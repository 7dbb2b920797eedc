import type { Point } from '../../domain/ecomap';
import { getSegmentDistance, type Circle } from '../geometry';
import { avoidObstacles } from './avoidObstacles';
import { createDirectRoute } from './directRoute';
import { getEndpointGap, MIN_STRAIGHT_GAP, type Link } from './link';
import {
  canRouteOutside,
  createOuterRoutes,
  estimateRing,
  type Ring,
} from './outerRoutes';
import { createPolyline, type Polyline } from './polyline';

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

function listObstacles({ from, to }: Link, circles: Circle[]): Circle[] {
  return circles.filter(circle => circle !== from && circle !== to);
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
    avoidObstacles(
      createPolyline(outerRoutes.get(link) ?? createDirectRoute(link)),
      link,
      listObstacles(link, circles),
      maxStepCount,
    ),
  );
}
