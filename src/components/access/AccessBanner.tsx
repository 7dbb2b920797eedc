import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { routeNames } from '../../constants/navigation';
import { colors, radii } from '../../constants/theme';
import { useAccess, useAccessStore } from '../../contexts/AccessContext';
import { useObservable } from '../../hooks/useObservable';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { getBannerContent } from './bannerContent';
import { ReconnectButton } from './ReconnectButton';

interface AccessBannerProps {
  style?: StyleProp<ViewStyle>;
}

/** Says why the maps are read-only, or soon will be, and offers the fix. */
export function AccessBanner({
  style,
}: AccessBannerProps): ReactElement | null {
  const navigation = useNavigation();
  const access = useAccess();
  const isStoreUnreachable = useObservable(useAccessStore().isStoreUnreachable);
  // A dismissed warning returns when one day fewer is left.
  const [dismissedDaysLeft, setDismissedDaysLeft] = useState<number>();
  const content = getBannerContent(access, isStoreUnreachable);
  const warningDeadline = access.readOnlyReason ? null : access.deadline;
  const isDismissed =
    warningDeadline !== null && warningDeadline.daysLeft === dismissedDaysLeft;
  if (!content || isDismissed) {
    return null;
  }

  function openPaywall(): void {
    navigation.navigate(routeNames.PAYWALL, {
      reason: access.readOnlyReason ?? undefined,
    });
  }

  return (
    <View role="status" aria-live="polite" style={[styles.banner, style]}>
      <View style={styles.body}>
        <View style={styles.text}>
          <AppText variant="bodyStrong">{content.title}</AppText>
          <AppText variant="caption" color={colors.TEXT_SECONDARY}>
            {content.message}
          </AppText>
        </View>
        {content.action === 'seePlans' && (
          <Button label="See plans" variant="link" onPress={openPaywall} />
        )}
        {content.action === 'reconnect' && (
          <ReconnectButton label="Try again" variant="link" />
        )}
      </View>
      {warningDeadline && (
        <IconButton
          icon={X}
          label="Dismiss warning"
          onPress={() => setDismissedDaysLeft(warningDeadline.daysLeft)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    padding: 4,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radii.CARD,
    borderColor: colors.NOTE_BORDER,
    backgroundColor: colors.NOTE,
  },
  body: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
  },
  // The button wraps below the text where less than flexBasis is left beside it.
  text: { flexGrow: 1, flexBasis: 160, paddingLeft: 12, paddingVertical: 4 },
});
