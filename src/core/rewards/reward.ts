import type { rewardRequests, rewards } from '@/core/database/schema';

/** The kind is a label: giving a screen reward does not add minutes to today. */
export const REWARD_KINDS = ['nonScreen', 'screen'] as const;
export type RewardKind = (typeof REWARD_KINDS)[number];

export const REWARD_REQUEST_STATUSES = ['requested', 'given', 'declined', 'withdrawn'] as const;
export type RewardRequestStatus = (typeof REWARD_REQUEST_STATUSES)[number];

export type Reward = typeof rewards.$inferSelect & { isReadOnly: boolean };
export type RewardRequest = typeof rewardRequests.$inferSelect;
