import { formatCount } from '@/core/format/quantities';
import { FREE_LIMITS, type LimitedFeature } from '@/core/plans/plan';

export const LIMITED_ITEM_NOUNS: Record<LimitedFeature, string> = {
  profiles: 'profile',
  customTasks: 'task',
  customRewards: 'reward',
};

export function describeFreeLimit(feature: LimitedFeature): string {
  const limit = formatCount(FREE_LIMITS[feature], LIMITED_ITEM_NOUNS[feature]);
  return feature === 'profiles' ? `Free includes ${limit}` : `Free includes ${limit} of your own`;
}
