import { renderHook } from '@testing-library/react-native';
import { buildScene } from '../../src/diagram/buildScene';
import { getCircleBounds } from '../../src/diagram/geometry';
import { listPressTargets } from '../../src/diagram/hitTesting/pressTargets';
import type { Graphics } from '../../src/diagram/skia/graphics';
import { renderPng } from '../../src/diagram/skia/renderPng';
import type { Ecomap } from '../../src/domain/ecomap';
import { drawLiveLayer } from '../../src/screens/canvas/surface/drawing/drawLiveLayer';
import { LayerPublisher } from '../../src/screens/canvas/surface/drawing/LayerPublisher';
import { createReportHandler } from '../../src/screens/canvas/surface/gestures/createReportHandler';
import {
  dispatchGestureEvent,
  type ReportHandler,
} from '../../src/screens/canvas/surface/gestures/dispatchGestureEvent';
import type { GestureEvent } from '../../src/screens/canvas/surface/gestures/gestureTypes';
import type {
  CanvasSurfaceProps,
  Tool,
} from '../../src/screens/canvas/surface/surfaceTypes';
import {
  createSettings,
  useSurfaceValues,
  type SurfaceValues,
} from '../../src/screens/canvas/surface/surfaceValues';
import { IDENTITY_VIEWPORT, PointerDriver, VIEW_SIZE } from './GestureDriver';
import { decodePng } from './pixels';

/** The surface without its views. The test decides when a render shows a new map. */
export class SurfaceDriver extends PointerDriver {
  props: CanvasSurfaceProps;
  readonly values: SurfaceValues;
  readonly handleReport: ReportHandler;
  private readonly publisher: LayerPublisher;

  constructor(
    map: Ecomap,
    private readonly graphics: Graphics,
    tool: Tool = 'select',
  ) {
    super();
    this.props = {
      ...VIEW_SIZE,
      ref: null,
      state: map,
      scene: buildScene(map, graphics),
      initialViewport: IDENTITY_VIEWPORT,
      tool,
      penStyle: { color: '#000000', strokeWidth: 4 },
      selection: null,
      isReadOnly: false,
      onTap: jest.fn(),
      onMoveNode: jest.fn(),
      onMoveNote: jest.fn(),
      onConnect: jest.fn(),
      onDrawStroke: jest.fn(),
      onEraseStrokes: jest.fn(),
      onViewportChange: jest.fn(),
      onPointerDownChange: jest.fn(),
    };
    const settings = createSettings(this.props);
    this.values = renderHook(() =>
      useSurfaceValues(settings, IDENTITY_VIEWPORT),
    ).result.current;
    this.publisher = new LayerPublisher(this.values, graphics);
    this.handleReport = createReportHandler({
      getProps: () => this.props,
      publisher: this.publisher,
      settleViewport: this.props.onViewportChange,
      requestPublication: () => {},
    });
    this.renderMap(map);
  }

  /** Needs fake timers, which hold the reports that are scheduled on the React runtime. */
  sendEvent(event: GestureEvent): this {
    dispatchGestureEvent(event, this.values, this.handleReport);
    jest.runAllTicks();
    return this;
  }

  renderMap(state: Ecomap, shouldAnimate = true): this {
    const scene = buildScene(state, this.graphics);
    this.props = { ...this.props, state, scene };
    this.values.targets.set(listPressTargets(scene));
    this.publisher.setContent({ state, scene, selection: null }, shouldAnimate);
    return this;
  }

  /** Whether either canvas draws within 2 pt of a map position. */
  isPaintedAt(x: number, y: number): boolean {
    const layers = this.values.layers.get();
    const bounds = getCircleBounds({ x, y, radius: 2 });
    const png = renderPng(this.graphics, { bounds, scale: 1 }, canvas => {
      canvas.drawPicture(layers.stillPicture);
      drawLiveLayer(canvas, {
        layers,
        gesture: this.values.gesture.get(),
        previews: this.values.previews.get(),
        layoutProgress: this.values.layoutProgress.get(),
        zoom: 1,
      });
    });
    return decodePng(png, this.graphics).pixels.length > 0;
  }
}
