import type { Context } from '@/core/context';
import { balances } from '@/core/database/schema';
import { getBalance } from '@/core/ledger/balances';
import { getPlanOnDay, type Plan } from '@/core/plans/plan';
import { listProfiles } from '@/core/profiles/profile-queries';
import { loadRuleConfig } from '@/core/rules/rule-config';
import { type RuleConfig, selectRuleSet } from '@/core/rules/select-rule-set';
import { refreshStreak } from '@/core/streaks/refresh-streak';
import { addDays, type Day, listDays } from '@/core/time/day';
import { getDayStart } from '@/core/time/day-start';
import { refundSession } from '@/core/timer/refund-session';
import { findCurrentSession } from '@/core/timer/timer-queries';

import { calculateRollover } from './calculate-rollover';
import {
  buildAllowanceEntries,
  buildCarryOverEntries,
  type DayOpening,
  writeDayOpenings,
} from './rollover-entries';

/** The last instant of a closing day, or the first instant of an opening day. */
interface DayBoundary {
  day: Day;
  at: number;
}

interface Midnight {
  closing: DayBoundary;
  opening: DayBoundary;
  /** The plan at that midnight, which may differ from the current one. */
  plan: Plan;
}

function listDueMidnights({ balanceDay, today, timeZone, entitlement }: Context): Midnight[] {
  return listDays({ startDay: addDays(balanceDay, 1), endDay: today }).map((day) => {
    const at = getDayStart(day, timeZone);
    return {
      closing: { day: addDays(day, -1), at: at - 1 },
      opening: { day, at },
      plan: getPlanOnDay(entitlement, day, timeZone),
    };
  });
}

async function rollOverProfile(
  context: Context,
  profileId: string,
  midnights: Midnight[],
  ruleConfig: RuleConfig,
): Promise<void> {
  const [firstMidnight] = midnights;
  const session = await findCurrentSession(context, profileId);
  if (firstMidnight && session?.state === 'paused') {
    const { closing, plan } = firstMidnight;
    const rules = selectRuleSet(ruleConfig, { profileId, day: closing.day, plan });
    await refundSession(context, session, rules, closing);
  }

  let { todayMin } = await getBalance(context, profileId);
  const openings: DayOpening[] = [];
  for (const { closing, opening, plan } of midnights) {
    const closingRules = selectRuleSet(ruleConfig, { profileId, day: closing.day, plan });
    const openingRules = selectRuleSet(ruleConfig, { profileId, day: opening.day, plan });
    const rollover = calculateRollover(todayMin, closingRules, openingRules);

    const refId = `rollover:${opening.day}`;
    const closingOrigin = { profileId, refId, ...closing };
    const openingOrigin = { profileId, refId, ...opening };
    const entries = [
      ...buildCarryOverEntries(rollover, closingOrigin, openingOrigin),
      ...buildAllowanceEntries(rollover, openingOrigin, openingRules.name),
    ];
    openings.push({ profileId, day: opening.day, entries });
    todayMin = rollover.todayMin;
  }
  await writeDayOpenings(context, openings);
}

/** Processes each midnight since `Balance.day` in order, as if the app had been open. */
export async function applyDueRollovers(context: Context): Promise<void> {
  const midnights = listDueMidnights(context);
  const premiumMidnights = midnights.filter(({ plan }) => plan === 'premium');
  const ruleConfig = await loadRuleConfig(context, context.balanceDay);

  // A profile that is read-only on Free still receives the midnights before Premium ended.
  for (const profile of await listProfiles({ ...context, plan: 'free' })) {
    if (!profile.archived) {
      await rollOverProfile(
        context,
        profile.id,
        profile.isReadOnly ? premiumMidnights : midnights,
        ruleConfig,
      );
    }
    await refreshStreak(context, profile.id, context.today);
  }
  await context.db.update(balances).set({ day: context.today });
}
