import { scheduleOnRN } from 'react-native-worklets';
import { appendInkPoint, createLiveStroke } from '../drawing/liveStroke';
import type { CanvasSurfaceProps } from '../surfaceTypes';
import type { Preview, SurfaceValues } from '../surfaceValues';
import { reduceGesture } from './gestureMachine';
import type {
  GestureEffect,
  GestureEvent,
  ReportedEffect,
} from './gestureTypes';

/** A reported effect, in which a committed stroke has its points. */
export type GestureReport =
  | Exclude<ReportedEffect, { type: 'commitStroke' }>
  | {
      type: 'commitStroke';
      stroke: Parameters<CanvasSurfaceProps['onDrawStroke']>[0];
    };

/** Runs on the React runtime. */
export type ReportHandler = (report: GestureReport, gestureId: number) => void;

function getPreview({ previews }: SurfaceValues, id: number): Preview {
  'worklet';
  return (
    previews.get().find(({ gestureId }) => gestureId === id) ?? {
      gestureId: id,
      dragOffset: { x: 0, y: 0 },
      stroke: null,
    }
  );
}

/** Replaces the preview of gesture id, and drops those that the scene has replaced. */
function setPreview(
  { previews, layers }: SurfaceValues,
  id: number,
  preview: Preview | null,
): void {
  'worklet';
  const { finishedGestureId } = layers.get();
  const others = previews
    .get()
    .filter(
      ({ gestureId }) => gestureId > finishedGestureId && gestureId !== id,
    );
  previews.set(preview ? [...others, preview] : others);
}

function applyEffect(
  effect: GestureEffect,
  gestureId: number,
  values: SurfaceValues,
  handleReport: ReportHandler,
): void {
  'worklet';
  const preview = getPreview(values, gestureId);
  switch (effect.type) {
    case 'setViewport':
      values.viewport.set(effect.viewport);
      break;
    case 'settleViewport':
      // Setting the value also stops an animation that would leave it.
      values.viewport.set(effect.viewport);
      scheduleOnRN(handleReport, effect, gestureId);
      break;
    case 'setDragOffset':
      setPreview(values, gestureId, { ...preview, dragOffset: effect.offset });
      break;
    case 'addInkPoint': {
      const stroke =
        preview.stroke ?? createLiveStroke(values.settings.get().pen);
      appendInkPoint(stroke, effect.position, effect.pressure);
      setPreview(values, gestureId, { ...preview, stroke });
      break;
    }
    case 'commitStroke': {
      const { points, pen } = preview.stroke!;
      const stroke = { points, color: pen.color, strokeWidth: pen.strokeWidth };
      scheduleOnRN(handleReport, { ...effect, stroke }, gestureId);
      break;
    }
    case 'discardPreview':
      setPreview(values, gestureId, null);
      scheduleOnRN(handleReport, effect, gestureId);
      break;
    default:
      scheduleOnRN(handleReport, effect, gestureId);
  }
}

/** Runs event through the state machine on the UI runtime, and applies its effects. */
export function dispatchGestureEvent(
  event: GestureEvent,
  values: SurfaceValues,
  handleReport: ReportHandler,
): void {
  'worklet';
  const previousState = values.gesture.get();
  const { size, tool, isReadOnly } = values.settings.get();
  const { state, effects } = reduceGesture(previousState, event, {
    size,
    tool,
    isReadOnly,
    viewport: values.viewport.get(),
    targets: values.targets.get(),
  });
  values.gesture.set(state);
  for (const effect of effects) {
    // One event can cancel a gesture and start the next.
    const { id } = effect.type === 'discardPreview' ? previousState : state;
    applyEffect(effect, id, values, handleReport);
  }
}
