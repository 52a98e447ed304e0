import type { Clock } from '@/core/services/clock';
import { MS_PER_HOUR, MS_PER_MIN, MS_PER_SEC } from '@/core/time/duration';

export interface Duration {
  days?: number;
  hours?: number;
  minutes?: number;
  seconds?: number;
}

/** Starts on Monday, 4 January 2027 at 15:00 UTC, and moves only when told to. */
export class FakeClock implements Clock {
  time = Date.parse('2027-01-04T15:00:00Z');
  timeZone = 'UTC';

  getTime() {
    return this.time;
  }

  getTimeZone() {
    return this.timeZone;
  }

  setTime(isoInstant: string) {
    this.time = Date.parse(isoInstant);
  }

  /** Negative values move the clock backwards. */
  advance({ days = 0, hours = 0, minutes = 0, seconds = 0 }: Duration) {
    this.time += (days * 24 + hours) * MS_PER_HOUR + minutes * MS_PER_MIN + seconds * MS_PER_SEC;
  }
}
