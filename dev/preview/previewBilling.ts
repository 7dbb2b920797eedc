import { DAY_MS, startTrial, TRIAL_DAY_COUNT } from '../../src/domain/trial';
import type { Clock } from '../../src/services/Clock';
import type { KeyValueStore } from '../../src/services/KeyValueStore';
import { writeEntitlementCache } from '../../src/storage/entitlement/entitlementCache';
import { FakeBilling, type StoreTier } from '../billing.fake';

const STORE_TIER_KEY = 'preview.storeTier';

function parseStoreTier(value: string | null): StoreTier {
  return value === 'standard' || value === 'unlimited' ? value : 'none';
}

/**
 * initialTier 'trial' starts a new trial; with any other tier the trial is over.
 * null keeps the stored state. The fake store's tier survives a reload.
 */
export async function createPreviewBilling(
  clock: Clock,
  keyValueStore: KeyValueStore,
  initialTier: string | null,
): Promise<FakeBilling> {
  const storeTier = parseStoreTier(
    initialTier ?? (await keyValueStore.getItem(STORE_TIER_KEY)),
  );
  const billing = new FakeBilling(clock);
  billing.onEntitlementChanged(({ tier }) =>
    keyValueStore.setItem(STORE_TIER_KEY, tier),
  );
  billing.setTier(storeTier);

  if (initialTier !== null) {
    const elapsedMs = initialTier === 'trial' ? 0 : TRIAL_DAY_COUNT * DAY_MS;
    await writeEntitlementCache(keyValueStore, {
      entitlement: billing.createEntitlement(),
      trial: startTrial(clock.getTime() - elapsedMs),
      hasSubscribed: storeTier !== 'none',
    });
  }
  return billing;
}
