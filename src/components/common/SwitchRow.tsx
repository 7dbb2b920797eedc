import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { colors, radii } from '../../constants/theme';
import { AppText } from './AppText';

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the switch, because the platforms' own control is under 44 pt high. */
export function SwitchRow({
  label,
  description,
  value,
  onChange,
  isDisabled,
}: SwitchRowProps): ReactElement {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <View style={styles.text}>
        <AppText variant="row">{label}</AppText>
        {description !== undefined && (
          <AppText variant="caption" color={colors.TEXT_MUTED}>
            {description}
          </AppText>
        )}
      </View>
      <View
        style={[
          styles.track,
          value && styles.trackOn,
          isDisabled && styles.disabled,
        ]}
      >
        <View style={styles.thumb} />
      </View>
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
  track: {
    width: 48,
    padding: 2,
    borderRadius: radii.PILL,
    backgroundColor: colors.CONTROL_OFF,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.PRIMARY },
  disabled: { opacity: 0.3 },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radii.PILL,
    backgroundColor: colors.SURFACE,
  },
});
