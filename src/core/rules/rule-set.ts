import type { calendarExceptions, ruleSets } from '@/core/database/schema';
import type { DayRange } from '@/core/time/day';

export const DAY_TYPES = ['default', 'weekday', 'weekend', 'special'] as const;
export type DayType = (typeof DAY_TYPES)[number];

export const CARRY_MODES = ['none', 'capped', 'all'] as const;
export type CarryMode = (typeof CARRY_MODES)[number];

export interface SpecialRange extends DayRange {
  isYearly: boolean;
  createdAt: number;
}

export type RuleSet = typeof ruleSets.$inferSelect;
export type CalendarException = typeof calendarExceptions.$inferSelect;

/** The numbers of a rule set. */
export type DayRules = Pick<
  RuleSet,
  'allowanceMin' | 'maxAvailableMin' | 'carryMode' | 'carryCapMin'
>;

/** With `allowanceMin` 0 and `carryMode` `all`, a rollover grants and expires nothing. */
export const INITIAL_RULES: DayRules = {
  allowanceMin: 0,
  maxAvailableMin: 120,
  carryMode: 'all',
  carryCapMin: 30,
};

/** The family's default rule set always exists, and is the only one that applies on Free. */
export function isFamilyDefault(ruleSet: Pick<RuleSet, 'dayType' | 'profileId'>): boolean {
  return ruleSet.dayType === 'default' && ruleSet.profileId === null;
}

/** Returns how many more minutes fit into today. */
export function calculateFitMin(todayMin: number, rules: DayRules): number {
  return Math.max(0, rules.maxAvailableMin - todayMin);
}
