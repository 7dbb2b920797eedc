import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { routeNames } from '../../constants/navigation';
import { colors, radii, sizes } from '../../constants/theme';
import { useAccess, useAccessStore } from '../../contexts/AccessContext';
import type { Deadline } from '../../domain/access';
import { ObservableValue } from '../../domain/ObservableValue';
import { useObservable } from '../../hooks/useObservable';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { AppText, MAX_COMPACT_FONT_SCALE } from '../common/AppText';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { getBannerContent } from './bannerContent';
import { ReconnectButton } from './ReconnectButton';

interface AccessBannerProps {
  style?: StyleProp<ViewStyle>;
}

/** With less room than this beside it, the button wraps below the text. */
const MIN_TEXT_WIDTH = 140;

/** Shared by the banners of all screens, so that one dismissal lasts until the app restarts. */
const dismissal = new ObservableValue<Deadline | undefined>(undefined);

/** Says why the maps are read-only, or soon will be, and offers the fix. */
export function AccessBanner({
  style,
}: AccessBannerProps): ReactElement | null {
  const navigation = useNavigation();
  const { fontScale } = useWindowLayout();
  const access = useAccess();
  const isStoreUnreachable = useObservable(useAccessStore().isStoreUnreachable);
  const dismissedDeadline = useObservable(dismissal);
  const content = getBannerContent(access, isStoreUnreachable);
  const warningDeadline = access.readOnlyReason ? null : access.deadline;
  // A dismissed warning returns on the last day, and for a later deadline.
  const isDismissed =
    warningDeadline !== null &&
    warningDeadline.time === dismissedDeadline?.time &&
    warningDeadline.daysLeft === dismissedDeadline.daysLeft;
  if (!content || isDismissed) {
    return null;
  }

  function openPaywall(): void {
    navigation.navigate(routeNames.PAYWALL, {
      reason: access.readOnlyReason ?? undefined,
    });
  }

  const Icon = warningDeadline ? Clock : Lock;
  return (
    <View role="status" aria-live="polite" style={[styles.banner, style]}>
      <Icon size={sizes.ICON} color={colors.WARNING_TEXT} />
      <View style={styles.body}>
        <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <AppText
            variant="bodyStrong"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            color={colors.WARNING_TEXT}
          >
            {content.title}
          </AppText>
          <AppText
            variant="caption"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            color={colors.TEXT_SECONDARY}
          >
            {content.message}
          </AppText>
        </View>
        {content.action === 'seePlans' && (
          <Button
            label="See plans"
            variant="link"
            onPress={openPaywall}
            style={styles.action}
          />
        )}
        {content.action === 'reconnect' && (
          <ReconnectButton
            label="Try again"
            variant="link"
            style={styles.action}
          />
        )}
      </View>
      {warningDeadline && (
        <IconButton
          icon={X}
          label="Dismiss warning"
          onPress={() => dismissal.setValue(warningDeadline)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    padding: 4,
    paddingLeft: 12,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radii.CARD,
    borderColor: colors.NOTE_BORDER,
    backgroundColor: colors.NOTE,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
  },
  // Yoga ignores the flexBasis of a row's only flexible child.
  action: { flexShrink: 1 },
  text: { flexGrow: 1, flexShrink: 1, paddingLeft: 12, paddingVertical: 4 },
});
