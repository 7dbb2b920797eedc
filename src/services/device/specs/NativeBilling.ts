import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface StoreProduct {
  productId: string;
  localizedPrice: string;
  billingPeriod: string;
}

export interface StoreSubscription {
  productId: string;
  /** 'active' includes a grace period. Only Google Play reports the other two. */
  state: 'active' | 'pending' | 'suspended';
  /** Milliseconds since the epoch. Only the App Store reports it. */
  expiresAt?: number;
}

/** A rejection's code is a BillingErrorCode. */
export interface Spec extends TurboModule {
  /** Enables onSubscriptionsChanged. */
  startObserving(): void;
  /** Omits the ids that the store does not know. */
  getProducts(productIds: string[]): Promise<StoreProduct[]>;
  /** May answer from the store's offline cache. */
  getSubscriptions(): Promise<StoreSubscription[]>;
  /** The App Store derives the last two arguments from the subscription group. */
  purchase(
    productId: string,
    replacedProductId: string | null,
    isUpgrade: boolean,
  ): Promise<void>;
  /** The App Store asks for the user's credentials. */
  syncPurchases(): Promise<void>;
  readonly onSubscriptionsChanged: CodegenTypes.EventEmitter<void>;
}

export const NativeBilling =
  TurboModuleRegistry.getEnforcing<Spec>('KithmapBilling');
