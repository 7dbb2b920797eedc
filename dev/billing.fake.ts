import EventEmitter from 'eventemitter3';
import type { Entitlement, PlanId } from '../src/domain/entitlement';
import { DAY_MS } from '../src/domain/trial';
import {
  BillingError,
  type Billing,
  type Product,
} from '../src/services/Billing';
import type { Clock } from '../src/services/Clock';

/**
 * cancelled, failed: purchase and restore reject. pending: purchase rejects
 * until approvePendingPurchase. unreachable: every call rejects. delayed: every
 * call succeeds after the app's timeout. timeout: no call settles.
 */
export const BILLING_OUTCOMES = [
  'success',
  'cancelled',
  'failed',
  'pending',
  'unreachable',
  'delayed',
  'timeout',
] as const;
export type BillingOutcome = (typeof BILLING_OUTCOMES)[number];
export type StoreTier = PlanId | 'none';

const BILLING_PERIOD_MS = 30 * DAY_MS;
const DELAYED_OUTCOME_MS = 20_000;
const PRODUCTS: Product[] = [
  { id: 'standard', localizedPrice: '$4.99', billingPeriod: 'P1M' },
  { id: 'unlimited', localizedPrice: '$9.99', billingPeriod: 'P1M' },
];

/** A store account whose plan renews until expireTier is called. */
export class FakeBilling implements Billing {
  /** Google Play reports no expiry date. */
  storeName: Billing['storeName'] = 'App Store';
  outcome: BillingOutcome = 'success';
  /** The latency of every call. */
  delayMs = 0;
  /** A plan bought before a reinstall, which only restore reports. */
  restorableTier: PlanId | null = null;
  managementOpenCount = 0;

  private tier: StoreTier = 'none';
  private purchasedAt = 0;
  private pendingPlanId: PlanId | null = null;
  private readonly emitter = new EventEmitter<{ change: [Entitlement] }>();

  constructor(private readonly clock: Clock) {}

  setTier(tier: StoreTier): void {
    this.tier = tier;
    this.purchasedAt = this.clock.getTime();
    this.emitter.emit('change', this.createEntitlement());
  }

  expireTier(): void {
    this.setTier('none');
  }

  approvePendingPurchase(): void {
    if (this.pendingPlanId) {
      this.setTier(this.pendingPlanId);
      this.pendingPlanId = null;
    }
  }

  async getProducts(): Promise<Product[]> {
    await this.simulateRequest([]);
    return PRODUCTS;
  }

  async purchase(id: PlanId): Promise<Entitlement> {
    this.pendingPlanId = this.outcome === 'pending' ? id : null;
    await this.simulateRequest(['cancelled', 'failed', 'pending']);
    const isDowngrade = this.tier === 'unlimited' && id === 'standard';
    if (!isDowngrade) {
      this.setTier(id);
    }
    return this.createEntitlement();
  }

  async restore(): Promise<Entitlement> {
    await this.simulateRequest(['cancelled', 'failed']);
    if (this.restorableTier) {
      this.setTier(this.restorableTier);
      this.restorableTier = null;
    }
    return this.createEntitlement();
  }

  async getEntitlement(): Promise<Entitlement> {
    await this.simulateRequest([]);
    return this.createEntitlement();
  }

  async openSubscriptionManagement(): Promise<void> {
    await this.simulateRequest(['failed']);
    this.managementOpenCount += 1;
  }

  onEntitlementChanged(
    listener: (entitlement: Entitlement) => void,
  ): () => void {
    this.emitter.on('change', listener);
    return () => {
      this.emitter.off('change', listener);
    };
  }

  createEntitlement(): Entitlement {
    const now = this.clock.getTime();
    const periodCount =
      Math.floor((now - this.purchasedAt) / BILLING_PERIOD_MS) + 1;
    const renewsAt = this.purchasedAt + periodCount * BILLING_PERIOD_MS;
    const hasExpiry = this.tier !== 'none' && this.storeName === 'App Store';
    return {
      tier: this.tier,
      expiresAt: hasExpiry ? new Date(renewsAt).toISOString() : null,
      lastVerifiedAt: new Date(now).toISOString(),
    };
  }

  private async simulateRequest(
    errorCodes: BillingError['code'][],
  ): Promise<void> {
    const { outcome } = this;
    if (outcome === 'timeout') {
      await new Promise(() => {});
    }
    const delayMs = outcome === 'delayed' ? DELAYED_OUTCOME_MS : this.delayMs;
    if (delayMs > 0) {
      await new Promise(resolve => setTimeout(resolve, delayMs));
    }
    const errorCode = [...errorCodes, 'unreachable' as const].find(
      code => code === outcome,
    );
    if (errorCode) {
      throw new BillingError(errorCode);
    }
  }
}
