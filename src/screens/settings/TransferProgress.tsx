import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { colors, radii } from '../../constants/theme';

interface TransferProgressProps {
  completedCount: number;
  totalCount: number;
}

export function TransferProgress({
  completedCount,
  totalCount,
}: TransferProgressProps): ReactElement {
  const percentage = (100 * completedCount) / Math.max(1, totalCount);
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Moving ecomaps"
      aria-valuemin={0}
      aria-valuemax={totalCount}
      aria-valuenow={completedCount}
      style={styles.container}
    >
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percentage}%` }]} />
      </View>
      <AppText variant="caption" color={colors.PRIMARY_TEXT}>
        {`Moving ecomaps: ${completedCount} of ${totalCount}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: 8, gap: 8 },
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: radii.PILL,
    backgroundColor: colors.PRIMARY_TINT_PRESSED,
  },
  fill: { height: '100%', backgroundColor: colors.PRIMARY },
});
