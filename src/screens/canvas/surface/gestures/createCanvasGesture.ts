import {
  Gesture,
  PointerType,
  State,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import type { SurfaceValues } from '../surfaceValues';
import {
  dispatchGestureEvent,
  type ReportHandler,
} from './dispatchGestureEvent';
import type { GestureEvent } from './gestureTypes';

const LONG_PRESS_MS = 450;

/**
 * Translates the library's events for the state machine. The pan supplies every
 * touch, and is the only handler with stylus pressure. The pinch serves trackpads.
 */
export function createCanvasGesture(
  values: SurfaceValues,
  handleReport: ReportHandler,
): ComposedGesture {
  const { gesture, stylusPressure } = values;

  function dispatchEvent(event: GestureEvent): void {
    'worklet';
    dispatchGestureEvent(event, values, handleReport);
  }

  const pan = Gesture.Pan()
    .minDistance(0)
    .enableTrackpadTwoFingerGesture(true)
    .onBegin(({ stylusData }) => {
      stylusPressure.set(stylusData?.pressure ?? null);
    })
    .onChange(({ stylusData, changeX, changeY, x, y }) => {
      stylusPressure.set(stylusData?.pressure ?? null);
      dispatchEvent({
        type: 'trackpadChange',
        translation: { x: changeX, y: changeY },
        scale: 1,
        focus: { x, y },
      });
    })
    .onTouchesDown(({ changedTouches, pointerType }) => {
      const isStylus = pointerType === PointerType.STYLUS;
      const pressure = stylusPressure.get();
      for (const touch of changedTouches) {
        dispatchEvent({ type: 'down', touch, isStylus, pressure });
      }
    })
    .onTouchesMove(({ changedTouches, pointerType, numberOfTouches }) => {
      // Beside a resting palm, iOS reports the stylus's type late and may omit its pressure.
      const isStylus =
        pointerType === PointerType.STYLUS && numberOfTouches === 1;
      const pressure = stylusPressure.get() ?? (isStylus ? NaN : null);
      dispatchEvent({ type: 'move', touches: changedTouches, pressure });
    })
    .onTouchesUp(({ changedTouches }) => {
      for (const { id } of changedTouches) {
        dispatchEvent({ type: 'up', pointerId: id });
      }
    })
    .onTouchesCancelled(({ pointerType }) => {
      // Android reports the release of a mouse button as a cancelled touch.
      if (pointerType !== PointerType.MOUSE) {
        dispatchEvent({ type: 'cancel' });
      }
    })
    .onFinalize(({ state, pointerType }) => {
      if (pointerType === PointerType.MOUSE && state !== State.CANCELLED) {
        for (const { id } of gesture.get().pointers) {
          dispatchEvent({ type: 'up', pointerId: id });
        }
      }
      stylusPressure.set(null);
      dispatchEvent({ type: 'cancel' });
    });

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      dispatchEvent({
        type: 'trackpadChange',
        translation: { x: 0, y: 0 },
        scale: scaleChange,
        focus: { x: focalX, y: focalY },
      });
    })
    .onFinalize(() => {
      dispatchEvent({ type: 'trackpadEnd' });
    });

  const longPress = Gesture.LongPress()
    .minDuration(LONG_PRESS_MS)
    .onStart(() => {
      dispatchEvent({ type: 'longPress' });
    });

  return Gesture.Simultaneous(pan, pinch, longPress);
}
