import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import type { ReactElement } from 'react';

import { describeFreeLimit } from '@/features/common/free-limits';
import { Banner } from '@/ui/components/banner';

export function ProfileLimitBanner({ message }: { message: string }): ReactElement {
  return (
    <Banner
      tone="warning"
      icon={LockSimpleIcon}
      title={describeFreeLimit('profiles')}
      message={message}
    />
  );
}
