import type { PropsWithChildren, ReactElement } from 'react';
import { Pressable, StyleSheet, View, type PressableProps } from 'react-native';
import { colors } from '../../constants/theme';
import { AppText } from './AppText';

interface PressableRowProps extends Omit<PressableProps, 'children' | 'style'> {
  label: string;
  labelColor?: string;
  description?: string;
}

/** A label and its description, followed by children. */
export function PressableRow({
  label,
  labelColor,
  description,
  children,
  ...props
}: PropsWithChildren<PressableRowProps>): ReactElement {
  return (
    <Pressable
      aria-label={label}
      accessibilityHint={description}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      {...props}
    >
      <View style={styles.text}>
        <AppText variant="row" color={labelColor}>
          {label}
        </AppText>
        {description !== undefined && (
          <AppText variant="caption" color={colors.TEXT_MUTED}>
            {description}
          </AppText>
        )}
      </View>
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    paddingVertical: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
  },
  pressed: { opacity: 0.6 },
  text: { flex: 1, gap: 2 },
});
