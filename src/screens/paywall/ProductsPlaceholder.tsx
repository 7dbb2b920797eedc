import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { StatusMessage } from '../../components/common/StatusMessage';
import { colors, radii } from '../../constants/theme';
import { useServices } from '../../contexts/ServicesContext';
import type { ProductsStatus } from './useProducts';

interface ProductsPlaceholderProps {
  status: ProductsStatus;
  onRetry: () => void;
}

/** Stands where the plans go until the store has given their prices. */
export function ProductsPlaceholder({
  status,
  onRetry,
}: ProductsPlaceholderProps): ReactElement {
  const { storeName } = useServices().billing;
  const action = { label: 'Try again', onPress: onRetry };
  const message = 'Check your internet connection, then try again.';
  const content = {
    loading: { title: 'Loading prices…' },
    timeout: {
      icon: Clock,
      title: `${storeName} is taking too long`,
      message,
      action,
    },
    unreachable: {
      icon: WifiOff,
      title: `${storeName} can't be reached`,
      message,
      action,
    },
    failed: {
      icon: CircleAlert,
      title: "Couldn't load the prices",
      message: `Check that you are signed in to your ${storeName} account, then try again.`,
      action,
    },
  }[status];

  return (
    <View aria-live="polite" style={styles.card}>
      <StatusMessage {...content} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 240,
    borderWidth: 1,
    borderColor: colors.BORDER,
    borderRadius: radii.CARD,
    backgroundColor: colors.SURFACE,
  },
});
