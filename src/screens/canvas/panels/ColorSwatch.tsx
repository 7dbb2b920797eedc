import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../../../constants/theme';

interface ColorSwatchProps {
  color: string;
  name: string;
  isSelected: boolean;
  onPress: () => void;
}

export function ColorSwatch({
  color,
  name,
  isSelected,
  onPress,
}: ColorSwatchProps): ReactElement {
  return (
    <Pressable
      role="radio"
      aria-label={name}
      aria-checked={isSelected}
      onPress={onPress}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <View style={[styles.swatch, { backgroundColor: color }]} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: sizes.TOUCH_TARGET,
    height: sizes.TOUCH_TARGET,
    borderRadius: radii.CHIP,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { backgroundColor: colors.BORDER },
  ring: {
    padding: 2,
    borderRadius: radii.PILL,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selectedRing: { borderColor: colors.PRIMARY },
  swatch: { width: 26, height: 26, borderRadius: radii.PILL },
});
