import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { colors, radii } from '../../../constants/theme';

const APPEARANCES = {
  plain: {
    color: colors.TEXT_SECONDARY,
    fill: colors.SURFACE,
    pressedFill: colors.BORDER,
  },
  tinted: {
    color: colors.PRIMARY_TEXT,
    fill: colors.PRIMARY_TINT,
    pressedFill: colors.PRIMARY_TINT_PRESSED,
  },
  active: {
    color: colors.SURFACE,
    fill: colors.PRIMARY,
    pressedFill: colors.PRIMARY_PRESSED,
  },
};

/** Five labels share a phone's width, so they grow less than other text. */
const MAX_LABEL_SCALE = 1.15;

export type ToolButtonSize = 'rail' | 'shortRail' | 'bar';

interface ToolButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  isTinted?: boolean;
  /** Set for a tool that stays on, and whose options then show. */
  isActive?: boolean;
  isDisabled?: boolean;
  size: ToolButtonSize;
}

export function ToolButton({
  icon: Icon,
  label,
  onPress,
  isTinted,
  isActive,
  isDisabled,
  size,
}: ToolButtonProps): ReactElement {
  const restingAppearance = isTinted ? APPEARANCES.tinted : APPEARANCES.plain;
  const { color, fill, pressedFill } = isActive
    ? APPEARANCES.active
    : restingAppearance;
  return (
    <Pressable
      role="button"
      aria-expanded={isActive}
      disabled={isDisabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        styles[size],
        { backgroundColor: pressed ? pressedFill : fill },
        isDisabled && styles.disabled,
      ]}
    >
      <Icon size={22} color={color} />
      <AppText
        variant="captionStrong"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
      >
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    borderRadius: radii.BUTTON,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  shortRail: { width: 68, height: 48 },
  rail: { width: 68, height: 62 },
  bar: { flex: 1, height: 52 },
  disabled: { opacity: 0.35 },
});
