import { Linking, Platform } from 'react-native';
import type { Entitlement, PlanId } from '../../domain/entitlement';
import type { Billing, BillingErrorCode, Product } from '../Billing';
import { BillingError } from '../Billing';
import type { Clock } from '../Clock';
import { NativeBilling } from './specs/NativeBilling';
import type { StoreSubscription } from './specs/NativeBilling';

export const PRODUCT_IDS: Record<PlanId, string> = {
  standard: 'app.kithmap.standard',
  unlimited: 'app.kithmap.unlimited',
};
const PLAN_IDS_ASCENDING: PlanId[] = ['standard', 'unlimited'];
const STORE_ERROR_CODES: BillingErrorCode[] = [
  'cancelled',
  'pending',
  'unreachable',
];

const APP_STORE = {
  name: 'App Store',
  managementUrl: 'https://apps.apple.com/account/subscriptions',
} as const;
const GOOGLE_PLAY = {
  name: 'Google Play',
  managementUrl: 'https://play.google.com/store/account/subscriptions',
} as const;

async function callStore<T>(request: Promise<T>): Promise<T> {
  try {
    return await request;
  } catch (error) {
    const { code, message } = error as { code?: string; message?: string };
    const knownCode = STORE_ERROR_CODES.find(storeCode => storeCode === code);
    throw new BillingError(knownCode ?? 'failed', message);
  }
}

function createEntitlement(
  subscriptions: StoreSubscription[],
  now: number,
): Entitlement {
  const lastVerifiedAt = new Date(now).toISOString();
  for (const tier of [...PLAN_IDS_ASCENDING].reverse()) {
    const subscription = subscriptions.find(
      ({ productId, state }) =>
        productId === PRODUCT_IDS[tier] && state === 'active',
    );
    if (subscription) {
      // An active subscription past its date is in a grace period of unknown length.
      const endTime = subscription.expiresAt ?? now;
      const expiresAt = endTime > now ? new Date(endTime).toISOString() : null;
      return { tier, expiresAt, lastVerifiedAt };
    }
  }
  return { tier: 'none', expiresAt: null, lastVerifiedAt };
}

async function getProducts(): Promise<Product[]> {
  const storeProducts = await callStore(
    NativeBilling.getProducts(Object.values(PRODUCT_IDS)),
  );
  return PLAN_IDS_ASCENDING.map(id => {
    const product = storeProducts.find(
      ({ productId }) => productId === PRODUCT_IDS[id],
    );
    if (!product) {
      throw new BillingError(
        'failed',
        `The store has no product ${PRODUCT_IDS[id]}.`,
      );
    }
    const { localizedPrice, billingPeriod } = product;
    return { id, localizedPrice, billingPeriod };
  });
}

/** Both stores can answer a product request with an empty list instead of an error. */
async function assertStoreReachable(): Promise<void> {
  const storeProducts = await callStore(
    NativeBilling.getProducts(Object.values(PRODUCT_IDS)),
  );
  if (storeProducts.length === 0) {
    throw new BillingError('unreachable', 'The store returned no products.');
  }
}

async function purchasePlan(id: PlanId): Promise<void> {
  const subscriptions = await callStore(NativeBilling.getSubscriptions());
  if (subscriptions.some(({ state }) => state === 'pending')) {
    throw new BillingError('pending');
  }
  // Google Play bills both plans unless the purchase names the one it replaces.
  // That includes a suspended one, which resumes when its payment succeeds.
  const replaced = subscriptions.find(
    ({ productId }) => productId !== PRODUCT_IDS[id],
  );
  await callStore(
    NativeBilling.purchase(
      PRODUCT_IDS[id],
      replaced?.productId ?? null,
      id === 'unlimited',
    ),
  );
}

export function createBilling(clock: Clock): Billing {
  const store = Platform.OS === 'ios' ? APP_STORE : GOOGLE_PLAY;

  async function getEntitlement(): Promise<Entitlement> {
    const subscriptions = await callStore(NativeBilling.getSubscriptions());
    const entitlement = createEntitlement(subscriptions, clock.getTime());
    if (entitlement.tier === 'none') {
      // A store's offline cache misses a renewal.
      await assertStoreReachable();
    }
    return entitlement;
  }

  return {
    storeName: store.name,
    getProducts,
    getEntitlement,
    async purchase(id) {
      await purchasePlan(id);
      const entitlement = await getEntitlement();
      if (entitlement.tier === 'none') {
        throw new BillingError(
          'failed',
          `No subscription is active after the purchase of ${PRODUCT_IDS[id]}.`,
        );
      }
      return entitlement;
    },
    async restore() {
      await callStore(NativeBilling.syncPurchases());
      return getEntitlement();
    },
    async openSubscriptionManagement() {
      await callStore(Linking.openURL(store.managementUrl));
    },
    onEntitlementChanged(listener) {
      const subscription = NativeBilling.onSubscriptionsChanged(() =>
        // After a failed query the cached entitlement applies until the next one.
        getEntitlement().then(listener, () => {}),
      );
      NativeBilling.startObserving();
      return () => subscription.remove();
    },
  };
}
