import {
  findPressTarget,
  type NodeTarget,
} from '../../../../diagram/hitTesting/pressTargets';
import { CENTER_ID, type Point } from '../../../../domain/ecomap';
import { convertToMap } from '../viewport';
import type {
  ConnectingMode,
  GestureContext,
  GestureEffect,
  GestureMode,
  ModeTransition,
  TrackedPointer,
} from './gestureTypes';
import { anchorNavigation, getNavigatedViewport } from './navigation';

// In screen points.
export const ERASER_RADIUS = 12;
const PRESS_TOLERANCE = 10;
const CONNECT_TOLERANCE = 16;

function moveEraser(start: Point, end: Point, zoom: number): ModeTransition {
  'worklet';
  const sweep = { start, end, radius: ERASER_RADIUS / zoom };
  return {
    mode: { kind: 'erasing', position: end },
    effects: [{ type: 'erase', sweep }],
  };
}

/** Returns the mode of a single pointer that landed at screenPoint. */
export function startMode(
  screenPoint: Point,
  isStylus: boolean,
  pressure: number | null,
  { viewport, size, tool, isReadOnly, targets }: GestureContext,
): ModeTransition {
  'worklet';
  const position = convertToMap(screenPoint, viewport, size);
  if (isReadOnly) {
    return { mode: { kind: 'pressed', position, target: null }, effects: [] };
  }
  if (tool === 'eraser') {
    return moveEraser(position, position, viewport.zoom);
  }
  if (tool === 'pen' || isStylus) {
    return {
      mode: {
        kind: 'drawing',
        position,
        screenLength: 0,
        isTap: tool !== 'pen',
      },
      effects: [{ type: 'addInkPoint', position, pressure }],
    };
  }
  const tolerance = PRESS_TOLERANCE / viewport.zoom;
  const target = findPressTarget(targets, position, tolerance);
  return { mode: { kind: 'pressed', position, target }, effects: [] };
}

export function applyLongPress(mode: GestureMode): GestureMode {
  'worklet';
  if (mode.kind !== 'pressed' || mode.target?.kind !== 'node') {
    return mode;
  }
  const { target: source, position } = mode;
  return { kind: 'connecting', source, target: null, position };
}

function moveConnection(
  mode: ConnectingMode,
  position: Point,
  { targets, viewport }: GestureContext,
): ConnectingMode {
  'worklet';
  const node = findPressTarget(
    targets.filter((target): target is NodeTarget => target.kind === 'node'),
    position,
    CONNECT_TOLERANCE / viewport.zoom,
  );
  const target = node?.id === mode.source.id ? null : node;
  return { ...mode, position, target };
}

/** Turns a press that has moved into a drag, or into a pan if it holds nothing movable. */
function leavePress(
  { target, position }: Extract<GestureMode, { kind: 'pressed' }>,
  pointer: TrackedPointer,
  context: GestureContext,
): ModeTransition {
  'worklet';
  if (!target || (target.kind === 'node' && target.id === CENTER_ID)) {
    return {
      mode: anchorNavigation([pointer.start], context.viewport, context),
      effects: [],
    };
  }
  return {
    mode: {
      kind: 'dragging',
      target,
      origin: position,
      offset: { x: 0, y: 0 },
    },
    effects: [{ type: 'startDrag', target }],
  };
}

function followPointers(
  mode: GestureMode,
  pointers: TrackedPointer[],
  pressure: number | null,
  context: GestureContext,
): ModeTransition {
  'worklet';
  const { zoom } = context.viewport;
  const position = convertToMap(pointers[0], context.viewport, context.size);
  const hasMoved = pointers.some(pointer => pointer.hasMoved);
  switch (mode.kind) {
    case 'navigating': {
      const viewport = getNavigatedViewport(mode, pointers, context);
      return {
        mode,
        effects: hasMoved ? [{ type: 'setViewport', viewport }] : [],
      };
    }
    case 'dragging': {
      const { origin } = mode;
      const offset = { x: position.x - origin.x, y: position.y - origin.y };
      return {
        mode: { ...mode, offset },
        effects: [{ type: 'setDragOffset', offset }],
      };
    }
    case 'connecting':
      return {
        mode: hasMoved ? moveConnection(mode, position, context) : mode,
        effects: [],
      };
    case 'drawing': {
      const { x, y } = mode.position;
      const screenLength =
        mode.screenLength + Math.hypot(position.x - x, position.y - y) * zoom;
      const isTap = mode.isTap && !hasMoved;
      return {
        mode: { kind: 'drawing', position, screenLength, isTap },
        effects: [{ type: 'addInkPoint', position, pressure }],
      };
    }
    case 'erasing':
      return moveEraser(mode.position, position, zoom);
    default:
      return { mode, effects: [] };
  }
}

/** pointers are the active ones, and must not be empty. */
export function moveMode(
  mode: GestureMode,
  pointers: TrackedPointer[],
  pressure: number | null,
  context: GestureContext,
): ModeTransition {
  'worklet';
  if (mode.kind !== 'pressed' || !pointers[0].hasMoved) {
    return followPointers(mode, pointers, pressure, context);
  }
  const started = leavePress(mode, pointers[0], context);
  const moved = followPointers(started.mode, pointers, pressure, context);
  return { mode: moved.mode, effects: [...started.effects, ...moved.effects] };
}

/** Returns the effects of lifting pointer, the last active one. */
export function finishMode(
  mode: GestureMode,
  pointer: TrackedPointer,
  { viewport }: GestureContext,
): GestureEffect[] {
  'worklet';
  const createTap = (position: Point): GestureEffect => ({
    type: 'tap',
    position,
    zoom: viewport.zoom,
  });
  switch (mode.kind) {
    case 'pressed':
      return [createTap(mode.position)];
    case 'navigating':
      return [{ type: 'settleViewport', viewport }];
    case 'dragging':
      return [{ type: 'commitDrag', target: mode.target, offset: mode.offset }];
    case 'connecting': {
      const { source, target } = mode;
      if (target) {
        return [
          { type: 'commitConnection', fromId: source.id, toId: target.id },
        ];
      }
      return pointer.hasMoved ? [] : [createTap(mode.position)];
    }
    case 'drawing':
      return mode.isTap
        ? [{ type: 'discardPreview' }, createTap(mode.position)]
        : [{ type: 'commitStroke' }];
    case 'erasing':
      return [{ type: 'commitErasure' }];
    default:
      return [];
  }
}

/** Returns the effects that undo what mode has shown so far. */
export function cancelMode(
  mode: GestureMode,
  { viewport }: GestureContext,
): GestureEffect[] {
  'worklet';
  switch (mode.kind) {
    case 'navigating':
      return [
        { type: 'setViewport', viewport: mode.initialViewport },
        { type: 'settleViewport', viewport: mode.initialViewport },
      ];
    case 'trackpad':
      // A palm cannot cause this movement, so it is kept.
      return [{ type: 'settleViewport', viewport }];
    case 'dragging':
    case 'drawing':
    case 'erasing':
      return [{ type: 'discardPreview' }];
    default:
      return [];
  }
}
