import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import type { ReactElement } from 'react';

import { formatCount } from '@/core/format/quantities';
import { FREE_LIMITS } from '@/core/plans/plan';
import { Banner } from '@/ui/components/banner';

const NOUNS = { customTasks: 'task', customRewards: 'reward' };

interface CustomLimitBannerProps {
  feature: keyof typeof NOUNS;
  /** The stored task or reward, or `undefined` for a new one. */
  item: { isCustom: boolean } | undefined;
}

function describeRemedy(noun: string, item: CustomLimitBannerProps['item']): string {
  if (!item) {
    return `Delete one to make room, or add a ready-made ${noun}. Saving this one needs Premium.`;
  }
  return item.isCustom
    ? `This ${noun} is kept but read-only. Delete an older one to use it again, or go back to Premium.`
    : `A new name makes this ${noun} your own. Keep its name and you can change everything else.`;
}

/** Says at the top of an editor that saving needs Premium, and what the free remedy is. */
export function CustomLimitBanner({ feature, item }: CustomLimitBannerProps): ReactElement {
  const noun = NOUNS[feature];
  return (
    <Banner
      tone="warning"
      icon={LockSimpleIcon}
      title={`Free includes ${formatCount(FREE_LIMITS[feature], noun)} of your own`}
      message={describeRemedy(noun, item)}
    />
  );
}
