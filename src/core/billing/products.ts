import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

import type { BillingPeriod, Product } from '@/core/services/billing';

dayjs.extend(utc);

export const BILLING_PERIODS = ['monthly', 'yearly'] as const satisfies BillingPeriod[];

/** The subscriptions' ids in App Store Connect and in the Play Console. */
export const PRODUCT_IDS: Record<BillingPeriod, string> = {
  monthly: 'pocketthyme.premium.monthly',
  yearly: 'pocketthyme.premium.yearly',
};

const MONTH_COUNTS: Record<BillingPeriod, number> = { monthly: 1, yearly: 12 };

/** Returns `null` when `productId` is not a Premium subscription. */
export function getBillingPeriod(productId: string | null): BillingPeriod | null {
  return BILLING_PERIODS.find((period) => PRODUCT_IDS[period] === productId) ?? null;
}

export function addBillingPeriod(startAt: number, period: BillingPeriod): number {
  return dayjs.utc(startAt).add(MONTH_COUNTS[period], 'month').valueOf();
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
  const fullPriceMicros = monthly.priceMicros * MONTH_COUNTS.yearly;
  const savingPercent = Math.floor(
    (100 * (fullPriceMicros - yearly.priceMicros)) / fullPriceMicros,
  );
  return savingPercent > 0 ? savingPercent : null;
}
