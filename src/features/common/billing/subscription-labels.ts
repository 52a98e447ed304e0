import type { Subscription } from '@/core/billing/store-operations';
import type { DateFormatter } from '@/core/format/date-formatter';
import { joinCaption } from '@/core/format/phrases';
import type { BillingPeriod } from '@/core/services/billing';

export const PERIOD_LABELS: Record<BillingPeriod, { name: string; unit: string }> = {
  monthly: { name: 'Monthly', unit: 'month' },
  yearly: { name: 'Yearly', unit: 'year' },
};

/** Gives "Yearly plan · renews 4 Jan 2028", without the renewal when the store gives no date. */
export function describeSubscription(
  { period, renewalDay }: Subscription,
  { formatDay }: DateFormatter,
): string {
  return joinCaption(
    `${PERIOD_LABELS[period].name} plan`,
    renewalDay && `renews ${formatDay(renewalDay, 'withYear')}`,
  );
}
