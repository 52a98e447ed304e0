import { CrownIcon } from 'phosphor-react-native/src/icons/Crown';
import type { ReactElement } from 'react';

import { openSubscriptionPage } from '@/core/billing/store-operations';
import { describeSubscription } from '@/features/common/billing/subscription-labels';
import { useAction } from '@/features/common/use-action';
import { useDateFormatter } from '@/state/app-status';
import { useStoreOperationRunner, useSubscription } from '@/state/billing';
import { Banner } from '@/ui/components/banner';
import { Button } from '@/ui/components/button';

import { PaywallFrame } from './paywall-frame';
import { PlanComparison } from './plan-comparison';
import { RestoreButton } from './restore-button';

/** Has no purchase button, because Google Play would bill a second subscription beside the first. */
export function CurrentSubscription(): ReactElement {
  const dateFormatter = useDateFormatter();
  const { data: subscription } = useSubscription();
  const runStoreOperation = useStoreOperationRunner();
  const manageAction = useAction(() => runStoreOperation(openSubscriptionPage));

  return (
    <PaywallFrame
      headline="Your family has Premium"
      action={<RestoreButton />}
      button={
        <Button
          label="Manage subscription"
          variant="secondary"
          isBusy={manageAction.isPending}
          onPress={manageAction.run}
        />
      }
    >
      <Banner
        icon={CrownIcon}
        title={subscription ? describeSubscription(subscription, dateFormatter) : 'Premium is on'}
        message="Change or cancel it in your store account. If it ends, nothing is deleted."
      />
      <PlanComparison />
    </PaywallFrame>
  );
}
