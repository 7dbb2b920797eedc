import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { colors, radii, sizes } from '../../constants/theme';
import { useAccess } from '../../contexts/AccessContext';
import { isPlan } from '../../domain/access';
import {
  formatBillingPeriod,
  TIER_NAMES,
} from '../../domain/accessDescriptions';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import type { Product } from '../../services/Billing';
import { getPlanCaveat, PLAN_FEATURES } from './paywallText';

interface PlanCardProps {
  product: Product;
  isPurchasing: boolean;
  isDisabled: boolean;
  onChoose: () => void;
}

export function PlanCard({
  product: { id, localizedPrice, billingPeriod },
  isPurchasing,
  isDisabled,
  onChoose,
}: PlanCardProps): ReactElement {
  const access = useAccess();
  const { isWide } = useWindowLayout();
  const caveat = getPlanCaveat(access, id);
  const isFeatured = id === 'unlimited';
  const name = TIER_NAMES[id];
  const verb = isPlan(access.tier) ? 'Switch to' : 'Choose';

  return (
    <View
      role="group"
      aria-label={name}
      style={[
        styles.card,
        isWide && styles.wideCard,
        isFeatured && styles.featured,
      ]}
    >
      <View>
        <AppText role="heading" variant="section">
          {name}
        </AppText>
        <View style={styles.price}>
          <AppText variant="hero">{localizedPrice}</AppText>
          <AppText color={colors.TEXT_MUTED}>{`every ${formatBillingPeriod(
            billingPeriod,
          )}`}</AppText>
        </View>
      </View>
      <View style={[styles.features, isWide && styles.wideFeatures]}>
        {PLAN_FEATURES[id].map(feature => (
          <View key={feature} style={styles.feature}>
            <Check size={sizes.ICON} color={colors.PRIMARY} />
            <AppText variant={isWide ? 'row' : 'body'} style={styles.label}>
              {feature}
            </AppText>
          </View>
        ))}
      </View>
      {caveat !== null && (
        <AppText variant="caption" color={colors.WARNING_TEXT}>
          {caveat}
        </AppText>
      )}
      {access.tier === id ? (
        <View style={styles.currentPlan}>
          <AppText variant="header" color={colors.TEXT_SECONDARY}>
            Your current plan
          </AppText>
        </View>
      ) : (
        <Button
          label={isPurchasing ? 'Purchasing…' : `${verb} ${name}`}
          variant={isFeatured ? 'primary' : 'tinted'}
          isBusy={isPurchasing}
          isDisabled={isDisabled && !isPurchasing}
          onPress={onChoose}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    padding: 16,
    gap: 12,
    borderWidth: 2,
    borderColor: colors.BORDER,
    borderRadius: radii.CARD,
    backgroundColor: colors.SURFACE,
  },
  wideCard: { padding: 24, gap: 16 },
  featured: { borderColor: colors.PRIMARY },
  price: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
  },
  features: { flexGrow: 1, gap: 6 },
  wideFeatures: { gap: 12 },
  feature: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  label: { flex: 1 },
  currentPlan: {
    minHeight: sizes.TOUCH_TARGET,
    padding: 8,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.BUTTON,
    backgroundColor: colors.BACKGROUND,
  },
});
