import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ReconnectButton } from '../../components/access/ReconnectButton';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { routeNames } from '../../constants/navigation';
import { colors, radii } from '../../constants/theme';
import { useAccess } from '../../contexts/AccessContext';
import { useServices } from '../../contexts/ServicesContext';
import { describeTier } from '../../domain/accessDescriptions';
import { describePlan } from './describePlan';

export function PlanSummary(): ReactElement {
  const navigation = useNavigation();
  const access = useAccess();
  const { storeName } = useServices().billing;
  return (
    <View style={styles.card}>
      <View style={styles.text}>
        <AppText variant="header">{describeTier(access)}</AppText>
        <AppText variant="caption" color={colors.TEXT_MUTED}>
          {describePlan(access, storeName)}
        </AppText>
      </View>
      {access.readOnlyReason === 'reconnectNeeded' ? (
        <ReconnectButton label="Confirm plan" />
      ) : (
        <Button
          label="See plans"
          onPress={() => navigation.navigate(routeNames.PAYWALL)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: 16,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 12,
    borderRadius: radii.CARD,
    backgroundColor: colors.PRIMARY_TINT,
  },
  text: { flexGrow: 1, flexBasis: 180, gap: 4 },
});
