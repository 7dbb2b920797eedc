import type { Sweep } from '../../../../diagram/hitTesting/findStrokes';
import type {
  NodeTarget,
  PressTarget,
} from '../../../../diagram/hitTesting/pressTargets';
import type { Point, Viewport } from '../../../../domain/ecomap';
import type { Tool } from '../surfaceTypes';
import type { ViewSize } from '../viewport';

/** In screen points. */
export interface TouchPoint extends Point {
  id: number;
}

export interface TrackedPointer extends TouchPoint {
  start: Point;
  /** Whether it has ever been further from start than a tap allows. */
  hasMoved: boolean;
  /**
   * Only active pointers drive the mode. An undecided pointer landed beside a
   * resting palm or during a stroke, and becomes active if it proves to be a stylus.
   */
  role: 'active' | 'undecided' | 'ignored';
}

/** Positions are in map coordinates. */
export type GestureMode =
  | { kind: 'idle' }
  | { kind: 'pressed'; position: Point; target: PressTarget | null }
  | NavigatingMode
  | { kind: 'trackpad' }
  | { kind: 'dragging'; target: PressTarget; origin: Point; offset: Point }
  | ConnectingMode
  | { kind: 'drawing'; position: Point; screenLength: number; isTap: boolean }
  | { kind: 'erasing'; position: Point };

export interface NavigatingMode {
  kind: 'navigating';
  /** Restored on cancellation. */
  initialViewport: Viewport;
  /** The map position that stays under the middle of the pointers. */
  anchor: Point;
  /** The zoom and the pointers' spread when a pointer last landed or lifted. */
  baseZoom: number;
  baseSpread: number;
}

export interface ConnectingMode {
  kind: 'connecting';
  source: NodeTarget;
  target: NodeTarget | null;
  position: Point;
}

export interface GestureState {
  /** Increases with each gesture, and links a preview to the edit that replaces it. */
  id: number;
  mode: GestureMode;
  /** In landing order. */
  pointers: TrackedPointer[];
  /** Whether the active pointer is a stylus. */
  isStylus: boolean;
}

export interface TrackpadChange {
  translation: Point;
  scale: number;
  focus: Point;
}

/** pressure is null unless a stylus reported the event. It may be non-finite. */
export type GestureEvent =
  | {
      type: 'down';
      touch: TouchPoint;
      isStylus: boolean;
      pressure: number | null;
    }
  | { type: 'move'; touches: TouchPoint[]; pressure: number | null }
  | { type: 'up'; pointerId: number }
  | { type: 'longPress' }
  /** The system took the pointers away. */
  | { type: 'cancel' }
  /** The view changed size under pointers that are still down. */
  | { type: 'resize' }
  | ({ type: 'trackpadChange' } & TrackpadChange)
  | { type: 'trackpadEnd' };

export interface GestureContext {
  viewport: Viewport;
  size: ViewSize;
  tool: Tool;
  isReadOnly: boolean;
  targets: PressTarget[];
}

/** Effects that only the UI runtime applies. */
export type PreviewEffect =
  | { type: 'setViewport'; viewport: Viewport }
  | { type: 'setDragOffset'; offset: Point }
  | { type: 'addInkPoint'; position: Point; pressure: number | null };

/** Effects that the React runtime hears of. */
export type ReportedEffect =
  | { type: 'setPointerDown'; isPointerDown: boolean }
  | { type: 'settleViewport'; viewport: Viewport }
  | { type: 'tap'; position: Point; zoom: number }
  | { type: 'startDrag'; target: PressTarget }
  | { type: 'commitDrag'; target: PressTarget; offset: Point }
  | { type: 'commitConnection'; fromId: string; toId: string }
  | { type: 'commitStroke' }
  | { type: 'erase'; sweep: Sweep }
  | { type: 'commitErasure' }
  | { type: 'discardPreview' };

export type GestureEffect = PreviewEffect | ReportedEffect;

export interface ModeTransition {
  mode: GestureMode;
  effects: GestureEffect[];
}

export interface GestureTransition {
  state: GestureState;
  effects: GestureEffect[];
}
