import { router } from 'expo-router';

import type { PremiumFeature } from '@/core/plans/plan';

/** `feature` is what the parent was trying to use, which the Paywall names. */
export function openPaywall(feature?: PremiumFeature): void {
  router.navigate({ pathname: '/parent/paywall', params: { feature } });
}
