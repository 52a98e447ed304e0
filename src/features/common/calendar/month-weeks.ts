import {
  type Day,
  getMonthRange,
  getWeekday,
  listDays,
  listWeekdays,
  type Weekday,
  WEEKDAYS,
} from '@/core/time/day';

/** Lists the weeks of the month that contains `day`. A cell outside the month is `null`. */
export function listMonthWeeks(day: Day, firstWeekday: Weekday): (Day | null)[][] {
  const month = getMonthRange(day);
  const days = listDays(month);
  const leadingCellCount = listWeekdays(firstWeekday).indexOf(getWeekday(month.startDay));
  const weekCount = Math.ceil((leadingCellCount + days.length) / WEEKDAYS.length);

  return Array.from({ length: weekCount }, (_, weekIndex) =>
    WEEKDAYS.map(
      (columnIndex) => days[weekIndex * WEEKDAYS.length + columnIndex - leadingCellCount] ?? null,
    ),
  );
}
