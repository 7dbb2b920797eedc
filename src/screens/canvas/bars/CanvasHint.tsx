import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  MAX_COMPACT_FONT_SCALE,
} from '../../../components/common/AppText';
import { colors, radii } from '../../../constants/theme';
import { formatLongDate } from '../../../domain/dates';
import { useCanvas } from '../CanvasContext';
import type { CanvasState } from '../useCanvasState';

/** The height of a one-line hint, and of the gap above it. */
export const HINT_HEIGHT = 52;

export function getHint({
  map,
  tool,
  panel,
  review,
  comparison,
  isReadOnly,
}: CanvasState): string | undefined {
  if (panel) {
    return undefined;
  }
  if (review) {
    const subject = comparison ? 'Changes since' : 'The ecomap as it was on';
    return `${subject} ${formatLongDate(review.date)}. Tap Now to go back.`;
  }
  if (tool === 'text') {
    return 'Tap where the note should go.';
  }
  if (isReadOnly || tool !== 'select') {
    return undefined;
  }
  if (map.nodes.length === 0) {
    return 'Tap Add to place the people and services in their life around the centre.';
  }
  return map.connections.length === 0
    ? 'Tap a system to say how it connects, or hold it and drag to another.'
    : undefined;
}

/** Says what to do next, where that is not plain from the screen. */
export function CanvasHint(): ReactElement | null {
  const hint = getHint(useCanvas());
  return hint === undefined ? null : (
    <View aria-live="polite" style={styles.hint}>
      <AppText
        variant="bodyStrong"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        color={colors.PRIMARY_TEXT}
        style={styles.text}
      >
        {hint}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    flexShrink: 1,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: radii.CARD,
    backgroundColor: colors.PRIMARY_TINT,
    pointerEvents: 'none',
  },
  text: { textAlign: 'center' },
});
