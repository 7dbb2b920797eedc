import { unionBounds } from '../../../diagram/geometry';
import type { Bounds, Scene } from '../../../diagram/scene';
import type { Viewport } from '../../../domain/ecomap';
import { getNewNoteBounds } from '../notePlacement';
import { getSelection, type Panel } from '../panel';
import { getPanelInsets, type PanelSide } from '../panels/panelGeometry';
import type { ViewInsets } from '../surface/surfaceTypes';
import { getRevealingViewport, type ViewSize } from '../surface/viewport';
import type { CanvasLayout } from '../useCanvasLayout';

/** How far the view zooms out to keep the whole map beside a panel. */
const MIN_ZOOM_RATIO = 0.8;
const NO_INSETS: ViewInsets = { top: 0, right: 0, bottom: 0, left: 0 };

export interface CameraInput {
  viewport: Viewport;
  scene: Scene;
  panel: Panel | null;
  layout: CanvasLayout;
}

export function isSameViewport(first: Viewport, second: Viewport): boolean {
  return (
    first.x === second.x && first.y === second.y && first.zoom === second.zoom
  );
}

export function getSelectionBounds(
  scene: Scene,
  panel: Panel | null,
): Bounds | undefined {
  const selection = getSelection(panel);
  if (!selection) {
    return undefined;
  }
  const layers = {
    node: scene.nodes,
    connection: scene.connections,
    note: scene.notes,
    ink: scene.ink,
  };
  const element = layers[selection.kind].find(({ id }) => id === selection.id);
  return (
    element?.bounds ??
    (panel?.kind === 'note' ? getNewNoteBounds(panel.placement) : undefined)
  );
}

function isInView(
  bounds: Bounds,
  insets: ViewInsets,
  { viewport, layout }: CameraInput,
): boolean {
  return getRevealingViewport(viewport, bounds, insets, layout) === viewport;
}

export function isInWindow(
  bounds: Bounds,
  viewport: Viewport,
  size: ViewSize,
): boolean {
  return getRevealingViewport(viewport, bounds, NO_INSETS, size) === viewport;
}

function isNewNodePanel(panel: Panel | null): boolean {
  return panel?.kind === 'node' && panel.isNew === true;
}

/** If the whole map is in view and nearly fits between insets, returns the viewport that moves it there. */
function findWholeMapViewport(
  input: CameraInput,
  insets: ViewInsets,
): Viewport | undefined {
  const { viewport, scene, layout } = input;
  const movedViewport = getRevealingViewport(
    viewport,
    scene.bounds,
    insets,
    layout,
  );
  return isInWindow(scene.bounds, viewport, layout) &&
    movedViewport.zoom >= MIN_ZOOM_RATIO * viewport.zoom
    ? movedViewport
    : undefined;
}

/** A card goes on the right, unless it would cover a selection that the map cannot move clear of. */
export function choosePanelSide(input: CameraInput): PanelSide {
  const { scene, panel, layout } = input;
  if (!layout.isWide) {
    return 'bottom';
  }
  const selectionBounds = getSelectionBounds(scene, panel);
  const rightCardInsets = getPanelInsets(layout, 'right', 0);
  const isCovered =
    !layout.isShort &&
    selectionBounds !== undefined &&
    !isNewNodePanel(panel) &&
    !findWholeMapViewport(input, rightCardInsets) &&
    !isInView(
      selectionBounds,
      { ...NO_INSETS, right: rightCardInsets.right },
      input,
    );
  return isCovered ? 'left' : 'right';
}

/** Returns the viewport to keep once the panel closes. It shows the whole ring after a system is added. */
export function getRestingViewport(
  { viewport, scene, panel, layout }: CameraInput,
  insets: ViewInsets,
): Viewport {
  if (!isNewNodePanel(panel)) {
    return viewport;
  }
  const ringBounds = unionBounds(
    [...scene.nodes, ...scene.connections].map(({ bounds }) => bounds),
  );
  return getRevealingViewport(
    viewport,
    ringBounds,
    layout.isWide ? insets : layout.barInsets,
    layout,
  );
}

/** Returns the viewport that keeps targetBounds, and the whole map if it can, between insets. */
export function getPanelViewport(
  input: CameraInput,
  targetBounds: Bounds | undefined,
  insets: ViewInsets,
): Viewport {
  const viewport = findWholeMapViewport(input, insets) ?? input.viewport;
  return targetBounds
    ? getRevealingViewport(viewport, targetBounds, insets, input.layout)
    : viewport;
}
