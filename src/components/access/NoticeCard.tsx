import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../../constants/theme';
import { AppText } from '../common/AppText';
import type { BillingNotice } from './billingNotices';

const KIND_STYLES = {
  success: { Icon: CircleCheck, color: colors.SUCCESS },
  info: { Icon: Info, color: colors.PRIMARY_TEXT },
  error: { Icon: CircleAlert, color: colors.DANGER },
};

/** The outcome of a purchase or a restore. children is an optional button. */
export function NoticeCard({
  notice: { kind, title, message },
  children,
}: PropsWithChildren<{ notice: BillingNotice }>): ReactElement {
  const { Icon, color } = KIND_STYLES[kind];

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${message}`);
  }, [title, message]);

  return (
    <View role="alert" style={[styles.card, { borderColor: color }]}>
      <Icon size={sizes.ICON} color={color} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color={colors.TEXT_SECONDARY}>
          {message}
        </AppText>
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
  text: { flexGrow: 1, flexBasis: 160, gap: 2 },
});
