import { Keyboard } from 'react-native';
import { createId } from '../../domain/createId';
import {
  addInkStroke,
  deleteAnnotations,
  moveAnnotation,
} from '../../domain/edits/annotationEdits';
import { moveNode } from '../../domain/edits/nodeEdits';
import { useCanvas } from './CanvasContext';
import { getNewNotePlacement } from './notePlacement';
import { getElementPanel } from './panel';
import type { CanvasSurfaceProps } from './surface/surfaceTypes';
import { useConnectEndpoints } from './useConnectEndpoints';

type SurfaceHandlers = Pick<
  CanvasSurfaceProps,
  | 'onTap'
  | 'onMoveNode'
  | 'onMoveNote'
  | 'onConnect'
  | 'onDrawStroke'
  | 'onEraseStrokes'
>;

/** Turns finished gestures into edits and open panels. */
export function useSurfaceHandlers(): SurfaceHandlers {
  const { shownMap, scene, tool, panel, applyEdit, openPanel, closePanel } =
    useCanvas();
  const connectEndpoints = useConnectEndpoints();

  const onTap: SurfaceHandlers['onTap'] = (element, position) => {
    Keyboard.dismiss();
    const elementPanel = element && getElementPanel(shownMap, element);
    if (tool === 'text' && element?.kind !== 'note') {
      openPanel({
        kind: 'note',
        id: createId(),
        placement: getNewNotePlacement(scene, element, position),
      });
    } else if (panel?.kind === 'connectTarget' && element?.kind === 'node') {
      connectEndpoints(panel.id, element.id);
    } else if (elementPanel) {
      openPanel(elementPanel);
    } else if (panel) {
      closePanel();
    }
  };

  return {
    onTap,
    onConnect: connectEndpoints,
    onMoveNode: (id, position) => applyEdit(map => moveNode(map, id, position)),
    onMoveNote: (id, placement) =>
      applyEdit(map => moveAnnotation(map, id, placement)),
    onDrawStroke: stroke =>
      applyEdit(map => addInkStroke(map, { id: createId(), ...stroke })),
    onEraseStrokes: ids => applyEdit(map => deleteAnnotations(map, ids)),
  };
}
