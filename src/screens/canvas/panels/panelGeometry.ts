import type { ViewStyle } from 'react-native';
import type { ViewInsets } from '../surface/surfaceTypes';
import { BAR_GAP, type CanvasLayout } from '../useCanvasLayout';

export type PanelSide = 'left' | 'right' | 'bottom';

const CARD_WIDTH = 360;
const MAX_SHEET_HEIGHT_SHARE = 0.55;
/** The height above a sheet that stays free for the selected element. */
const MIN_VISIBLE_HEIGHT = 120;
const MIN_SHEET_HEIGHT = 160;

function getCardBottom({ margins, keyboardHeight }: CanvasLayout): number {
  return Math.max(margins.bottom, keyboardHeight + BAR_GAP);
}

export function getPanelStyle(
  layout: CanvasLayout,
  side: PanelSide,
): ViewStyle {
  const { height, keyboardHeight, barInsets, margins, isShort } = layout;
  if (side === 'bottom') {
    const freeHeight =
      height - keyboardHeight - barInsets.top - MIN_VISIBLE_HEIGHT;
    const maxHeight = Math.max(
      Math.min(height * MAX_SHEET_HEIGHT_SHARE, freeHeight),
      MIN_SHEET_HEIGHT,
    );
    return {
      left: 0,
      right: 0,
      bottom: keyboardHeight,
      maxHeight,
      paddingBottom: keyboardHeight > 0 ? 0 : margins.bottom,
    };
  }
  const bottom = getCardBottom(layout);
  // Above the keyboard in a short window, the card needs the top bars' height too.
  const top = isShort && keyboardHeight > 0 ? margins.top : barInsets.top;
  return {
    [side]: barInsets[side],
    bottom,
    width: CARD_WIDTH,
    maxHeight: height - top - bottom,
  };
}

/** Returns the insets of the area that no bar, panel or keyboard covers. */
export function getPanelInsets(
  layout: CanvasLayout,
  side: PanelSide,
  panelHeight: number,
): ViewInsets {
  const { width, height, barInsets, keyboardHeight } = layout;
  if (side === 'bottom') {
    return { ...barInsets, bottom: keyboardHeight + panelHeight + BAR_GAP };
  }
  // On a tablet in portrait, there is usually more room above the card than beside it.
  const cardInset = getCardBottom(layout) + panelHeight + BAR_GAP;
  const heightAbove = height - barInsets.top - cardInset;
  const widthBeside = width - barInsets.left - barInsets.right - CARD_WIDTH;
  if (height > width && heightAbove > widthBeside) {
    return { ...barInsets, bottom: cardInset };
  }
  return {
    ...barInsets,
    bottom: Math.max(barInsets.bottom, keyboardHeight + BAR_GAP),
    [side]: barInsets[side] + CARD_WIDTH + BAR_GAP,
  };
}
