import type { Context } from '@/core/context';
import type { Core } from '@/core/core';
import { RefusalError } from '@/core/refusal';
import type {
  BillingPeriod,
  Product,
  PurchaseResult,
  StoreEntitlement,
} from '@/core/services/billing';
import { trackEvent } from '@/core/telemetry/analytics';
import { type Day, getLocalDay } from '@/core/time/day';

import { awaitStoreCall, awaitStoreQuery, saveEntitlement } from './entitlement';
import { getBillingPeriod, MONTH_COUNTS } from './products';

export interface Subscription {
  period: BillingPeriod;
  /** `null` when renewal is turned off, and on Google Play, which gives no date. */
  renewalDay: Day | null;
}

/** Returns `null` on the Free plan. */
export async function getSubscription(context: Context): Promise<Subscription | null> {
  const { entitlement, plan, now, timeZone } = context;
  const period = getBillingPeriod(entitlement?.productId ?? null);
  if (plan === 'free' || period === null) {
    return null;
  }
  const renewsAt = entitlement?.renewsAt;
  return {
    period,
    renewalDay: renewsAt && now < renewsAt ? getLocalDay(renewsAt, timeZone) : null,
  };
}

/** Lists the subscriptions, monthly first. */
export async function listProducts(core: Core): Promise<Product[]> {
  const products = await awaitStoreQuery(core.services.billing.getProducts());
  // A store omits the products that it cannot sell, without an error.
  if (products.length === 0) {
    throw new RefusalError({ code: 'storeUnavailable' });
  }
  return [...products].sort(
    (first, second) => MONTH_COUNTS[first.period] - MONTH_COUNTS[second.period],
  );
}

/**
 * Compares the yearly price with 12 monthly payments, rounding down so that the saving is never
 * overstated. Returns `null` when a product is missing or the saving is below 1%.
 */
export function calculateYearlySavingPercent(products: Product[]): number | null {
  const monthly = products.find(({ period }) => period === 'monthly');
  const yearly = products.find(({ period }) => period === 'yearly');
  if (!monthly || !yearly) {
    return null;
  }
  const totalMicros = monthly.priceMicros * MONTH_COUNTS.yearly;
  const savingPercent = Math.floor((100 * (totalMicros - yearly.priceMicros)) / totalMicros);
  return savingPercent > 0 ? savingPercent : null;
}

async function applyStoreAnswer(core: Core, answer: StoreEntitlement): Promise<void> {
  // A command would roll over first, and treat the days that `answer` renews as Free.
  await core.runWrite(saveEntitlement, answer);
  // The purchase is paid and stored, so a failure is not shown. Every refresh retries.
  await awaitStoreQuery(core.services.billing.finishPurchases()).catch(() => undefined);
}

export async function purchasePremium(
  core: Core,
  productId: string,
): Promise<PurchaseResult['status']> {
  const { billing } = core.services;
  // After a reinstall only the store knows of a subscription, and Google Play would bill both.
  const currentEntitlement = await awaitStoreQuery(billing.getEntitlement());
  if (currentEntitlement.isPremium) {
    await applyStoreAnswer(core, currentEntitlement);
    return 'purchased';
  }

  const result = await awaitStoreCall(billing.purchase(productId));
  if (result.status === 'purchased') {
    await applyStoreAnswer(core, result.entitlement);
    await trackEvent(core, 'purchaseCompleted');
  }
  return result.status;
}

export async function restorePurchases(
  core: Core,
): Promise<'restored' | 'nothingToRestore' | 'cancelled'> {
  const { billing } = core.services;
  // `restore` has no timeout, so this query detects a store that does not answer.
  await awaitStoreQuery(billing.getEntitlement());

  const result = await awaitStoreCall(billing.restore());
  if (result.status === 'cancelled') {
    return 'cancelled';
  }
  await applyStoreAnswer(core, result.entitlement);
  if (!result.entitlement.isPremium) {
    return 'nothingToRestore';
  }
  await trackEvent(core, 'purchaseRestored');
  return 'restored';
}

async function getStoredExpiresAt({ entitlement }: Context): Promise<number | null> {
  return entitlement?.expiresAt ?? null;
}

/** Stores the store's current answer. Without an answer, the stored entitlement stands. */
export async function refreshEntitlement(core: Core): Promise<void> {
  const previousExpiresAt = await core.runQuery(getStoredExpiresAt);
  const answer = await awaitStoreQuery(core.services.billing.getEntitlement()).catch(() => null);
  if (answer === null) {
    return;
  }
  // A slow answer must not revoke a purchase that was stored during the query.
  if (answer.isPremium || (await core.runQuery(getStoredExpiresAt)) === previousExpiresAt) {
    await applyStoreAnswer(core, answer);
  }
}

export function openSubscriptionPage(core: Core): Promise<void> {
  return awaitStoreCall(core.services.billing.openSubscriptionPage());
}
