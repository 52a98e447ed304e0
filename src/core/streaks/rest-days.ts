import { and, between, eq } from 'drizzle-orm';

import type { CommandContext, Context } from '@/core/context';
import { insertRows } from '@/core/database/rows';
import { restDays } from '@/core/database/schema';
import { requireUsableProfile } from '@/core/profiles/profile-queries';
import { type Day, type DayRange, listDays } from '@/core/time/day';
import { dayRangeSchema, parseInput } from '@/core/validation';

import { refreshStreak } from './refresh-streak';

export interface RestDaysInput extends DayRange {
  profileIds: string[];
  isRestDay: boolean;
}

export async function listRestDays(
  { db }: Context,
  profileId: string,
  range: DayRange,
): Promise<Day[]> {
  const rows = await db
    .select({ day: restDays.day })
    .from(restDays)
    .where(
      and(eq(restDays.profileId, profileId), between(restDays.day, range.startDay, range.endDay)),
    );
  return rows.map(({ day }) => day);
}

/** Marks or unmarks each day of the range, in the past or the future. */
export async function setRestDays(context: CommandContext, input: RestDaysInput): Promise<void> {
  const range = parseInput(dayRangeSchema, input);

  for (const profileId of input.profileIds) {
    await requireUsableProfile(context, profileId);
    await context.db
      .delete(restDays)
      .where(
        and(eq(restDays.profileId, profileId), between(restDays.day, range.startDay, range.endDay)),
      );
    if (input.isRestDay) {
      await insertRows(
        context.db,
        restDays,
        listDays(range).map((day) => ({ profileId, day })),
      );
    }
    await refreshStreak(context, profileId, range.startDay);
  }
}
