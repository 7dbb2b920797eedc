import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type RefObject,
} from 'react';
import { unionBounds } from '../../diagram/geometry';
import type { Bounds, Scene } from '../../diagram/scene';
import { DEFAULT_VIEWPORT } from '../../domain/createEcomap';
import type { Viewport } from '../../domain/ecomap';
import { useCanvas } from './CanvasContext';
import { getNewNoteBounds } from './notePlacement';
import { getSelection, type Panel } from './panel';
import {
  choosePanelSide,
  getPanelInsets,
  type PanelSide,
} from './panels/panelGeometry';
import type { CanvasSurfaceHandle } from './surface/surfaceTypes';
import type { CanvasLayout } from './useCanvasLayout';

export interface CanvasCamera {
  surfaceRef: RefObject<CanvasSurfaceHandle | null>;
  panelSide: PanelSide;
  setPanelHeight: (height: number) => void;
  fitMap: () => void;
  /** Fits the map after the next render, when the scene holds the edit that was just applied. */
  requestFit: () => void;
}

function getSelectionBounds(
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
    (panel?.kind === 'note' ? getNewNoteBounds(panel.position) : undefined)
  );
}

function isSameViewport(first: Viewport, second: Viewport): boolean {
  return (
    first.x === second.x && first.y === second.y && first.zoom === second.zoom
  );
}

/** Moves the view so that the selection, a new system or the whole map is clear of bars, panel and keyboard. */
export function useCanvasCamera(
  layout: CanvasLayout,
  initialViewport: Viewport,
): CanvasCamera {
  const { scene, panel, comparison } = useCanvas();
  const surfaceRef = useRef<CanvasSurfaceHandle>(null);
  const [panelHeight, setPanelHeight] = useState(0);
  const [fitRequestCount, setFitRequestCount] = useState(
    isSameViewport(initialViewport, DEFAULT_VIEWPORT) ? 1 : 0,
  );
  const selectionBounds = getSelectionBounds(scene, panel);

  // The side is chosen when a panel opens, so that the card stays put while the view moves.
  const [placement, setPlacement] = useState({
    panel,
    width: 0,
    side: 'right' as PanelSide,
  });
  if (placement.panel !== panel || placement.width !== layout.width) {
    const viewport = surfaceRef.current?.getViewport() ?? initialViewport;
    const isNewNode = panel?.kind === 'node' && panel.isNew;
    const selectionRight =
      selectionBounds && !isNewNode
        ? layout.width / 2 +
          (selectionBounds.right - viewport.x) * viewport.zoom
        : undefined;
    setPlacement({
      panel,
      width: layout.width,
      side: choosePanelSide(layout, selectionRight),
    });
  }
  const insets = panel
    ? getPanelInsets(layout, placement.side, panelHeight)
    : layout.barInsets;

  function fitMap(): void {
    surfaceRef.current?.fitBounds(scene.bounds, insets);
  }

  const handleFitRequest = useEffectEvent(fitMap);
  useEffect(() => {
    if (fitRequestCount > 0 && layout.isMeasured) {
      handleFitRequest();
    }
  }, [fitRequestCount, layout.isMeasured]);

  /** The views before and after a sheet pushed the map aside. */
  const displacement = useRef<{ before: Viewport; after: Viewport }>(null);

  const updateView = useEffectEvent(() => {
    const surface = surfaceRef.current;
    if (!surface) {
      return;
    }
    // The user's own pan or zoom since the push cancels the way back.
    if (
      displacement.current &&
      isSameViewport(displacement.current.after, surface.getViewport())
    ) {
      surface.setViewport(displacement.current.before);
    }
    if (panel?.kind === 'node' && panel.isNew) {
      const nodeBounds = unionBounds(scene.nodes.map(({ bounds }) => bounds));
      surface.revealBounds(
        nodeBounds,
        layout.isWide ? insets : layout.barInsets,
      );
    }
    const before = surface.getViewport();
    const targetBounds =
      panel?.kind === 'reviews' && comparison ? scene.bounds : selectionBounds;
    if (targetBounds) {
      surface.revealBounds(targetBounds, insets);
    }
    const isTemporary =
      targetBounds && (!layout.isWide || layout.keyboardHeight > 0);
    displacement.current = isTemporary
      ? { before, after: surface.getViewport() }
      : null;
  });
  const noteHeight =
    panel?.kind === 'note' && selectionBounds
      ? Math.round(selectionBounds.bottom - selectionBounds.top)
      : 0;
  useEffect(() => {
    updateView();
  }, [
    panel,
    comparison,
    noteHeight,
    insets.top,
    insets.right,
    insets.bottom,
    insets.left,
    layout.width,
    layout.height,
  ]);

  return {
    surfaceRef,
    panelSide: placement.side,
    setPanelHeight,
    fitMap,
    requestFit: () => setFitRequestCount(count => count + 1),
  };
}
