import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { colors, radii, sizes } from '../../constants/theme';
import { AppText } from './AppText';

const VARIANTS = {
  primary: {
    text: colors.SURFACE,
    fill: colors.PRIMARY,
    pressedFill: colors.PRIMARY_PRESSED,
  },
  tinted: {
    text: colors.PRIMARY_TEXT,
    fill: colors.PRIMARY_TINT,
    pressedFill: colors.PRIMARY_TINT_PRESSED,
  },
  neutral: {
    text: colors.TEXT_SECONDARY,
    fill: colors.BACKGROUND,
    pressedFill: colors.BORDER,
  },
  danger: {
    text: colors.SURFACE,
    fill: colors.DANGER,
    pressedFill: colors.DANGER_PRESSED,
  },
  link: {
    text: colors.PRIMARY_TEXT,
    fill: 'transparent',
    pressedFill: colors.PRIMARY_TINT,
  },
  active: {
    text: colors.PRIMARY_TEXT,
    fill: colors.PRIMARY_TINT,
    pressedFill: colors.PRIMARY_TINT_PRESSED,
  },
  plain: {
    text: colors.TEXT_SECONDARY,
    fill: 'transparent',
    pressedFill: colors.BORDER,
  },
};

/** These have the smaller text of a bar's controls. */
const BAR_VARIANTS = ['link', 'plain', 'active'];

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  /** Replaces label for screen readers. */
  accessibilityLabel?: string;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  accessibilityLabel,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const { text, fill, pressedFill } = VARIANTS[variant];
  const isProminent = !BAR_VARIANTS.includes(variant);
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        isProminent && styles.prominent,
        { backgroundColor: pressed ? pressedFill : fill },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={text} />
      ) : (
        Icon && <Icon size={sizes.ICON} color={text} />
      )}
      <AppText
        variant={isProminent ? 'header' : 'bodyStrong'}
        color={text}
        style={styles.label}
      >
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.TOUCH_TARGET,
    minWidth: sizes.TOUCH_TARGET,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: radii.BUTTON,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  prominent: { paddingHorizontal: 16 },
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1, textAlign: 'center' },
});
