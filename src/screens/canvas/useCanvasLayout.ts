import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import type { ViewInsets } from './surface/surfaceTypes';

export const BAR_GAP = 8;
const SHORT_WINDOW_HEIGHT = 560;

export interface CanvasLayout {
  width: number;
  height: number;
  /** Tools are in a rail and editors are cards. Otherwise they are a bottom bar and sheets. */
  isWide: boolean;
  /** A phone in landscape. */
  isShort: boolean;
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
  const windowLayout = useWindowLayout();
  const { width, height } = windowLayout;
  const safeArea = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const [topBarsHeight, setTopBarsHeight] = useState(0);
  const [toolbarSize, setToolbarSize] = useState({ width: 0, height: 0 });
  const isWide = windowLayout.isWide || width > height;
  const isShort = isWide && height < SHORT_WINDOW_HEIGHT;
  const margin = isWide && !isShort ? 16 : 12;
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
    isShort,
    keyboardHeight,
    margins,
    barInsets: {
      top: margins.top + topBarsHeight + BAR_GAP,
      right: margins.right,
      bottom: margins.bottom + (isWide ? 0 : toolbarSize.height + BAR_GAP),
      left: margins.left + (isWide ? toolbarSize.width + BAR_GAP : 0),
    },
    isMeasured: topBarsHeight > 0 && toolbarSize.height > 0,
    onTopBarsLayout: event => setTopBarsHeight(event.nativeEvent.layout.height),
    onToolbarLayout: event => setToolbarSize(event.nativeEvent.layout),
  };
}
