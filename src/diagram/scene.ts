import type { FontWeight } from '../constants/theme';
import type { Point } from '../domain/ecomap';

export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Colours are opaque #RRGGBB. Strokes have round joins, and round caps unless lineCap is set. */
export interface ShapeStyle {
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
  lineCap?: 'butt';
  dash?: [number, number];
}

export interface PathShape extends ShapeStyle {
  kind: 'path';
  /** SVG path data, filled by the nonzero rule. */
  data: string;
  /** Maps a point p of data to (x, y) + scale * p, and scales the stroke. */
  transform?: Point & { scale: number };
}

export interface CircleShape extends ShapeStyle, Point {
  kind: 'circle';
  radius: number;
}

/** One line of text. (x, y) is the middle of its baseline. */
export interface TextShape extends Point {
  kind: 'text';
  /** Free of control characters and unpaired surrogates. */
  text: string;
  /** The measured advance width. */
  width: number;
  fontSize: number;
  fontWeight: FontWeight;
  color: string;
  /** The base direction of the paragraph that the line belongs to. */
  direction: 'ltr' | 'rtl';
  /** Degrees clockwise about (x, y). */
  rotation?: number;
}

export type Shape = PathShape | CircleShape | TextShape;

export interface SceneElement {
  id: string;
  /** In drawing order. */
  shapes: Shape[];
  /** Contains every shape, with its stroke. */
  bounds: Bounds;
}

/** A system or the centre. Its first circle is its outline. */
export interface NodeElement extends SceneElement, Point {
  radius: number;
}

/** Its first path is its line, and its first circle is its frequency badge. */
export interface ConnectionElement extends SceneElement {
  fromId: string;
  toId: string;
  /** The centre line as a polyline, from fromId to toId. */
  route: Point[];
  badgePosition: Point;
}

/**
 * Layers are drawn in the order connections, nodes, ink, notes, marks. An
 * element or layer that an edit leaves unchanged keeps its identity.
 */
export interface Scene {
  connections: ConnectionElement[];
  /** The centre is first. */
  nodes: NodeElement[];
  ink: SceneElement[];
  notes: SceneElement[];
  /** Comparison marks. */
  marks: SceneElement[];
  bounds: Bounds;
}

export interface ElementReference {
  kind: 'node' | 'connection' | 'note' | 'ink';
  /** CENTER_ID for the centre. */
  id: string;
}
