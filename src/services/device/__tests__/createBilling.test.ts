import fs from 'node:fs';
import {
  createNativeError,
  nativeModules,
} from '../../../../dev/testing/nativeModules';
import { BillingError } from '../../Billing';
import { createBilling, PRODUCT_IDS } from '../createBilling';

const store = nativeModules.KithmapBilling;
const NOW = '2027-03-01T12:00:00.000Z';
const billing = createBilling({ getTime: () => Date.parse(NOW) });

function createSubscription(tier, state = 'active', expiresAt?) {
  return {
    productId: PRODUCT_IDS[tier],
    state,
    expiresAt: expiresAt && Date.parse(expiresAt),
  };
}

function createProduct(tier, localizedPrice) {
  return { productId: PRODUCT_IDS[tier], localizedPrice, billingPeriod: 'P1M' };
}

function setSubscriptions(...subscriptions) {
  store.getSubscriptions.mockResolvedValue(subscriptions);
}

beforeEach(() => {
  store.getProducts.mockResolvedValue([createProduct('standard', '£4.99')]);
});

describe('getProducts', () => {
  test('lists Standard before Unlimited in any store order', async () => {
    store.getProducts.mockResolvedValue([
      createProduct('unlimited', '9,99 €'),
      createProduct('standard', '4,99 €'),
    ]);
    expect(await billing.getProducts()).toEqual([
      { id: 'standard', localizedPrice: '4,99 €', billingPeriod: 'P1M' },
      { id: 'unlimited', localizedPrice: '9,99 €', billingPeriod: 'P1M' },
    ]);
  });

  test('fails if the store omits a product', async () => {
    store.getProducts.mockResolvedValue([createProduct('standard', '£4.99')]);
    await expect(billing.getProducts()).rejects.toMatchObject({
      code: 'failed',
    });
  });

  test('uses the ids of the StoreKit configuration, which ranks Unlimited first', () => {
    const configuration = JSON.parse(
      fs.readFileSync('dev/native/Kithmap.storekit', 'utf8'),
    );
    expect(configuration.subscriptionGroups[0].subscriptions).toMatchObject([
      { productID: PRODUCT_IDS.unlimited, groupNumber: 1 },
      { productID: PRODUCT_IDS.standard, groupNumber: 2 },
    ]);
  });
});

describe('getEntitlement', () => {
  test('reports an active subscription with its end date', async () => {
    const expiresAt = '2027-04-01T00:00:00.000Z';
    setSubscriptions(createSubscription('standard', 'active', expiresAt));
    expect(await billing.getEntitlement()).toEqual({
      tier: 'standard',
      expiresAt,
      lastVerifiedAt: NOW,
    });
  });

  test('has no end date if the store reports none', async () => {
    setSubscriptions(createSubscription('unlimited'));
    expect((await billing.getEntitlement()).expiresAt).toBeNull();
  });

  test('keeps the tier in a grace period after the end date', async () => {
    setSubscriptions(createSubscription('standard', 'active', '2027-02-27'));
    expect(await billing.getEntitlement()).toMatchObject({
      tier: 'standard',
      expiresAt: null,
    });
  });

  test('takes the higher of two active tiers', async () => {
    setSubscriptions(
      createSubscription('standard'),
      createSubscription('unlimited'),
    );
    expect((await billing.getEntitlement()).tier).toBe('unlimited');
  });

  test.each(['pending', 'suspended'])(
    'grants nothing for a %s subscription',
    async state => {
      setSubscriptions(createSubscription('unlimited', state));
      expect((await billing.getEntitlement()).tier).toBe('none');
    },
  );

  test('does not report an ended plan from the offline cache', async () => {
    setSubscriptions();
    store.getProducts.mockRejectedValue(createNativeError('unreachable'));
    await expect(billing.getEntitlement()).rejects.toMatchObject({
      code: 'unreachable',
    });
  });

  test('does not report an ended plan if the store returns no products', async () => {
    setSubscriptions();
    store.getProducts.mockResolvedValue([]);
    await expect(billing.getEntitlement()).rejects.toMatchObject({
      code: 'unreachable',
    });
  });
});

describe('purchase', () => {
  test('returns the purchased tier', async () => {
    setSubscriptions();
    store.purchase.mockImplementation(async () =>
      setSubscriptions(createSubscription('standard')),
    );
    expect((await billing.purchase('standard')).tier).toBe('standard');
  });

  test.each([
    ['standard', 'unlimited', true],
    ['unlimited', 'standard', false],
  ])('replaces %s when buying %s', async (ownedTier, newTier, isUpgrade) => {
    setSubscriptions(createSubscription(ownedTier));
    await billing.purchase(newTier);
    expect(store.purchase).toHaveBeenCalledWith(
      PRODUCT_IDS[newTier],
      PRODUCT_IDS[ownedTier],
      isUpgrade,
    );
  });

  test('replaces a suspended subscription, which could otherwise resume', async () => {
    setSubscriptions(createSubscription('standard', 'suspended'));
    store.purchase.mockImplementation(async () =>
      setSubscriptions(createSubscription('unlimited')),
    );
    await billing.purchase('unlimited');
    expect(store.purchase.mock.calls[0][1]).toBe(PRODUCT_IDS.standard);
  });

  test('starts no second purchase while one is pending', async () => {
    setSubscriptions(createSubscription('standard', 'pending'));
    await expect(billing.purchase('unlimited')).rejects.toMatchObject({
      code: 'pending',
    });
    expect(store.purchase).not.toHaveBeenCalled();
  });

  test('fails if no subscription is active afterwards', async () => {
    setSubscriptions(createSubscription('standard', 'suspended'));
    await expect(billing.purchase('standard')).rejects.toMatchObject({
      code: 'failed',
    });
  });

  test.each([
    ['cancelled', 'cancelled'],
    ['pending', 'pending'],
    ['unreachable', 'unreachable'],
    ['EUNSPECIFIED', 'failed'],
  ])(
    'turns the native code %s into the BillingError %s',
    async (nativeCode, expectedCode) => {
      setSubscriptions();
      store.purchase.mockRejectedValue(createNativeError(nativeCode));
      const error = await billing.purchase('standard').catch(reason => reason);
      expect(error).toBeInstanceOf(BillingError);
      expect(error.code).toBe(expectedCode);
    },
  );
});

test('restores the tier that synchronizing finds', async () => {
  setSubscriptions();
  store.syncPurchases.mockImplementation(async () =>
    setSubscriptions(createSubscription('unlimited')),
  );
  expect((await billing.restore()).tier).toBe('unlimited');
});

describe('onEntitlementChanged', () => {
  async function emitStoreUpdate() {
    store.onSubscriptionsChanged.emit();
    await new Promise(setImmediate);
  }

  test('reports the entitlement after a store update', async () => {
    const listener = jest.fn();
    const unsubscribe = billing.onEntitlementChanged(listener);
    setSubscriptions(createSubscription('unlimited'));
    await emitStoreUpdate();
    unsubscribe();
    expect(listener.mock.calls).toMatchObject([[{ tier: 'unlimited' }]]);
  });

  test('reports nothing if the query fails', async () => {
    const listener = jest.fn();
    const unsubscribe = billing.onEntitlementChanged(listener);
    store.getSubscriptions.mockRejectedValue(createNativeError('unreachable'));
    await emitStoreUpdate();
    unsubscribe();
    expect(listener).not.toHaveBeenCalled();
  });
});
