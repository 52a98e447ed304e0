import type { UseQueryResult } from '@tanstack/react-query';

import type { Reward } from '@/core/rewards/reward';
import { getMemberRewards, listRewards, type MemberRewards } from '@/core/rewards/reward-queries';

import { useCoreQuery } from './core';

export function useRewards(): UseQueryResult<Reward[]> {
  return useCoreQuery('rewards', listRewards);
}

export function useMemberRewards(profileId: string): UseQueryResult<MemberRewards> {
  return useCoreQuery('memberRewards', getMemberRewards, profileId);
}
