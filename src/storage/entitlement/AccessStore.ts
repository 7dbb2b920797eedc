import {
  getAccess,
  isPlan,
  type Access,
  type EntitlementCache,
  type MapCounts,
} from '../../domain/access';
import type { Entitlement, PlanId } from '../../domain/entitlement';
import { ObservableValue, type Observable } from '../../domain/ObservableValue';
import { advanceTrial } from '../../domain/trial';
import type { Services } from '../../services/Services';
import type { LibraryState } from '../MapLibrary';
import { awaitWithTimeout } from './billingTimeout';
import { writeEntitlementCache } from './entitlementCache';

type AccessServices = Pick<Services, 'billing' | 'clock' | 'keyValueStore'>;

export const CLOCK_CHECK_INTERVAL_MS = 10_000;
export const RETRY_INTERVAL_MS = 60_000;
export const VERIFY_INTERVAL_MS = 60 * 60_000;

function countMaps({
  status,
  entries,
  unreachableCount,
}: LibraryState): MapCounts | null {
  if (status === 'loading') {
    return null;
  }
  return {
    totalCount: entries.length + unreachableCount,
    conflictCopyCount: entries.filter(entry => entry.isConflictCopy).length,
    isComplete: status === 'ready',
  };
}

/** Keeps Access current as the clock, the library and the store's entitlement change. */
export class AccessStore {
  /** Keeps its identity until a field changes, so clock checks and saves render nothing. */
  readonly access: ObservableValue<Access>;
  /** The last verification failed or timed out. */
  readonly isStoreUnreachable = new ObservableValue(false);
  private lastVerifyAttemptAt = 0;

  constructor(
    private readonly services: AccessServices,
    private readonly libraryState: Observable<LibraryState>,
    private cache: EntitlementCache,
  ) {
    this.access = new ObservableValue(
      this.deriveAccess(services.clock.getTime()),
    );
  }

  /** Returns the function that stops the updates. */
  startUpdates(): () => void {
    const interval = setInterval(
      () => this.checkClock(),
      CLOCK_CHECK_INTERVAL_MS,
    );
    const unsubscribeFunctions = [
      this.libraryState.subscribe(() => this.updateAccess()),
      this.services.billing.onEntitlementChanged(entitlement =>
        this.applyEntitlement(entitlement),
      ),
    ];
    this.saveCache();
    this.verifyEntitlement();
    return () => {
      clearInterval(interval);
      unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
    };
  }

  /** Reads the clock and returns the access at this moment. */
  updateAccess(): Access {
    const now = this.services.clock.getTime();
    this.cache = { ...this.cache, trial: advanceTrial(this.cache.trial, now) };
    const access = this.deriveAccess(now);
    if (JSON.stringify(access) !== JSON.stringify(this.access.getValue())) {
      this.access.setValue(access);
      this.saveCache();
    }
    return this.access.getValue();
  }

  /** Never rejects: the cache in memory stays in force, and each later change writes it again. */
  async saveCache(): Promise<void> {
    await writeEntitlementCache(this.services.keyValueStore, this.cache).catch(
      () => undefined,
    );
  }

  /** Resolves true on the store's answer, and false on a failure or the timeout. A late answer still applies. */
  verifyEntitlement(): Promise<boolean> {
    this.lastVerifyAttemptAt = this.services.clock.getTime();
    this.updateAccess();
    const entitlementAtRequest = this.cache.entitlement;
    // A purchase or an event that arrives meanwhile is newer than this request's outcome.
    const isSuperseded = (): boolean =>
      this.cache.entitlement !== entitlementAtRequest;

    return new Promise(resolve => {
      const handleFailure = (): void => {
        if (!isSuperseded()) {
          this.isStoreUnreachable.setValue(true);
        }
        resolve(isSuperseded());
      };
      awaitWithTimeout(
        this.services.billing.getEntitlement(),
        handleFailure,
      ).then(entitlement => {
        if (!isSuperseded()) {
          this.applyEntitlement(entitlement);
        }
        resolve(true);
      }, handleFailure);
    });
  }

  async purchasePlan(planId: PlanId): Promise<Entitlement> {
    const entitlement = await this.services.billing.purchase(planId);
    this.applyEntitlement(entitlement);
    return entitlement;
  }

  async restorePurchases(): Promise<Entitlement> {
    const entitlement = await this.services.billing.restore();
    this.applyEntitlement(entitlement);
    return entitlement;
  }

  private deriveAccess(now: number): Access {
    return getAccess(this.cache, countMaps(this.libraryState.getValue()), now);
  }

  /** The stores send no event for an expiry, so a device left open asks again. */
  private checkClock(): void {
    this.updateAccess();
    const intervalMs = this.isStoreUnreachable.getValue()
      ? RETRY_INTERVAL_MS
      : VERIFY_INTERVAL_MS;
    const now = this.services.clock.getTime();
    if (Math.abs(now - this.lastVerifyAttemptAt) >= intervalMs) {
      this.verifyEntitlement();
    }
  }

  private applyEntitlement(entitlement: Entitlement): void {
    this.cache = {
      ...this.cache,
      entitlement,
      hasSubscribed: this.cache.hasSubscribed || isPlan(entitlement.tier),
    };
    this.updateAccess();
    this.isStoreUnreachable.setValue(false);
    this.saveCache();
  }
}
