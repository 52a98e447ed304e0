import { addDays, type DayRange } from '@/core/time/day';

import type { RuleConfig } from './select-rule-set';

export interface ExceptionRange extends DayRange {
  /** `null` means no allowance. */
  ruleSetId: string | null;
}

/** Merges consecutive days with the same exception. `exceptionsByDay` must be in date order. */
export function listExceptionRanges({
  exceptionsByDay,
}: Pick<RuleConfig, 'exceptionsByDay'>): ExceptionRange[] {
  const ranges: ExceptionRange[] = [];
  for (const { date, ruleSetId } of exceptionsByDay.values()) {
    const lastRange = ranges.at(-1);
    if (lastRange?.ruleSetId === ruleSetId && addDays(lastRange.endDay, 1) === date) {
      lastRange.endDay = date;
    } else {
      ranges.push({ startDay: date, endDay: date, ruleSetId });
    }
  }
  return ranges;
}
