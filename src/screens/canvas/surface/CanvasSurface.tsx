import {
  useCallback,
  useEffect,
  useLayoutEffect,
  useMemo,
  useReducer,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { colors } from '../../../constants/theme';
import { useGraphics } from '../../../contexts/AppStateContext';
import { listPressTargets } from '../../../diagram/hitTesting/pressTargets';
import { AccessibilityLayer } from './accessibility/AccessibilityLayer';
import { LayerPublisher } from './drawing/LayerPublisher';
import { LiveCanvas } from './drawing/LiveCanvas';
import { StillCanvas } from './drawing/StillCanvas';
import { createCanvasGesture } from './gestures/createCanvasGesture';
import { createReportHandler } from './gestures/createReportHandler';
import { dispatchGestureEvent } from './gestures/dispatchGestureEvent';
import type { CanvasSurfaceProps } from './surfaceTypes';
import { createSettings, useSurfaceValues } from './surfaceValues';
import { useViewport } from './useViewport';

/** Draws the scene and turns pointer input into edits. Nothing here renders while a pointer moves. */
export function CanvasSurface(props: CanvasSurfaceProps): ReactElement {
  const { ref, state, scene, selection, initialViewport } = props;
  const { width, height, tool, isReadOnly } = props;
  const { color, strokeWidth } = props.penStyle;
  const { nodes, notes } = scene;
  const graphics = useGraphics();
  const isMotionReduced = useReducedMotion();

  // The gesture is built once, so its callbacks read the latest props from here.
  const propsRef = useRef(props);
  useLayoutEffect(() => {
    propsRef.current = props;
  });
  const getProps = useCallback(() => propsRef.current, []);

  const values = useSurfaceValues(createSettings(props), initialViewport);
  const [publisher] = useState(() => new LayerPublisher(values, graphics));
  const { settledViewport, settleViewport } = useViewport(
    ref,
    values.viewport,
    initialViewport,
    getProps,
  );
  const [publicationCount, requestPublication] = useReducer(
    count => count + 1,
    0,
  );
  const handleReport = useMemo(
    () =>
      createReportHandler({
        getProps,
        publisher,
        settleViewport,
        requestPublication,
      }),
    [getProps, publisher, settleViewport],
  );
  const gesture = useMemo(
    () => createCanvasGesture(values, handleReport),
    [values, handleReport],
  );

  useLayoutEffect(() => {
    const penStyle = { color, strokeWidth };
    values.settings.set(
      createSettings({ width, height, tool, isReadOnly, penStyle }),
    );
  }, [values, width, height, tool, isReadOnly, color, strokeWidth]);

  useLayoutEffect(() => {
    values.targets.set(listPressTargets({ nodes, notes }));
  }, [values, nodes, notes]);

  useLayoutEffect(() => {
    publisher.setContent({ state, scene, selection }, !isMotionReduced);
  }, [publisher, state, scene, selection, isMotionReduced, publicationCount]);

  useEffect(() => () => publisher.cancelDeferredInk(), [publisher]);

  // Rotation moves the map under the pointers, so it cancels their gesture.
  useEffect(() => {
    scheduleOnUI(
      dispatchGestureEvent,
      { type: 'resize' },
      values,
      handleReport,
    );
  }, [values, handleReport, width, height]);

  // No release is reported for a pointer that is down when the surface unmounts.
  useEffect(() => () => getProps().onPointerDownChange(false), [getProps]);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} testID="canvas-surface" style={styles.surface}>
        <View aria-hidden style={styles.canvases}>
          <StillCanvas values={values} />
          <LiveCanvas values={values} />
        </View>
        <AccessibilityLayer
          state={state}
          scene={scene}
          selection={selection}
          viewport={settledViewport}
          width={width}
          height={height}
          onTap={props.onTap}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  surface: { ...StyleSheet.absoluteFill, backgroundColor: colors.SURFACE },
  canvases: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
