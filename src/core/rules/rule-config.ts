import { gte } from 'drizzle-orm';

import type { Context } from '@/core/context';
import { INSERTION_ORDER } from '@/core/database/rows';
import { calendarExceptions, ruleSets } from '@/core/database/schema';
import { requireFamily } from '@/core/family/family-queries';
import type { Day } from '@/core/time/day';

import type { RuleSet } from './rule-set';
import { type RuleConfig, selectRuleSet } from './select-rule-set';

export function listRuleSets({ db }: Context): Promise<RuleSet[]> {
  return db.select().from(ruleSets).orderBy(INSERTION_ORDER);
}

/** Loads what `selectRuleSet` needs for `startDay` and later. Exceptions are in date order. */
export async function loadRuleConfig(context: Context, startDay: Day): Promise<RuleConfig> {
  const exceptions = await context.db
    .select()
    .from(calendarExceptions)
    .where(gte(calendarExceptions.date, startDay))
    .orderBy(calendarExceptions.date);
  return {
    ruleSets: await listRuleSets(context),
    exceptionsByDay: new Map(exceptions.map((exception) => [exception.date, exception])),
    weekendDays: (await requireFamily(context)).weekendDays,
  };
}

export async function getTodayRules(context: Context, profileId: string): Promise<RuleSet> {
  const { today, plan } = context;
  return selectRuleSet(await loadRuleConfig(context, today), { profileId, day: today, plan });
}
