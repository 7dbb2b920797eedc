import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { colors, radii, sizes } from '../../../constants/theme';

interface ActionRowProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  color?: string;
  isDisabled: boolean;
}

export function ActionRow({
  icon: Icon,
  label,
  onPress,
  color = colors.TEXT,
  isDisabled,
}: ActionRowProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.row,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    >
      <Icon size={sizes.ICON} color={color} />
      <AppText variant="row" color={color} style={styles.label}>
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    marginHorizontal: -8,
    padding: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    borderRadius: radii.BUTTON,
  },
  pressed: { backgroundColor: colors.BORDER },
  disabled: { opacity: 0.4 },
  label: { flex: 1 },
});
