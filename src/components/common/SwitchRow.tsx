import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../constants/theme';
import { PressableRow } from './PressableRow';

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
    <PressableRow
      role="switch"
      label={label}
      aria-checked={value}
      description={description}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
    >
      <View
        style={[
          styles.track,
          value && styles.trackOn,
          isDisabled && styles.disabled,
        ]}
      >
        <View style={styles.thumb} />
      </View>
    </PressableRow>
  );
}

const styles = StyleSheet.create({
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
