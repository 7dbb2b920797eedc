import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { colors, radii, sizes } from '../../constants/theme';
import { AppText } from './AppText';

export interface ChipContent {
  label: string;
  /** Replaces label for screen readers. */
  accessibilityLabel?: string;
  /** Shows only the graphic. */
  isLabelHidden?: boolean;
  /** selectedColor is set while the chip is filled, and is undefined otherwise. */
  renderGraphic?: (selectedColor: string | undefined) => ReactNode;
}

interface ChipProps extends ChipContent {
  isSelected: boolean;
  onPress: () => void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** One option of a radio group. */
export function Chip({
  label,
  accessibilityLabel,
  isLabelHidden,
  renderGraphic,
  isSelected,
  onPress,
  isDisabled,
  style,
}: ChipProps): ReactElement {
  const [fill, pressedFill] = isSelected
    ? [colors.PRIMARY, colors.PRIMARY_PRESSED]
    : [colors.BACKGROUND, colors.BORDER];
  return (
    <Pressable
      role="radio"
      aria-label={accessibilityLabel ?? label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.chip,
        { backgroundColor: pressed ? pressedFill : fill },
        isDisabled && !isSelected && styles.disabled,
        style,
      ]}
    >
      {renderGraphic?.(isSelected ? colors.SURFACE : undefined)}
      {!isLabelHidden && (
        <AppText
          variant="captionStrong"
          color={isSelected ? colors.SURFACE : colors.TEXT_SECONDARY}
          numberOfLines={2}
          style={styles.label}
        >
          {label}
        </AppText>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minWidth: sizes.TOUCH_TARGET,
    minHeight: sizes.TOUCH_TARGET,
    paddingHorizontal: 2,
    paddingVertical: 6,
    borderRadius: radii.CHIP,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.45 },
  label: { textAlign: 'center', maxWidth: '100%' },
});
