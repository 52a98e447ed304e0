import { hasFeature, type Plan } from '@/core/plans/plan';
import { requireFound } from '@/core/refusal';
import {
  addDays,
  countDaysBetween,
  type Day,
  getWeekday,
  getYear,
  isDayInRange,
  type Weekday,
} from '@/core/time/day';

import {
  type CalendarException,
  isFamilyDefault,
  type RuleSet,
  type SpecialRange,
} from './rule-set';

export interface RuleConfig {
  ruleSets: RuleSet[];
  exceptionsByDay: Map<Day, CalendarException>;
  weekendDays: Weekday[];
}

interface RuleSetCriteria {
  /** `null` selects among the family's rule sets only. */
  profileId: string | null;
  day: Day;
  plan: Plan;
}

function getMonthAndDate(day: Day): string {
  return day.slice('YYYY-'.length);
}

function coversMonthAndDate(range: SpecialRange, monthAndDate: string): boolean {
  const isAfterStart = monthAndDate >= getMonthAndDate(range.startDay);
  const isBeforeEnd = monthAndDate <= getMonthAndDate(range.endDay);
  const spansNewYear = getYear(range.endDay) !== getYear(range.startDay);
  return spansNewYear ? isAfterStart || isBeforeEnd : isAfterStart && isBeforeEnd;
}

function coversDay(range: SpecialRange, day: Day): boolean {
  if (!range.isYearly || day <= range.endDay) {
    return isDayInRange(day, range);
  }
  // In a common year, a yearly 29 February falls on 28 February.
  const replacesLeapDay = day.endsWith('02-28') && addDays(day, 1).endsWith('03-01');
  return (
    coversMonthAndDate(range, getMonthAndDate(day)) ||
    (replacesLeapDay && coversMonthAndDate(range, '02-29'))
  );
}

/** Lists the special rule sets that cover `day`: shortest range first, then newest. */
function listSpecialRuleSets(ruleSets: RuleSet[], day: Day): RuleSet[] {
  return ruleSets
    .flatMap((ruleSet) => ruleSet.specialRanges.map((range) => ({ ruleSet, range })))
    .filter(({ range }) => coversDay(range, day))
    .map((match) => ({
      ...match,
      dayCount: countDaysBetween(match.range.startDay, match.range.endDay),
    }))
    .sort(
      (first, second) =>
        first.dayCount - second.dayCount || second.range.createdAt - first.range.createdAt,
    )
    .map(({ ruleSet }) => ruleSet);
}

/** A profile's own rule set wins over the family's. */
function findMostSpecific(ruleSets: RuleSet[]): RuleSet | undefined {
  return ruleSets.find((ruleSet) => ruleSet.profileId !== null) ?? ruleSets[0];
}

/** Selects by exception date, then special day, then weekday or weekend, then default. */
export function selectRuleSet(
  ruleConfig: RuleConfig,
  { profileId, day, plan }: RuleSetCriteria,
): RuleSet {
  if (!hasFeature(plan, 'ruleSets')) {
    return requireFound(ruleConfig.ruleSets.find(isFamilyDefault));
  }

  const candidates = ruleConfig.ruleSets.filter(
    (ruleSet) => ruleSet.profileId === null || ruleSet.profileId === profileId,
  );
  const exception = ruleConfig.exceptionsByDay.get(day);
  const dayType = ruleConfig.weekendDays.includes(getWeekday(day)) ? 'weekend' : 'weekday';
  const ruleSet = requireFound(
    candidates.find(({ id }) => id === exception?.ruleSetId) ??
      findMostSpecific(listSpecialRuleSets(candidates, day)) ??
      findMostSpecific(candidates.filter((candidate) => candidate.dayType === dayType)) ??
      findMostSpecific(candidates.filter((candidate) => candidate.dayType === 'default')),
  );
  return exception?.noAllowance ? { ...ruleSet, allowanceMin: 0 } : ruleSet;
}
