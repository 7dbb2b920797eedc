export type PlanId = 'standard' | 'unlimited';
export type Tier = 'none' | 'trial' | PlanId;

export interface Entitlement {
  tier: Tier;
  /** The end of the paid or grace period. Null on Google Play, which reports none. */
  expiresAt: string | null;
  lastVerifiedAt: string;
}
