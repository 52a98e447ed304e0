import type { RewardKind } from '@/core/rewards/reward';

export const REWARD_KIND_LABELS: Record<RewardKind, string> = {
  nonScreen: 'No screen',
  screen: 'On a screen',
};
