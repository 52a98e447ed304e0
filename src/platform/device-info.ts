import Constants from 'expo-constants';
import { getCalendars, getLocales, Weekday } from 'expo-localization';
import { Platform } from 'react-native';

import type { DeviceInfo, Locale } from '@/core/services/device-info';

// expo-localization numbers the weekdays from 1.
const WEEKDAY_INDEXES = {
  [Weekday.SUNDAY]: 0,
  [Weekday.MONDAY]: 1,
  [Weekday.TUESDAY]: 2,
  [Weekday.WEDNESDAY]: 3,
  [Weekday.THURSDAY]: 4,
  [Weekday.FRIDAY]: 5,
  [Weekday.SATURDAY]: 6,
} as const;

function getLocale(): Locale {
  const [{ languageTag, regionCode }] = getLocales();
  const [{ firstWeekday, uses24hourClock }] = getCalendars();
  return {
    languageTag,
    regionCode,
    firstWeekday: WEEKDAY_INDEXES[firstWeekday ?? Weekday.MONDAY],
    uses24HourClock: uses24hourClock,
  };
}

export const deviceInfo: DeviceInfo = {
  appVersion: Constants.expoConfig?.version ?? 'unknown',
  platform: Platform.OS,
  getLocale,
};
