import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, FLOATING_SHADOW, radii } from '../../constants/theme';
import { AppText } from './AppText';

interface ToastProps {
  message: string;
  /** Defaults to just below a screen's header. */
  top?: number;
}

/** At the top, no keyboard or sheet covers the toast. */
const TOP_OFFSET = 80;

export function Toast({ message, top }: ToastProps): ReactElement {
  const safeArea = useSafeAreaInsets();
  return (
    <View style={[styles.container, { top: top ?? safeArea.top + TOP_OFFSET }]}>
      <View role="alert" style={styles.toast}>
        <AppText color={colors.SURFACE} style={styles.message}>
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 16,
    right: 16,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: 480,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: radii.CARD,
    backgroundColor: colors.TEXT,
    boxShadow: FLOATING_SHADOW,
  },
  message: { textAlign: 'center' },
});
