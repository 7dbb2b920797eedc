import { Easing, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { ANIMATION_DURATION_MS } from '../../../../constants/theme';
import type {
  ElementReference,
  NodeElement,
  Scene,
  SceneElement,
} from '../../../../diagram/scene';
import type { Graphics } from '../../../../diagram/skia/graphics';
import type { MapState, Point } from '../../../../domain/ecomap';
import type { MotionDriver, SurfaceValues } from '../surfaceValues';
import { recordMotion } from './recordMotion';
import { createSelectionMarks } from './selectionMark';
import { CHUNK_SIZE, recordStillPicture } from './stillPicture';

export interface SurfaceContent {
  state: MapState;
  scene: Scene;
  selection: ElementReference | null;
}

/** Returns, for each node that moved, its previous position relative to its new one. */
function getStartOffsets(
  previousNodes: NodeElement[],
  nodes: NodeElement[],
): Map<string, Point> {
  const previousById = new Map(previousNodes.map(node => [node.id, node]));
  const offsets = new Map<string, Point>();
  for (const { id, x, y } of nodes) {
    const previous = previousById.get(id);
    if (previous && (previous.x !== x || previous.y !== y)) {
      offsets.set(id, { x: previous.x - x, y: previous.y - y });
    }
  }
  return offsets;
}

/**
 * Records the scene as pictures for the UI thread. It lives outside React, so
 * that a drag or the eraser can take elements out of the scene without a render.
 */
export class LayerPublisher {
  private content: SurfaceContent | null = null;
  private drag: { gestureId: number; mover: ElementReference } | null = null;
  private erasure: { gestureId: number; ids: Set<string> } | null = null;
  private layoutOffsets = new Map<string, Point>();
  private deferredInk: SceneElement[] = [];
  private releasedGestureId = 0;
  private finishedGestureId = 0;

  constructor(
    private readonly values: Pick<SurfaceValues, 'layers' | 'layoutProgress'>,
    private readonly graphics: Graphics,
  ) {}

  /** Also ends the previews of the released gestures, whose edits content reflects. */
  setContent(content: SurfaceContent, shouldAnimate: boolean): void {
    const offsets = getStartOffsets(
      this.content?.scene.nodes ?? [],
      content.scene.nodes,
    );
    if (this.drag?.mover.kind === 'node') {
      offsets.delete(this.drag.mover.id);
    }
    if (!this.content && content.scene.ink.length > CHUNK_SIZE) {
      this.deferInk(content.scene.ink);
    }
    this.content = content;
    this.finishedGestureId = this.releasedGestureId;
    this.clearGestures(gestureId => gestureId <= this.finishedGestureId);
    if (shouldAnimate && offsets.size > 0 && !this.drag) {
      this.startLayoutAnimation(offsets);
    }
    this.publishLayers();
  }

  startDrag(gestureId: number, mover: ElementReference): void {
    this.drag = { gestureId, mover };
    this.layoutOffsets = new Map();
    this.publishLayers();
  }

  hideStrokes(gestureId: number, ids: string[]): void {
    const hiddenIds = this.erasure?.ids ?? new Set();
    this.erasure = { gestureId, ids: hiddenIds };
    if (ids.some(id => !hiddenIds.has(id))) {
      ids.forEach(id => hiddenIds.add(id));
      this.publishLayers();
    }
  }

  /** Keeps the gesture's preview until the next setContent. */
  releaseGesture(gestureId: number): void {
    this.releasedGestureId = gestureId;
  }

  cancelGesture(cancelledId: number): void {
    if ([this.drag?.gestureId, this.erasure?.gestureId].includes(cancelledId)) {
      this.clearGestures(gestureId => gestureId === cancelledId);
      this.publishLayers();
    }
  }

  /** Stops the work that is scheduled for later frames. */
  cancelDeferredInk(): void {
    this.deferredInk = [];
  }

  /** A stroke's outline is slow to compute, so a map opens without its ink and gains a chunk a frame. */
  private deferInk(ink: SceneElement[]): void {
    this.deferredInk = ink;
    requestAnimationFrame(() => {
      if (this.deferredInk.length > 0) {
        this.deferInk(this.deferredInk.slice(CHUNK_SIZE));
        this.publishLayers();
      }
    });
  }

  private clearGestures(isOver: (gestureId: number) => boolean): void {
    if (this.drag && isOver(this.drag.gestureId)) {
      this.drag = null;
    }
    if (this.erasure && isOver(this.erasure.gestureId)) {
      this.erasure = null;
    }
  }

  private startLayoutAnimation(offsets: Map<string, Point>): void {
    this.layoutOffsets = offsets;
    const finishAnimation = (): void => {
      if (this.layoutOffsets === offsets) {
        this.layoutOffsets = new Map();
        this.publishLayers();
      }
    };
    const { layoutProgress } = this.values;
    layoutProgress.set(0);
    layoutProgress.set(
      withTiming(
        1,
        { duration: ANIMATION_DURATION_MS, easing: Easing.out(Easing.cubic) },
        () => {
          'worklet';
          scheduleOnRN(finishAnimation);
        },
      ),
    );
  }

  private getMovement(): { movers: ElementReference[]; driver: MotionDriver } {
    if (this.drag) {
      const { gestureId, mover } = this.drag;
      return { movers: [mover], driver: { kind: 'drag', gestureId } };
    }
    return {
      movers: Array.from(this.layoutOffsets.keys(), id => ({
        kind: 'node',
        id,
      })),
      driver: {
        kind: 'layout',
        startOffsets: [...this.layoutOffsets.values()],
      },
    };
  }

  private publishLayers(): void {
    if (!this.content) {
      return;
    }
    const { graphics, erasure, finishedGestureId } = this;
    const { state, scene, selection } = this.content;
    const selectionMarks = createSelectionMarks(scene, selection);
    const { movers, driver } = this.getMovement();
    const shouldFadeCurves = driver.kind === 'layout';
    const recording =
      movers.length > 0
        ? recordMotion(
            { state, scene, selectionMarks, movers, shouldFadeCurves },
            graphics,
          )
        : null;
    const hiddenElements = new Set([
      ...(recording?.movingElements ?? []),
      ...this.deferredInk,
      ...(erasure ? scene.ink.filter(({ id }) => erasure.ids.has(id)) : []),
    ]);
    this.values.layers.set({
      stillPicture: recordStillPicture(
        scene,
        selectionMarks,
        hiddenElements,
        graphics,
      ),
      motion: recording && { ...recording.motion, driver },
      finishedGestureId,
    });
  }
}
