import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { PressableRow } from '../../components/common/PressableRow';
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
    <PressableRow
      role="button"
      label={label}
      labelColor={isDisabled ? colors.TEXT_MUTED : colors.TEXT}
      aria-busy={isBusy}
      aria-expanded={isExpanded}
      description={description}
      disabled={isDisabled || isBusy}
      onPress={onPress}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.PRIMARY} />
      ) : (
        <Icon
          size={sizes.ICON}
          color={isDisabled ? colors.GRID_DOT : colors.TEXT_MUTED}
        />
      )}
    </PressableRow>
  );
}
