import { getHistoryStartDay, type Plan } from '@/core/plans/plan';
import { addDays, addMonths, type Day, type DayRange, getMonthRange } from '@/core/time/day';

export const PERIOD_PRESETS = ['7days', '15days', '30days', '12months', 'allTime'] as const;
export type PeriodPreset = (typeof PERIOD_PRESETS)[number];

/** A preset ends today, so it moves on at midnight. A range is fixed. */
export type HistoryPeriod = PeriodPreset | DayRange;

/** Returns `undefined` for all time. */
export function getPeriodRange(period: HistoryPeriod, today: Day): DayRange | undefined {
  switch (period) {
    case '7days':
      return { startDay: addDays(today, -6), endDay: today };
    case '15days':
      return { startDay: addDays(today, -14), endDay: today };
    case '30days':
      return { startDay: addDays(today, -29), endDay: today };
    case '12months':
      return { startDay: getMonthRange(addMonths(today, -11)).startDay, endDay: today };
    case 'allTime':
      return undefined;
    default:
      return period;
  }
}

/** True when the plan shows every day of `period`. */
export function isPeriodAvailable(period: HistoryPeriod, plan: Plan, today: Day): boolean {
  const historyStartDay = getHistoryStartDay(plan, today);
  const range = getPeriodRange(period, today);
  return historyStartDay === null || (range !== undefined && range.startDay >= historyStartDay);
}
