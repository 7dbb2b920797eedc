import type { SkPicture } from '@shopify/react-native-skia';
import { useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { getInkWidth } from '../../../diagram/annotations/inkPath';
import type { PressTarget } from '../../../diagram/hitTesting/pressTargets';
import type { Point, Viewport } from '../../../domain/ecomap';
import type { Motion } from './drawing/drawMotion';
import type { LivePen, LiveStroke } from './drawing/liveStroke';
import { recordPicture } from './drawing/recordPicture';
import { INITIAL_GESTURE_STATE } from './gestures/gestureMachine';
import type { GestureState } from './gestures/gestureTypes';
import type { CanvasSurfaceProps, Tool } from './surfaceTypes';
import type { ViewSize } from './viewport';

export interface SurfaceSettings {
  size: ViewSize;
  tool: Tool;
  isReadOnly: boolean;
  pen: LivePen;
}

export type MotionDriver =
  | { kind: 'drag'; gestureId: number }
  /** Each group starts at its offset, and ends at none. */
  | { kind: 'layout'; startOffsets: Point[] };

/** Replaced as a whole, so that a preview leaves in the frame in which its edit appears. */
export interface SceneLayers {
  stillPicture: SkPicture;
  motion: (Motion & { driver: MotionDriver }) | null;
  /** The latest gesture whose edit, accepted or refused, these layers reflect. */
  finishedGestureId: number;
}

/** What a gesture shows from its start until the scene reflects its edit. */
export interface Preview {
  gestureId: number;
  dragOffset: Point;
  stroke: LiveStroke | null;
}

/** Everything that the React runtime and the UI runtime share. */
export interface SurfaceValues {
  settings: SharedValue<SurfaceSettings>;
  targets: SharedValue<PressTarget[]>;
  layers: SharedValue<SceneLayers>;
  /** From 0 to 1 during a layout animation. */
  layoutProgress: SharedValue<number>;
  viewport: SharedValue<Viewport>;
  // Only the UI runtime reads and writes the rest.
  gesture: SharedValue<GestureState>;
  previews: SharedValue<Preview[]>;
  /** From the latest pan event; null if no stylus reported it. */
  stylusPressure: SharedValue<number | null>;
}

export function createSettings({
  width,
  height,
  tool,
  isReadOnly,
  penStyle: { color, strokeWidth },
}: Pick<
  CanvasSurfaceProps,
  'width' | 'height' | 'tool' | 'isReadOnly' | 'penStyle'
>): SurfaceSettings {
  const minWidth = getInkWidth(strokeWidth, 0);
  const maxWidth = getInkWidth(strokeWidth, 1);
  return {
    size: { width, height },
    tool,
    isReadOnly,
    pen: { color, strokeWidth, minWidth, maxWidth },
  };
}

function createEmptyLayers(): SceneLayers {
  return {
    stillPicture: recordPicture(() => {}),
    motion: null,
    finishedGestureId: 0,
  };
}

/** Returns the same object on every render. The arguments are initial values. */
export function useSurfaceValues(
  settings: SurfaceSettings,
  { x, y, zoom }: Viewport,
): SurfaceValues {
  const [values] = useState<SurfaceValues>({
    settings: useSharedValue(settings),
    targets: useSharedValue<PressTarget[]>([]),
    layers: useSharedValue<SceneLayers>(createEmptyLayers),
    layoutProgress: useSharedValue(1),
    viewport: useSharedValue({ x, y, zoom }),
    gesture: useSharedValue(INITIAL_GESTURE_STATE),
    previews: useSharedValue<Preview[]>([]),
    stylusPressure: useSharedValue<number | null>(null),
  });
  return values;
}
