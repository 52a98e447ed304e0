import type { UseQueryResult } from '@tanstack/react-query';
import { createContext, useState } from 'react';

import { type DaySummary, getYesterdaySummary } from '@/core/profiles/day-summary';
import { isUsableProfile, type Profile } from '@/core/profiles/profile';
import { listProfiles } from '@/core/profiles/profile-queries';
import { listProfileSummaries, type ProfileSummary } from '@/core/profiles/profile-summaries';
import { requireFound } from '@/core/refusal';

import { useCoreQuery } from './core';
import { useRequiredContext } from './required-context';

export const MemberContext = createContext<ProfileSummary | null>(null);

/** Returns the member whose screens are open in Child Mode. */
export function useMember(): ProfileSummary {
  return useRequiredContext(MemberContext, 'MemberContext');
}

export function useProfiles(): UseQueryResult<Profile[]> {
  return useCoreQuery('profiles', listProfiles);
}

export function useProfileSummaries(): UseQueryResult<ProfileSummary[]> {
  return useCoreQuery('profileSummaries', listProfileSummaries);
}

/** Has no loading state, because the summaries are loaded at launch and stay cached. */
export function useUsableProfiles(): Profile[] {
  const { data: summaries = [] } = useProfileSummaries();
  return summaries.map(({ profile }) => profile).filter(isUsableProfile);
}

/** Holds a parent screen's choice of one usable profile, starting with the oldest. */
export function useSelectedProfile(): {
  profile: Profile;
  selectProfile: (profileId: string) => void;
} {
  const profiles = useUsableProfiles();
  const [profileId, selectProfile] = useState<string>();
  const profile = requireFound(profiles.find(({ id }) => id === profileId) ?? profiles[0]);
  return { profile, selectProfile };
}

export function useYesterdaySummary(profileId: string): UseQueryResult<DaySummary> {
  return useCoreQuery('yesterdaySummary', getYesterdaySummary, profileId);
}
