import { BackpackIcon } from 'phosphor-react-native/src/icons/Backpack';
import { CouchIcon } from 'phosphor-react-native/src/icons/Couch';
import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import { SunIcon } from 'phosphor-react-native/src/icons/Sun';

import type { DayType } from '@/core/rules/rule-set';
import type { IconTileProps } from '@/ui/components/icon-tile';

export const DAY_TYPE_TILES: Record<DayType, Pick<IconTileProps, 'icon' | 'tint'>> = {
  default: { icon: SunIcon, tint: 'orange' },
  weekday: { icon: BackpackIcon, tint: 'blue' },
  weekend: { icon: CouchIcon, tint: 'pink' },
  special: { icon: StarIcon, tint: 'purple' },
};
