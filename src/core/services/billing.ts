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
  expiresAt: number | null;
}

export type PurchaseResult =
  | { status: 'purchased'; entitlement: StoreEntitlement }
  | { status: 'pending' }
  | { status: 'cancelled' };

/** The app store's billing. Every method rejects when the store is unreachable. */
export interface BillingService {
  getProducts(): Promise<Product[]>;
  purchase(productId: string): Promise<PurchaseResult>;
  restore(): Promise<StoreEntitlement>;
  getEntitlement(): Promise<StoreEntitlement>;
}
