import {
  useCallback,
  useImperativeHandle,
  useRef,
  useState,
  type Ref,
} from 'react';
import { Easing, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { ANIMATION_DURATION_MS } from '../../../constants/theme';
import type { Viewport } from '../../../domain/ecomap';
import type { CanvasSurfaceHandle, CanvasSurfaceProps } from './surfaceTypes';
import { getFittingViewport } from './viewport';

interface ViewportControl {
  /** Where the latest gesture ended, or where the current animation will end. */
  settledViewport: Viewport;
  settleViewport: (viewport: Viewport) => void;
}

/** Implements the surface's handle, and follows liveViewport without a render per frame. */
export function useViewport(
  ref: Ref<CanvasSurfaceHandle>,
  liveViewport: SharedValue<Viewport>,
  initialViewport: Viewport,
  getProps: () => CanvasSurfaceProps,
): ViewportControl {
  const [settledViewport, setSettledViewport] = useState(initialViewport);
  const targetRef = useRef(initialViewport);

  const setTarget = useCallback((viewport: Viewport) => {
    targetRef.current = viewport;
    setSettledViewport(viewport);
  }, []);

  const settleViewport = useCallback(
    (viewport: Viewport) => {
      setTarget(viewport);
      getProps().onViewportChange(viewport);
    },
    [getProps, setTarget],
  );

  useImperativeHandle(
    ref,
    (): CanvasSurfaceHandle => {
      function animateViewport(target: Viewport): void {
        if (target === targetRef.current) {
          return;
        }
        setTarget(target);
        const reportTarget = (): void =>
          getProps().onViewportChange(targetRef.current);
        // withTiming jumps to its end when Reduce Motion is on.
        liveViewport.set(
          withTiming(
            { ...target },
            {
              duration: ANIMATION_DURATION_MS,
              easing: Easing.out(Easing.cubic),
            },
            isFinished => {
              'worklet';
              if (isFinished) {
                scheduleOnRN(reportTarget);
              }
            },
          ),
        );
      }

      return {
        fitBounds: (bounds, insets) =>
          animateViewport(getFittingViewport(bounds, insets, getProps())),
        setViewport: animateViewport,
        getViewport: () => targetRef.current,
      };
    },
    [getProps, liveViewport, setTarget],
  );

  return { settledViewport, settleViewport };
}
