import { eq, isNull } from 'drizzle-orm';

import type { Context } from '@/core/context';
import { INSERTION_ORDER } from '@/core/database/rows';
import { rewardRequests, rewards } from '@/core/database/schema';
import { getAvailableMin, getBalance } from '@/core/ledger/balances';
import { markReadOnly } from '@/core/plans/plan';
import { isAssignedTo } from '@/core/profiles/profile';

import type { Reward, RewardRequest } from './reward';

export interface MemberRewards {
  /** The rewards that the member can ask for, cheapest first. */
  rewards: Reward[];
  openRequests: RewardRequest[];
  /** Reserved minutes that no open request holds. */
  unallocatedMin: number;
  /** What a request can use: the bank plus `unallocatedMin`. */
  spendableMin: number;
}

/** Lists the rewards that are not deleted, oldest first. */
export async function listRewards({ db, plan }: Context): Promise<Reward[]> {
  const rows = await db
    .select()
    .from(rewards)
    .where(isNull(rewards.deletedAt))
    .orderBy(INSERTION_ORDER);
  return markReadOnly(plan, 'customRewards', rows, (reward) => reward.isCustom);
}

export function listOpenRewardRequests({ db }: Context): Promise<RewardRequest[]> {
  return db
    .select()
    .from(rewardRequests)
    .where(eq(rewardRequests.status, 'requested'))
    .orderBy(INSERTION_ORDER);
}

export async function getMemberRewards(
  context: Context,
  profileId: string,
): Promise<MemberRewards> {
  const balance = await getBalance(context, profileId);
  const unallocatedMin = await getAvailableMin(context, balance, 'reserved');
  const openRequests = await listOpenRewardRequests(context);
  return {
    rewards: (await listRewards(context))
      .filter((reward) => !reward.isReadOnly && isAssignedTo(reward, profileId))
      .sort((first, second) => first.costMin - second.costMin),
    openRequests: openRequests.filter((request) => request.profileId === profileId),
    unallocatedMin,
    spendableMin: balance.bankMin + unallocatedMin,
  };
}
