import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { NoticeCard } from '../../components/access/NoticeCard';
import { PlanBadge } from '../../components/access/PlanBadge';
import { useBillingRequests } from '../../components/access/useBillingRequests';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Grid } from '../../components/common/Grid';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { routeNames } from '../../constants/navigation';
import { colors } from '../../constants/theme';
import { useAccess, useAccessStore } from '../../contexts/AccessContext';
import { useServices } from '../../contexts/ServicesContext';
import { useShowToast } from '../../contexts/ToastContext';
import { TIER_NAMES } from '../../domain/accessDescriptions';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import type { ScreenProps } from '../../types/navigation';
import { getHeading, getRenewalTerms } from './paywallText';
import { PlanCard } from './PlanCard';
import { ProductsPlaceholder } from './ProductsPlaceholder';
import { useProducts } from './useProducts';

/** In a lower window, a smaller heading leaves the prices in view. */
const MIN_SPACIOUS_HEIGHT = 500;

export function PaywallScreen({
  navigation,
  route,
}: ScreenProps<typeof routeNames.PAYWALL>): ReactElement {
  const access = useAccess();
  const accessStore = useAccessStore();
  const { storeName } = useServices().billing;
  const showToast = useShowToast();
  const { isWide, height, screenMargin } = useWindowLayout();
  const isSpacious = isWide && height >= MIN_SPACIOUS_HEIGHT;
  const topPadding = isSpacious ? 32 : 16;
  const safeArea = useSafeAreaInsets();
  const productsState = useProducts();
  const { request, isBusy, notice, purchasePlan, restorePurchases } =
    useBillingRequests();
  const heading = getHeading(access, route.params?.reason);

  // Reloading the prices also confirms a cached plan, so one retry serves both.
  const isLoading = productsState.status === 'loading';
  useEffect(() => {
    if (isLoading) {
      accessStore.verifyEntitlement();
    }
  }, [isLoading, accessStore]);

  // Watching the tier also catches a purchase that is approved or completed later.
  const isPurchased = request === access.tier;
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isPurchased && isFocused) {
      showToast(`You're now on ${TIER_NAMES[access.tier]}`);
      navigation.goBack();
    }
  }, [isPurchased, isFocused, access.tier, navigation, showToast]);

  return (
    <ScreenFrame header="Plans" backgroundColor={colors.BACKGROUND}>
      <ScrollView
        style={styles.scroll}
        contentContainerStyle={{
          paddingHorizontal: screenMargin,
          paddingTop: topPadding,
          paddingBottom: safeArea.bottom + 8,
        }}
      >
        <View style={styles.column}>
          <View style={styles.centered}>
            <PlanBadge />
            <AppText
              role="heading"
              variant={isSpacious ? 'hero' : 'section'}
              style={styles.text}
            >
              {heading.title}
            </AppText>
            <AppText
              variant={isSpacious ? 'lead' : 'body'}
              color={colors.TEXT_MUTED}
              style={styles.text}
            >
              {heading.message}
            </AppText>
          </View>
          {productsState.status === 'ready' ? (
            <Grid columnCount={isWide ? 2 : 1} gap={16}>
              {productsState.products.map(product => (
                <PlanCard
                  key={product.id}
                  product={product}
                  isPurchasing={isBusy && request === product.id}
                  isDisabled={isBusy}
                  onChoose={() => purchasePlan(product.id)}
                />
              ))}
            </Grid>
          ) : (
            <ProductsPlaceholder
              status={productsState.status}
              onRetry={productsState.reloadProducts}
            />
          )}
          <View style={styles.centered}>
            <Button
              label="Restore purchases"
              variant="link"
              isBusy={isBusy && request === 'restore'}
              isDisabled={isBusy && request !== 'restore'}
              onPress={restorePurchases}
            />
            <AppText
              variant="caption"
              color={colors.TEXT_MUTED}
              style={styles.text}
            >
              {getRenewalTerms(access, storeName)}
            </AppText>
            <View style={styles.links}>
              <Button
                label="Terms"
                variant="link"
                onPress={() => navigation.navigate(routeNames.TERMS)}
              />
              <Button
                label="Privacy"
                variant="link"
                onPress={() => navigation.navigate(routeNames.PRIVACY)}
              />
            </View>
          </View>
        </View>
      </ScrollView>
      {/* Outside the scroll view, so that it shows wherever the user has scrolled to. */}
      {notice && (
        <View
          style={[
            styles.footer,
            {
              paddingHorizontal: screenMargin,
              paddingBottom: safeArea.bottom + 12,
            },
          ]}
        >
          <View style={styles.column}>
            <NoticeCard notice={notice}>
              {notice.kind === 'success' && (
                <Button
                  label="Done"
                  onPress={navigation.goBack}
                  style={styles.done}
                />
              )}
            </NoticeCard>
          </View>
        </View>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0 },
  column: { width: '100%', maxWidth: 720, alignSelf: 'center', gap: 20 },
  centered: { alignItems: 'center', gap: 8 },
  text: { textAlign: 'center' },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  // Yoga ignores the flexBasis of a row's only flexible child.
  done: { flexShrink: 1 },
  footer: { paddingTop: 8 },
});
