import type { Context } from '@/core/context';
import { balances, streaks } from '@/core/database/schema';
import type { Balance } from '@/core/ledger/balances';
import { requireFound } from '@/core/refusal';
import type { Streak } from '@/core/streaks/calculate-streak';
import { listCurrentSessions } from '@/core/timer/timer-queries';
import type { TimerSession } from '@/core/timer/timer-session';

import type { Profile } from './profile';
import { listProfiles } from './profile-queries';

export interface ProfileSummary {
  profile: Profile;
  balance: Balance;
  streak: Streak;
  timerSession: TimerSession | null;
}

/** Lists the profiles that are not archived, oldest first, including the read-only ones. */
export async function listProfileSummaries(context: Context): Promise<ProfileSummary[]> {
  const profiles = (await listProfiles(context)).filter((profile) => !profile.archived);
  const allBalances = await context.db.select().from(balances);
  const allStreaks = await context.db.select().from(streaks);
  const sessions = await listCurrentSessions(context);

  return profiles.map((profile) => {
    const belongsToProfile = (row: { profileId: string }): boolean => row.profileId === profile.id;
    return {
      profile,
      balance: requireFound(allBalances.find(belongsToProfile)),
      streak: requireFound(allStreaks.find(belongsToProfile)),
      timerSession: sessions.find(belongsToProfile) ?? null,
    };
  });
}
