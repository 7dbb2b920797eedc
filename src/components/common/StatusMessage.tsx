import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radii } from '../../constants/theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';

interface StatusMessageProps {
  /** Without an icon, a spinner shows. */
  icon?: LucideIcon;
  title: string;
  message?: string;
  action?: ButtonProps;
}

/** A centred loading, empty or error state. */
export function StatusMessage({
  icon: Icon,
  title,
  message,
  action,
}: StatusMessageProps): ReactElement {
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.badge}>
        {Icon ? (
          <Icon size={24} color={colors.PRIMARY_TEXT} />
        ) : (
          <ActivityIndicator color={colors.PRIMARY} />
        )}
      </View>
      <AppText role="heading" variant="header" style={styles.text}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color={colors.TEXT_MUTED} style={styles.text}>
          {message}
        </AppText>
      )}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 24,
    gap: 8,
  },
  badge: {
    width: 56,
    height: 56,
    marginBottom: 8,
    borderRadius: radii.PILL,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.PRIMARY_TINT,
  },
  text: { maxWidth: 400, textAlign: 'center' },
  action: { marginTop: 12 },
});
