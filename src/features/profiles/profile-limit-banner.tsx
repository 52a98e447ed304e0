import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import type { ReactElement } from 'react';

import { formatCount } from '@/core/format/quantities';
import { FREE_LIMITS } from '@/core/plans/plan';
import { Banner } from '@/ui/components/banner';

export function ProfileLimitBanner({ message }: { message: string }): ReactElement {
  return (
    <Banner
      tone="warning"
      icon={LockSimpleIcon}
      title={`Free includes ${formatCount(FREE_LIMITS.profiles, 'profile')}`}
      message={message}
    />
  );
}
