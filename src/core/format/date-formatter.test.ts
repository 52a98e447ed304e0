import type { Locale } from '@/core/services/device-info';

import { createDateFormatter } from './date-formatter';

// West of UTC, a day that was formatted in the device's zone would show the date before.
function createFormatter(overrides: Partial<Locale> = {}) {
  const locale: Locale = {
    languageTag: 'en-GB',
    regionCode: 'GB',
    firstWeekday: 1,
    uses24HourClock: true,
    ...overrides,
  };
  return createDateFormatter(locale, 'America/Los_Angeles', '2027-01-04');
}

it.each([
  ['2027-01-03', 'Yesterday'],
  ['2027-01-04', 'Today'],
  ['2027-01-05', 'Tomorrow'],
  ['2027-01-08', '8 Jan'],
  ['2026-12-31', '31 Dec 2026'],
])('formats %s on 4 January 2027 as %s', (day, text) => {
  expect(createFormatter().formatRelativeDay(day, 'short')).toBe(text);
});

it("follows the locale's order of day and month", () => {
  expect(createFormatter({ languageTag: 'en-US' }).formatDay('2027-01-08', 'short')).toBe('Jan 8');
});

it.each([
  ['2027-01-08', 'Fri 8 Jan'],
  ['2027-01-10', '8 Jan to 10 Jan'],
])('formats the range from 2027-01-08 to %s as %s', (endDay, text) => {
  expect(createFormatter().formatDayRange({ startDay: '2027-01-08', endDay })).toBe(text);
});

it('names weekday 0 Sunday', () => {
  expect(createFormatter().formatWeekday(0, 'long')).toBe('Sunday');
});

it("formats an instant in the device's zone", () => {
  expect(createFormatter().formatTime(Date.parse('2027-01-05T03:05:00Z'))).toBe('19:05');
});

it.each([
  ['en-US', true, /^18:00$/],
  ['en-GB', false, /^6:00\spm$/],
  ['en-US', null, /^6:00\sPM$/],
])('formats hour 18 in %s with uses24HourClock %s', (languageTag, uses24HourClock, pattern) => {
  expect(createFormatter({ languageTag, uses24HourClock }).formatHour(18)).toMatch(pattern);
});
