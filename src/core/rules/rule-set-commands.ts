import { eq } from 'drizzle-orm';

import type { CommandContext } from '@/core/context';
import { ruleSets } from '@/core/database/schema';
import { requirePremium } from '@/core/plans/plan';
import { requireUsableProfile } from '@/core/profiles/profile-queries';
import { RefusalError, requireFound } from '@/core/refusal';
import { parseInput } from '@/core/validation';

import { findDuplicateRuleSet } from './duplicate-rule-set';
import { listRuleSets } from './rule-config';
import { isFamilyDefault, type SpecialRange } from './rule-set';
import { type RuleSetInput, ruleSetSchema } from './rule-set-schema';

/** An unchanged range keeps its `createdAt`, which decides between overlapping ranges. */
function buildSpecialRanges(
  ruleSet: RuleSetInput,
  storedRanges: SpecialRange[],
  now: number,
): SpecialRange[] {
  if (ruleSet.dayType !== 'special') {
    return [];
  }
  return ruleSet.specialRanges.map((range) => {
    const storedRange = storedRanges.find(
      ({ startDay, endDay }) => startDay === range.startDay && endDay === range.endDay,
    );
    return { ...range, createdAt: storedRange?.createdAt ?? now };
  });
}

/** Updates the rule set with `input.id`, or creates it. No balance changes before midnight. */
export async function saveRuleSet(context: CommandContext, input: RuleSetInput): Promise<void> {
  const { db, plan, now } = context;
  const ruleSet = parseInput(ruleSetSchema, input);
  const allRuleSets = await listRuleSets(context);
  const storedRuleSet = allRuleSets.find(({ id }) => id === ruleSet.id);

  if (!isFamilyDefault(ruleSet)) {
    requirePremium(plan, 'ruleSets');
    if (storedRuleSet && isFamilyDefault(storedRuleSet)) {
      throw new RefusalError({ code: 'defaultRuleSetRequired' });
    }
  }
  if (findDuplicateRuleSet(allRuleSets, ruleSet)) {
    throw new RefusalError({ code: 'duplicateRuleSet' });
  }
  if (ruleSet.profileId !== null) {
    await requireUsableProfile(context, ruleSet.profileId);
  }

  const specialRanges = buildSpecialRanges(ruleSet, storedRuleSet?.specialRanges ?? [], now);
  const { id, ...fields } = { ...ruleSet, specialRanges };
  await db
    .insert(ruleSets)
    .values({ ...fields, id, createdAt: now })
    .onConflictDoUpdate({ target: ruleSets.id, set: fields });
}

/** Also deletes the calendar exceptions that use the rule set. */
export async function deleteRuleSet(context: CommandContext, ruleSetId: string): Promise<void> {
  const ruleSet = requireFound((await listRuleSets(context)).find(({ id }) => id === ruleSetId));
  if (isFamilyDefault(ruleSet)) {
    throw new RefusalError({ code: 'defaultRuleSetRequired' });
  }
  await context.db.delete(ruleSets).where(eq(ruleSets.id, ruleSetId));
}
