import type { Locale } from '@/core/services/device-info';
import { addDays, type Day, type DayRange, getYear, type Weekday } from '@/core/time/day';
import { MS_PER_HOUR } from '@/core/time/duration';

const DAY_FORMATS = {
  /** Friday 8 January */
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Fri 8 Jan */
  medium: { weekday: 'short', day: 'numeric', month: 'short' },
  /** 8 Jan */
  short: { day: 'numeric', month: 'short' },
  /** 8 Jan 2027 */
  withYear: { day: 'numeric', month: 'short', year: 'numeric' },
  /** January 2027 */
  month: { month: 'long', year: 'numeric' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

type DayFormat = keyof typeof DAY_FORMATS;

const REFERENCE_SUNDAY: Day = '2023-01-01';

/** Formats dates and times as the device does. */
export interface DateFormatter {
  /** Adds the year to a day outside the current year. */
  formatDay: (day: Day, format: DayFormat) => string;
  /** Gives "Today", "Yesterday" or "Tomorrow" where one applies, and otherwise `formatDay`. */
  formatRelativeDay: (day: Day, format: DayFormat) => string;
  formatDayRange: (range: DayRange) => string;
  formatMonthName: (day: Day, width: 'short' | 'narrow') => string;
  formatWeekday: (weekday: Weekday, width: 'long' | 'short' | 'narrow') => string;
  formatTime: (instant: number) => string;
  /** Formats an hour of the day (0 to 23) as a time. */
  formatHour: (hour: number) => string;
}

export function createDateFormatter(locale: Locale, timeZone: string, today: Day): DateFormatter {
  // Constructing an `Intl.DateTimeFormat` for each row of a list would drop frames.
  const formatsByOptions = new Map<string, Intl.DateTimeFormat>();
  let timeFormat: Intl.DateTimeFormat | undefined;
  const relativeNames = {
    [addDays(today, -1)]: 'Yesterday',
    [today]: 'Today',
    [addDays(today, 1)]: 'Tomorrow',
  };
  const timeOptions: Intl.DateTimeFormatOptions = { hour: 'numeric', minute: '2-digit' };
  if (locale.uses24HourClock !== null) {
    timeOptions.hourCycle = locale.uses24HourClock ? 'h23' : 'h12';
  }

  function formatInstant(instant: number, options: Intl.DateTimeFormatOptions): string {
    const key = JSON.stringify(options);
    const format =
      formatsByOptions.get(key) ??
      new Intl.DateTimeFormat(locale.languageTag, { timeZone: 'UTC', ...options });
    formatsByOptions.set(key, format);
    return format.format(instant);
  }

  function formatDay(day: Day, format: DayFormat): string {
    const isCurrentYear = getYear(day) === getYear(today);
    return formatInstant(
      Date.parse(day),
      isCurrentYear ? DAY_FORMATS[format] : { ...DAY_FORMATS[format], year: 'numeric' },
    );
  }

  return {
    formatDay,
    formatRelativeDay: (day, format) => relativeNames[day] ?? formatDay(day, format),
    formatDayRange: ({ startDay, endDay }) =>
      startDay === endDay
        ? formatDay(startDay, 'medium')
        : `${formatDay(startDay, 'short')} to ${formatDay(endDay, 'short')}`,
    formatMonthName: (day, month) => formatInstant(Date.parse(day), { month }),
    formatWeekday: (weekday, width) =>
      formatInstant(Date.parse(addDays(REFERENCE_SUNDAY, weekday)), { weekday: width }),
    formatTime(instant) {
      // An export formats one time per row, and building the key of `formatInstant` would slow it.
      timeFormat ??= new Intl.DateTimeFormat(locale.languageTag, { ...timeOptions, timeZone });
      return timeFormat.format(instant);
    },
    formatHour: (hour) => formatInstant(hour * MS_PER_HOUR, timeOptions),
  };
}
