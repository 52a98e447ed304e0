import { eq, sql } from 'drizzle-orm';

import type { Context } from '@/core/context';
import { reports, restDays, streaks } from '@/core/database/schema';
import { addDays, type Day, getLaterDay } from '@/core/time/day';

import {
  calculateStreak,
  INITIAL_SNAPSHOT,
  type StreakDay,
  type StreakSnapshot,
} from './calculate-streak';

const CHECKPOINT_AGE_DAY_COUNT = 7;

/** Lists the days from `startDay` to today with an award, a pending report or a rest day. */
async function listStreakDays(
  { db, today }: Context,
  profileId: string,
  startDay: Day,
): Promise<StreakDay[]> {
  const isInRange = sql`profileId = ${profileId} AND day BETWEEN ${startDay} AND ${today}`;
  const rows = await db.values<[Day, number]>(sql`
    SELECT day, max(awardedMin) FROM (
      SELECT day, coalesce(awardedMin, 0) AS awardedMin FROM ${reports}
        WHERE ${isInRange} AND (awardedMin > 0 OR status = 'pending')
      UNION ALL
      SELECT day, 0 FROM ${restDays} WHERE ${isInRange}
    ) GROUP BY day ORDER BY day`);
  return rows.map(([day, awardedMin]) => ({ day, isCounted: awardedMin > 0 }));
}

async function writeStreak(
  context: Context,
  profileId: string,
  snapshot: StreakSnapshot,
): Promise<void> {
  const streakDays = await listStreakDays(context, profileId, snapshot.day);
  // After a date correction, `snapshot` can be newer than the usual checkpoint.
  const checkpointDay = getLaterDay(
    snapshot.day,
    addDays(context.today, -CHECKPOINT_AGE_DAY_COUNT),
  );
  const earlierDays = streakDays.filter(({ day }) => day < checkpointDay);

  await context.db
    .update(streaks)
    .set({
      ...calculateStreak(snapshot, streakDays, context.today),
      checkpoint: { ...calculateStreak(snapshot, earlierDays, checkpointDay), day: checkpointDay },
    })
    .where(eq(streaks.profileId, profileId));
}

/** Recalculates the cached streak from the profile's whole history. */
export function rebuildStreak(context: Context, profileId: string): Promise<void> {
  return writeStreak(context, profileId, INITIAL_SNAPSHOT);
}

/** Updates the cached streak after a change to the reports or rest days of `changedDay` or later. */
export async function refreshStreak(
  context: Context,
  profileId: string,
  changedDay: Day,
): Promise<void> {
  const [streak] = await context.db
    .select({ checkpoint: streaks.checkpoint })
    .from(streaks)
    .where(eq(streaks.profileId, profileId));
  const checkpoint = streak?.checkpoint ?? INITIAL_SNAPSHOT;
  await writeStreak(
    context,
    profileId,
    checkpoint.day <= changedDay ? checkpoint : INITIAL_SNAPSHOT,
  );
}
