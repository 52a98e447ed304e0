import type { DateFormatter } from '@/core/format/date-formatter';
import type { Insights } from '@/core/history/insights';
import type { IntervalUnit } from '@/core/history/intervals';
import { type DayRange, getWeekday, getYear } from '@/core/time/day';

const MAX_SHORT_LABEL_COUNT = 7;
const MAX_NARROW_LABEL_COUNT = 12;

export function describeInterval(
  interval: DayRange,
  unit: IntervalUnit,
  { formatDay, formatDayRange }: DateFormatter,
): string {
  switch (unit) {
    case 'day':
      return formatDay(interval.startDay, 'long');
    case 'week':
      return formatDayRange(interval);
    case 'month':
      return formatDay(interval.startDay, 'month');
    case 'year':
      return getYear(interval.startDay);
  }
}

/** Returns one label per interval, or `null` when they would not fit under their bars. */
export function listAxisLabels(
  { unit, intervals }: Insights,
  { formatWeekday, formatMonthName }: DateFormatter,
): string[] | null {
  const hasFewIntervals = intervals.length <= MAX_SHORT_LABEL_COUNT;
  if (unit === 'day' && hasFewIntervals) {
    return intervals.map(({ startDay }) => formatWeekday(getWeekday(startDay), 'short'));
  }
  if (unit === 'month' && intervals.length <= MAX_NARROW_LABEL_COUNT) {
    return intervals.map(({ startDay }) =>
      formatMonthName(startDay, hasFewIntervals ? 'short' : 'narrow'),
    );
  }
  if (unit === 'year' && hasFewIntervals) {
    return intervals.map(({ startDay }) => getYear(startDay));
  }
  return null;
}
