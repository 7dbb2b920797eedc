import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { colors, sizes } from '../../constants/theme';

interface SettingsRowProps {
  label: string;
  description?: string;
  icon?: LucideIcon;
  onPress: () => void;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Set on a row that shows and hides the content below it. */
  isExpanded?: boolean;
}

export function SettingsRow({
  label,
  description,
  icon: Icon = ChevronRight,
  onPress,
  isBusy = false,
  isDisabled = false,
  isExpanded,
}: SettingsRowProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      aria-expanded={isExpanded}
      accessibilityHint={description}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <View style={styles.text}>
        <AppText
          variant="row"
          color={isDisabled ? colors.TEXT_MUTED : colors.TEXT}
        >
          {label}
        </AppText>
        {description !== undefined && (
          <AppText variant="caption" color={colors.TEXT_MUTED}>
            {description}
          </AppText>
        )}
      </View>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.PRIMARY} />
      ) : (
        <Icon
          size={sizes.ICON}
          color={isDisabled ? colors.GRID_DOT : colors.TEXT_MUTED}
        />
      )}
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
