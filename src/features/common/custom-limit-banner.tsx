import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import type { ReactElement } from 'react';

import { Banner } from '@/ui/components/banner';

import { describeFreeLimit, LIMITED_ITEM_NOUNS } from './free-limits';

interface CustomLimitBannerProps {
  feature: 'customTasks' | 'customRewards';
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
  const noun = LIMITED_ITEM_NOUNS[feature];
  return (
    <Banner
      tone="warning"
      icon={LockSimpleIcon}
      title={describeFreeLimit(feature)}
      message={describeRemedy(noun, item)}
    />
  );
}
