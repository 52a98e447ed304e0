import { z } from 'zod/v3';

import {
  addBillingPeriod,
  BILLING_PERIODS,
  getBillingPeriod,
  PRODUCT_IDS,
} from '@/core/billing/products';
import {
  type BillingPeriod,
  type BillingService,
  NO_ENTITLEMENT,
  type Product,
  type PurchaseResult,
  type RestoreResult,
  type StoreEntitlement,
} from '@/core/services/billing';
import type { Clock } from '@/core/services/clock';
import type { KeyValueStorage } from '@/core/services/key-value-storage';

export const BILLING_MODES = ['succeed', 'slow', 'unreachable', 'refuse', 'pending'] as const;
export type BillingMode = (typeof BILLING_MODES)[number];

const SLOW_DELAY_MS = 3000;
const SUBSCRIPTION_KEY = 'fakeBilling.subscription';
const PENDING_PRODUCT_KEY = 'fakeBilling.pendingProductId';

const PRODUCTS: Product[] = [
  {
    productId: PRODUCT_IDS.monthly,
    period: 'monthly',
    displayPrice: '$2.99',
    priceMicros: 2_990_000,
  },
  {
    productId: PRODUCT_IDS.yearly,
    period: 'yearly',
    displayPrice: '$19.99',
    priceMicros: 19_990_000,
  },
];

const subscriptionSchema = z.object({ period: z.enum(BILLING_PERIODS), expiresAt: z.number() });

interface FakeBillingOptions {
  clock: Clock;
  /** The store account's purchases. Separate from the app's storage, they survive an erase. */
  storage: KeyValueStorage;
  isOnline: () => boolean;
}

/** A store whose subscriptions never renew, so that advancing the clock shows a downgrade. */
export class FakeBilling implements BillingService {
  mode: BillingMode = 'succeed';

  private readonly clock: Clock;
  private readonly storage: KeyValueStorage;
  private readonly isOnline: () => boolean;
  private readonly listeners = new Set<() => void>();

  constructor({ clock, storage, isOnline }: FakeBillingOptions) {
    this.clock = clock;
    this.storage = storage;
    this.isOnline = isOnline;
  }

  async getProducts(): Promise<Product[]> {
    await this.simulateRequest();
    return PRODUCTS;
  }

  async purchase(productId: string): Promise<PurchaseResult> {
    await this.simulateRequest();
    const period = getBillingPeriod(productId);
    if (period === null) {
      throw new Error(`Unknown productId ${productId}`);
    }
    if (this.mode === 'refuse') {
      return { status: 'cancelled' };
    }
    if (this.mode === 'pending') {
      await this.storage.setItem(PENDING_PRODUCT_KEY, productId);
      return { status: 'pending' };
    }
    await this.startSubscription(period);
    return { status: 'purchased', entitlement: await this.loadEntitlement() };
  }

  async restore(): Promise<RestoreResult> {
    const entitlement = await this.getEntitlement();
    return this.mode === 'refuse' ? { status: 'cancelled' } : { status: 'completed', entitlement };
  }

  async getEntitlement(): Promise<StoreEntitlement> {
    await this.simulateRequest();
    return this.loadEntitlement();
  }

  async finishPurchases(): Promise<void> {
    this.requireReachable();
  }

  async openSubscriptionPage(): Promise<void> {
    this.requireReachable();
  }

  subscribeToUpdates(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Completes the purchase made in `pending` mode, as an Ask to Buy approval does. */
  async approvePendingPurchase(): Promise<void> {
    const period = getBillingPeriod(await this.storage.getItem(PENDING_PRODUCT_KEY));
    if (period === null) {
      throw new Error('No purchase is pending');
    }
    await this.startSubscription(period);
    this.listeners.forEach((listener) => listener());
  }

  async clearPurchases(): Promise<void> {
    await this.storage.removeItem(SUBSCRIPTION_KEY);
    await this.storage.removeItem(PENDING_PRODUCT_KEY);
  }

  private requireReachable(): void {
    if (this.mode === 'unreachable' || !this.isOnline()) {
      throw new Error('The store is unreachable');
    }
  }

  private async simulateRequest(): Promise<void> {
    this.requireReachable();
    if (this.mode === 'slow') {
      await new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS));
    }
  }

  private async startSubscription(period: BillingPeriod): Promise<void> {
    const expiresAt = addBillingPeriod(this.clock.getTime(), period);
    await this.storage.setItem(SUBSCRIPTION_KEY, JSON.stringify({ period, expiresAt }));
    await this.storage.removeItem(PENDING_PRODUCT_KEY);
  }

  private async loadEntitlement(): Promise<StoreEntitlement> {
    const json = await this.storage.getItem(SUBSCRIPTION_KEY);
    if (json === null) {
      return NO_ENTITLEMENT;
    }
    const { period, expiresAt } = subscriptionSchema.parse(JSON.parse(json));
    return this.clock.getTime() < expiresAt
      ? { isPremium: true, productId: PRODUCT_IDS[period], expiresAt, renewsAt: expiresAt }
      : NO_ENTITLEMENT;
  }
}
