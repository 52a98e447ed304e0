import { FREE_HISTORY_DAY_COUNT, type PremiumFeature } from '@/core/plans/plan';
import { describeFreeLimit } from '@/features/common/free-limits';

/** Why the Paywall opened, and what the parent can do without paying. */
export const PAYWALL_REASONS: Record<PremiumFeature, { title: string; message: string }> = {
  profiles: {
    title: describeFreeLimit('profiles'),
    message: 'The one you use now stays free, and nobody’s minutes are lost.',
  },
  customTasks: {
    title: describeFreeLimit('customTasks'),
    message: 'Delete one to make room, or add ready-made tasks for free. Your draft is kept.',
  },
  customRewards: {
    title: describeFreeLimit('customRewards'),
    message: 'Delete one to make room, or add ready-made rewards for free. Your draft is kept.',
  },
  ruleSets: {
    title: 'Free uses the same rules every day',
    message: 'You can still add minutes by hand at the weekend or in the holidays.',
  },
  calendarExceptions: {
    title: 'Calendar exceptions are part of Premium',
    message: 'You can still add or take away minutes by hand on the day.',
  },
  history: {
    title: `Free shows the last ${FREE_HISTORY_DAY_COUNT} days`,
    message: 'Older days are safe on this device, and every minute still counts.',
  },
  exports: {
    title: 'Exports and charts are part of Premium',
    message: 'Saving a backup of all your data is free.',
  },
  themes: {
    title: 'Colour themes are part of Premium',
    message: 'Forest is free, in light and dark.',
  },
};
