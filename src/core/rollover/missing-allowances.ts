import { and, eq } from 'drizzle-orm';

import type { CommandContext, Context } from '@/core/context';
import { ledgerEntries } from '@/core/database/schema';
import { getBalance } from '@/core/ledger/balances';
import type { Profile } from '@/core/profiles/profile';
import { listUsableProfiles } from '@/core/profiles/profile-queries';
import { loadRuleConfig } from '@/core/rules/rule-config';
import type { RuleSet } from '@/core/rules/rule-set';
import { selectRuleSet } from '@/core/rules/select-rule-set';

import { calculateAllowance } from './calculate-rollover';
import { buildAllowanceEntries, writeDayOpenings } from './rollover-entries';

export interface MissingAllowance {
  profile: Profile;
  ruleSet: RuleSet;
}

/** Lists the profiles whose rules give an allowance today but who have not had one. */
export async function listMissingAllowances(context: Context): Promise<MissingAllowance[]> {
  const { db, today, plan } = context;
  const ruleConfig = await loadRuleConfig(context, today);
  const grants = await db
    .select({ profileId: ledgerEntries.profileId })
    .from(ledgerEntries)
    .where(and(eq(ledgerEntries.day, today), eq(ledgerEntries.type, 'allowance')));

  return (await listUsableProfiles(context))
    .filter((profile) => !grants.some(({ profileId }) => profileId === profile.id))
    .map((profile) => ({
      profile,
      ruleSet: selectRuleSet(ruleConfig, { profileId: profile.id, day: today, plan }),
    }))
    .filter(({ ruleSet }) => ruleSet.allowanceMin > 0);
}

/** Grants today's allowance to those of `profileIds` who have not had one. */
export async function grantMissingAllowances(
  context: CommandContext,
  profileIds: string[],
): Promise<void> {
  const missingAllowances = (await listMissingAllowances(context)).filter(({ profile }) =>
    profileIds.includes(profile.id),
  );

  for (const { profile, ruleSet } of missingAllowances) {
    const { todayMin } = await getBalance(context, profile.id);
    const refId = context.services.crypto.createUuid();
    const origin = { profileId: profile.id, refId, day: context.today, at: context.now };
    // Minutes above a lowered maximum stay until midnight, so only the allowance can be banked.
    const allowance = calculateAllowance(Math.min(todayMin, ruleSet.maxAvailableMin), ruleSet);
    const entries = buildAllowanceEntries(allowance, origin, ruleSet.name);
    await writeDayOpenings(context, [{ profileId: profile.id, day: context.today, entries }]);
  }
}
