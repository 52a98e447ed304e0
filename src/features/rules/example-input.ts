import type { DayRules } from '@/core/rules/rule-set';
import { ruleSetFieldsSchema } from '@/core/rules/rule-set-schema';

import { NUMBER_FIELDS } from './number-fields';

const DEFAULT_REMAINING_MIN = 25;
const ABOVE_CAP_MIN = 15;

/** Returns a remainder that shows the effect of `carryCapMin` and fits `maxAvailableMin`. */
export function getExampleRemainingMin(rules: DayRules): number {
  const isBelowCap = rules.carryMode === 'capped' && DEFAULT_REMAINING_MIN <= rules.carryCapMin;
  const remainingMin = isBelowCap ? rules.carryCapMin + ABOVE_CAP_MIN : DEFAULT_REMAINING_MIN;
  return Math.min(remainingMin, rules.maxAvailableMin);
}

/** Names the first visible number that prevents the example from being calculated. */
export function findExampleError(rules: DayRules): string | undefined {
  const field = Object.values(NUMBER_FIELDS)
    .filter(({ name }) => name !== 'carryCapMin' || rules.carryMode === 'capped')
    .find(({ name }) => !ruleSetFieldsSchema.shape[name].safeParse(rules[name]).success);
  return (
    field && `“${field.label}” needs a whole number from ${field.range.min} to ${field.range.max}.`
  );
}
