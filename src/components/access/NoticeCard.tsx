import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { AppText } from '../common/AppText';
import type { BillingNotice } from './billingNotices';

const KIND_STYLES = {
  success: { Icon: CircleCheck, color: colors.SUCCESS },
  info: { Icon: Info, color: colors.PRIMARY_TEXT },
  error: { Icon: CircleAlert, color: colors.DANGER },
};

/** With less room than this beside it, the button wraps below the text. */
const MIN_CONTENT_WIDTH = 160;

/** The outcome of a purchase or a restore. children is an optional button. */
export function NoticeCard({
  notice: { kind, title, message },
  children,
}: PropsWithChildren<{ notice: BillingNotice }>): ReactElement {
  const { Icon, color } = KIND_STYLES[kind];
  const { fontScale } = useWindowLayout();
  useAnnouncement(`${title}. ${message}`);

  return (
    <View role="alert" style={[styles.card, { borderColor: color }]}>
      <View
        style={[styles.content, { flexBasis: MIN_CONTENT_WIDTH * fontScale }]}
      >
        <Icon size={sizes.ICON} color={color} />
        <View style={styles.text}>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="caption" color={colors.TEXT_SECONDARY}>
            {message}
          </AppText>
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: 16,
    paddingVertical: 12,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 12,
    borderWidth: 1,
    borderRadius: radii.CARD,
    backgroundColor: colors.SURFACE,
  },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  text: { flex: 1, gap: 2 },
});
