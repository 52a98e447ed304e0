import { addBillingPeriod, BILLING_PERIODS, PRODUCT_IDS } from '@/core/billing/products';
import {
  type BillingPeriod,
  NO_ENTITLEMENT,
  type Product,
  type PurchaseResult,
  type StoreEntitlement,
} from '@/core/services/billing';
import type { Clock } from '@/core/services/clock';

import { RENEWAL_TOLERANCE_MS, type StoreAdapter } from './store-adapter';
import type { PlayOffer, PlayPurchase, PlayStoreModule } from '../../../modules/store-billing';

export const RESPONSE_CODES = { ok: 0, userCancelled: 1, itemAlreadyOwned: 7 };
export const PURCHASE_STATES = { purchased: 1, pending: 2 };
const INFINITE_RECURRING_MODE = 1;
const ISO_DURATIONS: Record<BillingPeriod, string> = { monthly: 'P1M', yearly: 'P1Y' };

interface BasePlan {
  product: Product;
  offerToken: string;
}

/** Skips trials, discounts and prepaid plans, whose terms the Paywall does not state. */
function findBasePlan(offers: PlayOffer[], period: BillingPeriod): BasePlan | null {
  for (const { productId, offerId, offerToken, pricingPhases } of offers) {
    const [phase] = pricingPhases;
    if (
      productId === PRODUCT_IDS[period] &&
      offerId === null &&
      phase?.billingPeriod === ISO_DURATIONS[period] &&
      phase.recurrenceMode === INFINITE_RECURRING_MODE
    ) {
      const { formattedPrice: displayPrice, priceAmountMicros: priceMicros } = phase;
      return { product: { productId, period, displayPrice, priceMicros }, offerToken };
    }
  }
  return null;
}

async function listBasePlans(store: PlayStoreModule): Promise<BasePlan[]> {
  const offers = await store.getOffers(Object.values(PRODUCT_IDS));
  return BILLING_PERIODS.flatMap((period) => findBasePlan(offers, period) ?? []);
}

function isPaid({ purchaseState }: PlayPurchase): boolean {
  return purchaseState === PURCHASE_STATES.purchased;
}

/**
 * Google Play gives the device no expiry date, so `expiresAt` is a lease: the latest instant at
 * which a period that is active at `now` can end, plus the tolerance. Each answer extends it.
 */
function buildEntitlement(purchases: PlayPurchase[], now: number): StoreEntitlement {
  const paidProductIds = purchases.filter(isPaid).flatMap(({ productIds }) => productIds);
  const paidPeriods = BILLING_PERIODS.filter((period) =>
    paidProductIds.includes(PRODUCT_IDS[period]),
  );
  const longestPeriod = paidPeriods.at(-1);
  if (!longestPeriod) {
    return NO_ENTITLEMENT;
  }
  const expiresAt = addBillingPeriod(now, longestPeriod) + RENEWAL_TOLERANCE_MS;
  return { isPremium: true, productId: PRODUCT_IDS[longestPeriod], expiresAt, renewsAt: null };
}

/** Returns `null` when none of `purchases` is paid or awaiting payment. */
function findPurchaseResult(purchases: PlayPurchase[], now: number): PurchaseResult | null {
  const entitlement = buildEntitlement(purchases, now);
  if (entitlement.isPremium) {
    return { status: 'purchased', entitlement };
  }
  const isPending = purchases.some(
    ({ purchaseState }) => purchaseState === PURCHASE_STATES.pending,
  );
  return isPending ? { status: 'pending' } : null;
}

async function runBillingFlow(
  store: PlayStoreModule,
  clock: Clock,
  productId: string,
): Promise<PurchaseResult> {
  const basePlans = await listBasePlans(store);
  const basePlan = basePlans.find(({ product }) => product.productId === productId);
  if (!basePlan) {
    throw new Error(`No auto-renewing base plan exists for productId ${productId}`);
  }

  const { responseCode, purchases } = await store.launchBillingFlow(productId, basePlan.offerToken);
  if (responseCode === RESPONSE_CODES.userCancelled) {
    return { status: 'cancelled' };
  }
  const ownedPurchases =
    responseCode === RESPONSE_CODES.itemAlreadyOwned ? await store.getPurchases() : purchases;
  const result = findPurchaseResult(ownedPurchases, clock.getTime());
  if (!result) {
    throw new Error(`The billing flow ended without a purchase, responseCode ${responseCode}`);
  }
  return result;
}

export function createPlayStoreAdapter(store: PlayStoreModule, clock: Clock): StoreAdapter {
  async function getEntitlement(): Promise<StoreEntitlement> {
    return buildEntitlement(await store.getPurchases(), clock.getTime());
  }

  return {
    getEntitlement,
    getProducts: async () => (await listBasePlans(store)).map(({ product }) => product),
    restore: async () => ({ status: 'completed', entitlement: await getEntitlement() }),

    async purchase(productId) {
      // Google Play would bill a second product beside one that is paid or awaiting payment.
      const existingResult = findPurchaseResult(await store.getPurchases(), clock.getTime());
      return existingResult ?? runBillingFlow(store, clock, productId);
    },

    async finishPurchases() {
      for (const purchase of await store.getPurchases()) {
        if (isPaid(purchase) && !purchase.isAcknowledged) {
          await store.acknowledgePurchase(purchase.purchaseToken);
        }
      }
    },
  };
}
