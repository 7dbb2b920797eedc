import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, FLOATING_SHADOW, radii } from '../../../constants/theme';

export function FloatingBar({ style, ...props }: ViewProps): ReactElement {
  return <View style={[styles.bar, style]} {...props} />;
}

export function BarDivider(): ReactElement {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 4,
    borderRadius: radii.CARD,
    borderWidth: 1,
    borderColor: colors.BORDER,
    backgroundColor: colors.SURFACE,
    boxShadow: FLOATING_SHADOW,
  },
  divider: {
    width: 1,
    height: 24,
    marginHorizontal: 4,
    backgroundColor: colors.BORDER,
  },
});
