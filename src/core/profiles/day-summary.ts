import { and, eq, inArray } from 'drizzle-orm';

import type { Context } from '@/core/context';
import { ledgerEntries } from '@/core/database/schema';
import { listDayReports } from '@/core/reports/report-queries';
import { addDays, type Day } from '@/core/time/day';

export interface DaySummary {
  taskCount: number;
  earnedMin: number;
  /** Timer minutes, less what was returned. */
  usedMin: number;
}

/** A timer counts on the day of its start, also when a stop after midnight returns part of it. */
async function sumUsedMin({ db }: Context, profileId: string, day: Day): Promise<number> {
  const sessionIds = db
    .select({ refId: ledgerEntries.refId })
    .from(ledgerEntries)
    .where(
      and(
        eq(ledgerEntries.day, day),
        eq(ledgerEntries.profileId, profileId),
        eq(ledgerEntries.type, 'timerUse'),
      ),
    );
  const sessionEntries = await db
    .select({ type: ledgerEntries.type, minutes: ledgerEntries.minutes })
    .from(ledgerEntries)
    .where(inArray(ledgerEntries.refId, sessionIds));
  // With the types in the WHERE clause, SQLite would read every timer entry through their index.
  return sessionEntries
    .filter(({ type }) => type === 'timerUse' || type === 'timerReturn')
    .reduce((usedMin, { minutes }) => usedMin - minutes, 0);
}

/** Tasks count on the day on which they were done, even when a parent approved them later. */
export async function getYesterdaySummary(
  context: Context,
  profileId: string,
): Promise<DaySummary> {
  const day = addDays(context.today, -1);
  const awardsMin = (await listDayReports(context, day))
    .filter((report) => report.profileId === profileId)
    .map((report) => report.awardedMin ?? 0)
    .filter((awardedMin) => awardedMin > 0);

  return {
    taskCount: awardsMin.length,
    earnedMin: awardsMin.reduce((total, awardedMin) => total + awardedMin, 0),
    usedMin: await sumUsedMin(context, profileId, day),
  };
}
