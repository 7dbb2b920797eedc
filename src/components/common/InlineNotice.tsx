import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText, MAX_COMPACT_FONT_SCALE } from './AppText';

const KIND_STYLES = {
  error: { Icon: CircleAlert, color: colors.DANGER, fill: colors.DANGER_TINT },
  warning: { Icon: Info, color: colors.WARNING_TEXT, fill: colors.NOTE },
};

interface InlineNoticeProps {
  kind: keyof typeof KIND_STYLES;
  message: string;
}

/** A message above the button of a dialog or a sheet, which would cover a toast. */
export function InlineNotice({
  kind,
  message,
}: InlineNoticeProps): ReactElement {
  const { Icon, color, fill } = KIND_STYLES[kind];
  useAnnouncement(message);
  return (
    <View role="alert" style={[styles.notice, { backgroundColor: fill }]}>
      <Icon size={16} color={color} />
      <AppText
        variant="caption"
        color={color}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.text}
      >
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    padding: 12,
    borderRadius: radii.BUTTON,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  text: { flex: 1 },
});
