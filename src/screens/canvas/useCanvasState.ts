import { useMemo, useState } from 'react';
import { useGraphics } from '../../contexts/AppStateContext';
import { buildScene } from '../../diagram/buildScene';
import type { Scene } from '../../diagram/scene';
import type { MapSession } from '../../storage/MapLibrary';
import { hasPanelTarget, type Panel } from './panel';
import { useReviewView, type ReviewView } from './reviews/useReviewView';
import type { Tool } from './surface/surfaceTypes';
import { useMapEditor, type MapEditor } from './useMapEditor';

export interface CanvasState extends MapEditor, ReviewView {
  scene: Scene;
  /** The plan forbids editing, or an earlier state or a comparison is shown. */
  isReadOnly: boolean;
  tool: Tool;
  selectTool: (tool: Tool) => void;
  panel: Panel | null;
  openPanel: (panel: Panel) => void;
  closePanel: () => void;
}

/** A panel and a tool other than 'select' exclude each other. */
interface Mode {
  tool: Tool;
  panel: Panel | null;
}

const IDLE_MODE: Mode = { tool: 'select', panel: null };

export function useCanvasState(session: MapSession): CanvasState {
  const graphics = useGraphics();
  const editor = useMapEditor(session);
  const reviewView = useReviewView(editor.map);
  const { shownMap, comparison, review } = reviewView;
  const scene = useMemo(
    () => buildScene(shownMap, graphics, comparison),
    [shownMap, graphics, comparison],
  );
  const [mode, setMode] = useState(IDLE_MODE);
  const isReadOnly = !editor.canEdit || review !== undefined;

  return {
    ...editor,
    ...reviewView,
    scene,
    isReadOnly,
    tool: isReadOnly ? 'select' : mode.tool,
    selectTool: tool => setMode({ tool, panel: null }),
    panel:
      mode.panel && hasPanelTarget(shownMap, mode.panel) ? mode.panel : null,
    openPanel: panel => setMode({ tool: 'select', panel }),
    closePanel: () => setMode(IDLE_MODE),
  };
}
