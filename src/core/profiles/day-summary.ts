import { and, eq } from 'drizzle-orm';

import type { Context } from '@/core/context';
import { ledgerEntries } from '@/core/database/schema';
import { listDayReports } from '@/core/reports/report-queries';
import { listRestDays } from '@/core/streaks/rest-days';
import { addDays, type Day } from '@/core/time/day';

export interface DaySummary {
  taskCount: number;
  earnedMin: number;
  /** Timer minutes, less what was returned. */
  usedMin: number;
  isRestDay: boolean;
}

async function sumUsedMin({ db }: Context, profileId: string, day: Day): Promise<number> {
  const entries = await db
    .select({ type: ledgerEntries.type, minutes: ledgerEntries.minutes })
    .from(ledgerEntries)
    .where(and(eq(ledgerEntries.profileId, profileId), eq(ledgerEntries.day, day)));
  return entries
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
    isRestDay: (await listRestDays(context, profileId, { startDay: day, endDay: day })).length > 0,
  };
}
