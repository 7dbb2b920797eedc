import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import type { Bounds } from '../../../diagram/scene';
import type { Viewport } from '../../../domain/ecomap';
import type { CanvasSurfaceHandle } from '../surface/surfaceTypes';
import { getFittingViewport } from '../surface/viewport';
import type { CanvasLayout } from '../useCanvasLayout';
import { isInWindow, isSameViewport } from './cameraRules';

/** Keeps a map that was wholly in view fitted through a rotation or a split-view resize. */
export function useFitOnResize(
  surfaceRef: RefObject<CanvasSurfaceHandle | null>,
  mapBounds: Bounds,
  { width, height, barInsets }: CanvasLayout,
): void {
  const previousSize = useRef({ width, height });
  /** The bars report their new sizes after the window does, and the fit is then repeated. */
  const fittedViewport = useRef<Viewport>(null);

  const handleLayoutChange = useEffectEvent((surface: CanvasSurfaceHandle) => {
    const viewport = surface.getViewport();
    const isResized =
      previousSize.current.width !== width ||
      previousSize.current.height !== height;
    const shouldFit =
      (fittedViewport.current &&
        isSameViewport(fittedViewport.current, viewport)) ||
      (isResized && isInWindow(mapBounds, viewport, previousSize.current));
    if (shouldFit) {
      fittedViewport.current = getFittingViewport(mapBounds, barInsets, {
        width,
        height,
      });
      surface.setViewport(fittedViewport.current);
    }
  });

  useEffect(() => {
    if (surfaceRef.current) {
      handleLayoutChange(surfaceRef.current);
    }
    previousSize.current = { width, height };
  }, [
    surfaceRef,
    width,
    height,
    barInsets.top,
    barInsets.bottom,
    barInsets.left,
  ]);
}
