import { getCalendars } from 'expo-localization';

import type { Clock } from '@/core/services/clock';

export const clock: Clock = {
  getTime: () => new Date().getTime(),
  // Hermes caches the time zone until the process restarts, so it is read from the system.
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
};
