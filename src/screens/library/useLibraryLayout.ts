import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_FONT_SCALE } from '../../components/common/AppText';
import { clampNumber } from '../../diagram/geometry';
import {
  useWindowLayout,
  type WindowLayout,
} from '../../hooks/useWindowLayout';

interface LibraryLayout extends WindowLayout {
  /** The width between the screen margins. */
  contentWidth: number;
  /** The window is a phone's, in either orientation. */
  isCompact: boolean;
  gap: number;
  columnCount: number;
  cardWidth: number;
}

const MIN_REGULAR_HEIGHT = 500;
const MAX_ROUNDED_FONT_SCALE = 1.3;
const COMPACT = { gap: 12, minCardWidth: 150 };
const REGULAR = { gap: 16, minCardWidth: 220 };

export function useLibraryLayout(): LibraryLayout {
  const layout = useWindowLayout();
  const { left, right } = useSafeAreaInsets();
  const contentWidth = layout.width - left - right - 2 * layout.screenMargin;
  const isCompact = !layout.isWide || layout.height < MIN_REGULAR_HEIGHT;
  const { gap, minCardWidth } = isCompact ? COMPACT : REGULAR;
  const fontScale = clampNumber(layout.fontScale, 1, MAX_FONT_SCALE);
  const minColumnWidth = minCardWidth * Math.sqrt(fontScale) + gap;
  // Rounding keeps two columns on the narrowest phones, until large text needs the width.
  const roundCount =
    layout.isWide || fontScale > MAX_ROUNDED_FONT_SCALE
      ? Math.floor
      : Math.round;
  const columnCount = Math.max(
    roundCount((contentWidth + gap) / minColumnWidth),
    1,
  );
  const cardWidth = (contentWidth + gap) / columnCount - gap;
  return {
    ...layout,
    fontScale,
    contentWidth,
    isCompact,
    gap,
    columnCount,
    cardWidth,
  };
}
