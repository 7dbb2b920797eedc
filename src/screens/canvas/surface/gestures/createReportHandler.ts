import { getPointsBounds } from '../../../../diagram/geometry';
import { findAnchorNodeId } from '../../../../diagram/hitTesting/anchors';
import { findElementAt } from '../../../../diagram/hitTesting/findElement';
import { findStrokeIds } from '../../../../diagram/hitTesting/findStrokes';
import type { PressTarget } from '../../../../diagram/hitTesting/pressTargets';
import type { Point, Viewport } from '../../../../domain/ecomap';
import type { LayerPublisher } from '../drawing/LayerPublisher';
import type { CanvasSurfaceProps } from '../surfaceTypes';
import type { GestureReport, ReportHandler } from './dispatchGestureEvent';

interface ReportHandlerOptions {
  getProps: () => CanvasSurfaceProps;
  publisher: LayerPublisher;
  settleViewport: (viewport: Viewport) => void;
  /** Makes the surface publish its content again, even if an edit changed nothing. */
  requestPublication: () => void;
}

/** Does nothing if another edit removed the target during the drag. */
function commitDrag(
  target: PressTarget,
  offset: Point,
  { state, scene, onMoveNode, onMoveNote }: CanvasSurfaceProps,
): void {
  const entities = target.kind === 'node' ? state.nodes : state.annotations;
  const entity = entities.find(({ id }) => id === target.id);
  if (!entity) {
    return;
  }
  const position = { x: entity.x + offset.x, y: entity.y + offset.y };
  if (target.kind === 'node') {
    onMoveNode(target.id, position);
    return;
  }
  const anchorNodeId = findAnchorNodeId(scene, {
    left: target.left + offset.x,
    top: target.top + offset.y,
    right: target.right + offset.x,
    bottom: target.bottom + offset.y,
  });
  onMoveNote(target.id, { ...position, anchorNodeId });
}

/** Returns the function that turns the UI runtime's reports into the surface's callbacks. */
export function createReportHandler({
  getProps,
  publisher,
  settleViewport,
  requestPublication,
}: ReportHandlerOptions): ReportHandler {
  let erasedIds = new Set<string>();

  function releaseGesture(gestureId: number): void {
    erasedIds = new Set();
    publisher.releaseGesture(gestureId);
    requestPublication();
  }

  return (report: GestureReport, gestureId: number): void => {
    const props = getProps();
    const { state, scene } = props;
    switch (report.type) {
      case 'setPointerDown':
        props.onPointerDownChange(report.isPointerDown);
        break;
      case 'settleViewport':
        settleViewport(report.viewport);
        break;
      case 'tap': {
        const { position, zoom } = report;
        props.onTap(findElementAt(scene, position, zoom), position);
        break;
      }
      case 'startDrag':
        publisher.startDrag(gestureId, report.target);
        break;
      case 'commitDrag':
        releaseGesture(gestureId);
        commitDrag(report.target, report.offset, props);
        break;
      case 'commitConnection': {
        const { fromId, toId } = report;
        if (
          [fromId, toId].every(id => scene.nodes.some(node => node.id === id))
        ) {
          props.onConnect(fromId, toId);
        }
        break;
      }
      case 'commitStroke': {
        const bounds = getPointsBounds(report.stroke.points);
        releaseGesture(gestureId);
        props.onDrawStroke({
          ...report.stroke,
          anchorNodeId: findAnchorNodeId(scene, bounds),
        });
        break;
      }
      case 'erase': {
        const ids = findStrokeIds(state.annotations, report.sweep);
        ids.forEach(id => erasedIds.add(id));
        publisher.hideStrokes(gestureId, ids);
        break;
      }
      case 'commitErasure': {
        const ids = [...erasedIds];
        releaseGesture(gestureId);
        if (ids.length > 0) {
          props.onEraseStrokes(ids);
        }
        break;
      }
      case 'discardPreview':
        erasedIds = new Set();
        publisher.cancelGesture(gestureId);
        break;
    }
  };
}
