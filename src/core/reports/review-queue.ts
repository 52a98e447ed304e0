import type { Context } from '@/core/context';
import { isUsableProfile, type Profile } from '@/core/profiles/profile';
import { listProfiles } from '@/core/profiles/profile-queries';
import { requireFound } from '@/core/refusal';
import type { RewardRequest } from '@/core/rewards/reward';
import { listOpenRewardRequests } from '@/core/rewards/reward-queries';
import { addDays } from '@/core/time/day';

import type { Report } from './report';
import { listOpenReports, listPartialReports } from './report-queries';

const ZERO_AWARD_DAY_COUNT = 7;

export type QueueReport = Report & { profile: Profile };
export type PendingRewardRequest = RewardRequest & { profile: Profile };

export interface ReviewQueue {
  reports: QueueReport[];
  rewardRequests: PendingRewardRequest[];
  /** Retry reports and recent awards of 0. They have no ledger entry, so History omits them. */
  unawardedReports: QueueReport[];
  /** The number of items of read-only profiles, which return to the queue with Premium. */
  readOnlyCount: number;
}

function attachProfiles<Item extends { profileId: string }>(
  items: Item[],
  profiles: Profile[],
): (Item & { profile: Profile })[] {
  return items.map((item) => ({
    ...item,
    profile: requireFound(profiles.find(({ id }) => id === item.profileId)),
  }));
}

/** Returns the pending reports and open reward requests, oldest first. */
export async function getReviewQueue(context: Context): Promise<ReviewQueue> {
  const profiles = await listProfiles(context);
  const reports = attachProfiles(await listOpenReports(context, ['pending']), profiles);
  const rewardRequests = attachProfiles(await listOpenRewardRequests(context), profiles);
  const retryReports = await listOpenReports(context, ['retry']);
  const partialReports = await listPartialReports(
    context,
    addDays(context.today, -ZERO_AWARD_DAY_COUNT),
  );
  const zeroAwardReports = partialReports.filter(({ awardedMin }) => awardedMin === 0);
  const unawardedReports = attachProfiles([...retryReports, ...zeroAwardReports], profiles);
  return {
    reports: reports.filter(({ profile }) => isUsableProfile(profile)),
    rewardRequests: rewardRequests.filter(({ profile }) => isUsableProfile(profile)),
    unawardedReports: unawardedReports.filter(({ profile }) => isUsableProfile(profile)),
    readOnlyCount: [...reports, ...rewardRequests].filter(({ profile }) => profile.isReadOnly)
      .length,
  };
}

export function listPendingItems(queue: ReviewQueue): (QueueReport | PendingRewardRequest)[] {
  return [...queue.reports, ...queue.rewardRequests];
}

export function countPendingReviews(queue: ReviewQueue): number {
  return queue.reports.length + queue.rewardRequests.length;
}
