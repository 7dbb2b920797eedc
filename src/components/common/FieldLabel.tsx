import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../../constants/theme';
import { AppText } from './AppText';

/** The visible caption of a control that carries its own accessible name. */
export function FieldLabel({ text }: { text: string }): ReactElement {
  return (
    <AppText
      aria-hidden
      variant="caption"
      color={colors.TEXT_MUTED}
      numberOfLines={2}
      style={styles.label}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { marginBottom: 4 },
});
