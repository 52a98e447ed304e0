import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { PREMIUM_FEATURES } from '@/core/plans/plan';
import { useAppStatus } from '@/state/app-status';

import { CurrentSubscription } from './current-subscription';
import { PremiumOffer } from './premium-offer';
import { PurchaseOutcome } from './purchase-outcome';

/** Success is derived from the plan, so a restore or a late approval ends as a purchase does. */
export function PaywallScreen(): ReactElement {
  const params = useLocalSearchParams<{ feature?: string }>();
  const { plan } = useAppStatus();
  const [initialPlan] = useState(plan);
  const [isPurchasePending, setIsPurchasePending] = useState(false);

  if (plan === 'premium') {
    return initialPlan === 'free' ? (
      <PurchaseOutcome status="purchased" />
    ) : (
      <CurrentSubscription />
    );
  }
  if (isPurchasePending) {
    return <PurchaseOutcome status="pending" />;
  }
  return (
    <PremiumOffer
      feature={PREMIUM_FEATURES.find((feature) => feature === params.feature)}
      onPurchasePending={() => setIsPurchasePending(true)}
    />
  );
}
