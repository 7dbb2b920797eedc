import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from './AppText';

export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <AppText
      role="alert"
      variant="caption"
      color={colors.DANGER}
      style={styles.error}
    >
      {message}
    </AppText>
  );
}

const styles = StyleSheet.create({
  error: { marginTop: 4 },
});
