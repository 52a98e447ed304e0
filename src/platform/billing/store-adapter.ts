import type { BillingService } from '@/core/services/billing';
import { MS_PER_HOUR } from '@/core/time/duration';

/** The part of billing in which the two stores differ. */
export type StoreAdapter = Omit<BillingService, 'openSubscriptionPage' | 'subscribeToUpdates'>;

/** How long Premium outlasts a paid period, so that a device offline at renewal keeps it. */
export const RENEWAL_TOLERANCE_MS = 72 * MS_PER_HOUR;
