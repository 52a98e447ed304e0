import { addDays, type Day } from '@/core/time/day';

export interface Streak {
  current: number;
  best: number;
  /** The latest day that counted. */
  lastDay: Day | null;
}

/** The streak as it stood at the start of `day`. */
export interface StreakSnapshot extends Streak {
  day: Day;
}

/** A day that does not end a streak. It counts if it has an approved report. */
export interface StreakDay {
  day: Day;
  isCounted: boolean;
}

export const INITIAL_SNAPSHOT: StreakSnapshot = {
  day: '0000-01-01',
  current: 0,
  best: 0,
  lastDay: null,
};

/**
 * Continues `snapshot` through `streakDays`, which are in order. Any other day before `today`
 * ends the streak.
 */
export function calculateStreak(
  snapshot: StreakSnapshot,
  streakDays: StreakDay[],
  today: Day,
): Streak {
  let { current, best, lastDay, day: expectedDay } = snapshot;
  for (const { day, isCounted } of streakDays) {
    if (day > expectedDay) {
      current = 0;
    }
    if (isCounted) {
      current += 1;
      best = Math.max(best, current);
      lastDay = day;
    }
    expectedDay = addDays(day, 1);
  }
  return { current: today > expectedDay ? 0 : current, best, lastDay };
}
