import { type Day, getLocalDay } from './day';
import { MS_PER_HOUR, MS_PER_MIN } from './duration';

// Every zone's offset is a multiple of 15 minutes and within 16 hours of UTC.
const OFFSET_STEP_MS = 15 * MS_PER_MIN;
const MAX_OFFSET_MS = 16 * MS_PER_HOUR;

/**
 * Returns the first instant of `day` in `timeZone`. A binary search also finds it in zones where
 * daylight saving skips 00:00.
 */
export function getDayStart(day: Day, timeZone: string): number {
  let earlierInstant = Date.parse(day) - MAX_OFFSET_MS;
  let laterInstant = Date.parse(day) + MAX_OFFSET_MS;
  while (laterInstant - earlierInstant > OFFSET_STEP_MS) {
    const midpoint = (earlierInstant + laterInstant) / 2;
    if (getLocalDay(midpoint, timeZone) < day) {
      earlierInstant = midpoint;
    } else {
      laterInstant = midpoint;
    }
  }
  return laterInstant;
}
