import dayjs, { extend } from 'dayjs';
import utc from 'dayjs/plugin/utc';

import type { BillingPeriod } from '@/core/services/billing';

extend(utc);

export const BILLING_PERIODS = ['monthly', 'yearly'] as const satisfies BillingPeriod[];

/** The subscriptions' ids in App Store Connect and in the Play Console. */
export const PRODUCT_IDS: Record<BillingPeriod, string> = {
  monthly: 'pocketthyme.premium.monthly',
  yearly: 'pocketthyme.premium.yearly',
};

export const MONTH_COUNTS: Record<BillingPeriod, number> = { monthly: 1, yearly: 12 };

/** Returns `null` when `productId` is not a Premium subscription. */
export function getBillingPeriod(productId: string | null): BillingPeriod | null {
  return BILLING_PERIODS.find((period) => PRODUCT_IDS[period] === productId) ?? null;
}

export function addBillingPeriod(startAt: number, period: BillingPeriod): number {
  return dayjs.utc(startAt).add(MONTH_COUNTS[period], 'month').valueOf();
}
