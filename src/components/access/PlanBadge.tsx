import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../constants/theme';
import { useAccess } from '../../contexts/AccessContext';
import { describeTier } from '../../domain/accessDescriptions';
import { AppText } from '../common/AppText';

export function PlanBadge(): ReactElement {
  const access = useAccess();
  const hasEnded = access.tier === 'none';
  return (
    <View style={[styles.badge, hasEnded && styles.ended]}>
      <AppText
        variant="captionStrong"
        color={hasEnded ? colors.WARNING_TEXT : colors.PRIMARY_TEXT}
      >
        {describeTier(access)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: radii.PILL,
    backgroundColor: colors.PRIMARY_TINT,
  },
  ended: { backgroundColor: colors.NOTE },
});
