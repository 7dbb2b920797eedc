import type { GestureState, TouchPoint, TrackedPointer } from './gestureTypes';

// In screen points.
const FINGER_TAP_SLOP = 8;
const STYLUS_TAP_SLOP = 4;
/** A second finger turns a shorter stroke into a pinch, and leaves a longer one alone. */
const MAX_PINCH_STROKE_LENGTH = 80;

export function listActivePointers(
  pointers: TrackedPointer[],
): TrackedPointer[] {
  'worklet';
  return pointers.filter(({ role }) => role === 'active');
}

export function getLandingRole({
  mode,
  pointers,
  isStylus,
}: GestureState): TrackedPointer['role'] {
  'worklet';
  if (isStylus) {
    return 'ignored';
  }
  const isLongStroke =
    mode.kind === 'drawing' && mode.screenLength > MAX_PINCH_STROKE_LENGTH;
  return isLongStroke || pointers.some(({ role }) => role !== 'active')
    ? 'undecided'
    : 'active';
}

/** Returns the state's pointers at the positions of touches. */
export function trackTouches(
  state: GestureState,
  touches: TouchPoint[],
): TrackedPointer[] {
  'worklet';
  const slop = state.isStylus ? STYLUS_TAP_SLOP : FINGER_TAP_SLOP;
  return state.pointers.map(pointer => {
    const { x, y } = touches.find(({ id }) => id === pointer.id) ?? pointer;
    const distance = Math.hypot(x - pointer.start.x, y - pointer.start.y);
    return { ...pointer, x, y, hasMoved: pointer.hasMoved || distance > slop };
  });
}
