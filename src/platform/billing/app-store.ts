import { getBillingPeriod, PRODUCT_IDS } from '@/core/billing/products';
import { NO_ENTITLEMENT, type StoreEntitlement } from '@/core/services/billing';
import type { Clock } from '@/core/services/clock';

import { RENEWAL_TOLERANCE_MS, type StoreAdapter } from './store-adapter';
import type { AppStoreModule, AppStoreSubscription } from '../../../modules/store-billing';

const MICROS_PER_UNIT = 1_000_000;

function calculateExpiresAt(subscription: AppStoreSubscription, now: number): number {
  const { periodEndAt, gracePeriodEndAt, willAutoRenew } = subscription;
  const accessEndAt = Math.max(periodEndAt, gracePeriodEndAt ?? 0);
  if (willAutoRenew === false) {
    return accessEndAt;
  }
  // `now` is later during a grace period whose renewal information is missing.
  return Math.max(accessEndAt, now) + RENEWAL_TOLERANCE_MS;
}

function buildEntitlement(subscription: AppStoreSubscription, now: number): StoreEntitlement {
  return {
    isPremium: true,
    productId: subscription.productId,
    expiresAt: calculateExpiresAt(subscription, now),
    renewsAt: subscription.willAutoRenew ? subscription.periodEndAt : null,
  };
}

export function createAppStoreAdapter(store: AppStoreModule, clock: Clock): StoreAdapter {
  async function getEntitlement(): Promise<StoreEntitlement> {
    const [latestSubscription] = (await store.getCurrentEntitlements())
      .filter(({ productId }) => getBillingPeriod(productId) !== null)
      .sort((first, second) => second.periodEndAt - first.periodEndAt);
    return latestSubscription
      ? buildEntitlement(latestSubscription, clock.getTime())
      : NO_ENTITLEMENT;
  }

  return {
    getEntitlement,

    async getProducts() {
      const products = await store.getProducts(Object.values(PRODUCT_IDS));
      return products.flatMap(({ productId, displayPrice, price }) => {
        const period = getBillingPeriod(productId);
        const priceMicros = Math.round(price * MICROS_PER_UNIT);
        return period ? [{ productId, period, displayPrice, priceMicros }] : [];
      });
    },

    async purchase(productId) {
      const result = await store.purchase(productId);
      if (result.status !== 'purchased') {
        return { status: result.status };
      }
      const entitlement = buildEntitlement(result.subscription, clock.getTime());
      return { status: 'purchased', entitlement };
    },

    async restore() {
      const status = await store.syncTransactions();
      return status === 'cancelled' ? { status } : { status, entitlement: await getEntitlement() };
    },

    finishPurchases: () => store.finishTransactions(),
  };
}
