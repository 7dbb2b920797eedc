import type {
  GestureContext,
  GestureEvent,
  GestureState,
  GestureTransition,
  TouchPoint,
  TrackedPointer,
  TrackpadChange,
} from './gestureTypes';
import {
  applyLongPress,
  cancelMode,
  finishMode,
  moveMode,
  startMode,
} from './modeTransitions';
import {
  anchorNavigation,
  getTrackpadViewport,
  isFinitePoint,
} from './navigation';
import { getLandingRole, listActivePointers, trackTouches } from './pointers';

export const INITIAL_GESTURE_STATE: GestureState = {
  id: 0,
  mode: { kind: 'idle' },
  pointers: [],
  isStylus: false,
};

function createIdleState(
  { id }: GestureState,
  pointers: TrackedPointer[],
): GestureState {
  'worklet';
  return { id, mode: { kind: 'idle' }, pointers, isStylus: false };
}

/** Returns context with the viewport from before the current mode. */
function getRestoredContext(
  { mode }: GestureState,
  context: GestureContext,
): GestureContext {
  'worklet';
  return mode.kind === 'navigating'
    ? { ...context, viewport: mode.initialViewport }
    : context;
}

/** Cancels the current mode and starts a gesture in which pointer is the only active one. */
function startGesture(
  state: GestureState,
  pointer: TrackedPointer,
  isStylus: boolean,
  pressure: number | null,
  context: GestureContext,
): GestureTransition {
  'worklet';
  const { mode, effects } = startMode(
    pointer.start,
    isStylus,
    pressure,
    getRestoredContext(state, context),
  );
  const pointers = state.pointers.map(
    (other): TrackedPointer => ({
      ...other,
      role: other.id === pointer.id ? 'active' : 'ignored',
    }),
  );
  return {
    state: { id: state.id + 1, mode, pointers, isStylus },
    effects: [...cancelMode(state.mode, context), ...effects],
  };
}

function handleDown(
  previousState: GestureState,
  { touch, isStylus, pressure }: Extract<GestureEvent, { type: 'down' }>,
  context: GestureContext,
): GestureTransition {
  'worklet';
  const { id, x, y } = touch;
  const role = getLandingRole(previousState);
  const pointer = { id, x, y, start: { x, y }, hasMoved: false, role };
  const pointers = [...previousState.pointers, pointer];
  const state = { ...previousState, pointers };
  // The library reports one pointer type per gesture, which describes only the first pointer.
  if (pointers.length === 1) {
    return startGesture(state, pointer, isStylus, pressure, context);
  }
  if (role !== 'active') {
    return { state, effects: [] };
  }
  const { mode } = state;
  const initialViewport = getRestoredContext(state, context).viewport;
  return {
    state: {
      ...state,
      mode: anchorNavigation(pointers, initialViewport, context),
    },
    effects: mode.kind === 'navigating' ? [] : cancelMode(mode, context),
  };
}

function movePointers(
  state: GestureState,
  touches: TouchPoint[],
  pressure: number | null,
  context: GestureContext,
): GestureTransition {
  'worklet';
  const pointers = trackTouches(state, touches);
  const activePointers = listActivePointers(pointers);
  const hasActiveTouch = activePointers.some(pointer =>
    touches.some(({ id }) => id === pointer.id),
  );
  if (!hasActiveTouch) {
    return { state: { ...state, pointers }, effects: [] };
  }
  const { mode, effects } = moveMode(
    state.mode,
    activePointers,
    pressure,
    context,
  );
  return { state: { ...state, mode, pointers }, effects };
}

/** A stylus that lands after a palm is recognised by the pressure of its first move. */
function handleMove(
  state: GestureState,
  touches: TouchPoint[],
  pressure: number | null,
  context: GestureContext,
): GestureTransition {
  'worklet';
  const stylus =
    pressure === null || state.isStylus
      ? undefined
      : state.pointers
          .filter(({ role }) => role !== 'ignored')
          .filter(pointer => touches.some(({ id }) => id === pointer.id))
          .pop();
  if (!stylus) {
    return movePointers(state, touches, pressure, context);
  }
  const started = startGesture(state, stylus, true, pressure, context);
  const moved = movePointers(
    started.state,
    touches,
    pressure,
    getRestoredContext(state, context),
  );
  return { ...moved, effects: [...started.effects, ...moved.effects] };
}

function handleUp(
  state: GestureState,
  pointerId: number,
  context: GestureContext,
): GestureTransition {
  'worklet';
  const { mode } = state;
  const pointer = state.pointers.find(({ id }) => id === pointerId);
  const pointers = state.pointers.filter(({ id }) => id !== pointerId);
  if (pointer?.role !== 'active') {
    return { state: { ...state, pointers }, effects: [] };
  }
  const activePointers = listActivePointers(pointers);
  if (mode.kind === 'navigating' && activePointers.length > 0) {
    const nextMode = anchorNavigation(
      activePointers,
      mode.initialViewport,
      context,
    );
    return { state: { ...state, mode: nextMode, pointers }, effects: [] };
  }
  return {
    state: createIdleState(state, pointers),
    effects: finishMode(mode, pointer, context),
  };
}

/** The library's pan and pinch also report fingers, which the touch events already cover. */
function handleTrackpadChange(
  state: GestureState,
  change: TrackpadChange,
  context: GestureContext,
): GestureTransition {
  'worklet';
  const { translation, scale } = change;
  const isStill = translation.x === 0 && translation.y === 0 && scale === 1;
  if (state.pointers.length > 0 || isStill) {
    return { state, effects: [] };
  }
  const viewport = getTrackpadViewport(change, context);
  return {
    state: { ...state, mode: { kind: 'trackpad' } },
    effects: [{ type: 'setViewport', viewport }],
  };
}

function cancelGesture(
  state: GestureState,
  remainingPointers: TrackedPointer[],
  context: GestureContext,
): GestureTransition {
  'worklet';
  return {
    state: createIdleState(
      state,
      remainingPointers.map(pointer => ({ ...pointer, role: 'ignored' })),
    ),
    effects: cancelMode(state.mode, context),
  };
}

function handleEvent(
  state: GestureState,
  event: GestureEvent,
  context: GestureContext,
): GestureTransition {
  'worklet';
  const unchanged = { state, effects: [] };
  switch (event.type) {
    case 'down':
      return isFinitePoint(event.touch)
        ? handleDown(state, event, context)
        : unchanged;
    case 'move': {
      const touches = event.touches.filter(isFinitePoint);
      return handleMove(state, touches, event.pressure, context);
    }
    case 'up':
      return handleUp(state, event.pointerId, context);
    case 'longPress':
      return {
        state: { ...state, mode: applyLongPress(state.mode) },
        effects: [],
      };
    case 'cancel':
      return cancelGesture(state, [], context);
    case 'resize':
      return cancelGesture(state, state.pointers, context);
    case 'trackpadChange':
      return handleTrackpadChange(state, event, context);
    case 'trackpadEnd':
      return state.mode.kind === 'trackpad'
        ? cancelGesture(state, [], context)
        : unchanged;
  }
}

/** Returns the state after event, and the effects to apply in order. Pure. */
export function reduceGesture(
  state: GestureState,
  event: GestureEvent,
  context: GestureContext,
): GestureTransition {
  'worklet';
  const transition = handleEvent(state, event, context);
  const isPointerDown = transition.state.pointers.length > 0;
  const wasPointerDown = state.pointers.length > 0;
  if (isPointerDown !== wasPointerDown) {
    transition.effects.push({ type: 'setPointerDown', isPointerDown });
  }
  return transition;
}
