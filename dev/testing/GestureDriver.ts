import type { PressTarget } from '../../src/diagram/hitTesting/pressTargets';
import { CENTER_ID } from '../../src/domain/ecomap';
import {
  INITIAL_GESTURE_STATE,
  reduceGesture,
} from '../../src/screens/canvas/surface/gestures/gestureMachine';
import type {
  GestureContext,
  GestureEffect,
  GestureEvent,
} from '../../src/screens/canvas/surface/gestures/gestureTypes';

/** Sends pointer events somewhere. Positions are in screen points. */
export abstract class PointerDriver {
  abstract sendEvent(event: GestureEvent): this;

  pressFinger(x: number, y: number, id = 0): this {
    return this.sendEvent({
      type: 'down',
      touch: { id, x, y },
      isStylus: false,
      pressure: null,
    });
  }

  pressStylus(x: number, y: number, id = 0): this {
    return this.sendEvent({
      type: 'down',
      touch: { id, x, y },
      isStylus: true,
      pressure: 0.5,
    });
  }

  moveFinger(x: number, y: number, id = 0): this {
    return this.sendEvent({
      type: 'move',
      touches: [{ id, x, y }],
      pressure: null,
    });
  }

  moveStylus(x: number, y: number, id = 0): this {
    return this.sendEvent({
      type: 'move',
      touches: [{ id, x, y }],
      pressure: 0.5,
    });
  }

  liftPointer(pointerId = 0): this {
    return this.sendEvent({ type: 'up', pointerId });
  }
}

export const VIEW_SIZE = { width: 1000, height: 800 };
/** Makes screen and map coordinates equal. */
export const IDENTITY_VIEWPORT = { x: 500, y: 400, zoom: 1 };

const TARGETS: PressTarget[] = [
  { kind: 'note', id: 'note', left: 500, top: 100, right: 600, bottom: 140 },
  { kind: 'node', id: 'school', x: 300, y: 100, radius: 60 },
  { kind: 'node', id: 'work', x: 100, y: 100, radius: 60 },
  { kind: 'node', id: CENTER_ID, x: 100, y: 400, radius: 80 },
];

/** Runs the gesture state machine over TARGETS, and records its effects. */
export class GestureDriver extends PointerDriver {
  state = INITIAL_GESTURE_STATE;
  effects: GestureEffect[] = [];
  context: GestureContext;

  constructor(context: Partial<GestureContext> = {}) {
    super();
    this.context = {
      viewport: IDENTITY_VIEWPORT,
      size: VIEW_SIZE,
      tool: 'select',
      isReadOnly: false,
      targets: TARGETS,
      ...context,
    };
  }

  sendEvent(event: GestureEvent): this {
    const { state, effects } = reduceGesture(this.state, event, this.context);
    this.state = state;
    this.effects.push(...effects);
    for (const effect of effects) {
      if (effect.type === 'setViewport') {
        this.context = { ...this.context, viewport: effect.viewport };
      }
    }
    return this;
  }

  listEffects(type: GestureEffect['type']): GestureEffect[] {
    return this.effects.filter(effect => effect.type === type);
  }

  /** Returns the taps and the committed edits. */
  listResults(): GestureEffect[] {
    return this.effects.filter(
      ({ type }) => type === 'tap' || type.startsWith('commit'),
    );
  }
}
