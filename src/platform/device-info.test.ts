import { getCalendars, Weekday } from 'expo-localization';

import { deviceInfo } from './device-info';

jest.mock('expo-localization', () => ({
  ...jest.requireActual<object>('expo-localization'),
  getCalendars: jest.fn(),
  getLocales: () => [{ languageTag: 'en-GB', regionCode: 'GB' }],
}));

it.each([
  { firstWeekday: Weekday.SUNDAY, expected: 0 },
  { firstWeekday: Weekday.SATURDAY, expected: 6 },
  { firstWeekday: null, expected: 1 },
])(
  "converts the calendar's firstWeekday $firstWeekday to $expected",
  ({ firstWeekday, expected }) => {
    jest
      .mocked(getCalendars)
      .mockReturnValue([{ calendar: null, timeZone: 'UTC', uses24hourClock: true, firstWeekday }]);

    expect(deviceInfo.getLocale().firstWeekday).toBe(expected);
  },
);
