import dayjs, { extend } from 'dayjs';
import utc from 'dayjs/plugin/utc';

extend(utc);

/** A local calendar date as `YYYY-MM-DD`. Days compare correctly as strings. */
export type Day = string;

/** Both ends are inclusive. */
export interface DayRange {
  startDay: Day;
  endDay: Day;
}

/** Sunday is 0. */
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6] as const;
export type Weekday = (typeof WEEKDAYS)[number];
export const MONDAY: Weekday = 1;

// The arithmetic is in UTC because a local day can have 23 or 25 hours.
function toDay(date: dayjs.Dayjs): Day {
  return date.toISOString().slice(0, 'YYYY-MM-DD'.length);
}

export function addDays(day: Day, dayCount: number): Day {
  return toDay(dayjs.utc(day).add(dayCount, 'day'));
}

export function addMonths(day: Day, monthCount: number): Day {
  return toDay(dayjs.utc(day).add(monthCount, 'month'));
}

export function getMonthRange(day: Day): DayRange {
  const date = dayjs.utc(day);
  return { startDay: toDay(date.startOf('month')), endDay: toDay(date.endOf('month')) };
}

/** Returns `endDay - startDay`, which is negative when `endDay` is earlier. */
export function countDaysBetween(startDay: Day, endDay: Day): number {
  return dayjs.utc(endDay).diff(dayjs.utc(startDay), 'day');
}

/** Lists the range's days in order, or none when `endDay` is before `startDay`. */
export function listDays({ startDay, endDay }: DayRange): Day[] {
  const dayCount = Math.max(0, countDaysBetween(startDay, endDay) + 1);
  return Array.from({ length: dayCount }, (_, index) => addDays(startDay, index));
}

export function getLaterDay(firstDay: Day, secondDay: Day): Day {
  return firstDay > secondDay ? firstDay : secondDay;
}

export function getEarlierDay(firstDay: Day, secondDay: Day): Day {
  return firstDay < secondDay ? firstDay : secondDay;
}

export function isDayInRange(day: Day, { startDay, endDay }: DayRange): boolean {
  return startDay <= day && day <= endDay;
}

export function getYear(day: Day): string {
  return day.slice(0, 'YYYY'.length);
}

export function getWeekday(day: Day): Weekday {
  return dayjs.utc(day).day();
}

/** Lists the seven weekdays in order from `firstWeekday`. */
export function listWeekdays(firstWeekday: Weekday): Weekday[] {
  return [...WEEKDAYS.slice(firstWeekday), ...WEEKDAYS.slice(0, firstWeekday)];
}

// Constructing a formatter takes longer than a whole command, so each zone's is kept.
const dayFormatsByZone = new Map<string, Intl.DateTimeFormat>();

function getDayFormat(timeZone: string): Intl.DateTimeFormat {
  const format =
    dayFormatsByZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
  dayFormatsByZone.set(timeZone, format);
  return format;
}

/**
 * Returns the day of `instant` (epoch milliseconds) in `timeZone`. The local getters of `Date`
 * are not used because Hermes keeps the zone from launch.
 */
export function getLocalDay(instant: number, timeZone: string): Day {
  const parts = getDayFormat(timeZone).formatToParts(instant);
  return ['year', 'month', 'day']
    .map((type) => parts.find((part) => part.type === type)?.value)
    .join('-');
}
