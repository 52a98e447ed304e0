import { CrownIcon } from 'phosphor-react-native/src/icons/Crown';
import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import type { ReactElement } from 'react';

import { describeSubscription } from '@/features/common/billing/subscription-labels';
import { useAppStatus, useDateFormatter } from '@/state/app-status';
import { useSubscription } from '@/state/billing';
import { ListCard } from '@/ui/components/card';

import { LinkRow } from './settings-group';

const PLAN_CAPTIONS = { free: 'You’re on the Free plan', premium: 'Premium is on' };

export function FamilyLinks(): ReactElement {
  const { plan } = useAppStatus();
  const dateFormatter = useDateFormatter();
  const { data: subscription } = useSubscription();

  return (
    <ListCard>
      <LinkRow
        title="Profiles"
        caption="Add, edit or archive"
        icon={UsersIcon}
        tint="blue"
        href="/parent/profiles"
      />
      <LinkRow
        title="Premium"
        caption={
          subscription ? describeSubscription(subscription, dateFormatter) : PLAN_CAPTIONS[plan]
        }
        icon={CrownIcon}
        tint="yellow"
        href="/parent/paywall"
      />
    </ListCard>
  );
}
