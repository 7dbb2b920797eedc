import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import type { ViewInsets } from './surface/surfaceTypes';

export const BAR_GAP = 8;
/** Below this window height the rail does not fit under the title bar. */
const MIN_RAIL_WINDOW_HEIGHT = 560;

export interface CanvasLayout {
  width: number;
  height: number;
  isWide: boolean;
  /** The tools are in a rail on the left, not in a bottom bar. */
  hasRail: boolean;
  keyboardHeight: number;
  /** From each window edge to the floating bars. */
  margins: ViewInsets;
  /** From each window edge to the area that no bar covers. */
  barInsets: ViewInsets;
  /** False until the bars have reported their sizes. */
  isMeasured: boolean;
  onTopBarsLayout: (event: LayoutChangeEvent) => void;
  onToolbarLayout: (event: LayoutChangeEvent) => void;
}

export function useCanvasLayout(): CanvasLayout {
  const { width, height, isWide } = useWindowLayout();
  const safeArea = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const [topBarsHeight, setTopBarsHeight] = useState(0);
  const [toolbarSize, setToolbarSize] = useState({ width: 0, height: 0 });
  const hasRail = isWide && height >= MIN_RAIL_WINDOW_HEIGHT;
  const margin = hasRail ? 16 : 12;
  const margins = {
    top: Math.max(safeArea.top + 4, margin),
    right: Math.max(safeArea.right, margin),
    bottom: Math.max(safeArea.bottom, margin),
    left: Math.max(safeArea.left, margin),
  };

  return {
    width,
    height,
    isWide,
    hasRail,
    keyboardHeight,
    margins,
    barInsets: {
      top: margins.top + topBarsHeight + BAR_GAP,
      right: margins.right,
      bottom: margins.bottom + (hasRail ? 0 : toolbarSize.height + BAR_GAP),
      left: margins.left + (hasRail ? toolbarSize.width + BAR_GAP : 0),
    },
    isMeasured: topBarsHeight > 0 && toolbarSize.height > 0,
    onTopBarsLayout: event => setTopBarsHeight(event.nativeEvent.layout.height),
    onToolbarLayout: event => setToolbarSize(event.nativeEvent.layout),
  };
}
