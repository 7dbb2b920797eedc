import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { colors, radii, sizes } from '../../../constants/theme';

/** Shows a failure inside a dialog, which would cover a toast. */
export function TaskError({
  message,
}: {
  message?: string;
}): ReactElement | null {
  return message === undefined ? null : (
    <View role="alert" style={styles.box}>
      <CircleAlert size={sizes.ICON} color={colors.DANGER} />
      <AppText color={colors.DANGER} style={styles.text}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    margin: 20,
    marginBottom: 0,
    padding: 12,
    flexDirection: 'row',
    gap: 8,
    borderRadius: radii.BUTTON,
    backgroundColor: colors.DANGER_TINT,
  },
  text: { flex: 1 },
});
