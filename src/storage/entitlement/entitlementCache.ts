import Joi from 'joi';
import type { EntitlementCache } from '../../domain/access';
import { startTrial } from '../../domain/trial';
import type { KeyValueStore } from '../../services/KeyValueStore';

export const ENTITLEMENT_CACHE_KEY = 'entitlement';

const timestampSchema = Joi.string().isoDate();
const entitlementSchema = Joi.object({
  tier: Joi.valid('none', 'standard', 'unlimited'),
  expiresAt: timestampSchema.allow(null).failover(null),
  lastVerifiedAt: timestampSchema,
});
const trialSchema = Joi.object({
  startedAt: Joi.number(),
  elapsedMs: Joi.number().min(0),
  lastClockTime: Joi.number(),
  maxClockTime: Joi.number(),
});

function createEntitlementCache(now: number): EntitlementCache {
  return { entitlement: null, trial: startTrial(now), hasSubscribed: false };
}

/** Never rejects. A missing or damaged field gets its first-launch value, and the others are kept. */
export async function readEntitlementCache(
  keyValueStore: KeyValueStore,
  now: number,
): Promise<EntitlementCache> {
  const initialCache = createEntitlementCache(now);
  const cacheSchema = Joi.object<EntitlementCache>({
    entitlement: entitlementSchema.allow(null).failover(null),
    trial: trialSchema.failover(initialCache.trial),
    hasSubscribed: Joi.boolean().failover(false),
  }).options({ presence: 'required', allowUnknown: true });
  try {
    const json = await keyValueStore.getItem(ENTITLEMENT_CACHE_KEY);
    return Joi.attempt(JSON.parse(json ?? '{}'), cacheSchema);
  } catch {
    return initialCache;
  }
}

export function writeEntitlementCache(
  keyValueStore: KeyValueStore,
  cache: EntitlementCache,
): Promise<void> {
  return keyValueStore.setItem(ENTITLEMENT_CACHE_KEY, JSON.stringify(cache));
}
