import type { Ref } from 'react';
import type { Bounds, ElementReference, Scene } from '../../../diagram/scene';
import type { MapState, Point, Viewport } from '../../../domain/ecomap';
import type {
  AnnotationPlacement,
  NewInkStroke,
} from '../../../domain/edits/annotationEdits';

export type Tool = 'select' | 'text' | 'pen' | 'eraser';

export type PenStyle = Pick<NewInkStroke, 'color' | 'strokeWidth'>;

/** How far bars, editors and the keyboard reach in from each edge, in screen points. */
export interface ViewInsets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** Each movement animates unless Reduce Motion is on. */
export interface CanvasSurfaceHandle {
  /** Fits bounds between the insets, at a zoom of at most 1. */
  fitBounds(bounds: Bounds, insets: ViewInsets): void;
  setViewport(viewport: Viewport): void;
  /** Returns the viewport where the latest gesture ended, or the target of the latest animation. */
  getViewport(): Viewport;
}

/** Positions are in map coordinates. Each edit callback fires once, on release. */
export interface CanvasSurfaceProps {
  ref: Ref<CanvasSurfaceHandle>;
  state: MapState;
  scene: Scene;
  /** The size of the surface, which fills its parent. */
  width: number;
  height: number;
  initialViewport: Viewport;
  tool: Tool;
  penStyle: PenStyle;
  selection: ElementReference | null;
  /** Leaves only pan, zoom and tap. */
  isReadOnly: boolean;
  /** element is null on empty canvas, and is never ink. A screen reader's activation also taps. */
  onTap: (element: ElementReference | null, position: Point) => void;
  onMoveNode: (id: string, position: Point) => void;
  onMoveNote: (id: string, placement: AnnotationPlacement) => void;
  onConnect: (fromId: string, toId: string) => void;
  onDrawStroke: (stroke: Omit<NewInkStroke, 'id'>) => void;
  onEraseStrokes: (ids: string[]) => void;
  /** Fires when a gesture or an animation of the viewport ends. */
  onViewportChange: (viewport: Viewport) => void;
  onPointerDownChange: (isPointerDown: boolean) => void;
}
