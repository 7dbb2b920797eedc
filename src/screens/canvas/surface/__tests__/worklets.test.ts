import { Skia } from '@shopify/react-native-skia';
import { isWorkletFunction, scheduleOnRN } from 'react-native-worklets';
import { drawLiveLayer, hasLiveContent } from '../drawing/drawLiveLayer';
import { dispatchGestureEvent } from '../gestures/dispatchGestureEvent';

/**
 * Returns the path to each captured value that would fail on the UI runtime: a
 * plain function, or a worklet that was still undefined when it was captured.
 * Jest and the browser run on one thread, where neither need fail.
 */
function listFaults(value: unknown, path: string): string[] {
  // Both are native on a device.
  if (value === Skia || value === scheduleOnRN) {
    return [];
  }
  if (isWorkletFunction(value)) {
    return Object.values(value.__closure ?? []).flatMap((captured, index) =>
      listFaults(
        captured,
        `${path} > ${(captured as Function)?.name ?? index}`,
      ),
    );
  }
  return value === undefined || typeof value === 'function' ? [path] : [];
}

test.each([dispatchGestureEvent, drawLiveLayer, hasLiveContent])(
  '%p calls only worklets',
  worklet => {
    expect(listFaults(worklet, worklet.name)).toEqual([]);
  },
);

test('a worklet that calls a plain function is detected', () => {
  const plainFunction = () => 1;
  function callPlainFunction() {
    'worklet';
    return plainFunction();
  }
  expect(listFaults(callPlainFunction, 'root')).toEqual([
    'root > plainFunction',
  ]);
});
