import type { Entitlement, PlanId } from '../domain/entitlement';

export interface Product {
  id: PlanId;
  localizedPrice: string;
  /** An ISO 8601 duration, such as P1M. */
  billingPeriod: string;
}

export type BillingErrorCode =
  | 'cancelled'
  | 'pending'
  | 'unreachable'
  | 'failed';

export class BillingError extends Error {
  constructor(
    readonly code: BillingErrorCode,
    message: string = `Billing outcome: ${code}`,
  ) {
    super(message);
  }
}

/** Every call rejects with a BillingError. The store never reports the tier 'trial'. */
export interface Billing {
  readonly storeName: 'App Store' | 'Google Play';
  getProducts(): Promise<Product[]>;
  /** After a downgrade, which starts at renewal, the result still has the old tier. */
  purchase(id: PlanId): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
  openSubscriptionManagement(): Promise<void>;
  /** Returns the unsubscribe function. */
  onEntitlementChanged(
    listener: (entitlement: Entitlement) => void,
  ): () => void;
}
