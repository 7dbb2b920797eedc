export const SCHEMA_VERSION = 1;
/** The endpoint id of the centre, which is always at (0, 0). */
export const CENTER_ID = 'center';

export const CENTER_TYPES = ['person', 'family'] as const;
/** In ring order. */
export const CATEGORIES = [
  'family',
  'work_school',
  'friends',
  'healthcare',
  'religion',
  'community',
  'government_legal',
  'recreation',
  'custom',
] as const;
export const STRENGTHS = [
  'strong',
  'tenuous',
  'stressful',
  'conflicted',
] as const;
export const DIRECTIONS = ['toward', 'away', 'mutual', 'none'] as const;
export const FREQUENCIES = ['daily', 'weekly', 'monthly', 'rare'] as const;

export type CenterType = (typeof CENTER_TYPES)[number];
export type Category = (typeof CATEGORIES)[number];
export type Strength = (typeof STRENGTHS)[number];
export type Direction = (typeof DIRECTIONS)[number];
export type Frequency = (typeof FREQUENCIES)[number];

/** A position in points; y grows downward. */
export interface Point {
  x: number;
  y: number;
}

export interface InkPoint extends Point {
  /** Pressure, from 0 to 1. */
  p: number;
}

/** x and y are the map position at the centre of the view. */
export interface Viewport extends Point {
  zoom: number;
}

export interface SystemNode extends Point {
  id: string;
  mapId: string;
  category: Category;
  customName: string | null;
  label: string;
  notes: string;
  color: string;
  pinned: boolean;
}

export interface Connection {
  id: string;
  mapId: string;
  fromId: string;
  toId: string;
  strength: Strength;
  direction: Direction;
  frequency: Frequency;
  label: string | null;
}

interface AnnotationBase extends Point {
  id: string;
  mapId: string;
  strokeWidth: number;
  color: string;
  /** The node that this annotation moves with. x and y stay absolute. */
  anchorNodeId?: string;
}

/** x and y are the top-left corner of the note; color is its text colour. */
export interface TextAnnotation extends AnnotationBase {
  kind: 'text';
  text: string;
  points: null;
}

export interface InkAnnotation extends AnnotationBase {
  kind: 'ink';
  text: null;
  /** Relative to x and y. Edits never replace this array, so it can key a cache. */
  points: InkPoint[];
}

export type Annotation = TextAnnotation | InkAnnotation;

export interface Center {
  centerType: CenterType;
  centerLabel: string;
  centerMembers: string[];
}

/** Everything that is drawn. */
export interface MapState extends Center {
  nodes: SystemNode[];
  connections: Connection[];
  annotations: Annotation[];
}

export interface CaseDetails {
  /** YYYY-MM-DD. */
  assessmentDate?: string;
  caseReference?: string;
  author?: string;
}

/** A dated copy of an earlier state. */
export interface Review {
  id: string;
  /** YYYY-MM-DD. */
  date: string;
  author?: string;
  state: MapState;
}

/** Immutable: an edit returns a new map that shares its unchanged entities. */
export interface Ecomap extends MapState, CaseDetails {
  id: string;
  title: string;
  templateId: string | null;
  viewport: Viewport;
  createdAt: string;
  updatedAt: string;
  schemaVersion: number;
  /** In the order in which they were started. */
  reviews?: Review[];
}
