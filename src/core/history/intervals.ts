import {
  addDays,
  countDaysBetween,
  type Day,
  type DayRange,
  getEarlierDay,
  getMonthRange,
  getWeekday,
  getYear,
  listWeekdays,
  type Weekday,
} from '@/core/time/day';

export type IntervalUnit = 'day' | 'week' | 'month' | 'year';

/** The longest range for each unit, chosen so that a chart has at most 31 intervals. */
const UNIT_LIMITS = [
  { unit: 'day', maxDayCount: 31 },
  { unit: 'week', maxDayCount: 140 },
  { unit: 'month', maxDayCount: 900 },
] as const;

export function selectIntervalUnit({ startDay, endDay }: DayRange): IntervalUnit {
  const dayCount = countDaysBetween(startDay, endDay) + 1;
  return UNIT_LIMITS.find(({ maxDayCount }) => dayCount <= maxDayCount)?.unit ?? 'year';
}

function getIntervalEndDay(day: Day, unit: IntervalUnit, firstWeekday: Weekday): Day {
  switch (unit) {
    case 'day':
      return day;
    case 'week':
      return addDays(day, listWeekdays(firstWeekday).reverse().indexOf(getWeekday(day)));
    case 'month':
      return getMonthRange(day).endDay;
    case 'year':
      return `${getYear(day)}-12-31`;
  }
}

/** Splits `range` at calendar boundaries, so the first and last intervals can be partial. */
export function splitRange(range: DayRange, unit: IntervalUnit, firstWeekday: Weekday): DayRange[] {
  const intervals: DayRange[] = [];
  let { startDay } = range;
  while (startDay <= range.endDay) {
    const endDay = getIntervalEndDay(startDay, unit, firstWeekday);
    intervals.push({ startDay, endDay: getEarlierDay(endDay, range.endDay) });
    startDay = addDays(endDay, 1);
  }
  return intervals;
}
