import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type RefObject,
} from 'react';
import { getBoundsSize } from '../../../diagram/geometry';
import { DEFAULT_VIEWPORT } from '../../../domain/createEcomap';
import type { Viewport } from '../../../domain/ecomap';
import { getHint, HINT_HEIGHT } from '../bars/CanvasHint';
import { useCanvas } from '../CanvasContext';
import { getPanelInsets, type PanelSide } from '../panels/panelGeometry';
import type { CanvasSurfaceHandle } from '../surface/surfaceTypes';
import { getFittingViewport } from '../surface/viewport';
import type { CanvasLayout } from '../useCanvasLayout';
import {
  choosePanelSide,
  getPanelViewport,
  getRestingViewport,
  getSelectionBounds,
  isSameViewport,
} from './cameraRules';
import { useFitOnResize } from './useFitOnResize';

export interface CanvasCamera {
  surfaceRef: RefObject<CanvasSurfaceHandle | null>;
  /** Unset until the bars are measured. */
  initialViewport: Viewport | undefined;
  panelSide: PanelSide;
  setPanelHeight: (height: number) => void;
  fitMap: () => void;
  /** Fits the map after the next render, when the scene holds the edit that was just applied. */
  requestFit: () => void;
}

/** Moves the view so that the selection is clear of the bars, the panel and the keyboard. */
export function useCanvasCamera(
  layout: CanvasLayout,
  storedViewport: Viewport,
): CanvasCamera {
  const canvas = useCanvas();
  const { scene, panel, comparison } = canvas;
  const hintHeight = getHint(canvas) === undefined ? 0 : HINT_HEIGHT;
  const fitInsets = {
    ...layout.barInsets,
    bottom: layout.barInsets.bottom + hintHeight,
  };
  const surfaceRef = useRef<CanvasSurfaceHandle>(null);
  const [panelHeight, setPanelHeight] = useState(0);
  const [fitRequestCount, setFitRequestCount] = useState(0);
  const [initialViewport, setInitialViewport] = useState<Viewport>();
  if (!initialViewport && layout.isMeasured) {
    // A map that still has the default viewport has never been shown, so it opens fitted.
    setInitialViewport(
      isSameViewport(storedViewport, DEFAULT_VIEWPORT)
        ? getFittingViewport(scene.bounds, fitInsets, layout)
        : storedViewport,
    );
  }

  // The side is chosen once for each panel, so that the card stays put while the view moves.
  const [placement, setPlacement] = useState({
    panel,
    width: 0,
    side: 'right' as PanelSide,
  });
  if (placement.panel !== panel || placement.width !== layout.width) {
    const viewport = surfaceRef.current?.getViewport() ?? storedViewport;
    setPlacement({
      panel,
      width: layout.width,
      side: choosePanelSide({ viewport, scene, panel, layout }),
    });
  }
  const insets = panel
    ? getPanelInsets(layout, placement.side, panelHeight)
    : layout.barInsets;
  const targetBounds =
    panel?.kind === 'reviews' && comparison
      ? scene.bounds
      : getSelectionBounds(scene, panel);

  function fitMap(): void {
    surfaceRef.current?.fitBounds(scene.bounds, panel ? insets : fitInsets);
  }

  const handleFitRequest = useEffectEvent(fitMap);
  useEffect(() => {
    if (fitRequestCount > 0) {
      handleFitRequest();
    }
  }, [fitRequestCount]);

  useFitOnResize(surfaceRef, scene.bounds, layout);

  /** Set while a sheet or the keyboard has pushed the view aside. */
  const displacement = useRef<{ resting: Viewport; displaced: Viewport }>(null);

  const updateView = useEffectEvent((surface: CanvasSurfaceHandle) => {
    const current = surface.getViewport();
    // A pan or zoom by the user since the push cancels the way back.
    const viewport =
      displacement.current &&
      isSameViewport(displacement.current.displaced, current)
        ? displacement.current.resting
        : current;
    const input = { viewport, scene, panel, layout };
    const resting = getRestingViewport(input, insets);
    const target = panel
      ? getPanelViewport({ ...input, viewport: resting }, targetBounds, insets)
      : resting;
    const isTemporary = panel && (!layout.isWide || layout.keyboardHeight > 0);
    displacement.current = isTemporary ? { resting, displaced: target } : null;
    if (!isSameViewport(target, current)) {
      surface.setViewport(target);
    }
  });
  // A note grows while it is typed.
  const noteHeight =
    panel?.kind === 'note' && targetBounds
      ? Math.round(getBoundsSize(targetBounds).height)
      : 0;
  useEffect(() => {
    if (surfaceRef.current) {
      updateView(surfaceRef.current);
    }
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
    initialViewport,
    panelSide: placement.side,
    setPanelHeight,
    fitMap,
    requestFit: () => setFitRequestCount(count => count + 1),
  };
}
