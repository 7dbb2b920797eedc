import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { colors, radii, sizes } from '../../constants/theme';

interface IconButtonProps {
  icon: LucideIcon;
  /** The name that screen readers announce. */
  label: string;
  onPress: () => void;
  color?: string;
  isDisabled?: boolean;
  /** Tints the button. label must also convey the state. */
  isActive?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  color = colors.TEXT_SECONDARY,
  isDisabled = false,
  isActive = false,
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        isActive && styles.active,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    >
      <Icon size={sizes.ICON} color={isActive ? colors.PRIMARY_TEXT : color} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.TOUCH_TARGET,
    height: sizes.TOUCH_TARGET,
    borderRadius: radii.BUTTON,
    alignItems: 'center',
    justifyContent: 'center',
  },
  active: { backgroundColor: colors.PRIMARY_TINT },
  pressed: { backgroundColor: colors.BORDER },
  disabled: { opacity: 0.3 },
});
