import { type ReactElement, useEffect, useState } from 'react';

import { purchasePremium } from '@/core/billing/store-operations';
import type { PremiumFeature } from '@/core/plans/plan';
import type { BillingPeriod, Product } from '@/core/services/billing';
import { trackEvent } from '@/core/telemetry/analytics';
import { PERIOD_LABELS } from '@/features/common/billing/subscription-labels';
import { useAction } from '@/features/common/use-action';
import { useProducts, useStoreOperationRunner } from '@/state/billing';
import { useCore } from '@/state/core';
import { runDetached } from '@/state/run-detached';
import { Banner } from '@/ui/components/banner';
import { Button } from '@/ui/components/button';
import { useScreenSize } from '@/ui/layout/dimensions';
import { playHaptic } from '@/ui/motion/haptics';

import { PaywallFrame } from './paywall-frame';
import { PAYWALL_REASONS } from './paywall-reasons';
import { PlanComparison } from './plan-comparison';
import { ProductOptions } from './product-options';
import { RestoreButton } from './restore-button';

interface SubscribeButtonProps {
  product: Product;
  onPurchasePending: () => void;
}

function SubscribeButton({ product, onPurchasePending }: SubscribeButtonProps): ReactElement {
  const runStoreOperation = useStoreOperationRunner();
  const purchaseAction = useAction(async () => {
    const status = await runStoreOperation(purchasePremium, product.productId);
    if (status === 'purchased') {
      playHaptic('success');
    } else if (status === 'pending') {
      onPurchasePending();
    }
  });

  return (
    <Button
      label={`Subscribe for ${product.displayPrice} a ${PERIOD_LABELS[product.period].unit}`}
      isBusy={purchaseAction.isPending}
      onPress={purchaseAction.run}
    />
  );
}

interface PremiumOfferProps {
  feature: PremiumFeature | undefined;
  onPurchasePending: () => void;
}

export function PremiumOffer({ feature, onPurchasePending }: PremiumOfferProps): ReactElement {
  const core = useCore();
  const { isShort, isNarrow } = useScreenSize();
  const productsQuery = useProducts();
  const [selectedPeriod, setSelectedPeriod] = useState<BillingPeriod>('yearly');
  const products = productsQuery.data ?? [];
  const product = products.find(({ period }) => period === selectedPeriod) ?? products[0];
  const showsPricesFirst = isShort || isNarrow;

  useEffect(() => {
    runDetached(core.services, trackEvent(core, 'paywallOpened'));
  }, [core]);

  return (
    <PaywallFrame
      headline="Room for the whole family"
      action={<RestoreButton />}
      renewalTerms="Renews until you cancel it in the store."
      button={
        product ? (
          <SubscribeButton product={product} onPurchasePending={onPurchasePending} />
        ) : (
          <Button
            label={productsQuery.isPending ? 'Asking the store…' : 'Try again'}
            isBusy={productsQuery.isPending}
            onPress={() => void productsQuery.refetch()}
          />
        )
      }
    >
      {feature && <Banner {...PAYWALL_REASONS[feature]} />}
      {!showsPricesFirst && <PlanComparison />}
      <ProductOptions
        query={productsQuery}
        selectedPeriod={product?.period}
        onSelect={setSelectedPeriod}
      />
      {showsPricesFirst && <PlanComparison />}
    </PaywallFrame>
  );
}
