export type BillingPeriod = 'monthly' | 'yearly';

export interface Product {
  productId: string;
  period: BillingPeriod;
  /** The price as the store formats it, such as `$2.99`. */
  displayPrice: string;
  priceMicros: number;
}

/** The store's answer about the current subscription. */
export interface StoreEntitlement {
  isPremium: boolean;
  productId: string | null;
  /** When Premium ends unless the store confirms it again. It can be later than the paid period. */
  expiresAt: number | null;
  /** The next billing date, or `null` when the store gives none or renewal is turned off. */
  renewsAt: number | null;
}

export type PurchaseResult =
  | { status: 'purchased'; entitlement: StoreEntitlement }
  | { status: 'pending' }
  | { status: 'cancelled' };

export type RestoreResult =
  { status: 'completed'; entitlement: StoreEntitlement } | { status: 'cancelled' };

/** The app store's billing. Every asynchronous method rejects when the store is unreachable. */
export interface BillingService {
  getProducts(): Promise<Product[]>;
  /** Shows the store's payment sheet and settles when it closes. */
  purchase(productId: string): Promise<PurchaseResult>;
  /** Can show the store's sign-in sheet, which the user can cancel. */
  restore(): Promise<RestoreResult>;
  getEntitlement(): Promise<StoreEntitlement>;
  /** Confirms the delivery of every paid purchase. Google Play refunds one that is not confirmed. */
  finishPurchases(): Promise<void>;
  openSubscriptionPage(): Promise<void>;
  /** Reports changes made outside `purchase`, such as an Ask to Buy approval or a renewal. */
  subscribeToUpdates(listener: () => void): () => void;
}

export const NO_ENTITLEMENT: StoreEntitlement = {
  isPremium: false,
  productId: null,
  expiresAt: null,
  renewsAt: null,
};
