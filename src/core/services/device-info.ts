import type { Weekday } from '@/core/time/day';

export interface Locale {
  /** BCP 47 tag, such as `en-GB`. */
  languageTag: string;
  /** ISO 3166 code of the device's region setting, such as `GB`. */
  regionCode: string | null;
  firstWeekday: Weekday;
  /** `null` leaves the choice to `languageTag`. */
  uses24HourClock: boolean | null;
}

export interface DeviceInfo {
  appVersion: string;
  /** The operating system's name, such as `ios` or `android`. */
  platform: string;
  getLocale(): Locale;
}
