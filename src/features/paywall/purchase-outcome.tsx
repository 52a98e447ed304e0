import type { ReactElement } from 'react';

import { Button } from '@/ui/components/button';
import { EmptyState } from '@/ui/components/empty-state';
import { useAnnouncement } from '@/ui/components/use-announcement';
import { goBack } from '@/ui/navigation/go-back';

import { PaywallFrame } from './paywall-frame';

const OUTCOMES = {
  purchased: {
    illustration: 'premium',
    title: 'Welcome to Premium',
    message: 'Thank you! Everything is unlocked, so carry on where you left off.',
  },
  pending: {
    illustration: 'pending',
    title: 'Waiting for approval',
    message:
      'The store needs an approval or a payment first. Premium starts by itself when that arrives.',
  },
} as const;

export function PurchaseOutcome({ status }: { status: keyof typeof OUTCOMES }): ReactElement {
  useAnnouncement(OUTCOMES[status].title);

  return (
    <PaywallFrame button={<Button label="Continue" onPress={goBack} />}>
      <EmptyState {...OUTCOMES[status]} />
    </PaywallFrame>
  );
}
